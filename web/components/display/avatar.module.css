.avatar {
  display: grid;
  flex: none;
  place-items: center;
  overflow: hidden;
  border-radius: var(--radius-full);
  background: var(--tone-tint);
  color: var(--tone);
  font-weight: 600;
}
