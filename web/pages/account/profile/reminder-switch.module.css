.label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-3);
  min-height: var(--touch-target);
  margin-top: calc(-1 * var(--space-1));
  color: var(--heading);
  font: var(--text-row);
  cursor: pointer;
}

.switch {
  flex: none;
  width: 50px;
  height: 30px;
  margin: 0;
  padding: 3px;
  border-radius: var(--radius-full);
  background: var(--control-border);
  appearance: none;
  cursor: inherit;
  transition: background 150ms;
}

.switch::before {
  display: block;
  width: 24px;
  height: 24px;
  border-radius: inherit;
  background: var(--card);
  content: '';
  transition: translate 150ms;
}

.switch:checked {
  background: var(--primary);
}

.switch:checked::before {
  translate: 20px;
}

.switch:disabled {
  opacity: 0.4;
}

.hint {
  color: var(--secondary);
  font: var(--text-detail);
}

@media (forced-colors: active) {
  .switch {
    appearance: auto;
  }

  .switch::before {
    content: none;
  }
}
