.card {
  display: flex;
  flex-direction: column;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  transition: box-shadow 120ms;
}

@media (hover: hover) {
  .card:has(.link:hover) {
    box-shadow: var(--shadow);
  }
}

.card:has(.link:active) {
  background: var(--surface);
}

.link {
  flex: 1;
  padding: var(--space-4);
  border-radius: inherit;
  font: var(--text-detail);
}

.titleBar,
.statusBar,
.time {
  display: flex;
  align-items: center;
  gap: var(--space-2);
}

.titleBar {
  gap: var(--space-3);
  color: var(--secondary);
}

.names {
  flex: 1;
}

.names > * {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.statusBar {
  flex-wrap: wrap;
  justify-content: space-between;
  margin-top: var(--space-3);
}

.time {
  color: var(--heading);
  font-weight: 500;
}

.timezone {
  display: block;
  color: var(--secondary);
  font: var(--text-caption);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-2);
  padding: 0 var(--space-4) var(--space-4);
}

.actions:empty {
  display: none;
}

.actions > * {
  flex: 1;
}

.actions > .messages {
  flex-basis: 100%;
}

.skeleton {
  composes: card;
  padding: var(--space-4);
}

.skeletonNames {
  display: grid;
  gap: var(--space-2);
}
