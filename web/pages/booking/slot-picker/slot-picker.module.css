.timezone {
  display: flex;
  align-items: center;
  gap: var(--space-2);
  color: var(--secondary);
  font: var(--text-detail);
}
