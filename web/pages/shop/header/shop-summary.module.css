.details {
  display: flex;
  flex-direction: column;
  gap: var(--space-2) var(--space-6);
}

.open {
  color: var(--success);
}

.closed {
  color: var(--warning);
}

@media (width >= 900px) {
  .name {
    font: var(--text-display);
  }

  .details {
    flex-flow: row wrap;
  }
}
