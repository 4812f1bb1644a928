.refreshError {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  color: var(--danger);
  font: var(--text-detail);
}

.skeleton {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: flex-end;
  gap: var(--space-4);
  padding: var(--space-4);
  background: var(--background);
}

.skeleton > :nth-child(even) {
  align-self: flex-end;
}
