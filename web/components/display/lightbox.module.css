.lightbox {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: var(--space-3) 0 max(var(--space-5), env(safe-area-inset-bottom));
  border: 0;
  background: var(--media);
  color: var(--on-media);
  font: var(--text-detail);
}

.lightbox[open] {
  display: flex;
  flex-direction: column;
  gap: var(--space-3);
}

.lightbox button {
  background: var(--inverse);
  color: var(--on-inverse);
}

.lightbox :focus-visible {
  outline-color: var(--on-media);
  outline-offset: -2px;
}

.close {
  align-self: flex-end;
  margin-right: max(var(--space-3), env(safe-area-inset-right));
}

.track {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow-x: auto;
  overscroll-behavior: contain;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.slide {
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  width: 100%;
  scroll-snap-align: center;
  scroll-snap-stop: always;
}

.photo {
  flex: 1 1 0;
  width: 100%;
  min-height: 0;
  background: none;
  object-fit: contain;
}

.caption {
  max-width: var(--page-width);
  padding: var(--space-3) var(--gutter) 0;
  text-align: center;
}

.pager {
  display: grid;
  grid-template-columns: auto 96px auto;
  place-content: center;
  place-items: center;
  font-variant-numeric: tabular-nums;
}
