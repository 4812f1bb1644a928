.circle {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: var(--radius-full);
  background: var(--tone-tint);
  color: var(--tone);
}
