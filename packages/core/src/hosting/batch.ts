import type { Cancel, Clock } from "../ports/clock";

const PERIOD_MS = 200;
/** After a quiet spell, a change waits only for those that come with it. */
const FIRST_DELAY_MS = 10;

/** Gathers changes and hands them on at most five times a second, or once in `restMs`. */
export class Batch<T> {
  private readonly waiting = new Set<T>();
  private cancel: Cancel | undefined;
  private lastAt = Number.NEGATIVE_INFINITY;
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly handle: (changes: T[]) => void,
    private readonly restMs = () => 0,
  ) {}

  add(change: T): void {
    if (this.isStopped) return;
    this.waiting.add(change);
    if (this.cancel) return;
    const delay = Math.max(PERIOD_MS, this.restMs()) - Math.abs(this.clock.now() - this.lastAt);
    this.cancel = this.clock.after(Math.max(delay, FIRST_DELAY_MS), () => this.flush());
  }

  flush(): void {
    this.cancel?.();
    this.cancel = undefined;
    if (this.waiting.size === 0) return;
    const changes = [...this.waiting];
    this.waiting.clear();
    this.lastAt = this.clock.now();
    this.handle(changes);
  }

  /** Hands on what waits, and nothing after that. */
  stop(): void {
    this.isStopped = true;
    this.flush();
  }
}
