.header {
  border-bottom: 1px solid var(--border);
}

.content {
  display: flex;
  align-items: center;
  justify-content: space-between;
  max-width: var(--page-width);
  min-height: 64px;
  margin: 0 auto;
  padding: 0 var(--gutter);
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-2);
  min-height: var(--touch-target);
  color: var(--heading);
  font: var(--text-section);
  font-weight: 700;
}

@media (width < 900px) {
  .desktopOnly {
    display: none;
  }
}
