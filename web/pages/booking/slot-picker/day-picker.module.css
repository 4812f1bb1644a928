.monthButton {
  color: var(--primary);
}

.week {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 5px;
}

.week .day {
  min-height: 62px;
  border-radius: var(--radius-control);
  font: var(--text-section);
  font-weight: 400;
}

/* Some locales, such as pt-PT, do not abbreviate a weekday. */
.day small {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

.free {
  font-weight: 600;
}

.closed {
  text-decoration: line-through;
}

.tag {
  position: absolute;
  bottom: -9px;
  padding: 0 5px;
  border: 1px solid var(--border);
  border-radius: var(--radius-full);
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 0.625rem;
  font-weight: 600;
}

@media (width < 360px) {
  .week {
    gap: 2px;
    margin-inline: calc(-1 * var(--space-3));
  }
}

@media (width >= 900px) {
  .week {
    gap: var(--space-2);
  }

  .week .day {
    min-height: 72px;
  }
}
