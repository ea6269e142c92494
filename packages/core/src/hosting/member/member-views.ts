import type { TransferRow } from "../../transfer/transfer-record";
import { itemId } from "../../util/ids";
import type { RoomDrop, RoomItem } from "../api";
import type { Drop, FeedItem } from "../feed";
import type { Save } from "./save";

const hasFailed = (row: TransferRow | undefined) =>
  row?.status === "failed" || row?.status === "declined";
const isPaused = (save: Save) => save.transfer?.status === "paused";

export function ownDropView(drop: Drop, upload: TransferRow | undefined): RoomDrop {
  return {
    ...drop,
    mine: true,
    saveStatus: "unsaved",
    savedCount: 0,
    savedBytes: 0,
    fetched: false,
    errorCode: hasFailed(upload) ? (upload?.errorCode ?? null) : null,
    transferId: upload?.id ?? null,
  };
}

export function savedDropView(drop: Drop, saves: Save[]): RoomDrop {
  const sum = (countOf: (save: Save) => number) =>
    saves.reduce((total, save) => total + countOf(save), 0);
  const saveStatus = saveStatusOf(drop, saves);
  const failed = saves.findLast((save) => hasFailed(save.transfer));
  const shown = saves.find((save) => save.record) ?? saves.find(isPaused) ?? saves.at(-1);
  return {
    ...drop,
    mine: false,
    saveStatus,
    savedCount: sum((save) => save.kept.size),
    savedBytes: sum(bytesOf),
    fetched: saveStatus !== "saving" && isCovered(drop, saves, "delivered"),
    errorCode: saveStatus === "failed" ? (failed?.transfer?.errorCode ?? null) : null,
    transferId: shown?.row.transferId ?? null,
  };
}

/** Unfinished items count for as long as they are on their way. */
function bytesOf(save: Save): number {
  return save.transfer && (save.record || isPaused(save))
    ? save.transfer.sentBytes
    : save.keptBytes;
}

/** Whether the saves together have kept, or delivered, every available item. */
function isCovered(drop: Drop, saves: Save[], how: "kept" | "delivered"): boolean {
  const covered = new Set(drop.unavailable);
  for (const save of saves) for (const index of save[how]) covered.add(index);
  return covered.size === drop.itemCount;
}

function saveStatusOf(drop: Drop, saves: Save[]): RoomDrop["saveStatus"] {
  if (saves.some((save) => save.record)) return "saving";
  if (saves.some(isPaused)) return "paused";
  const keptCount = saves.reduce((count, save) => count + save.kept.size, 0);
  if (keptCount === drop.itemCount) return "saved";
  const isFailed = saves.some((save) => hasFailed(save.transfer));
  const isAbandoned = drop.status === "abandoned";
  if (isFailed && (isAbandoned || !isCovered(drop, saves, "delivered"))) return "failed";
  if (keptCount === 0) return "unsaved";
  if (!isCovered(drop, saves, "kept")) return "partial";
  return isAbandoned || drop.failed.length > 0 ? "incomplete" : "saved";
}

export function itemViews(drop: Drop, items: FeedItem[], saves: Save[]): RoomItem[] {
  const unavailable = new Set(drop.unavailable);
  const views = items.map((item): RoomItem => {
    return {
      ...item,
      available: !unavailable.has(item.index),
      saveStatus: "unsaved",
      fileId: null,
    };
  });
  for (const save of saves) {
    for (const [at, index] of save.indexes.entries()) {
      const view = views[index];
      if (!view || view.saveStatus === "saved") continue;
      view.saveStatus = itemStatusOf(save, at, index);
      if (view.saveStatus === "saved" && view.type !== "folder") {
        view.fileId = itemId(save.row.transferId, at);
      }
    }
  }
  return views;
}

function itemStatusOf(save: Save, at: number, index: number): RoomItem["saveStatus"] {
  if (save.delivered.has(index)) return save.kept.has(index) ? "saved" : "unsaved";
  if (save.record) return save.record.items[at]?.status === "failed" ? "failed" : "saving";
  if (isPaused(save)) return "paused";
  return hasFailed(save.transfer) ? "failed" : "unsaved";
}
