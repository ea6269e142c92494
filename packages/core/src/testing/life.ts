import type { Cancel, Clock } from "../ports/clock";
import type { FakeClock } from "./fake-clock";

/** One run of a simulated process: what it holds open, and a clock that stops when it is killed. */
export class Life implements Clock {
  isAlive = true;
  private readonly held = new Map<Cancel, string>();

  constructor(private readonly clock: FakeClock) {}

  /** What is still open, by kind. */
  get leftovers(): string[] {
    return [...this.held.values()];
  }

  /** Registers something open, and returns the function that reports it closed. */
  hold(kind: string, onKill: () => void = () => {}): Cancel {
    const key = () => onKill();
    this.held.set(key, kind);
    return () => void this.held.delete(key);
  }

  now(): number {
    return this.clock.now();
  }

  after(ms: number, run: () => void): Cancel {
    if (!this.isAlive) return () => {};
    const cancel = this.clock.after(ms, () => {
      release();
      run();
    });
    const release = this.hold(`timer of ${ms} ms`, cancel);
    return () => {
      release();
      cancel();
    };
  }

  breathe(): Promise<void> {
    return this.sleep(0);
  }

  /** Never ends in a killed process. */
  sleep(ms: number): Promise<void> {
    return new Promise((wake) => this.after(ms, wake));
  }

  kill(): void {
    this.isAlive = false;
    for (const onKill of [...this.held.keys()]) onKill();
    this.held.clear();
  }
}
