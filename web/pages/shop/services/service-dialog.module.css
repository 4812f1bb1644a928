.description {
  white-space: pre-line;
}

.photos {
  display: flex;
  gap: var(--space-2);
  overflow-x: auto;
}

.photos > li {
  flex: 1 0 44%;
  aspect-ratio: 3 / 2;
  border-radius: var(--radius-control);
}

.staff {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-2) var(--space-5);
  margin-bottom: var(--space-2);
}

.member {
  display: flex;
  align-items: center;
  gap: var(--space-2);
  font: var(--text-detail);
  font-weight: 500;
}
