import type { Transfer } from "@dfs/core/api/transfers";
import type { AppEvent } from "@dfs/core/app";
import type { Room } from "@dfs/core/hosting/api";
import { safeText } from "@dfs/core/util/safe-text";
import { formatSize, percentOf } from "@dfs/view/format";
import { hasEnded, TRANSFER_STATUS } from "@dfs/view/status";
import { i18n } from "@lingui/core";

/** What the notification says. */
export interface Notice {
  title: string;
  body: string;
  percent?: number;
}

function titleOf(transfers: Transfer[]): string {
  const [first] = transfers;
  if (first && transfers.every(({ status }) => status === first.status && status !== "active")) {
    return i18n._(TRANSFER_STATUS[first.status].word);
  }
  if (transfers.every(({ direction }) => direction === "out")) return i18n._("Sending");
  if (transfers.every(({ direction }) => direction === "in")) return i18n._("Receiving");
  return i18n._("Sending and receiving");
}

/** It names no file, since it shows on the lock screen. */
function describeTransfers(transfers: Transfer[]): Notice {
  const sent = transfers.reduce((sum, { sentBytes }) => sum + sentBytes, 0);
  const total = transfers.reduce((sum, { totalBytes }) => sum + totalBytes, 0);
  const peers = [...new Set(transfers.map(({ peerName }) => safeText(peerName)))].join(", ");
  return {
    title: titleOf(transfers),
    body: `${peers} · ${formatSize(sent)} / ${formatSize(total)}`,
    percent: total > 0 ? percentOf(sent, total) : 0,
  };
}

function describeRoom({ mode, role, hostName }: Room): Notice {
  const title = mode === "qr" ? i18n._("Sharing by QR code") : i18n._("Group room");
  return { title, body: role === "host" ? i18n._("Others can connect") : safeText(hostName) };
}

/** The unfinished transfers and open rooms, which need the app to keep running. */
export class Activity {
  private readonly transfers = new Map<string, Transfer>();
  private readonly rooms = new Map<string, Room>();

  /** False for an event that has no bearing on it. */
  follow(event: AppEvent): boolean {
    if (event.type === "transfer") {
      const { transfer } = event;
      if (hasEnded(transfer.status)) this.transfers.delete(transfer.id);
      else this.transfers.set(transfer.id, transfer);
    } else if (event.type === "progress") {
      const { transferId, sentBytes, totalBytes } = event.progress;
      const transfer = this.transfers.get(transferId);
      if (transfer) this.transfers.set(transferId, { ...transfer, sentBytes, totalBytes });
    } else if (event.type === "room") {
      const { room } = event;
      if (room.status === "ended" || room.status === "lost") this.rooms.delete(room.id);
      else this.rooms.set(room.id, room);
    } else {
      return false;
    }
    return true;
  }

  private moving(): Transfer[] {
    return [...this.transfers.values()].filter(({ status }) => status !== "paused");
  }

  get state(): "busy" | "paused" | "idle" {
    if (this.rooms.size > 0 || this.moving().length > 0) return "busy";
    return this.transfers.size > 0 ? "paused" : "idle";
  }

  notice(): Notice | null {
    const moving = this.moving();
    if (moving.length > 0) return describeTransfers(moving);
    const [room] = this.rooms.values();
    if (room) return describeRoom(room);
    return this.transfers.size > 0 ? describeTransfers([...this.transfers.values()]) : null;
  }
}
