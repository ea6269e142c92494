import { Failure } from "../failure";
import type { Platform } from "../ports/platform";
import type { TakenDraft } from "../transfer/drafts";
import type { SourceItem } from "../transfer/item";
import type { Room, RoomDrop, RoomItem } from "./api";
import { pictureKindOf } from "./feed-items";

/** What the screens can do in a room, whether this device hosts it or has joined it. */
export interface OpenRoom {
  readonly id: string;
  view(): Room;
  feed(): RoomDrop[];
  items(dropId: string): Promise<RoomItem[]>;
  /** In base64. */
  thumbnail(dropId: string, index: number): Promise<string | null>;
  text(dropId: string, index: number): Promise<string>;
  drop(draft: TakenDraft): Promise<string>;
  withdraw(dropId: string, indexes?: number[]): Promise<void>;
  rename(name: string): void;
  reconnect(): Promise<void>;
  /** For good. */
  close(): Promise<void>;
  /** Until the next run. */
  stop(): Promise<void>;
}

export function found<T>(value: T | undefined): T {
  if (value === undefined) throw new Failure("not-found");
  return value;
}

/** Whether the process that ran a stored room has gone. */
export function isOrphan({ processes }: Platform, { owner }: { owner: string | null }): boolean {
  return owner === null || (owner !== processes.self && !processes.isAlive(owner));
}

/** A drop goes on without the thumbnails that cannot be made. */
export async function makeThumbnail(
  platform: Platform,
  item: SourceItem | undefined,
): Promise<Uint8Array | null> {
  const kind = item && pictureKindOf(item);
  if (!kind || !platform.thumbnail) return null;
  return platform.thumbnail(item.source, kind).catch(() => null);
}
