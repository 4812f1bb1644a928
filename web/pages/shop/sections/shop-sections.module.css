.section {
  padding-top: var(--space-1);
  outline: none;
}

.section + .section {
  margin-top: var(--space-8);
}

.title {
  margin-bottom: var(--space-3);
  font: var(--text-title);
  font-size: 1.25rem;
  letter-spacing: -0.01em;
}

.workPhotos {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: var(--space-2);
}

.workPhotos > li {
  aspect-ratio: 1;
  border-radius: var(--radius-control);
}

@media (width >= 900px) {
  .section + .section {
    margin-top: var(--space-12);
  }
}
