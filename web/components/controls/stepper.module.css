.stepper {
  display: flex;
  align-items: center;
}

.text {
  flex: 1;
  margin-right: var(--space-2);
}

.label {
  font: var(--text-label);
}

.hint {
  color: var(--secondary);
  font: var(--text-detail);
}

.button {
  border: 1px solid var(--border);
  /* Quick repeated taps would otherwise zoom the page on iOS. */
  touch-action: manipulation;
}

.value {
  min-width: var(--touch-target);
  color: var(--heading);
  font: var(--text-section);
  font-variant-numeric: tabular-nums;
  text-align: center;
}
