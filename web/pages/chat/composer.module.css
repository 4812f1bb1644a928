.composer {
  display: grid;
  gap: var(--space-2);
  padding: var(--space-3) var(--space-3)
    max(var(--space-3), env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--background);
}

.controls {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: end;
  gap: var(--space-2);
}

.field {
  display: grid;
  text-wrap-style: auto;
}

/* A hidden copy of the text shares the textarea's grid cell, and so gives it its height. */
.field::after {
  overflow: hidden;
  content: attr(data-text) ' ';
  white-space: pre-wrap;
  visibility: hidden;
}

.field::after,
.field textarea {
  grid-area: 1 / 1;
  max-height: 140px;
  padding: 10px var(--space-4);
}

.field textarea {
  width: 100%;
  margin: 0;
  border: 0;
  border-radius: 22px;
  outline-offset: -1px;
  background: var(--fill);
  color: var(--heading);
  resize: none;
}

.field textarea::placeholder {
  color: var(--secondary-on-fill);
}

.send {
  background: var(--primary);
  color: var(--on-primary);
}

.send:active:not(:disabled) {
  filter: brightness(0.9);
}

.send:disabled {
  background: var(--fill);
  color: var(--disabled);
}
