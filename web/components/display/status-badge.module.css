.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  padding: 3px 10px;
  border-radius: var(--radius-full);
  background: var(--tone-tint);
  color: var(--tone);
  font: var(--text-caption);
  font-weight: 500;
}

.badge::before {
  width: 6px;
  height: 6px;
  border-radius: inherit;
  background: currentColor;
  content: '';
}
