.row {
  display: flex;
  align-items: center;
  padding: var(--space-2) 0 var(--space-2) var(--space-4);
  border-radius: var(--radius-control);
  background: var(--primary-tint);
  font: var(--text-detail);
}

.text {
  flex: 1;
}

.text strong {
  display: block;
}
