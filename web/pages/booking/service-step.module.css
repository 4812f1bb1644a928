.staff {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-3);
  padding: var(--space-3);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.staffName {
  flex: 1 1 96px;
  font: var(--text-row);
}
