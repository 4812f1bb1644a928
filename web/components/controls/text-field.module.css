.field {
  display: flex;
  flex-direction: column;
  text-align: start;
}

.label {
  margin-bottom: var(--space-2);
  font: var(--text-label);
}

.optional {
  color: var(--secondary);
  font-weight: 400;
}

.control {
  width: 100%;
  min-height: 50px;
  padding: var(--space-3) var(--space-4);
  border: 1px solid var(--control-border);
  border-radius: var(--radius-control);
  background: var(--card);
  color: var(--heading);
  resize: none;
}

/* Grows with its text. A browser without `field-sizing` keeps `rows` and scrolls. */
textarea.control {
  min-height: calc(4lh + 2 * var(--space-3));
  field-sizing: content;
}

.control::placeholder {
  color: var(--secondary);
}

.control:focus-visible {
  outline-offset: -1px;
}

.control[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.hint:not(:empty),
.error {
  margin-top: var(--space-1);
  font: var(--text-detail);
}

.hint {
  color: var(--secondary);
}

.error {
  color: var(--danger);
}
