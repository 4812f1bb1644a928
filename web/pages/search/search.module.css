.hero {
  border-bottom: 1px solid var(--border);
  background: linear-gradient(var(--background), var(--primary-tint));
}

.heroContent,
.results {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-5);
  max-width: var(--page-width);
  margin: 0 auto;
  padding: var(--space-6) var(--gutter) 0;
}

.introduction {
  display: flex;
  flex-direction: column;
  gap: var(--space-2);
  text-wrap: balance;
}

.title {
  font: var(--text-display);
  font-size: clamp(1.75rem, 4vw, 2.75rem);
  letter-spacing: -0.03em;
}

.results {
  padding-bottom: var(--space-12);
}

/* Leaves room for the results of a search on the first screen. */
@media (width < 900px) {
  .compact {
    padding-bottom: var(--space-6);
  }

  .compact > svg {
    display: none;
  }
}

@media (width >= 900px) {
  .heroContent {
    grid-template-columns: minmax(0, 1fr) 44%;
    align-items: end;
    gap: var(--space-12);
  }

  .introduction {
    padding: var(--space-12) 0 72px;
    font-size: 1.125rem;
  }
}
