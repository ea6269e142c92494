import type { DevicePlatform } from "../../api/devices";
import type { FailureCode } from "../../failure";
import type { Cancel, Clock } from "../../ports/clock";
import type { Crypto, Suite } from "../../ports/crypto";
import type { Socket } from "../../ports/sockets";
import type { Item } from "../../transfer/item";
import type { ItemSink } from "../../transfer/item-sink";
import type { ItemSource } from "../../transfer/item-source";
import type { Drop, FeedItem, Member, RoomMode, RoomStatus } from "../feed";
import type { Ticket } from "../link";

export interface ClientOptions {
  /** Rejects with `unreachable`. */
  dial(): Promise<Socket>;
  crypto: Crypto;
  clock: Clock;
  suite: Suite;
  /** Made afresh for each room, and kept while in it: it is what makes this the same member. */
  privateKey: Uint8Array;
  name: string;
  platform: DevicePlatform;
  /** From the link, or from an earlier `state.ticket`. Null leads to the six-digit code. */
  ticket: Ticket | null;
}

export interface ClientState {
  status: RoomStatus;
  errorCode: FailureCode | null;
  /** While `verifying`. Both sides confirm, in either order. */
  code: { digits: string; confirmed: boolean } | null;
  /** Null until first let in. Keep it with the key, to come back after a reload or restart. */
  ticket: Ticket | null;
  mode: RoomMode | null;
  selfId: string;
  members: Member[];
  locked: boolean;
}

export type ClientEvent =
  { type: "state"; state: ClientState } | { type: "feed"; changed: Drop[]; removed: string[] };

export interface Upload {
  /** A uuid. Dropping the same id again, as after a restart, resumes it. */
  id: string;
  /** Updated in place as they go. */
  items: Item[];
  source: ItemSource;
  /** A JPEG of a photo or video, 320 px on its long edge and under 32 KiB, or null. */
  thumbnail(item: Item): Promise<Uint8Array | null>;
  /** The host took it and put it in the feed. */
  onAccepted?(): void;
  onItem?(item: Item): void;
}

export interface Download {
  /** A uuid that stays the same when this download is resumed. Random by default. */
  id?: string;
  dropId: string;
  /** Which of the drop's items, ascending. */
  indexes: number[];
  /**
   * Those same items numbered from 0, with what the sink already has as `status` and `bytesDone`.
   * Updated in place as they go.
   */
  items: Item[];
  sink: ItemSink;
  onItem?(item: Item): void;
}

/** It waits its turn, and goes on by itself through reconnects. */
export interface Job {
  /**
   * Resolves when every item is `done` or `failed`. Rejects with `no-space`, `withdrawn`,
   * `cancelled`... After `abandoned`, download the same items again once the drop is back.
   */
  finished: Promise<void>;
  cancel(): void;
  /** Ends it with `connection-lost`, after which the host takes the same id again. */
  interrupt(): void;
}

/** One member of one room or QR session. It stores nothing, and connects when created. */
export interface RoomClient {
  state(): ClientState;
  /** Oldest first. */
  feed(): Drop[];
  subscribe(listener: (event: ClientEvent) => void): Cancel;
  answerCode(same: boolean): void;
  rename(name: string): void;
  /** These four wait through a reconnect. */
  items(dropId: string): Promise<FeedItem[]>;
  thumbnail(dropId: string, index: number): Promise<Uint8Array | null>;
  text(dropId: string, index: number): Promise<string>;
  withdraw(dropId: string, indexes?: number[]): Promise<void>;
  upload(upload: Upload): Job;
  download(download: Download): Job;
  /** Tries at once: call it when the page or the network comes back, and from a Retry button. */
  reconnect(): void;
  /** Gives up the membership. */
  leave(): Promise<void>;
  /** Disconnects, and stays a member. */
  stop(): Promise<void>;
}
