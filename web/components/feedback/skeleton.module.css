.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-3);
}

.block {
  max-width: 100%;
  border-radius: var(--radius-control);
  background: var(--fill);
  animation: pulse 900ms ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
