import type { FailureCode } from "../failure";
import type { DevicePlatform } from "./devices";

export type TransferStatus =
  | "pending"
  | "verifying"
  | "offered"
  | "active"
  | "paused"
  | "resuming"
  | "completed"
  | "failed"
  | "declined"
  | "cancelled";

export type TransferMode = "nearby" | "qr" | "room";
export type ItemKind = "photo" | "video" | "document" | "archive" | "text" | "other";
export type ItemStatus = "queued" | "active" | "done" | "failed";
/** `folder` is an empty one; `text` is a typed or pasted message. */
export type ItemType = "file" | "folder" | "text";

export interface Transfer {
  id: string;
  direction: "out" | "in";
  peerId: string;
  peerName: string;
  peerPlatform: DevicePlatform;
  mode: TransferMode;
  status: TransferStatus;
  /** The first file or folder. Empty until the offer has arrived. */
  title: string;
  itemCount: number;
  doneCount: number;
  failedCount: number;
  totalBytes: number;
  sentBytes: number;
  startedAt: number;
  /** When data first flowed, for the average speed. */
  acceptedAt: number | null;
  endedAt: number | null;
  errorCode: FailureCode | null;
  errorDetail: string | null;
  canRetry: boolean;
  /** Whether Pause works on it while it is under way. */
  canPause: boolean;
  /** Incoming only: the folder that it lands in. */
  inbox: string | null;
}

export interface ItemProgress {
  index: number;
  status: ItemStatus;
  bytesDone: number;
}

export interface TransferItem extends ItemProgress {
  /** Also the id of its received file. */
  id: string;
  transferId: string;
  type: ItemType;
  relativePath: string;
  /** Incoming only: its path inside the inbox, which differs after a clash or a forbidden name. */
  savedAs: string | null;
  kind: ItemKind;
  mimeType: string;
  sizeBytes: number;
  sha256: string | null;
  errorCode: FailureCode | null;
}

export interface TransferProgress {
  transferId: string;
  sentBytes: number;
  totalBytes: number;
  doneCount: number;
  /** The items that changed since the last tick. */
  items: ItemProgress[];
}

export interface Page {
  offset: number;
  limit: number;
}

export interface TransfersApi {
  /** Returns at once, as `pending`. */
  send(draftId: string, deviceId: string): Promise<Transfer>;
  get(transferId: string): Promise<Transfer | null>;
  /** Newest first, running ones included. */
  history(page?: Page): Promise<Transfer[]>;
  items(transferId: string, page?: Page): Promise<TransferItem[]>;
  pause(transferId: string): Promise<void>;
  resume(transferId: string): Promise<void>;
  /** On a failed transfer, gives it up and frees its unfinished files. */
  cancel(transferId: string): Promise<void>;
  retry(transferId: string): Promise<void>;
  /** Forgets ended transfers. Received files stay. */
  clearHistory(): Promise<void>;
}
