.page {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  width: min(100%, var(--page-width));
  margin: 0 auto;
}

.coverLinks {
  position: absolute;
  inset: var(--space-3) var(--space-3) auto;
  z-index: 1;
  display: flex;
  justify-content: space-between;
  pointer-events: none;
}

.coverLinks a {
  display: flex;
  align-items: center;
  gap: var(--space-2);
  min-height: var(--touch-target);
  padding: 0 13px;
  border-radius: var(--radius-full);
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--heading);
  font: var(--text-label);
  pointer-events: auto;
}

.coverLinks a:active {
  background: var(--fill);
}

.cover {
  position: relative;
  height: min(56vw, 340px);
  overflow: hidden;
}

.summary {
  display: grid;
  gap: var(--space-2);
  padding: var(--space-5) var(--gutter) 0;
}

@media (width >= 900px) {
  .coverLinks {
    display: none;
  }

  .summary {
    order: -1;
    padding-top: var(--space-8);
  }

  .cover {
    height: 380px;
    margin: var(--space-6) var(--gutter);
    border-radius: var(--radius-card);
  }

  .cover:has([data-plain-cover]) {
    height: 220px;
  }
}
