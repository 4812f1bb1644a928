.actions {
  display: grid;
  justify-items: center;
  gap: var(--space-4);
}
