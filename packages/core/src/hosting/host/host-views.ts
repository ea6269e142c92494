import { itemId } from "../../util/ids";
import type { RoomDrop, RoomItem } from "../api";
import { dropOf, feedItemOf } from "../feed-items";
import type { HostedDrop } from "./hosted-drop";

const SAVE_STATUS = { arriving: "saving", ready: "saved", abandoned: "partial" } as const;

/** Whatever reaches the host is in its Files, so for the host arriving and saving are one. */
export function hostsDropView(hosted: HostedDrop): RoomDrop {
  const drop = dropOf(hosted.posted());
  const { isOwn, record, items } = hosted;
  return {
    ...drop,
    mine: isOwn,
    saveStatus: isOwn ? "unsaved" : SAVE_STATUS[drop.status],
    savedCount: record?.row.doneCount ?? items.filter((item) => item.status === "done").length,
    savedBytes: isOwn ? 0 : drop.arrivedBytes,
    errorCode: null,
    transferId: hosted.row.transferId,
  };
}

export function hostsItemViews(hosted: HostedDrop): RoomItem[] {
  const { transferId } = hosted.row;
  return hosted.listed().map((item) => {
    const available = !hosted.faultOf(item);
    const isSaved = transferId !== null && item.status === "done";
    const unsaved = hosted.record && available ? "saving" : "unsaved";
    return {
      ...feedItemOf(item, item.index),
      available,
      saveStatus: isSaved ? "saved" : unsaved,
      fileId: isSaved && item.type !== "folder" ? itemId(transferId, item.index) : null,
    };
  });
}
