.progress {
  display: flex;
  gap: 6px;
}

.segment {
  flex: 1;
  height: 4px;
  border-radius: var(--radius-full);
  background: var(--border);
}

.reached {
  background: var(--primary);
}

.cover {
  width: 100%;
  height: 128px;
  margin-bottom: var(--space-2);
  border-radius: var(--radius-control);
}

/* Keeps the button under the summary in view on a small laptop. */
@media (height < 720px) {
  .cover {
    display: none;
  }
}
