.form {
  display: flex;
  flex-direction: column;
  gap: var(--space-5);
}

.visit {
  display: grid;
  justify-items: center;
  padding-top: var(--space-2);
  color: var(--secondary);
  font: var(--text-detail);
  text-align: center;
}

.question {
  margin: var(--space-3) 0 var(--space-1);
  text-wrap: balance;
}
