.layout,
.content,
.actions {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-3);
}

@media (width >= 900px) {
  .layout {
    grid-template-columns: minmax(0, 1fr) var(--aside-width);
    align-items: start;
    gap: var(--space-12);
  }

  .content {
    gap: var(--space-4);
  }

  .actions {
    padding: var(--space-6);
    border: 1px solid var(--border);
    border-radius: var(--radius-card);
    background: var(--card);
    box-shadow: var(--shadow);
  }
}
