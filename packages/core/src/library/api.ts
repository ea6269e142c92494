import type { FilePick } from "../api/drafts";
import type { ItemKind, Page } from "../api/transfers";
import type { FailureCode } from "../failure";

/** A file that was received, or made by a tool. */
export interface LibraryFile {
  /** Equal to the id of its transfer item, if it came as one. */
  id: string;
  uri: string;
  name: string;
  relativePath: string;
  kind: ItemKind;
  mimeType: string;
  sizeBytes: number;
  modifiedAt: number;
  receivedAt: number;
  senderName: string | null;
  /** Sent as a message, not as a file. */
  isMessage: boolean;
  isPrivate: boolean;
}

export interface FileQuery {
  /** Every word must be in the path or name the file's group, ignoring case and accents. */
  search?: string;
  kind?: ItemKind;
  /** Lists the Private Folder instead, and rejects with `locked` unless it is open. */
  isPrivate?: boolean;
}

export interface FileListing {
  /** Newest first. */
  files: LibraryFile[];
  /** The matches in each group, whatever `kind` was asked for. */
  counts: Record<ItemKind, number>;
}

/** While the Private Folder is locked, its files are `not-found`. */
export interface FilesApi {
  list(query: FileQuery, page: Page): Promise<FileListing>;
  get(fileId: string): Promise<LibraryFile>;
  /** Stops at the size limit of a message. */
  readText(fileId: string): Promise<{ text: string; isComplete: boolean }>;
  remove(fileId: string): Promise<void>;
}

export interface VaultStatus {
  hasPasscode: boolean;
  biometricsEnabled: boolean;
  isOpen: boolean;
  /** After five wrong passcodes: when the next may be tried. */
  retryAt: number | null;
}

/** A passcode is refused with `wrong-passcode`, or with `too-many-attempts` during the wait. */
export interface VaultApi {
  status(): Promise<VaultStatus>;
  /** `current` is needed once a passcode is set. */
  setPasscode(passcode: string, current?: string): Promise<void>;
  /** Phones only. Switching it on needs the passcode. */
  setBiometrics(on: boolean, passcode?: string): Promise<void>;
  unlock(passcode: string): Promise<void>;
  /** The phone has recognised its owner. Rejects with `locked` unless biometrics are on. */
  unlockWithBiometrics(): Promise<void>;
  lock(): Promise<void>;
  /** Needs a passcode to be set. A live photo's still and clip move together. */
  moveIn(fileId: string): Promise<void>;
  moveOut(fileId: string): Promise<void>;
}

export type ToolName = "compress" | "convert" | "strip" | "zip" | "unzip";

export interface ToolResult {
  /** The paths of the new files, as Files shows them. */
  saved: string[];
  failed: { name: string; code: FailureCode; detail: string | null }[];
  /** Photos that had to become JPEGs to be cleaned. */
  converted: string[];
}

/** Tools write new files to Files. They never change or delete an input. */
export interface ToolsApi {
  /** Those that this platform has the codecs for. */
  available(): Promise<ToolName[]>;
  /** An input that fails is listed, and the others go on. `password` is for zip and unzip. */
  run(tool: ToolName, inputs: FilePick[], options?: { password?: string }): Promise<ToolResult>;
  /** Copies a file that the shell made, such as a scan, into Files. Returns its path there. */
  keep(file: FilePick): Promise<string>;
}

export interface LibraryApi {
  files: FilesApi;
  vault: VaultApi;
  tools: ToolsApi;
}

export type LibraryEvent =
  | { type: "files-changed" }
  | { type: "vault"; vault: VaultStatus }
  | { type: "tool-progress"; done: number; total: number };
