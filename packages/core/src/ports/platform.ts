import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import type { Archives } from "./archives";
import type { Base64 } from "./base64";
import type { Clock } from "./clock";
import type { AppCrypto } from "./crypto";
import type { Discovery } from "./discovery";
import type { Files } from "./files";
import type { MediaTools } from "./media-tools";
import type { Network, Sockets } from "./sockets";

/** Drizzle over a synchronous SQLite driver, in WAL mode with a busy timeout. */
export type Database = BaseSQLiteDatabase<"sync", unknown>;

export interface Secrets {
  /** Returns the stored secret, or stores a new one. Processes that race get the same. */
  getOrCreate(name: string, create: () => string): Promise<string>;
}

/** Tells apart the processes that share a data folder. */
export interface Processes {
  /** Unique to this run. */
  readonly self: string;
  isAlive(process: string): boolean;
}

export interface Folders {
  /** Where received files go. */
  inbox: string;
  /** Copies made for sending. The engine deletes them. */
  scratch: string;
  /** The private folder: hidden from other apps and left out of backups. */
  vault: string;
}

export interface Platform {
  kind: "phone" | "computer";
  /** The device's name until the user picks one. */
  defaultName: string;
  folders: Folders;
  clock: Clock;
  crypto: AppCrypto;
  base64: Base64;
  sockets: Sockets;
  network: Network;
  discovery: Discovery;
  files: Files;
  database: Database;
  secrets: Secrets;
  processes: Processes;
  media?: MediaTools;
  archives?: Archives;
  /** An upright JPEG without metadata, 320 px long and under 32 KiB. Null if it cannot be made. */
  thumbnail?(uri: string, kind: "photo" | "video"): Promise<Uint8Array | null>;
}
