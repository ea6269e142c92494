import type { ItemStatus, ItemType } from "../api/transfers";
import type { FailureCode } from "../failure";

/** What an offer says about one item. */
export interface OfferedItem {
  type: ItemType;
  /** With `/` between its names. */
  path: string;
  size: number;
  modifiedAt: number;
  /** On a live photo's clip, which directly follows its still. */
  isClip: boolean;
}

export interface SourceItem extends OfferedItem {
  /** A file's uri, or the content of a text. Empty for a folder. */
  source: string;
  /** The file is a copy, whose own date means nothing. */
  isCopy?: boolean;
}

/** An item on its way. */
export interface Item extends OfferedItem {
  index: number;
  status: ItemStatus;
  bytesDone: number;
  sha256: string | null;
  errorCode: FailureCode | null;
  /** Incoming: its path inside the inbox, once chosen. */
  savedAs: string | null;
}

export function queueItem(offered: OfferedItem, index: number): Item {
  const { type, path, size, modifiedAt, isClip } = offered;
  return {
    type,
    path,
    size,
    modifiedAt,
    isClip,
    index,
    status: "queued",
    bytesDone: 0,
    sha256: null,
    errorCode: null,
    savedAs: null,
  };
}

export function totalSize(items: readonly OfferedItem[]): number {
  return items.reduce((sum, item) => sum + item.size, 0);
}

export function isSettled(item: Item): boolean {
  return item.status === "done" || item.status === "failed";
}

/** The first file or folder, which names a transfer. */
export function titleOf(items: readonly OfferedItem[]): string {
  return items[0]?.path.split("/", 1)[0] ?? "";
}
