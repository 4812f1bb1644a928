.form {
  display: flex;
  flex-direction: column;
  gap: var(--space-4);
  width: 100%;
  max-width: var(--aside-width);
}

.form input {
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
