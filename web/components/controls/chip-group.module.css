.group {
  position: relative;
  display: flex;
  gap: var(--space-2);
  margin: calc(-1 * var(--space-1)) calc(-1 * var(--gutter));
  padding: var(--space-1) var(--gutter);
  overflow-x: auto;
  scrollbar-width: none;
}

.chip {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-2);
  max-width: 240px;
  min-height: var(--touch-target);
  padding: 0 var(--space-4);
  border: 1px solid var(--border);
  border-radius: var(--radius-full);
  background: var(--card);
  font: var(--text-detail);
  font-weight: 500;
}

.chip:active {
  filter: brightness(0.94);
}

.chip:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-tint);
  color: var(--primary);
}

.leading {
  margin-left: calc(-1 * var(--space-2));
}

.label {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (width >= 900px) {
  .group {
    flex-wrap: wrap;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .group {
    scroll-behavior: smooth;
  }
}
