.cover {
  display: grid;
  place-items: center;
  height: 100%;
  overflow: hidden;
  background: var(--tone-tint);
}

.monogram {
  --ring: color-mix(in srgb, var(--tone) 5%, transparent);

  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  border-radius: var(--radius-full);
  background: var(--card);
  box-shadow:
    0 0 0 32px var(--ring),
    0 0 0 88px var(--ring),
    0 0 0 180px var(--ring),
    0 0 0 320px var(--ring);
  color: var(--tone);
  font: var(--text-display);
}
