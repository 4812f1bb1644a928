.review {
  display: grid;
  gap: var(--space-3);
  padding: var(--space-4) 0;
}

.review + .review {
  border-top: 1px solid var(--border);
}

.header {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: var(--space-3);
  color: var(--secondary);
  font: var(--text-caption);
}

.reply {
  padding: var(--space-3) var(--space-4);
  border-radius: var(--radius-control);
  background: var(--fill);
  font: var(--text-detail);
}
