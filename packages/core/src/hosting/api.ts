import type { Page } from "../api/transfers";
import type { FailureCode } from "../failure";
import type { Drop, FeedItem, Member, RoomMode, RoomStatus } from "./feed";

/** A group room or a QR session that this device hosts or has joined. */
export interface Room {
  id: string;
  mode: RoomMode;
  role: "host" | "member";
  status: RoomStatus;
  /** Why it is `lost` or `ended`: `room-closed`, `removed`, `code-expired`, `unreachable`... */
  errorCode: FailureCode | null;
  /** This device's id among the members. */
  selfId: string;
  hostName: string;
  /** The host first, then by time of joining. */
  members: Member[];
  /** Host only, and null while there is no network. It changes when a member is removed. */
  invite: {
    /** What the QR code holds. */
    link: string;
    /** `HOST:PORT`, to type into a browser. That leads to a `code` question on the host. */
    address: string;
  } | null;
  /** No new members are let in. */
  locked: boolean;
  /** QR sessions only. Activity moves it on, so a session never expires under a transfer. */
  expiresAt: number | null;
  /** Members only: the host keeps everything anyway. */
  autoSave: boolean;
  createdAt: number;
}

export interface RoomDrop extends Drop {
  /** Dropped by this device, which has nothing to save. */
  mine: boolean;
  /**
   * `saved` once every available item is in Files, or `incomplete` if others never reached the host.
   * `partial` while only some are.
   */
  saveStatus: "unsaved" | "saving" | "paused" | "partial" | "incomplete" | "saved" | "failed";
  savedCount: number;
  savedBytes: number;
  /** Every available item has been saved once. Only `save` fetches those deleted since. */
  fetched: boolean;
  /** Why saving failed. */
  errorCode: FailureCode | null;
  /** The History row of its upload or latest save, which has speed and per-item progress. */
  transferId: string | null;
}

export interface RoomItem extends FeedItem {
  available: boolean;
  saveStatus: "unsaved" | "saving" | "paused" | "saved" | "failed";
  /** Its id in Files, once saved. */
  fileId: string | null;
}

export interface HostOptions {
  /** Where drops land. The platform's inbox by default. */
  inbox?: string;
  /** Must be free. By default the usual one, or any. */
  port?: number;
}

export interface JoinOptions {
  /** The name that others see. The device's by default. */
  name?: string;
  inbox?: string;
  autoSave?: boolean;
}

/** Arguments and results are plain data, and every call rejects with a `Failure`. */
export interface RoomsApi {
  /** Those that have not ended, oldest first. They come back after a restart. */
  list(): Promise<Room[]>;
  /** Opens a room or a QR session, or returns the one of that mode that is already open. */
  host(mode: RoomMode, options?: HostOptions): Promise<Room>;
  /**
   * Takes a scanned or pasted link, or a typed address, which raises a `code` question. Resolves
   * once let in. Rejects with `bad-link`, `bad-key`, `unreachable`, `room-locked`, `room-full`...
   */
  join(link: string, options?: JoinOptions): Promise<Room>;
  /** Oldest first. */
  feed(roomId: string): Promise<RoomDrop[]>;
  /** Ask again when the drop changes. */
  items(roomId: string, dropId: string, page?: Page): Promise<RoomItem[]>;
  /** A `data:image/jpeg` uri, or null if the sender could not make one. */
  thumbnail(roomId: string, dropId: string, index: number): Promise<string | null>;
  /** The whole content of a text item, to show and copy. Ask once the drop is `ready`. */
  text(roomId: string, dropId: string, index: number): Promise<string>;

  /** Uses up a draft. Resolves with the drop's id once it is in the feed; rejects with `no-space`. */
  drop(roomId: string, draftId: string): Promise<string>;
  /** Takes a drop, or some of its items, out of the room: one's own, or as the host anyone's. */
  withdraw(roomId: string, dropId: string, indexes?: number[]): Promise<void>;
  /** Starts or resumes saving a drop or some items. What is saved or being saved is skipped. */
  save(roomId: string, dropId: string, indexes?: number[]): Promise<void>;
  /** Leaves out the items that were saved and then deleted. */
  saveAll(roomId: string): Promise<void>;
  /** Turning it on also saves what is already there. */
  setAutoSave(roomId: string, on: boolean): Promise<void>;
  rename(roomId: string, name: string): Promise<void>;
  /** Tries at once, when `reconnecting` or `lost`. */
  reconnect(roomId: string): Promise<void>;

  /** Host only. The link changes; the other members stay. */
  removeMember(roomId: string, memberId: string): Promise<void>;
  /** Host only. */
  setLocked(roomId: string, locked: boolean): Promise<void>;
  /** The host closes or stops it for everyone (warn first if a member is `busy`); a member leaves. */
  close(roomId: string): Promise<void>;
}

export type RoomEvent =
  /** Any change, the last one being `ended`. */
  | { type: "room"; room: Room }
  /** New and changed drops, batched to about five events a second. */
  | { type: "room-feed"; roomId: string; changed: RoomDrop[]; removed: string[] };
