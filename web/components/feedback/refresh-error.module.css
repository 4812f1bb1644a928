.error {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  padding-left: var(--space-4);
  border-radius: var(--radius-control);
  background: var(--tone-tint);
  color: var(--tone);
  font: var(--text-detail);
}
