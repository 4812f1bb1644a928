.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  touch-action: manipulation;
}

/* Six weeks in every month, so that the arrows stay under the finger. */
.grid {
  display: grid;
  grid-template: auto repeat(6, var(--touch-target)) / repeat(7, minmax(0, 1fr));
  gap: var(--space-1);
}

.caption {
  color: var(--secondary);
  font: var(--text-caption);
  text-align: center;
}

.grid .caption {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.date {
  border-radius: var(--radius-control);
  color: var(--heading);
  font-variant-numeric: tabular-nums;
}

.date:disabled {
  color: var(--disabled);
}

.date[aria-current='date'] {
  border: 1px solid currentColor;
}

.free {
  background: var(--primary-tint);
  color: var(--primary);
  font-weight: 600;
}

.closed {
  text-decoration: line-through;
}

.date[aria-pressed='true'],
.date:enabled:active {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}
