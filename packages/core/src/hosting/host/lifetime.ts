import type { Cancel, Clock } from "../../ports/clock";
import { ignore } from "../../util/ignore";
import { ROOM_LIMITS } from "../limits";
import type { HostedRow, RoomStore } from "./room-store";

/** Also how stale the stored time of last use may be. */
const CHECK_MS = 60_000;

interface LifetimeEvents {
  isBusy(): boolean;
  onChange(): void;
  onExpired(): void;
}

/** Whether a stored room is too old to bring back. */
export function hasLapsed({ mode, usedAt }: HostedRow, now: number): boolean {
  return now - usedAt >= (mode === "qr" ? ROOM_LIMITS.qrIdleMs : ROOM_LIMITS.dormantMs);
}

/** Ends a QR session that nobody uses. A room counts as used for as long as it is hosted. */
export class Lifetime {
  private usedAt: number;
  private stopTimer: Cancel = ignore;
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly store: RoomStore,
    private readonly events: LifetimeEvents,
  ) {
    this.usedAt = store.row.usedAt;
  }

  get expiresAt(): number | null {
    return this.store.row.mode === "qr" ? this.usedAt + ROOM_LIMITS.qrIdleMs : null;
  }

  used(): void {
    this.usedAt = this.clock.now();
    this.events.onChange();
  }

  check(): void {
    if (this.isStopped) return;
    if (this.expiresAt === null) this.usedAt = this.clock.now();
    else if (this.events.isBusy()) this.used();
    const left = (this.expiresAt ?? Number.POSITIVE_INFINITY) - this.clock.now();
    this.stopTimer();
    if (left <= 0) {
      this.events.onExpired();
      return;
    }
    this.stopTimer = this.clock.after(Math.min(left, CHECK_MS), () => this.check());
    try {
      if (this.usedAt - this.store.row.usedAt >= CHECK_MS) this.store.save({ usedAt: this.usedAt });
    } catch {
      // On a full disk, a restart finds the room a little older than it is.
    }
  }

  stop(): void {
    this.isStopped = true;
    this.stopTimer();
  }
}
