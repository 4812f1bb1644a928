.review {
  display: grid;
  gap: var(--space-3);
  padding: var(--space-4);
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  white-space: pre-line;
}

.titleBar {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
