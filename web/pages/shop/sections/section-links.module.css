.links {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  gap: var(--space-8);
  overflow-x: auto;
  background: var(--background);
  box-shadow: inset 0 -1px var(--border);
  scrollbar-width: none;
}

.link {
  display: grid;
  flex: none;
  place-items: center;
  min-width: var(--touch-target);
  min-height: 48px;
  color: var(--secondary);
  font: var(--text-body);
  font-size: clamp(0.8125rem, 4vw, 0.9375rem);
  font-weight: 500;
}

.link:focus-visible {
  outline-offset: -2px;
}

.link[aria-current='true'] {
  box-shadow: inset 0 -2px var(--primary);
  color: var(--primary);
}

@media (hover: hover) {
  .link:hover {
    color: var(--primary);
  }
}

@media (width < 900px) {
  .links {
    justify-content: space-between;
    gap: var(--space-1);
    margin: calc(-1 * var(--space-2)) calc(-1 * var(--gutter)) 0;
    padding: 0 var(--gutter);
  }

  /* Fewer than five links would be too far apart. */
  .links:not(:has(:nth-child(5))) {
    justify-content: flex-start;
    gap: var(--space-5);
  }
}
