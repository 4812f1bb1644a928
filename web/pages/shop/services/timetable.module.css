.timetable {
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  font: var(--text-detail);
}

.day {
  display: grid;
  grid-template-columns: 7em minmax(0, 1fr);
  gap: var(--space-2);
  padding: var(--space-3) var(--space-4);
}

.day + .day {
  border-top: 1px solid var(--border);
}

.day dt {
  color: var(--heading);
  font-weight: 500;
}

.day dd {
  grid-column: 2;
  color: var(--secondary);
  font-variant-numeric: tabular-nums;
}
