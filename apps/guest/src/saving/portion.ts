import { Failure } from "@dfs/core/failure";
import { pickItems, withLivePairs } from "@dfs/core/hosting/feed-items";
import { type Item, totalSize } from "@dfs/core/transfer/item";
import type { Wanted } from "./save";

/** Naming and listing them holds up the page, for a second or two at this count. */
const MAX_ZIP_ENTRIES = 65_535;

export interface Portion {
  now: Wanted[];
  /** Items that another save can take. */
  laterCount: number;
  /** Items that no save can. */
  tooBig: Item[];
}

/**
 * As much as one save can take. One of several fills half of `capacity`, since a browser frees the
 * one before it late. Throws when nothing fits.
 */
export function firstPortion(wanted: Wanted[], capacity: number, isFirst: boolean): Portion {
  const all = wanted.flatMap((part) => part.items);
  const limit = isFirst && totalSize(all) <= capacity ? capacity : capacity / 2;
  const tooBig: Item[] = [];
  let bytes = 0;
  let count = 0;

  const now = wanted.flatMap((part) => {
    const taken = part.items.flatMap(({ index, isClip }) => {
      if (isClip) return [];
      const places = withLivePairs(part.items, [index]);
      const together = part.items.slice(index, index + places.length);
      const size = totalSize(together);
      if (size > capacity) tooBig.push(...together);
      const isFull = bytes + size > limit || count + places.length > MAX_ZIP_ENTRIES;
      if (size > capacity || (isFull && count > 0)) return [];
      bytes += size;
      count += places.length;
      return places;
    });
    if (taken.length === 0) return [];
    const indexes = taken.flatMap((at) => part.indexes[at] ?? []);
    return { ...part, indexes, items: pickItems(part.items, taken) };
  });
  if (count === 0) throw new Failure("too-big-for-browser");
  return { now, laterCount: all.length - count - tooBig.length, tooBig };
}
