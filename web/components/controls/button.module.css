.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-2);
  border: 1px solid transparent;
  text-align: center;
  overflow-wrap: break-word;
  transition: filter 120ms;
}

@media (hover: hover) {
  .button:hover:not(:disabled) {
    filter: brightness(0.96);
  }
}

.button:active:not(:disabled) {
  filter: brightness(0.9);
}

.button:disabled {
  border-color: transparent;
  background: var(--fill);
  color: var(--disabled);
}

.large {
  min-height: 52px;
  padding: var(--space-2) var(--space-6);
  border-radius: var(--radius-control);
  font: var(--text-row);
}

.small {
  min-height: var(--touch-target);
  padding: var(--space-2) var(--space-4);
  border-radius: var(--radius-small);
  font: var(--text-label);
}

.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.tinted {
  background: var(--primary-tint);
  color: var(--primary);
}

.outline,
.dangerOutline {
  border-color: var(--border);
  background: var(--card);
}

.dangerOutline {
  color: var(--danger);
}

.danger {
  background: var(--danger);
  color: var(--background);
}

.text {
  color: var(--primary);
}

.text:disabled {
  background: none;
}

.spinner {
  animation: spin 800ms linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
