import { Failure } from "@dfs/core/failure";
import type { FileReader } from "@dfs/core/ports/files";
import type { FileHandle } from "expo-file-system";
import { describeFile, reading } from "./file-info";
import { BLOCKING_BYTES, type NativeFile } from "./native-files";
import { fileAt, removeIfThere } from "./uris";
import { copyToCache } from "./working-copies";

const versionOf = (file: NativeFile) => `${file.size}:${file.modificationTime}`;

/** Null where a provider streams through a pipe, as cloud drives and mail apps do. */
function openSeekable(file: NativeFile): FileHandle | null {
  try {
    const handle = file.open("r");
    if (typeof handle.offset === "number") return handle;
    handle.close();
  } catch {
    // Such a provider may refuse a descriptor outright, and still allow a copy.
  }
  return null;
}

async function open(uri: string): Promise<FileReader> {
  const file = fileAt(uri);
  if (!file.exists) throw new Failure("source-missing");
  const version = versionOf(file);
  const direct = uri.startsWith("content://") ? openSeekable(file) : file.open("r");
  const copy = direct ? null : await copyToCache(uri);
  const handle = direct ?? fileAt(copy ?? uri).open("r");

  return {
    size: handle.size ?? file.size,
    modifiedAt: describeFile(file).modifiedAt,
    version,
    read: (offset, length) =>
      reading(() => {
        handle.offset = offset;
        return length > BLOCKING_BYTES ? handle.readBytes(length) : handle.readBytesSync(length);
      }),
    isUnchanged: async () => file.exists && versionOf(file) === version,
    async close() {
      handle.close();
      if (copy) removeIfThere(copy);
    },
  };
}

export const openReader = (uri: string) => reading(() => open(uri));
