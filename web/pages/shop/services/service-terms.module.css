.terms {
  color: var(--secondary);
  font: var(--text-detail);
  font-variant-numeric: tabular-nums;
}
