import type { Clock } from "./clock";

/** `breathe` differs by platform: each has its own quickest way to turn the event loop. */
export function createSystemClock(breathe: () => Promise<void>): Clock {
  return {
    now: () => Date.now(),
    after(ms, run) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
    breathe,
  };
}
