.policies {
  display: grid;
  gap: var(--space-3);
  margin-top: var(--space-2);
  padding-top: var(--space-5);
  border-top: 1px solid var(--border);
}

@media (width < 900px) {
  .policies {
    display: none;
  }
}
