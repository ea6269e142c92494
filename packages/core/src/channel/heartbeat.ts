import type { Cancel, Clock } from "../ports/clock";

const TICKS_TO_DEATH = 5;

/**
 * Finds a dead link. Silence is counted in timer ticks, not in wall time, so that a device that
 * was itself suspended does not blame the other side.
 */
export class Heartbeat {
  lastHeardAt: number;
  private lastSentAt: number;
  private tickMs = 1000;
  private silentTicks = 0;
  private cancel: Cancel;

  constructor(
    private readonly clock: Clock,
    private readonly events: { onBeatDue(): void; onDead(): void },
  ) {
    this.lastHeardAt = this.lastSentAt = clock.now();
    this.cancel = this.schedule();
  }

  setPatience(ms: number): void {
    this.tickMs = ms / TICKS_TO_DEATH;
  }

  sent(): void {
    this.lastSentAt = this.clock.now();
  }

  heard(): void {
    this.silentTicks = 0;
    this.lastHeardAt = this.clock.now();
    // A background tab or a paused app has no timers, but can still answer.
    this.beatAfter(this.tickMs * 1.5);
  }

  stop(): void {
    this.cancel();
  }

  private beatAfter(quietMs: number): void {
    if (Math.abs(this.clock.now() - this.lastSentAt) >= quietMs) this.events.onBeatDue();
  }

  private schedule(): Cancel {
    return this.clock.after(this.tickMs, () => {
      this.silentTicks += 1;
      if (this.silentTicks >= TICKS_TO_DEATH) return this.events.onDead();
      this.cancel = this.schedule();
      this.beatAfter(this.tickMs / 2);
    });
  }
}
