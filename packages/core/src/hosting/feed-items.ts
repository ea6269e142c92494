import { type Item, type OfferedItem, queueItem, titleOf } from "../transfer/item";
import { kindOf } from "../transfer/item-kind";
import type { Drop, FeedItem } from "./feed";
import type { Posted } from "./messages";
import { fromRuns } from "./runs";

export function offeredOf({ type, path, size, modifiedAt, isClip }: OfferedItem): OfferedItem {
  return { type, path, size, modifiedAt, isClip };
}

export function feedItemOf(item: OfferedItem, index: number): FeedItem {
  return { ...offeredOf(item), index, kind: item.type === "folder" ? "other" : kindOf(item.path) };
}

/** For an item that was taken out or made private. It keeps its place in the list. */
export function withoutName<Listed extends OfferedItem>(item: Listed): Listed {
  return { ...item, path: item.path.replace(/[^/]+$/, "…") };
}

export function dropOf(posted: Posted): Drop {
  return {
    ...posted,
    title: titleOf(posted.preview),
    preview: posted.preview.map(feedItemOf),
    unavailable: fromRuns(posted.unavailable, posted.itemCount),
    failed: fromRuns(posted.failed, posted.itemCount),
  };
}

/** What a thumbnail of this item would show, if it can have one. */
export function pictureKindOf(item: OfferedItem): "photo" | "video" | undefined {
  const kind = item.type === "file" && !item.isClip && kindOf(item.path);
  return kind === "photo" || kind === "video" ? kind : undefined;
}

/** Adds the other half of each live photo among `indexes`. */
export function withLivePairs(items: readonly OfferedItem[], indexes: readonly number[]): number[] {
  return indexes.flatMap((index) => {
    if (items[index]?.isClip) return [index - 1, index];
    return items[index + 1]?.isClip ? [index, index + 1] : [index];
  });
}

/** Some items of a drop as a list of their own. A clip without its still becomes a plain video. */
export function pickItems(items: readonly OfferedItem[], indexes: readonly number[]): Item[] {
  return indexes.flatMap((index, at) => {
    const item = items[index];
    if (!item) return [];
    return { ...queueItem(item, at), isClip: item.isClip && indexes[at - 1] === index - 1 };
  });
}
