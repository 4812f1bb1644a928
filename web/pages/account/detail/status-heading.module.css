.heading {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-3);
  padding: var(--space-2) 0;
  text-align: center;
}

.message {
  margin-top: var(--space-1);
  color: var(--secondary);
  font: var(--text-detail);
  text-wrap: balance;
}

@media (width >= 900px) {
  .heading {
    flex-direction: row;
    gap: var(--space-5);
    padding-top: 0;
    text-align: start;
  }

  .message {
    font: var(--text-body);
    text-wrap: pretty;
  }
}
