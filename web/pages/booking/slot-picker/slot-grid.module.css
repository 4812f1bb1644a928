.groups {
  display: grid;
  gap: inherit;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(4.25rem, 1fr));
  gap: var(--space-2);
}

.grid .class {
  grid-column: 1 / -1;
  flex-direction: row;
  gap: var(--space-2);
  min-height: 56px;
  padding-inline: var(--space-4);
  border-radius: var(--radius-control);
  font-weight: 600;
}

.grid .class small {
  font: var(--text-detail);
}

.teacher {
  flex: 1;
  /* Keeps a long name from widening the grid. */
  width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
}

@media (width >= 900px) {
  .grid {
    grid-template-columns: repeat(7, 1fr);
  }
}
