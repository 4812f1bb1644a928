.about {
  display: grid;
  gap: var(--space-6);
}

.groups {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 280px), 1fr));
  align-items: start;
  gap: var(--space-6) var(--space-12);
}

.group {
  display: grid;
  gap: var(--space-2);
}

.group dl + h3 {
  margin-top: var(--space-3);
}

.day {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-2);
  padding: 6px 0;
  font: var(--text-detail);
}

.day[aria-current='date'] {
  color: var(--heading);
  font-weight: 600;
}

.day dd {
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: pre;
}

.todayBadge {
  display: inline-block;
  margin-left: var(--space-2);
  padding: 2px var(--space-2);
  border-radius: var(--radius-full);
  background: var(--primary-tint);
  color: var(--primary);
  font: var(--text-caption);
  font-weight: 600;
}

/* The padding extends the link to the height of its row. */
.phone {
  display: inline-block;
  margin: calc(-1 * var(--space-3)) 0;
  padding: var(--space-3) 0;
  color: var(--primary);
}
