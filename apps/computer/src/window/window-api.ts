import type { FilePick } from "@dfs/core/api/drafts";
import type { AppClient } from "@dfs/core/app";
import type { Cancel } from "@dfs/core/ports/clock";

export interface Place {
  kind: "home" | "desktop" | "documents" | "downloads" | "pictures" | "videos" | "inbox" | "disk";
  name: string;
  path: string;
}

/** Its `path` is also the `uri` of a pick. */
export interface DiskEntry {
  name: string;
  path: string;
  kind: "file" | "folder";
  size: number;
  modifiedAt: number;
  hidden: boolean;
}

export interface FolderListing {
  path: string;
  /** From the disk's root down to this folder. */
  trail: { name: string; path: string }[];
  /** Folders first, then by name. */
  entries: DiskEntry[];
}

/** What only a computer can do. Every call rejects with a `Failure`. */
export interface DesktopApi {
  /** The usual folders that exist, home first. */
  places(): Promise<Place[]>;
  /** Takes a path as people type it, with `~` or quotes. A file's path lists its folder. */
  browse(path: string): Promise<FolderListing>;
  /** Opens a folder, photo, video or document. Anything that could run is only revealed. */
  open(path: string): Promise<"opened" | "revealed">;
  /** Shows a file in the system's file manager. */
  reveal(path: string): Promise<void>;
}

/** A dropped file, or an empty folder when `file` is null. `path` has `/` between its names. */
export interface Dropped {
  path: string;
  file: Blob | null;
  modifiedAt?: number;
}

/**
 * `reconnecting`: the command is out of reach, and calls fail with `connection-lost`. Events may
 * have been missed once it is `connected` again. `refused`: this page lacks the running command's
 * token, so only the address that the command printed can open it.
 */
export type ConnectionState = "connecting" | "connected" | "reconnecting" | "refused";

export interface WindowClient extends AppClient {
  desktop: DesktopApi;
  connection: {
    state(): ConnectionState;
    subscribe(listener: (state: ConnectionState) => void): Cancel;
  };
  /** Copies dropped files to the command, and gives one temporary pick for each top-level name. */
  stage(dropped: Dropped[], onProgress?: (bytesDone: number) => void): Promise<FilePick[]>;
  /** For an image, a video, a frame or `fetch`. Private files load only while unlocked. */
  fileUrl(path: string, options?: { downloadAs?: string }): string;
}
