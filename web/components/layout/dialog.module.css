.dialog {
  width: 100%;
  max-width: var(--narrow-width);
  max-height: 90dvh;
  padding: 0;
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--card);
  color: var(--body);
  animation: enter 200ms ease-out;
}

.content {
  display: flex;
  flex-direction: column;
  gap: var(--space-3);
  padding: var(--space-4) var(--gutter)
    max(var(--space-6), env(safe-area-inset-bottom));
}

.titleBar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-right: calc(-1 * var(--space-3));
}

@media (width < 900px) {
  .dialog {
    margin-bottom: 0;
    border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  }
}

@keyframes enter {
  from {
    opacity: 0;
    transform: translateY(24px);
  }
}
