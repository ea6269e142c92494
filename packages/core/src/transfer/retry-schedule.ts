import type { Cancel, Clock } from "../ports/clock";

const FIRST_DELAYS_MS = [2000, 4000, 8000];
const LATER_DELAY_MS = 15_000;
const WINDOW_MS = 5 * 60_000;

export interface RetryEvents {
  onDue(): void;
  onGiveUp(): void;
  /** While this holds, as during a pause, no retry time is used up. */
  isOnHold?(): boolean;
}

/**
 * Retries after 2, 4 and 8 s, and then every 15 s for 5 min. It adds up its own delays and never
 * reads the clock, so time spent suspended does not count.
 */
export class RetrySchedule {
  private cancel: Cancel | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly events: RetryEvents,
  ) {}

  /** Goes on unchanged if it is already running. */
  start(): void {
    if (!this.cancel) this.wait(0, 0);
  }

  stop(): void {
    this.cancel?.();
    this.cancel = undefined;
  }

  private wait(round: number, usedMs: number): void {
    const delay = FIRST_DELAYS_MS[round] ?? LATER_DELAY_MS;
    this.cancel = this.clock.after(delay, () => {
      const used = this.events.isOnHold?.() ? usedMs : usedMs + delay;
      if (used > WINDOW_MS) {
        this.cancel = undefined;
        this.events.onGiveUp();
      } else {
        this.wait(round + 1, used);
        this.events.onDue();
      }
    });
  }
}
