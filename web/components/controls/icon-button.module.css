/* `:where` has no specificity, so a caller's class wins in any order of stylesheets. */
:where(.button) {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch-target);
  height: var(--touch-target);
  border-radius: var(--radius-full);
  color: var(--heading);
}

:where(.button:disabled) {
  color: var(--disabled);
}

:where(.button:active:not(:disabled)) {
  background: var(--fill);
}

@media (hover: hover) {
  :where(.button:hover:not(:disabled)) {
    background: var(--fill);
  }
}

.button:focus-visible {
  outline-offset: -2px;
}
