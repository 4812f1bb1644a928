.bar {
  display: grid;
  align-items: center;
  gap: var(--space-3);
}

.availability {
  display: grid;
  color: var(--secondary);
  font: var(--text-caption);
}

.availability strong {
  font: var(--text-row);
}

@media (width < 900px) {
  .bar {
    grid-template-columns: 1fr minmax(max-content, 42%);
  }
}
