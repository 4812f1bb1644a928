.item {
  position: relative;
}

/* The list item sets the size, so that a photo shifts nothing when it loads. */
.button {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
}

.button:focus-visible {
  outline-width: 3px;
  outline-offset: -3px;
}

.photo {
  width: 100%;
  height: 100%;
  border-radius: inherit;
}

.button:active {
  filter: brightness(0.9);
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(0.95);
  }
}
