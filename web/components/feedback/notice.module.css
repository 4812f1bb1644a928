.notice {
  display: flex;
  gap: var(--space-3);
  padding: var(--space-3) var(--space-4);
  border-radius: var(--radius-control);
  background: var(--tone-tint);
  color: var(--tone);
  font: var(--text-detail);
  text-align: start;
  text-wrap-style: pretty;
  white-space: pre-line;
}

.notice strong {
  color: inherit;
}

.link {
  font-weight: 600;
  text-decoration: underline;
  white-space: nowrap;
}
