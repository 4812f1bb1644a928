.quote {
  padding: var(--space-3) var(--space-4);
  border-radius: var(--radius-control);
  background: var(--fill);
  font: var(--text-detail);
  white-space: pre-line;
}
