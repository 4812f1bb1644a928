.tile {
  --caption-color: var(--secondary);
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: var(--touch-target);
  padding: var(--space-1) 0;
  border: 1px solid var(--border);
  border-radius: var(--radius-small);
  background: var(--card);
  color: var(--heading);
  font: var(--text-row);
  font-variant-numeric: tabular-nums;
  font-weight: 500;
  line-height: 1.2;
  white-space: nowrap;
}

.content {
  display: contents;
}

.content small {
  color: var(--caption-color);
  font: var(--text-caption);
  line-height: inherit;
}

@media (hover: hover) {
  .tile:has(:enabled:hover) {
    border-color: var(--primary);
  }
}

.tile:has(:enabled:active) {
  filter: brightness(0.94);
}

.muted {
  --caption-color: currentColor;
  border-color: transparent;
  background: var(--fill);
  color: var(--neutral);
}

/* In the dark, --fill is lighter than --card and would stand out. */
@media (prefers-color-scheme: dark) {
  .muted {
    background: var(--surface);
    color: var(--secondary);
  }
}

.tile:has(:checked) {
  --caption-color: currentColor;
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.tile:has(:disabled) {
  border: 1px dashed var(--disabled);
  background: none;
  color: var(--secondary);
}

.tile :disabled {
  cursor: default;
}
