.text {
  white-space: pre-line;
}

.folded {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 5;
}

.toggle {
  min-height: var(--touch-target);
  margin: calc(-1 * var(--space-2)) 0;
  color: var(--primary);
  font: var(--text-label);
}
