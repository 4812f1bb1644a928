.footer {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--space-3);
}

.summary {
  color: var(--secondary);
  font: var(--text-detail);
}

.title {
  display: flex;
  color: var(--heading);
  font: var(--text-row);
  white-space: pre;
}

.serviceName {
  overflow: hidden;
  text-overflow: ellipsis;
}

@media (width >= 900px) {
  .footer {
    grid-template-columns: 1fr;
  }

  .summary {
    display: none;
  }
}
