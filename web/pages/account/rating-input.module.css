.stars {
  display: flex;
  justify-content: center;
}

.star {
  position: relative;
  padding: 7px;
  border-radius: var(--radius-control);
  color: var(--control-border);
}

@media (hover: hover) {
  .star:hover,
  .star:has(~ .star:hover) {
    color: var(--star);
  }
}

.filled svg {
  color: var(--star);
  fill: currentColor;
}

.caption {
  font: var(--text-label);
  text-align: center;
}

.error {
  color: var(--danger);
}
