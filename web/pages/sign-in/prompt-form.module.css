.form {
  display: grid;
  gap: var(--space-4);
  width: 100%;
  max-width: 400px;
  margin: var(--space-2) auto 0;
}

.prompt {
  display: grid;
  justify-items: center;
  margin-bottom: var(--space-1);
  color: var(--secondary);
  text-align: center;
  text-wrap: pretty;
}

.title {
  margin: var(--space-3) 0 var(--space-1);
}
