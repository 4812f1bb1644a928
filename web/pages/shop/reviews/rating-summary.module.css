.summary {
  display: flex;
  align-items: center;
  gap: var(--space-4);
  padding: var(--space-4) var(--space-5);
  border-radius: var(--radius-card);
  background: var(--surface);
  font: var(--text-detail);
}

.average {
  flex: none;
  font: var(--text-display);
}
