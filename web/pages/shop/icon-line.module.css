.line {
  display: flex;
  gap: var(--space-2);
  color: var(--secondary);
  font: var(--text-detail);
}

.icon {
  height: 1.45em;
}
