import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { DevicePlatform } from "../api/devices";
import type { StoredItem } from "../storage/transfer-items";
import type { RoomMode } from "./feed";
import type { Runs } from "./runs";

const flag = (name: string) => integer(name, { mode: "boolean" }).notNull();
const runs = (name: string) => text(name, { mode: "json" }).$type<Runs>().notNull();

/** Rooms and QR sessions that this device hosts. Closing one deletes it, and so its key. */
export const hostedRooms = sqliteTable("hosted_rooms", {
  id: text("id").primaryKey(),
  mode: text("mode").$type<RoomMode>().notNull(),
  sessionKey: text("session_key").notNull(),
  hostName: text("host_name").notNull(),
  port: integer("port").notNull(),
  /** Null for the platform's own. */
  inbox: text("inbox"),
  locked: flag("locked"),
  createdAt: integer("created_at").notNull(),
  usedAt: integer("used_at").notNull(),
  /** The process that runs it. */
  owner: text("owner"),
});

export const roomMembers = sqliteTable(
  "room_members",
  {
    roomId: text("room_id").notNull(),
    /** Derived from the member's key, which is what a returning member proves. */
    id: text("id").notNull(),
    name: text("name").notNull(),
    platform: text("platform").$type<DevicePlatform>().notNull(),
    joinedAt: integer("joined_at").notNull(),
    removed: flag("removed"),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.id] })],
);

export const roomDrops = sqliteTable(
  "room_drops",
  {
    roomId: text("room_id").notNull(),
    id: text("id").notNull(),
    number: integer("number").notNull(),
    senderId: text("sender_id").notNull(),
    senderName: text("sender_name").notNull(),
    createdAt: integer("created_at").notNull(),
    /** Its upload, and where that lands. Null for the host's own drops. */
    transferId: text("transfer_id"),
    inbox: text("inbox"),
    /** The host's own drops: equal for the same unchanged files. */
    selection: text("selection"),
    /** As they were when the upload last ended, so that Clear History leaves the room whole. */
    items: text("items", { mode: "json" }).$type<StoredItem[]>().notNull(),
    withdrawnItems: runs("withdrawn_items"),
    /** The row stays, to refuse a sender who was offline and sends it again. */
    withdrawn: flag("withdrawn"),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.id] })],
);

export const roomThumbnails = sqliteTable(
  "room_thumbnails",
  {
    roomId: text("room_id").notNull(),
    dropId: text("drop_id").notNull(),
    position: integer("position").notNull(),
    /** In base64. Null on the row past the last item, which says that no more will come. */
    jpeg: text("jpeg"),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.dropId, table.position] })],
);

/** Rooms that this device has joined. */
export const joinedRooms = sqliteTable("joined_rooms", {
  id: text("id").primaryKey(),
  mode: text("mode").$type<RoomMode>().notNull(),
  host: text("host").notNull(),
  port: integer("port").notNull(),
  hostFingerprint: text("host_fingerprint").notNull(),
  hostName: text("host_name").notNull(),
  /** With the device's own key, it gives the key that this device has in the room. */
  keySalt: text("key_salt").notNull(),
  name: text("name").notNull(),
  inbox: text("inbox"),
  autoSave: flag("auto_save"),
  /** False after leaving. The row stays, so that coming back fetches nothing twice. */
  isMember: flag("is_member"),
  createdAt: integer("created_at").notNull(),
  owner: text("owner"),
});

/** Each is one incoming transfer, of some items of one drop. */
export const roomSaves = sqliteTable(
  "room_saves",
  {
    transferId: text("transfer_id").primaryKey(),
    roomId: text("room_id").notNull(),
    dropId: text("drop_id").notNull(),
    indexes: runs("indexes"),
    /** Those that had arrived when it last ended, even if they were deleted since. */
    delivered: runs("saved"),
    /** Those that are empty folders, which Files does not list. */
    folders: runs("folders").default([]),
  },
  (table) => [index("room_saves_by_room").on(table.roomId)],
);
