import type { Lane } from "../../channel/lane";
import { Failure } from "../../failure";
import type { Drop } from "../feed";
import { dropOf } from "../feed-items";
import { ROOM_LIMITS } from "../limits";
import { Post, Progress, Unpost } from "../messages";

interface FeedEvents {
  onChange(changed: Drop[], removed: string[]): void;
}

/** A member's copy of the host's feed. Each connection fills it afresh. */
export class FeedMirror {
  private readonly drops = new Map<string, Drop>();
  /** Known from an earlier connection, and not yet posted on this one. */
  private stale = new Set<string>();
  private readonly touched = new Set<string>();
  private itemCount = 0;

  constructor(private readonly events: FeedEvents) {}

  get(dropId: string): Drop | undefined {
    return this.drops.get(dropId);
  }

  list(): Drop[] {
    return [...this.drops.values()].sort((a, b) => a.number - b.number);
  }

  follow(lane: Lane): void {
    this.stale = new Set(this.drops.keys());
    lane.on(Post, ({ drop }) => {
      this.stale.delete(drop.id);
      this.set(drop.id, dropOf(drop));
      // Twice the host's limits, since stale drops still count here.
      if (this.drops.size > 2 * ROOM_LIMITS.drops || this.itemCount > 2 * ROOM_LIMITS.items) {
        throw new Failure("too-many-items");
      }
    });
    lane.on(Progress, ({ drops }) => {
      for (const [id, arrivedBytes, thumbnailsUpTo] of drops) {
        const drop = this.drops.get(id);
        if (drop) this.set(id, { ...drop, arrivedBytes, thumbnailsUpTo });
      }
    });
    lane.on(Unpost, ({ dropId }) => this.drops.has(dropId) && this.set(dropId, undefined));
  }

  caughtUp(): void {
    for (const dropId of this.stale) this.set(dropId, undefined);
    this.stale.clear();
    this.tell();
  }

  private set(dropId: string, drop: Drop | undefined): void {
    this.itemCount += (drop?.itemCount ?? 0) - (this.drops.get(dropId)?.itemCount ?? 0);
    if (drop) this.drops.set(dropId, drop);
    else this.drops.delete(dropId);
    // All that one record brings becomes one event.
    if (this.touched.size === 0) void Promise.resolve().then(() => this.tell());
    this.touched.add(dropId);
  }

  private tell(): void {
    const ids = [...this.touched];
    if (ids.length === 0) return;
    this.touched.clear();
    this.events.onChange(
      ids.flatMap((id) => this.drops.get(id) ?? []),
      ids.filter((id) => !this.drops.has(id)),
    );
  }
}
