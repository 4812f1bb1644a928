.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  width: 100%;
  max-width: var(--page-width);
  margin: 0 auto;
}

.titleBar {
  display: grid;
  grid-template-columns: var(--touch-target) 1fr var(--touch-target);
  align-items: center;
  gap: var(--space-1);
  padding: var(--space-6) var(--space-3);
}

.title {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (width < 900px) {
  .titleBar {
    position: sticky;
    top: 0;
    z-index: 2;
    min-height: 56px;
    padding: 0 var(--space-3);
    border-bottom: 1px solid var(--border);
    background: var(--background);
  }

  .title {
    font: var(--text-section);
    letter-spacing: normal;
    text-align: center;
  }
}

@media (width >= 900px) {
  .narrow {
    max-width: var(--narrow-width);
  }
}
