.columns {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-4);
  min-width: 0;
  padding: var(--space-4) var(--gutter) var(--space-8);
}

.panel {
  position: sticky;
  display: flex;
  flex-direction: column;
  gap: var(--space-3);
}

@media (width < 900px) {
  .panel {
    bottom: 0;
    z-index: 2;
    padding: var(--space-3) var(--gutter)
      max(var(--space-3), env(safe-area-inset-bottom));
    border-top: 1px solid var(--border);
    background: var(--background);
  }

  .desktopOnly {
    display: none;
  }
}

@media (width >= 900px) {
  .columns {
    flex-direction: row;
    align-items: flex-start;
    gap: var(--space-12);
    padding: 0 var(--gutter) var(--space-12);
  }

  .content {
    gap: var(--space-6);
    padding: 0;
  }

  .panel {
    top: var(--space-6);
    flex: none;
    width: var(--aside-width);
    padding: var(--space-6);
    border: 1px solid var(--border);
    border-radius: var(--radius-card);
    background: var(--card);
    box-shadow: var(--shadow);
  }
}
