.form {
  display: flex;
  gap: var(--space-1);
  margin-top: var(--space-3);
  padding: 6px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-full);
  background: var(--card);
  box-shadow: var(--shadow);
}

.form:has(.input:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.input {
  flex: 1;
  min-width: 0;
  padding: 0 0 0 var(--space-4);
  border: 0;
  background: none;
  color: var(--heading);
  appearance: none;
}

.input:focus-visible {
  outline: none;
}

.input::placeholder {
  color: var(--secondary);
}

.input::-webkit-search-cancel-button {
  display: none;
}

.submit {
  background: var(--primary);
  color: var(--on-primary);
}

.submit:active {
  filter: brightness(0.9);
}
