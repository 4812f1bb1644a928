.line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 6px;
  color: var(--secondary);
  font: var(--text-detail);
}
