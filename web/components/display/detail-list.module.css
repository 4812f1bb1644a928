.frame {
  padding: 0 var(--space-4);
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  padding: var(--space-3) 0;
  color: var(--secondary);
  font: var(--text-detail);
  white-space: pre-line;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.title {
  color: var(--heading);
  font: var(--text-row);
  font-weight: 500;
}
