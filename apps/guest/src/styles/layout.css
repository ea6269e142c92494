/* On a phone the feed scrolls between a header and a bar. From 920 px the bar is a side column. */
.shell {
  position: fixed;
  inset: 0;
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  padding: env(safe-area-inset-top) env(safe-area-inset-right) 0 env(safe-area-inset-left);
}
.header {
  border-bottom: 1px solid var(--color-border);
}
.header-row,
.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 20px;
}
.header-row {
  min-height: 64px;
}
.banner {
  background: var(--tint);
  color: var(--ink);
  font-size: 0.8125rem;
}
.feed {
  padding: 16px 20px 20px;
  overflow-y: auto;
}
.side {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 12px 20px calc(12px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--color-border);
}
.wide-only {
  display: none;
}

.sources {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 8px;
}
.source {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-height: 56px;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  background: var(--color-card);
  font-size: 0.8125rem;
  font-weight: 600;
}
.source svg {
  color: var(--color-accent-text);
}
.source:first-child {
  border-color: var(--color-accent);
  background: var(--color-accent);
  color: var(--color-on-accent);
}
.source:first-child svg {
  color: inherit;
}

.activities {
  display: flex;
  flex-direction: column;
  gap: 8px;
  max-height: 30vh;
  overflow-y: auto;
  text-align: left;
}
.activity {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 10px;
  border: 1px solid var(--color-border);
  border-radius: 10px;
  background: var(--color-card);
  overflow-wrap: anywhere;
}
.notes > .button {
  float: right;
  margin-left: 10px;
}
@media (max-width: 389px) {
  .activity-head {
    flex-wrap: wrap;
  }
  .activity-head > .outlined {
    order: 1;
    width: 100%;
  }
}

.drop-target {
  position: fixed;
  inset: 12px;
  display: grid;
  place-content: center;
  place-items: center;
  gap: 12px;
  border: 2px dashed var(--color-accent);
  border-radius: 16px;
  background: var(--color-card);
  box-shadow: 0 0 0 24px var(--color-page);
  opacity: 0.96;
  pointer-events: none;
}

.gate {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  min-height: 100dvh;
  padding: 20px;
}
.gate-card {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  width: min(100%, 420px);
  padding: 32px 16px 20px;
  border: 1px solid var(--color-border);
  border-radius: 16px;
  background: var(--color-card);
  text-align: center;
}
.gate-card > :is(.pair, .button, .activities) {
  width: 100%;
  margin-top: 8px;
}
.gate .activities {
  max-height: none;
}
.code {
  padding: 8px 0;
  font:
    700 2.25rem / 1.2 ui-monospace,
    Menlo,
    Consolas,
    monospace;
  letter-spacing: 0.06em;
}

@media (min-width: 920px) {
  .shell {
    --gutter: max(24px, 50vw - 596px);
    grid-template: auto minmax(0, 1fr) / calc(var(--gutter) + 364px) minmax(0, 1fr);
  }
  .header {
    grid-column: 1 / -1;
  }
  .header-row,
  .banner {
    padding-inline: var(--gutter);
  }
  .feed {
    grid-area: 2 / 2;
    padding: 20px var(--gutter) 24px 24px;
  }
  .side {
    grid-area: 2 / 1;
    gap: 20px;
    padding: 32px 24px 24px var(--gutter);
    overflow-y: auto;
    border-top: 0;
    border-right: 1px solid var(--color-border);
  }
  .wide-only {
    display: block;
  }
  .narrow-only {
    display: none;
  }
  .share,
  .members {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
  }
  .share {
    order: -1;
  }
  .source {
    gap: 6px;
    min-height: 76px;
  }
  .side .activities {
    flex: none;
    max-height: none;
  }
}
