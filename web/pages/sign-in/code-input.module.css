.boxes {
  position: relative;
  display: flex;
  gap: var(--space-2);
}

/* iOS offers no Paste on an input with zero opacity. */
.input {
  position: absolute;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  background: none;
  /* Hides the background that a browser paints after autofill. */
  background-clip: text;
  caret-color: transparent;
  letter-spacing: -1em;
  -webkit-text-fill-color: transparent;
}

.input:focus-visible {
  outline: none;
}

.box {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 58px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-control);
  background: var(--card);
  color: var(--heading);
  font: var(--text-title);
  font-weight: 600;
}

.input:focus ~ .active {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.input[aria-invalid='true'] ~ .box {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.error:not(:empty) {
  margin-top: var(--space-2);
  color: var(--danger);
  font: var(--text-detail);
  text-align: center;
}
