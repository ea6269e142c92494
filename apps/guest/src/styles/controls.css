.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid transparent;
  border-radius: 12px;
  font-weight: 600;
}
.pair > .button {
  flex: 1;
}
.button.filled {
  padding: 0 16px;
  background: var(--color-accent);
  color: var(--color-on-accent);
}
.button.danger {
  background: var(--color-danger);
  color: var(--color-on-danger);
}
.button.outlined {
  border-color: var(--color-border);
  background: var(--color-page);
  color: var(--color-accent-text);
}
.button.quiet {
  background: var(--color-quiet);
  color: var(--color-secondary);
}
@media (hover: hover) {
  .button:enabled:hover,
  .source:hover,
  .more:hover {
    border-color: var(--color-accent);
  }
}

.badge,
.avatar,
.icon-tile,
.emblem,
.logo {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  background: var(--tint);
  color: var(--ink);
  font-weight: 600;
}
.badge {
  padding: 3px 10px;
  border-radius: 99px;
  font-size: 0.75rem;
}
.avatar,
.icon-tile,
.logo {
  width: 40px;
  height: 40px;
  border-radius: 12px;
}
.avatar {
  border-radius: 50%;
  font-size: 16px;
}
.logo {
  background: var(--color-accent);
  color: var(--color-on-accent);
}
.emblem {
  width: 56px;
  height: 56px;
  border-radius: 50%;
}
.presence::before {
  display: inline-block;
  width: 6px;
  height: 6px;
  margin: 0 6px 1px 0;
  border-radius: 50%;
  background: var(--fill);
  content: "";
}

.bar {
  display: block;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--color-border);
  appearance: none;
}
.bar::-webkit-progress-bar {
  background: none;
}
.bar::-webkit-progress-value {
  border-radius: 3px;
  background: var(--fill);
}
.bar::-moz-progress-bar {
  border-radius: 3px;
  background: var(--fill);
}

/* iOS zooms in on a field with smaller text. */
.field {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--color-outline);
  border-radius: 12px;
  background: var(--color-page);
  font-size: 1rem;
  line-height: 1.375;
  resize: none;
  outline-offset: -1px;
}
.field::placeholder {
  color: var(--color-secondary);
}
.field[aria-invalid="true"] {
  border-color: var(--color-danger);
}
.name-form {
  display: grid;
  gap: 8px;
}

.switch {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  color: var(--color-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
  cursor: pointer;
}
.switch input {
  flex: none;
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background:
    radial-gradient(circle, var(--color-page) 8.5px, transparent 9.5px) left / 24px 24px no-repeat
    var(--color-outline);
  appearance: none;
  cursor: inherit;
}
.switch input:checked {
  background-color: var(--color-accent);
  background-position: right;
}

.sheet {
  width: 100%;
  max-width: none;
  max-height: 92%;
  margin: auto auto 0;
  overflow: hidden;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: var(--color-page);
  color: inherit;
}
.sheet[open] {
  display: flex;
  flex-direction: column;
}
.sheet::backdrop {
  background: rgb(0 0 0 / 40%);
}
.sheet-head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 20px;
}
.sheet-body,
.sheet-foot {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.sheet-body {
  padding: 4px 20px max(20px, env(safe-area-inset-bottom));
  overflow-y: auto;
  overflow-wrap: anywhere;
  overscroll-behavior: contain;
}
.sheet-foot {
  padding: 12px 20px calc(12px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--color-border);
}
.sheet-foot:empty {
  display: none;
}
@media (min-width: 768px) {
  .sheet {
    width: 480px;
    max-height: 86%;
    margin: auto;
    border: 1px solid var(--color-border);
    border-radius: 16px;
  }
  .sheet.wide {
    width: 720px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .switch input {
    transition: background 0.15s;
  }
}
