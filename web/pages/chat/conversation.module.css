.refreshError {
  padding: var(--space-2) var(--space-3);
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
