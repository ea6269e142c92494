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

export interface NativeFolder {
  readonly exists: boolean;
  create(options?: { intermediates: boolean; idempotent: boolean }): void;
  delete(): void;
  listAsRecords(): { isDirectory: boolean; uri: string }[];
  /** Adds up the whole tree below, on this thread. */
  info(): { files?: string[] };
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
