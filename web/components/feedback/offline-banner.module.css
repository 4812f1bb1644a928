.banner {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-2);
  padding: var(--space-2) var(--space-4);
  background: var(--inverse);
  color: var(--on-inverse);
  font: var(--text-detail);
}
