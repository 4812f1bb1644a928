.dialog {
  width: 100%;
  max-width: var(--narrow-width);
  max-height: 90dvh;
  padding: 0;
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--card);
  color: var(--body);
  overscroll-behavior: contain;
  /* Keeps a focused control clear of the title bar. */
  scroll-padding-top: 80px;
  animation: enter 200ms ease-out;
}

.content {
  display: flex;
  flex-direction: column;
  gap: var(--space-3);
  padding: var(--space-1) var(--gutter)
    max(var(--space-6), env(safe-area-inset-bottom));
}

/* Sets the first action apart from what it acts on. */
.content > :not(a, button) + :is(a, button) {
  margin-top: var(--space-2);
}

.titleBar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: var(--space-4) var(--space-3) var(--space-2) var(--gutter);
  background: inherit;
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
