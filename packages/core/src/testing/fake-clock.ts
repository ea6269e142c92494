import { setImmediate } from "node:timers/promises";
import type { Cancel, Clock } from "../ports/clock";

interface Timer {
  at: number;
  run: () => void;
}

/** Time that moves only when a test asks. Promises settle between any two timers. */
export class FakeClock implements Clock {
  private time = Date.UTC(2027, 0, 1);
  /** Latest first. */
  private readonly timers: Timer[] = [];

  now(): number {
    return Math.floor(this.time);
  }

  after(ms: number, run: () => void): Cancel {
    const timer = { at: this.time + ms, run };
    const later = this.timers.findLastIndex(({ at }) => at > timer.at);
    this.timers.splice(later + 1, 0, timer);
    return () => {
      const position = this.timers.lastIndexOf(timer);
      if (position >= 0) this.timers.splice(position, 1);
    };
  }

  breathe(): Promise<void> {
    return this.sleep(0);
  }

  sleep(ms: number): Promise<void> {
    return new Promise((wake) => this.after(ms, wake));
  }

  async advance(ms: number): Promise<void> {
    await this.run(this.sleep(ms), ms);
  }

  /** Runs timers until `condition` holds, and throws if that takes more than `limitMs`. */
  async until(condition: () => unknown, limitMs = 60_000): Promise<void> {
    const deadline = this.time + limitMs;
    for (await setImmediate(); !condition(); await setImmediate()) {
      const timer = this.timers.at(-1);
      if (!timer || timer.at > deadline) throw new Error(`Not within ${limitMs} ms: ${condition}`);
      this.timers.pop();
      this.time = timer.at;
      timer.run();
    }
  }

  /** Runs timers until `work` settles. */
  async run<T>(work: Promise<T>, limitMs = 60_000): Promise<T> {
    let isSettled = false;
    const settle = () => {
      isSettled = true;
    };
    work.then(settle, settle);
    await this.until(() => isSettled, limitMs);
    return work;
  }
}
