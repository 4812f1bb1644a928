/* `useVisualViewport` sets both variables. */
:global(#root):has(> .page) {
  position: fixed;
  top: var(--viewport-top, 0);
  width: 100%;
  height: var(--viewport-height, 100dvh);
  min-height: 0;
}

.page {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  width: 100%;
  min-height: 0;
}

.chat {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  background: var(--surface);
}

.titleBar {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-1);
  height: 56px;
  padding: 0 60px 0 var(--space-3);
  border-bottom: 1px solid var(--border);
  background: var(--background);
}

.title {
  flex: 1;
  overflow: hidden;
  font: var(--text-section);
  letter-spacing: normal;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (width >= 900px) {
  .page {
    grid-template-columns: minmax(0, 1fr) var(--aside-width);
    gap: var(--space-8);
    max-width: var(--page-width);
    margin: 0 auto;
    padding: var(--space-6) var(--gutter);
  }

  .chat {
    border: 1px solid var(--border);
    border-radius: var(--radius-card);
  }

  .title {
    text-align: start;
  }
}
