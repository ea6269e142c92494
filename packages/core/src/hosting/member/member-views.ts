import type { TransferRow } from "../../transfer/transfer-record";
import { itemId } from "../../util/ids";
import type { RoomDrop, RoomItem } from "../api";
import type { Drop, FeedItem } from "../feed";
import { type Save, savedIn } from "./saves";

const hasFailed = (row: TransferRow | undefined) =>
  row?.status === "failed" || row?.status === "declined";

export function ownDropView(drop: Drop, upload: TransferRow | undefined): RoomDrop {
  return {
    ...drop,
    mine: true,
    saveStatus: "unsaved",
    savedCount: 0,
    savedBytes: 0,
    errorCode: hasFailed(upload) ? (upload?.errorCode ?? null) : null,
    transferId: upload?.id ?? null,
  };
}

export function savedDropView(drop: Drop, saves: Save[]): RoomDrop {
  const sum = (countOf: (save: Save) => number) =>
    saves.reduce((total, save) => total + countOf(save), 0);
  const saveStatus = saveStatusOf(drop, saves);
  const failed = saves.findLast((save) => hasFailed(save.transfer));
  return {
    ...drop,
    mine: false,
    saveStatus,
    savedCount: sum((save) => save.record?.row.doneCount ?? savedIn(save).length),
    savedBytes: sum((save) => save.record?.row.sentBytes ?? save.row.savedBytes),
    errorCode: saveStatus === "failed" ? (failed?.transfer?.errorCode ?? null) : null,
    transferId: (saves.find((save) => save.record) ?? saves.at(-1))?.row.transferId ?? null,
  };
}

function saveStatusOf(drop: Drop, saves: Save[]): RoomDrop["saveStatus"] {
  if (saves.length === 0) return "unsaved";
  if (saves.some((save) => save.record)) return "saving";
  const saved = saves.flatMap(savedIn);
  const isAllThere = new Set([...saved, ...drop.unavailable]).size === drop.itemCount;
  const isWhole = drop.status !== "abandoned" || saved.length === drop.itemCount;
  if (isAllThere && isWhole && saved.length > 0) return "saved";
  if (saves.some((save) => hasFailed(save.transfer))) return "failed";
  return saved.length > 0 ? "partial" : "unsaved";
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
    const saved = new Set(savedIn(save));
    for (const [at, index] of save.indexes.entries()) {
      const view = views[index];
      if (!view || view.saveStatus === "saved") continue;
      if (saved.has(index)) {
        view.saveStatus = "saved";
        view.fileId = view.type === "folder" ? null : itemId(save.row.transferId, at);
      } else if (save.record) {
        view.saveStatus = save.record.items[at]?.status === "failed" ? "failed" : "saving";
      } else if (hasFailed(save.transfer)) {
        view.saveStatus = "failed";
      }
    }
  }
  return views;
}
