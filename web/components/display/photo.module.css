:where(.photo) {
  background: var(--fill);
  object-fit: cover;
}

/* Hides the frame that a browser draws inside an image with no source. */
.photo:not([src]) {
  clip-path: inset(2px);
}

.failed {
  background: var(--fill) url('../../assets/missing-photo.svg') center / 32px
    no-repeat;
}
