.groups {
  display: grid;
  gap: inherit;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(4.25rem, 1fr));
  gap: var(--space-2);
}

@media (width >= 900px) {
  .grid {
    grid-template-columns: repeat(7, 1fr);
  }
}
