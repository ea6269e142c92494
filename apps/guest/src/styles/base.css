/* The colour tokens are set by theme.ts. */
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
html {
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}
body {
  background: var(--color-page);
  color: var(--color-text);
  font:
    0.875rem / 1.4 system-ui,
    -apple-system,
    "Segoe UI",
    Roboto,
    sans-serif;
}
h1 {
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.3;
}
h2 {
  font-size: 0.9375rem;
  font-weight: 600;
}
h3,
label,
.name {
  font-size: inherit;
  font-weight: 600;
}
ul {
  list-style: none;
}
a {
  color: var(--color-accent-text);
}
svg {
  flex: none;
}
button,
input,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
  touch-action: manipulation;
}
button:active {
  opacity: 0.7;
}
button:disabled {
  cursor: default;
  opacity: 0.5;
}
:focus-visible {
  outline: 2px solid var(--color-accent-text);
  outline-offset: 2px;
}

.support {
  color: var(--color-secondary);
  font-size: 0.8125rem;
}
.meta {
  color: var(--color-secondary);
  font-size: 0.75rem;
}
.error {
  color: var(--color-danger-text);
  font-size: 0.8125rem;
}
.figures {
  font-variant-numeric: tabular-nums;
}
.figures span {
  display: inline-block;
  margin-right: 6px;
}
.clip {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.short-name {
  display: flex;
  white-space: pre;
}
/* What does not fit wraps out of sight, whole. */
.one-line {
  display: flex;
  flex-wrap: wrap;
  height: 1.4em;
  overflow: hidden;
}
.hint {
  display: block;
}
.grow {
  flex: 1;
  min-width: 0;
}
.row,
.with-icon,
.field-row,
.pair {
  display: flex;
  align-items: center;
  gap: 10px;
}
.with-icon {
  gap: 4px;
}
.pair > * {
  flex: 1;
}
.rows {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.tone-neutral {
  --fill: var(--color-outline);
  --ink: var(--color-secondary);
  --tint: var(--color-quiet);
}
.tone-accent {
  --fill: var(--color-accent);
  --ink: var(--color-accent-text);
  --tint: var(--color-accent-tint);
}
.tone-success {
  --fill: var(--color-success);
  --ink: var(--color-success-text);
  --tint: var(--color-success-tint);
}
.tone-warning {
  --fill: var(--color-warning);
  --ink: var(--color-warning-text);
  --tint: var(--color-warning-tint);
}
.tone-danger {
  --fill: var(--color-danger);
  --ink: var(--color-danger-text);
  --tint: var(--color-danger-tint);
}
.tone-info {
  --fill: var(--color-info);
  --ink: var(--color-info-text);
  --tint: var(--color-info-tint);
}
