.form {
  display: grid;
  gap: var(--space-3);
}

.submit {
  justify-self: start;
}
