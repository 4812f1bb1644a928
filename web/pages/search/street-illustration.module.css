.street {
  width: 100%;
  margin: 0 auto;
}

.sun {
  fill: var(--star);
  opacity: 0.55;
}

.wall {
  fill: color-mix(in srgb, var(--tone) 14%, var(--tone-tint));
}

.foliage {
  fill: color-mix(in srgb, var(--tone) 35%, var(--tone-tint));
}

.accent {
  fill: color-mix(in srgb, var(--tone) 78%, var(--tone-tint));
}

.pane {
  fill: var(--card);
}

.sign {
  color: var(--tone);
}

.trunk {
  fill: none;
  stroke: var(--tone);
  stroke-linecap: round;
  stroke-width: 3;
}

@media (width < 900px) {
  .street {
    max-width: 280px;
  }
}
