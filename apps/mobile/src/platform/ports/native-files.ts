import type { FolderEntry } from "@dfs/core/ports/files";
import { requireNativeModule } from "expo";
import type { FileHandle } from "expo-file-system";

/** Up to this size, reading or writing in place is quicker than a trip to another thread. */
export const BLOCKING_BYTES = 64 * 1024;

export interface NativeFile {
  /** False for a folder. */
  readonly exists: boolean;
  readonly size: number;
  /** Content providers may have none. */
  readonly modificationTime: number | null;
  create(): void;
  delete(): void;
  open(mode: "r" | "rw"): FileHandle;
  copy(to: NativeFile): Promise<void>;
  moveSync(to: NativeFile): void;
}

interface NativeFolder {
  readonly exists: boolean;
  create(options?: { intermediates: boolean; idempotent: boolean }): void;
  delete(): void;
  listAsRecords(): unknown[];
}

/**
 * The native classes that expo-file-system's `File` and `Directory` extend. Those two parse every
 * uri in JavaScript, which without a JIT costs more than all else that a small file needs.
 */
export const fileSystem = requireNativeModule<{
  FileSystemFile: new (uri: string) => NativeFile;
  FileSystemDirectory: new (uri: string) => NativeFolder;
  documentDirectory: string;
  cacheDirectory: string;
  availableDiskSpace: number;
}>("FileSystem");

/**
 * Ours, in modules/folders. expo-file-system lists on the JavaScript thread, asks a provider about
 * each entry in turn, cannot tell a link, and takes a provider's error for an empty folder.
 */
export const nativeFolders = requireNativeModule<{
  /** `modifiedAt` is 0 where a provider has no date. */
  listAsync(uri: string): Promise<FolderEntry[]>;
  /** iOS only. Counts what the system would purge to make room. */
  freeBytesAsync(): Promise<number>;
}>("Folders");
