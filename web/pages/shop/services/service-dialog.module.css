.description {
  white-space: pre-line;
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
