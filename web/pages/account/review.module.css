.form {
  display: flex;
  flex-direction: column;
  gap: var(--space-5);
}

.visit {
  display: grid;
  justify-items: center;
  gap: var(--space-1);
  padding-top: var(--space-2);
  color: var(--secondary);
  font: var(--text-detail);
  text-align: center;
}

.question {
  margin: var(--space-2) 0 0;
  text-wrap: balance;
}
