.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: var(--space-12) 0;
  text-align: center;
  text-wrap-style: balance;
}

.title {
  margin-top: var(--space-4);
}

.message {
  max-width: 340px;
  margin: var(--space-2) 0 var(--space-6);
  color: var(--secondary);
}
