import { itemId } from "../../util/ids";
import type { RoomDrop, RoomItem } from "../api";
import type { Drop } from "../feed";
import { dropOf, feedItemOf } from "../feed-items";
import type { HostedDrop } from "./hosted-drop";

function saveStatusOf({ status, failed }: Drop): RoomDrop["saveStatus"] {
  if (status === "arriving") return "saving";
  return status === "ready" && failed.length === 0 ? "saved" : "incomplete";
}

/** Whatever reaches the host is in its Files, so for the host arriving and saving are one. */
export function hostsDropView(hosted: HostedDrop): RoomDrop {
  const drop = dropOf(hosted.posted());
  const { isOwn, record, items } = hosted;
  return {
    ...drop,
    mine: isOwn,
    saveStatus: isOwn ? "unsaved" : saveStatusOf(drop),
    savedCount: record?.row.doneCount ?? items.filter((item) => item.status === "done").length,
    savedBytes: isOwn ? 0 : drop.arrivedBytes,
    fetched: !isOwn && drop.status !== "arriving",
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
