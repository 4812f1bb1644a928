.section {
  display: flex;
  flex-direction: column;
  gap: var(--space-3);
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.title {
  color: var(--body);
  font: var(--text-label);
}

.actions {
  display: flex;
  margin: calc(-1 * var(--space-3));
  touch-action: manipulation;
}
