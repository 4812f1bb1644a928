.gallery {
  display: grid;
  grid-auto-flow: column;
  height: 100%;
}

.position,
.hiddenCount {
  position: absolute;
  right: var(--space-3);
  bottom: var(--space-3);
  padding: var(--space-1) var(--space-3);
  border-radius: var(--radius-full);
  background: var(--inverse);
  color: var(--on-inverse);
  font: var(--text-caption);
  font-variant-numeric: tabular-nums;
  font-weight: 500;
  pointer-events: none;
}

@media (width < 900px) {
  .gallery {
    grid-auto-columns: 100%;
    overflow-x: auto;
    scroll-snap-type: x mandatory;
    scrollbar-width: none;
  }

  .gallery > li {
    scroll-snap-align: center;
    scroll-snap-stop: always;
  }

  .hiddenCount {
    display: none;
  }
}

@media (width >= 900px) {
  .gallery {
    grid-template: 1fr 1fr / 1fr;
    grid-auto-columns: var(--aside-width);
    gap: var(--space-2);
  }

  .gallery > li:first-child,
  .gallery > li:nth-child(2):last-child {
    grid-row: span 2;
  }

  .gallery > li:nth-child(n + 4),
  .position {
    display: none;
  }
}
