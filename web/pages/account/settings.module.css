.card {
  display: grid;
  gap: var(--space-4);
  padding: var(--space-4);
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
}

.account {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  color: var(--secondary);
  font: var(--text-detail);
}

.email {
  display: block;
  font: var(--text-row);
}

@media (width >= 900px) {
  .card {
    padding: var(--space-6);
  }
}
