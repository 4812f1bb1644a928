.links {
  display: grid;
  gap: var(--space-3);
  margin-top: var(--space-2);
  padding-top: var(--space-4);
  border-top: 1px solid var(--border);
}

.link {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  color: var(--secondary);
  font: var(--text-detail);
}

.link:is(:hover, :active) strong {
  color: var(--primary);
}

.text {
  display: grid;
  flex: 1;
}
