.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-2) var(--space-3);
}

.footer > button {
  flex-grow: 1;
}

/* Takes the spare width, unless the button wraps to a row of its own. */
.summary {
  flex: 1000 1 8rem;
  min-width: 0;
  color: var(--secondary);
  font: var(--text-detail);
  text-wrap: balance;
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

@media (width >= 900px) {
  .summary {
    display: none;
  }
}
