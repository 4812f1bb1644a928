.stars {
  display: inline-flex;
  gap: 1px;
  color: var(--border);
}

.filled {
  color: var(--star);
}
