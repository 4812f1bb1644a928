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
}

/* The default, --fill, hardly shows on the chat's ground. */
.skeleton > div {
  background: var(--border);
}

.skeleton > :nth-child(even) {
  align-self: flex-end;
}
