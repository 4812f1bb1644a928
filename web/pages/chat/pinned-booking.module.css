.pinned {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  padding: 10px var(--space-4);
  border-bottom: 1px solid var(--border);
  background: var(--background);
}

.pinned:active {
  background: var(--surface);
}

.pinned:focus-visible {
  outline-offset: -2px;
}

.text {
  flex: 1;
  min-width: 0;
  color: var(--secondary);
  font: var(--text-caption);
}

.service {
  display: block;
  overflow: hidden;
  font: var(--text-label);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.aside {
  display: none;
}

.asideTitle {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

/* The icon gives its room to the text. */
@media (width < 360px) {
  .pinned > :first-child {
    display: none;
  }
}

@media (width >= 900px) {
  .pinned {
    display: none;
  }

  .aside {
    display: grid;
    align-self: start;
    gap: var(--space-3);
    max-height: 100%;
    padding: var(--space-6);
    overflow-y: auto;
    border: 1px solid var(--border);
    border-radius: var(--radius-card);
    background: var(--card);
    box-shadow: var(--shadow);
  }
}
