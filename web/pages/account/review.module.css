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

/* The avatar, or its skeleton. */
.visit > :first-child {
  margin-bottom: var(--space-2);
}

.question {
  margin: 0;
  text-wrap: balance;
}
