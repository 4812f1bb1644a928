.tile {
  --caption-color: var(--secondary);
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: var(--touch-target);
  padding: 6px 0;
  border: 1px solid var(--border);
  border-radius: var(--radius-small);
  background: var(--card);
  color: var(--heading);
  font: var(--text-row);
  font-variant-numeric: tabular-nums;
  font-weight: 500;
  white-space: nowrap;
}

.content {
  display: contents;
}

.content small {
  color: var(--caption-color);
  font: var(--text-caption);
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
