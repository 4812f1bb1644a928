.list,
.card {
  display: grid;
  gap: var(--space-3);
}

.card {
  padding: var(--space-4);
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  font: var(--text-detail);
}

.person {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-3);
}

.texts {
  flex: 1 1 100px;
  color: var(--secondary);
}
