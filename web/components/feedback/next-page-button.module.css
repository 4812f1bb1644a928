.footer {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-3);
}
