.form,
.pair {
  display: grid;
  gap: var(--space-4);
}

.pair {
  grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
}
