.card {
  position: relative;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  transition: box-shadow 120ms;
}

.card:active {
  background: var(--surface);
}

@media (hover: hover) {
  .card:hover {
    box-shadow: var(--shadow);
  }
}

.card:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.cover {
  aspect-ratio: 16 / 9;
  overflow: hidden;
}

.photo {
  width: 100%;
  height: 100%;
}

.category {
  position: absolute;
  top: var(--space-3);
  left: var(--space-3);
  padding: var(--space-1) var(--space-3);
  border-radius: var(--radius-full);
  background: var(--card);
  font: var(--text-caption);
  font-weight: 600;
}

.texts {
  display: grid;
  gap: 6px;
  padding: var(--space-4);
}

.link:focus-visible {
  outline: none;
}

/* Extends the link over the card. */
.link::after {
  content: '';
  position: absolute;
  inset: 0;
}
