.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-2);
}

.buttons:empty {
  display: none;
}

.buttons > * {
  flex: 1;
  white-space: nowrap;
}

.policy {
  color: var(--secondary);
  font: var(--text-caption);
  text-align: center;
  text-wrap: balance;
}
