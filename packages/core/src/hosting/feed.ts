import type { DeviceLabel } from "../api/devices";
import type { ItemKind } from "../api/transfers";
import type { OfferedItem } from "../transfer/item";

/** In a `room` everyone sees everyone. In a `qr` session each guest sees only the host. */
export type RoomMode = "room" | "qr";

/** `name` is unique in the room: a second "Phone" is "Phone (2)". */
export interface Member extends DeviceLabel {
  isHost: boolean;
  online: boolean;
  /** Moving files to or from the host right now. */
  busy: boolean;
}

export interface FeedItem extends OfferedItem {
  index: number;
  kind: ItemKind;
}

/**
 * `arriving` can already be saved. `abandoned` means that its sender stopped or vanished: only the
 * items that arrived whole can be saved, and it goes back to `arriving` if the sender returns.
 */
export type DropStatus = "arriving" | "ready" | "abandoned";

/** What one member put into the room in one go. A withdrawn drop leaves the feed. */
export interface Drop {
  id: string;
  /** Its place in the feed, counting up. */
  number: number;
  senderId: string;
  senderName: string;
  createdAt: number;
  status: DropStatus;
  /** The first file or folder. */
  title: string;
  itemCount: number;
  totalBytes: number;
  /** How much of it the host has. */
  arrivedBytes: number;
  /** Its first few items, enough to draw a card. */
  preview: FeedItem[];
  /** Ask for an item's thumbnail once its index is below this. */
  thumbnailsUpTo: number;
  /** Indexes that cannot be saved: taken out, failed, or never whole in an abandoned drop. */
  unavailable: number[];
  /** Those of them that failed on their way to the host. Their sender may retry. */
  failed: number[];
}

/** `verifying` shows the six-digit code. `lost` has stopped retrying until the user asks. */
export type RoomStatus = "connecting" | "verifying" | "open" | "reconnecting" | "lost" | "ended";
