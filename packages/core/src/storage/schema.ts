import { index, integer, primaryKey, sqliteTable, text, unique } from "drizzle-orm/sqlite-core";
import type { DevicePlatform } from "../api/devices";
import type {
  ItemKind,
  ItemStatus,
  ItemType,
  TransferMode,
  TransferStatus,
} from "../api/transfers";
import type { FailureCode } from "../failure";

const flag = (name: string) => integer(name, { mode: "boolean" }).notNull().default(false);
const count = (name: string) => integer(name).notNull().default(0);

export const devices = sqliteTable("devices", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  /** The name that this device's user gave it. */
  alias: text("alias"),
  publicKey: text("public_key").notNull(),
  platform: text("platform").$type<DevicePlatform>().notNull(),
  lastSeenAt: integer("last_seen_at").notNull(),
  trusted: flag("trusted"),
  paired: flag("paired"),
  oneTap: flag("one_tap"),
  host: text("host"),
  port: integer("port"),
});

export const transfers = sqliteTable(
  "transfers",
  {
    id: text("id").primaryKey(),
    /** The sender's id for it. Only together with the peer does it name a transfer. */
    offerId: text("offer_id").notNull(),
    direction: text("direction").$type<"out" | "in">().notNull(),
    peerId: text("peer_id").notNull(),
    peerName: text("peer_name").notNull(),
    peerPlatform: text("peer_platform").$type<DevicePlatform>().notNull(),
    mode: text("mode").$type<TransferMode>().notNull(),
    status: text("status").$type<TransferStatus>().notNull(),
    title: text("title").notNull().default(""),
    itemCount: count("item_count"),
    doneCount: count("done_count"),
    failedCount: count("failed_count"),
    totalBytes: count("total_bytes"),
    sentBytes: count("sent_bytes"),
    startedAt: integer("started_at").notNull(),
    acceptedAt: integer("accepted_at"),
    endedAt: integer("ended_at"),
    errorCode: text("error_code").$type<FailureCode>(),
    errorDetail: text("error_detail"),
    /** The hash of the offer's list, to which a resume is bound. */
    digest: text("digest"),
    /** Outgoing: the hash of what was picked, by which a repeated command finds it. */
    selection: text("selection"),
    inbox: text("inbox"),
    /** Counts the sender's retries by hand. */
    attempt: count("attempt"),
    /** Counts pauses and resumes, so that the later wins when both sides act while apart. */
    pauseTurn: count("pause_turn"),
    /** Outgoing: it ended here, and the receiver has yet to hear. */
    owesEnding: flag("owes_ending"),
    /** The process that runs it. */
    owner: text("owner"),
    /** Cleared from History. The row stays as a receipt. */
    cleared: flag("cleared"),
  },
  (table) => [
    unique("transfers_by_offer").on(table.peerId, table.offerId, table.direction),
    index("transfers_by_start").on(table.startedAt),
  ],
);

export const transferItems = sqliteTable(
  "transfer_items",
  {
    transferId: text("transfer_id").notNull(),
    position: integer("position").notNull(),
    type: text("type").$type<ItemType>().notNull(),
    relativePath: text("relative_path").notNull(),
    sizeBytes: integer("size_bytes").notNull(),
    modifiedAt: integer("modified_at").notNull(),
    isClip: flag("is_clip"),
    /** Outgoing: the file's uri, or the text. */
    source: text("source"),
    isCopy: flag("is_copy"),
    status: text("status").$type<ItemStatus>().notNull().default("queued"),
    bytesDone: count("bytes_done"),
    sha256: text("sha256"),
    errorCode: text("error_code").$type<FailureCode>(),
    /** Incoming: its path in the inbox, stored before the move so that a crash repeats nothing. */
    savedAs: text("saved_as"),
    /** Its file is in the private folder, so History does not show it. */
    hidden: flag("hidden"),
  },
  (table) => [primaryKey({ columns: [table.transferId, table.position] })],
);

/** The local name of each top folder of an incoming transfer. */
export const transferRoots = sqliteTable(
  "transfer_roots",
  {
    transferId: text("transfer_id").notNull(),
    name: text("name").notNull(),
    savedAs: text("saved_as").notNull(),
  },
  (table) => [primaryKey({ columns: [table.transferId, table.name] })],
);

export const receivedFiles = sqliteTable(
  "received_files",
  {
    /** Equal to the id of the transfer item, if it came as one. */
    id: text("id").primaryKey(),
    transferId: text("transfer_id"),
    localUri: text("local_uri").notNull(),
    name: text("name").notNull(),
    relativePath: text("relative_path").notNull(),
    /** The path without case or accents. */
    searchText: text("search_text").notNull(),
    kind: text("kind").$type<ItemKind>().notNull(),
    sizeBytes: integer("size_bytes").notNull(),
    modifiedAt: integer("modified_at").notNull(),
    receivedAt: integer("received_at").notNull(),
    senderName: text("sender_name"),
    /** Sent as a message, not as a file. */
    isMessage: flag("is_message"),
    /** On a live photo's clip: the id of its still. */
    stillId: text("still_id"),
    isPrivate: flag("is_private"),
  },
  (table) => [index("received_files_by_time").on(table.isPrivate, table.receivedAt)],
);

/** Copies made for sending, listed so that none outlives its use. */
export const temporaries = sqliteTable(
  "temporaries",
  {
    uri: text("uri").notNull(),
    /** The transfer that needs it, or the process whose user has picked it. */
    holder: text("holder").notNull(),
  },
  (table) => [primaryKey({ columns: [table.uri, table.holder] })],
);

export const settings = sqliteTable("settings", {
  key: text("key").primaryKey(),
  value: text("value").notNull(),
});
