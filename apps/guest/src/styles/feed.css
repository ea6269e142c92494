.welcome {
  margin-bottom: 16px;
  padding: 14px;
  border-radius: 10px;
  background: var(--color-accent-tint);
}
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 20px;
  margin-bottom: 4px;
}
.toolbar .switch {
  order: 1;
  width: 100%;
}
.empty {
  display: grid;
  place-items: center;
  gap: 8px;
  margin-top: 4px;
  padding: 40px 24px;
  border: 1px dashed var(--color-outline);
  border-radius: 10px;
  text-align: center;
}
.empty p {
  max-width: 320px;
  overflow-wrap: anywhere;
}

.long-list {
  position: relative;
}
.horizon {
  position: absolute;
  inset: auto 0 0;
  height: min(100%, 1200px);
  pointer-events: none;
}
.long-list > .rows > li,
.tile {
  content-visibility: auto;
  contain-intrinsic-size: auto 48px;
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 14px;
  border: 1px solid var(--color-border);
  border-radius: 10px;
  background: var(--color-card);
  content-visibility: auto;
  contain-intrinsic-size: auto 200px;
}
.card + .card {
  margin-top: 10px;
}
.arrival {
  display: flex;
  align-items: center;
  gap: 10px;
  white-space: nowrap;
}
.more {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  background: var(--color-page);
  color: var(--color-accent-text);
  font-weight: 600;
  text-align: left;
}

.picture {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-width: 0;
  overflow: hidden;
  aspect-ratio: 1;
  background: var(--color-accent-tint);
  color: var(--color-accent-text);
}
.picture img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.caption {
  max-width: 88%;
  font-size: 0.75rem;
}
.row > .picture {
  flex: none;
  width: 48px;
  border-radius: 12px;
}
.row .caption,
.tile .caption {
  display: none;
}
.play {
  position: absolute;
  inset: auto auto 6px 6px;
  display: flex;
  padding: 5px;
  border-radius: 50%;
  background: rgb(0 0 0 / 60%);
  color: white;
}

.mosaic {
  position: relative;
  display: grid;
  grid-template-columns: repeat(var(--columns, 3), minmax(0, 1fr));
  gap: 3px;
  max-width: calc(var(--columns, 3) * 180px);
  overflow: hidden;
  border-radius: 10px;
}
.mosaic > button {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  outline-offset: -2px;
}
.mosaic > button:active {
  background: rgb(0 0 0 / 30%);
}
.rest {
  position: absolute;
  inset: auto 6px 6px auto;
  padding: 2px 10px;
  border-radius: 99px;
  background: rgb(0 0 0 / 70%);
  color: white;
  font-weight: 600;
}
.of-1 {
  --columns: 1;
  max-width: 360px;
}
.of-1 .picture {
  aspect-ratio: 3 / 2;
}
.of-2 {
  --columns: 2;
}
.of-4,
.of-5 {
  --columns: 4;
}
.of-5 > :first-child {
  grid-area: span 2 / span 2;
  aspect-ratio: auto;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(140px, 45%), 1fr));
  gap: 12px 8px;
}
.tile {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  contain-intrinsic-size: auto 180px;
}
.tile .picture {
  border-radius: 12px;
}
.tile .button {
  position: absolute;
  inset: auto 6px 26px auto;
  background: var(--color-page);
  color: var(--color-accent-text);
}

.message {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
}
.message p {
  font-size: 0.9375rem;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.message-actions {
  display: flex;
  gap: 8px;
}

@media (min-width: 640px) {
  .toolbar {
    margin-bottom: 12px;
  }
  .toolbar .switch {
    order: 0;
    width: auto;
  }
  .of-5 {
    --columns: 5;
  }
  .of-5 > :first-child {
    grid-area: auto;
    aspect-ratio: 1;
  }
  .of-6 {
    --columns: 6;
  }
}
