.unreadCount {
  flex: none;
  min-width: 22px;
  padding: 0 6px;
  border-radius: var(--radius-full);
  background: var(--primary);
  color: var(--on-primary);
  font: var(--text-caption);
  font-weight: 600;
  line-height: 22px;
}
