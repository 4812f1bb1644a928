.cover {
  --stripe-width: 44px;
  --stripe: color-mix(in srgb, var(--tone) 42%, var(--tone-tint));
  --light-stripe: color-mix(in srgb, var(--tone) 20%, var(--tone-tint));

  display: grid;
  grid-template-rows: auto 1fr;
  place-items: center;
  height: 100%;
  background: color-mix(in srgb, var(--tone) 6%, var(--tone-tint));
}

/* An awning: the background draws the stripes, and the mask rounds their ends. */
.cover::before {
  content: '';
  width: 100%;
  height: var(--stripe-width);
  background: linear-gradient(90deg, var(--stripe) 50%, var(--light-stripe) 50%)
    0 / calc(2 * var(--stripe-width));
  mask:
    radial-gradient(closest-side, var(--media) 97%, transparent) 0 /
      var(--stripe-width),
    linear-gradient(var(--media) 50%, transparent 50%);
}

.monogram {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  border-radius: var(--radius-full);
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--tone);
  font: var(--text-display);
}
