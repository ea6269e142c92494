import { createSystemClock } from "@dfs/core/ports/system-clock";

// React Native's setImmediate is a microtask, which lets nothing else run, and its setTimeout
// waits for the next frame. An idle callback runs as soon as the waiting events are handled.
export const clock = createSystemClock(
  () => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 16 })),
);
