.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}

.card > :empty {
  display: none;
}

.card.tabs {
  padding: 8px;
}

.hub-view {
  width: 100%;
  border: 0;
  border-radius: 20px;
  background: var(--surface);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 6px 2px;
}

.row + .row,
details + details {
  border-top: 1px solid var(--separator);
}

.row-text {
  display: grid;
  flex: 1;
}

.scroll-list {
  max-height: 242px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 13%, transparent);
}

.steps {
  display: grid;
  gap: 8px;
  list-style: none;
}

.steps li {
  position: relative;
  padding: 3px 0 3px 38px;
}

.steps li::before {
  content: counter(list-item);
  position: absolute;
  inset: 0 auto auto 0;
  width: 28px;
  border-radius: 50%;
  background: var(--primary);
  color: #ffffff;
  font: 14px/28px Rubik-Medium;
  text-align: center;
}

.code {
  max-height: 320px;
  padding: 10px 12px;
  overflow: auto;
  border-radius: 12px;
  background: var(--background);
  font:
    12px/1.5 ui-monospace,
    monospace;
}

details .code {
  margin-bottom: 10px;
}

.sync-url {
  overflow-wrap: anywhere;
  user-select: all;
}

.failure-badge {
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--danger-fill);
  color: var(--danger-text);
  font-size: 13px;
}

@media (prefers-reduced-motion: no-preference) {
  .fired-flow {
    animation: fade-in 500ms;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
    translate: 0 -12px;
  }
}
