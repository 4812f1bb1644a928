.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--space-4);
  padding: var(--space-3) 0;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.texts {
  flex: 1;
  min-width: 0;
}

.skeleton .texts {
  display: grid;
  gap: var(--space-2);
}

.name {
  color: var(--heading);
  font: var(--text-row);
  text-align: start;
}

/* Extends the button over the row. */
.name::after {
  content: '';
  position: absolute;
  inset: 0;
}

.name:active {
  color: var(--primary);
}

@media (hover: hover) {
  .name:hover {
    color: var(--primary);
  }
}

.description {
  display: -webkit-box;
  margin-top: 2px;
  overflow: hidden;
  color: var(--secondary);
  font: var(--text-detail);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.book {
  position: relative;
  flex: none;
}

@media (width >= 900px) {
  .row {
    padding: var(--space-4) 0;
  }
}
