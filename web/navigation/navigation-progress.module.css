.bar {
  position: fixed;
  inset: 0 10% auto 0;
  z-index: 10;
  height: 3px;
  background: var(--primary);
  transform-origin: left;
  animation: grow 4s 150ms ease-out backwards;
}

@keyframes grow {
  from {
    transform: scaleX(0);
  }
}
