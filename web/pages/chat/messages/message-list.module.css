.frame {
  position: relative;
  flex: 1;
}

/*
 * A reversed column measures its scroll position from the end. So it opens there,
 * and neither an older page nor a keyboard moves the messages, in Safari too.
 */
.scroller {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column-reverse;
  overflow-y: auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
}

.scroller:focus-visible {
  outline-offset: -2px;
}

.content {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  justify-content: flex-end;
  padding: var(--space-2) var(--space-4);
}

.empty {
  margin: auto;
}

.olderPage {
  align-self: center;
}

.day {
  padding: var(--space-2) 0;
  color: var(--secondary);
  font: var(--text-caption);
  font-weight: 500;
  text-align: center;
}

.latestButton {
  position: absolute;
  right: var(--space-3);
  bottom: var(--space-3);
  border: 1px solid var(--border);
  background: var(--card);
  box-shadow: var(--shadow);
}
