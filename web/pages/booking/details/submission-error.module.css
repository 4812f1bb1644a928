.callLink {
  display: flex;
  align-items: center;
  gap: var(--space-2);
  width: fit-content;
  min-height: var(--touch-target);
  margin-bottom: calc(-1 * var(--space-2));
  color: inherit;
  font: var(--text-label);
  text-decoration: underline;
}
