.row {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  width: 82%;
  padding: 2px 0;
}

.own {
  align-items: flex-end;
  margin-left: auto;
}

.bubble {
  padding: 9px 14px;
  border: 1px solid var(--border);
  border-radius: var(--radius-sheet);
  border-bottom-left-radius: 6px;
  background: var(--card);
  color: var(--heading);
  line-height: 1.4;
  white-space: pre-wrap;
}

.own .bubble {
  border-color: transparent;
  border-radius: var(--radius-sheet);
  border-bottom-right-radius: 6px;
  background: var(--primary);
  color: var(--on-primary);
}

.failed .bubble {
  border-color: var(--danger);
  background: var(--danger-tint);
  color: var(--heading);
}

.caption {
  padding: var(--space-1);
  color: var(--secondary);
  font: var(--text-caption);
}

.failed .caption {
  color: var(--danger);
  text-align: end;
}

.photoButton {
  border-radius: var(--radius-card);
  cursor: zoom-in;
}

.photo {
  width: 220px;
  min-height: var(--touch-target);
  max-height: 300px;
  border-radius: var(--radius-card);
}

.preview {
  background: var(--fill);
  object-fit: cover;
  opacity: 0.7;
}

.actions {
  display: flex;
  gap: var(--space-2);
  margin: var(--space-1) 0 var(--space-2);
}
