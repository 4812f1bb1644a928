.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-2) var(--space-3);
}

.footer > button {
  flex-grow: 1;
}

/* Makes room for the spinner, which would otherwise wrap the row. */
.footer > button[aria-busy='true'] {
  padding-inline: 11px;
}

/* Takes the spare width, unless the button wraps to a row of its own. */
.summary {
  flex: 1000 1 8rem;
  min-width: 0;
  color: var(--secondary);
  font: var(--text-detail);
}

.title {
  display: flex;
  color: var(--heading);
  font: var(--text-row);
  white-space: pre;
}

.serviceName {
  overflow: hidden;
  text-overflow: ellipsis;
}

@media (width < 360px) {
  .summary {
    flex-basis: 100%;
    font: var(--text-caption);
  }
}

@media (width >= 900px) {
  .summary {
    display: none;
  }
}
