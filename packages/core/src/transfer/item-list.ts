import { hex } from "@scure/base";
import * as v from "valibot";
import type { Lane } from "../channel/lane";
import { CountSchema, message, TimeSchema } from "../channel/message";
import { Failure } from "../failure";
import { LIMITS } from "../limits";
import type { Clock } from "../ports/clock";
import type { Crypto } from "../ports/crypto";
import { concatBytes, NO_BYTES, toUtf8 } from "../util/bytes";
import { type OfferedItem, totalSize } from "./item";
import { checkPath } from "./paths";

const PAGE_ITEMS = 1000;
/** JSON can spell one character in six, and a page must still fit a record. */
const PAGE_PATH_LENGTH = 40_000;

const RowSchema = v.tuple([
  v.picklist(["file", "clip", "folder", "text"]),
  v.string(),
  CountSchema,
  TimeSchema,
]);
type Row = v.InferOutput<typeof RowSchema>;

const ItemPage = message("items", { rows: v.pipe(v.array(RowSchema), v.nonEmpty()) });

function* pagesOf(items: readonly OfferedItem[]): Generator<Row[]> {
  let rows: Row[] = [];
  let pathLength = 0;
  for (const item of items) {
    rows.push([item.isClip ? "clip" : item.type, item.path, item.size, item.modifiedAt]);
    pathLength += item.path.length;
    if (rows.length === PAGE_ITEMS || pathLength >= PAGE_PATH_LENGTH) {
      yield rows;
      rows = [];
      pathLength = 0;
    }
  }
  if (rows.length > 0) yield rows;
}

/** Changes with any name, size or date in the list. */
export async function digestOfItems(
  { crypto, clock }: { crypto: Crypto; clock: Clock },
  items: readonly OfferedItem[],
): Promise<string> {
  let digest = NO_BYTES;
  for (const rows of pagesOf(items)) {
    if (digest.length > 0) await clock.breathe();
    digest = crypto.sha256(concatBytes([digest, toUtf8(JSON.stringify(rows))]));
  }
  return hex.encode(digest);
}

/** The other side must already wait in `receiveItemList`. */
export async function sendItemList(lane: Lane, items: readonly OfferedItem[]): Promise<void> {
  for (const rows of pagesOf(items)) {
    await lane.ready();
    lane.send(ItemPage, { rows });
  }
}

/** Rejects at the first item that is unsafe or past a limit, or when the lane closes. */
export function receiveItemList(lane: Lane, count: number): Promise<OfferedItem[]> {
  return new Promise((resolve, reject) => {
    if (count === 0) throw new Failure("nothing-to-send");
    if (count > LIMITS.itemsPerOffer) throw new Failure("too-many-items", String(count));
    const items: OfferedItem[] = [];
    let pathLength = 0;
    let isOver = false;

    const add = ([type, path, size, modifiedAt]: Row) => {
      checkPath(path);
      pathLength += path.length;
      if (pathLength > LIMITS.offerPathLength) throw new Failure("too-many-items");
      if (type === "text" && size > LIMITS.textBytes) throw new Failure("text-too-long");
      const previous = items.at(-1);
      const isClip = type === "clip";
      const isOrphanClip = isClip && (previous?.type !== "file" || previous.isClip);
      if (items.length === count || isOrphanClip || (type === "folder" && size > 0)) {
        throw new Failure("bad-message", "item list");
      }
      items.push({ type: isClip ? "file" : type, path, size, modifiedAt, isClip });
    };

    lane.on(ItemPage, ({ rows }) => {
      if (isOver) return;
      try {
        for (const row of rows) add(row);
        if (items.length < count) return;
        if (!Number.isSafeInteger(totalSize(items))) throw new Failure("bad-message", "item sizes");
        resolve(items);
      } catch (error) {
        reject(error);
      }
      isOver = true;
    });
    lane.onClose(reject);
  });
}
