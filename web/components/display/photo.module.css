:where(.photo) {
  background: var(--fill);
  object-fit: cover;
}
