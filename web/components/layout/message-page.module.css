.page {
  width: 100%;
  max-width: var(--narrow-width);
  margin: 0 auto;
  padding: 6vh var(--gutter) 0;
}
