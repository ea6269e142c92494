import { Failure, type FailureCode } from "../../failure";
import type { Platform } from "../../ports/platform";
import { NO_BYTES } from "../../util/bytes";
import { Emitter } from "../../util/emitter";
import { Batch } from "../batch";
import { ROOM_LIMITS } from "../limits";
import { toRuns } from "../runs";
import { HostedDrop } from "./hosted-drop";
import type { DropRow, RoomStore } from "./room-store";

export interface FeedChange {
  drop: HostedDrop;
  /** False when only its progress moved. */
  isRevised: boolean;
}

type NewDrop = Omit<DropRow, "roomId" | "number" | "createdAt" | "withdrawnItems" | "withdrawn">;

const JPEG_START = [0xff, 0xd8, 0xff];

/** The host's numbered feed: its drops, their thumbnails, and word of their changes. */
export class FeedKeeper {
  readonly changes = new Emitter<FeedChange[]>();
  /** Withdrawn ones included, by number. */
  private readonly drops = new Map<string, HostedDrop>();
  private readonly revised = new Set<HostedDrop>();
  private readonly batch: Batch<HostedDrop>;
  /** A withdrawn drop keeps its list, so it still counts. */
  private itemCount = 0;
  private thumbnailCount = 0;

  constructor(
    private readonly platform: Pick<Platform, "clock" | "base64">,
    private readonly store: RoomStore,
  ) {
    this.batch = new Batch(platform.clock, (drops) =>
      this.changes.emit(drops.map((drop) => ({ drop, isRevised: this.revised.delete(drop) }))),
    );
    const totals = store.thumbnailTotals();
    for (const row of store.drops()) {
      const drop = this.adopt(row);
      const { count = 0, last = -1 } = totals.get(row.id) ?? {};
      drop.thumbnailsUpTo = Math.max(drop.thumbnailsUpTo, Math.min(last + 1, row.items.length));
      this.thumbnailCount += count;
    }
  }

  /** Also a withdrawn one. */
  get(dropId: string): HostedDrop | undefined {
    return this.drops.get(dropId);
  }

  list(): HostedDrop[] {
    return this.history().filter((drop) => !drop.row.withdrawn);
  }

  /** Withdrawn ones included. */
  history(): HostedDrop[] {
    return [...this.drops.values()];
  }

  /** Holds a place for a list that is still coming, and returns the way to free it. */
  reserve(itemCount: number): () => void {
    if (this.drops.size >= ROOM_LIMITS.drops || this.itemCount + itemCount > ROOM_LIMITS.items) {
      throw new Failure("too-many-items");
    }
    this.itemCount += itemCount;
    return () => {
      this.itemCount -= itemCount;
    };
  }

  add(fresh: NewDrop): HostedDrop {
    const row: DropRow = {
      ...fresh,
      roomId: this.store.row.id,
      number: this.drops.size + 1,
      createdAt: this.platform.clock.now(),
      withdrawnItems: [],
      withdrawn: false,
    };
    this.store.addDrop(row);
    const drop = this.adopt(row);
    this.revise(drop);
    return drop;
  }

  /** Stores the changes, if any, and tells everyone. */
  revise(drop: HostedDrop, changes?: Partial<DropRow>): void {
    if (changes) this.store.changeDrop(drop.id, changes);
    Object.assign(drop.row, changes);
    drop.revise();
    this.revised.add(drop);
    this.batch.add(drop);
  }

  progress(drop: HostedDrop): void {
    drop.changed.notify();
    this.batch.add(drop);
  }

  /** Takes out the whole drop if `indexes` is null, or leaves nothing. */
  withdraw(drop: HostedDrop, indexes: number[] | null): void {
    const gone = new Set([...drop.withdrawnItems, ...(indexes ?? [])]);
    if (indexes && gone.size < drop.items.length) {
      this.revise(drop, { withdrawnItems: toRuns(gone) });
      for (const index of indexes) drop.withdrawnItems.add(index);
    } else {
      this.revise(drop, { withdrawn: true });
      this.dismissReaders(drop, "withdrawn");
    }
  }

  dismissReaders(drop: HostedDrop, reason: FailureCode): void {
    for (const lane of [...drop.readers]) lane.close(new Failure(reason));
  }

  /** In base64. */
  thumbnail(drop: HostedDrop, index: number): string | null {
    return drop.withdrawnItems.has(index) ? null : this.store.thumbnail(drop.id, index);
  }

  /** Empty if there is none. */
  thumbnailBytes(drop: HostedDrop, index: number): Uint8Array {
    const jpeg = this.thumbnail(drop, index);
    return jpeg ? this.platform.base64.decode(jpeg) : NO_BYTES;
  }

  /** They come in order. An index past the last item says that no more will. */
  addThumbnail(drop: HostedDrop, index: number, jpeg: Uint8Array | null): void {
    if (index < drop.thumbnailsUpTo || drop.thumbnailsUpTo === drop.items.length) return;
    const isUsable =
      jpeg !== null &&
      jpeg.length <= ROOM_LIMITS.thumbnailBytes &&
      JPEG_START.every((byte, at) => jpeg[at] === byte) &&
      this.thumbnailCount < ROOM_LIMITS.thumbnails;
    if (drop.row.withdrawn || (!isUsable && index < drop.items.length)) return;
    try {
      this.store.addThumbnail(drop.id, index, isUsable ? this.platform.base64.encode(jpeg) : null);
      if (isUsable) this.thumbnailCount++;
    } catch {
      // On a full disk the photo goes without.
    }
    drop.thumbnailsUpTo = Math.min(index + 1, drop.items.length);
    this.progress(drop);
  }

  /** Tells what waits, now. */
  flush(): void {
    this.batch.flush();
  }

  stop(): void {
    this.batch.stop();
  }

  private adopt(row: DropRow): HostedDrop {
    const drop = new HostedDrop(row);
    this.drops.set(row.id, drop);
    this.itemCount += row.items.length;
    return drop;
  }
}
