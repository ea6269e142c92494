export interface FileInfo {
  /** Links are `other`, like sockets and devices. */
  kind: "file" | "folder" | "other";
  size: number;
  /** Whole milliseconds. */
  modifiedAt: number;
}

export interface FolderEntry extends FileInfo {
  name: string;
  uri: string;
}

/** One operation at a time on each reader and writer. */
export interface FileReader {
  readonly size: number;
  readonly modifiedAt: number;
  /** Differs between two opens if the content may have changed. */
  readonly version: string;
  /** Returns fresh bytes, fewer than asked only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Whether the file was left alone since it was opened. */
  isUnchanged(): Promise<boolean>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(offset: number, bytes: Uint8Array): Promise<void>;
  /** Also sets the file's date, where the platform can. */
  close(modifiedAt?: number): Promise<void>;
}

/** What a disk forbids in a name. `fat` covers Android's shared storage and memory cards. */
export interface NameRules {
  style: "posix" | "fat" | "windows";
  maxBytes: number;
}

/**
 * A uri is whatever names a file on the platform. Stored ones must stay valid across app updates.
 * Reads fail with `source-missing` or `source-unreadable`; changes fail with `no-space`,
 * `path-too-long` or `write-failed`.
 */
export interface Files {
  /** `path` has `/` between its names. Only for folders that the app writes to. */
  join(folder: string, path: string): string;
  /** Does not follow a link. Null when nothing has that name. */
  stat(uri: string): Promise<FileInfo | null>;
  /** Does not follow links among the entries. */
  list(folder: string): Promise<FolderEntry[]>;
  openReader(uri: string): Promise<FileReader>;
  /** Creates the file if it is missing, and keeps its bytes if not. */
  openWriter(uri: string): Promise<FileWriter>;
  /** Creates one folder. False when anything already has that name. */
  makeFolder(uri: string): Promise<boolean>;
  /** Creates a folder and its parents, if missing. `ownerOnly` applies to the last one. */
  ensureFolder(uri: string, ownerOnly?: boolean): Promise<void>;
  /** Moves a file whole, on one disk. False, with nothing changed, when `to` is taken. */
  move(from: string, to: string): Promise<boolean>;
  /** Removes a file or a whole folder, if it is there. */
  remove(uri: string): Promise<void>;
  removeIfEmpty(folder: string): Promise<void>;
  freeBytes(folder: string): Promise<number>;
  nameRules(folder: string): Promise<NameRules>;
  /** Where unfinished files wait: private, and on the same disk as the inbox. */
  stagingRoot(inbox: string): string;
}
