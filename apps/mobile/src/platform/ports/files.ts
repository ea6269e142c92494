import { type Failure, toFailure } from "@dfs/core/failure";
import { CHUNK_BYTES } from "@dfs/core/limits";
import type { Files, FileWriter } from "@dfs/core/ports/files";
import { toUtf8 } from "@dfs/core/util/bytes";
import { Platform } from "react-native";
import { describe, listFolder, reading } from "./file-info";
import { openReader } from "./file-reader";
import { BLOCKING_BYTES, fileSystem, nativeFolders } from "./native-files";
import { inSlice } from "./time-slice";
import {
  APP_FOLDERS,
  createFolders,
  fileAt,
  folderAt,
  joinUri,
  removeIfThere,
  resolvePath,
} from "./uris";

const NAME_BYTES = 255;
const PATH_BYTES = Platform.OS === "ios" ? 1023 : 4095;

/** Native errors are bare or translated, so the cause is worked out from the facts. */
function toWriteFailure(error: unknown, uri: string): Failure {
  const path = resolvePath(uri);
  const isTooLong =
    toUtf8(path).length > PATH_BYTES ||
    path.split("/").some((name) => toUtf8(name).length > NAME_BYTES);
  if (isTooLong) return toFailure(error, "path-too-long");
  const isFull =
    /ENOSPC|No space left/.test(String(error)) || fileSystem.availableDiskSpace < CHUNK_BYTES;
  return toFailure(error, isFull ? "no-space" : "write-failed");
}

function change<Result>(uri: string, run: () => Result | Promise<Result>): Promise<Result> {
  return inSlice(run).catch((error: unknown) => {
    throw toWriteFailure(error, uri);
  });
}

/**
 * Runs something that creates `uri`. False if that failed because the name is taken. It must block:
 * Android looks first and renames later, so two moves at once could overwrite each other.
 */
function claim(uri: string, create: () => void): Promise<boolean> {
  return change(uri, () => {
    try {
      create();
      return true;
    } catch (error) {
      if (describe(uri)) return false;
      throw error;
    }
  });
}

function openWriter(uri: string): FileWriter {
  const file = fileAt(uri);
  // Opening creates the file on Android only.
  if (Platform.OS === "ios" && !file.exists) file.create();
  const handle = file.open("rw");
  return {
    write: (offset, bytes) =>
      change(uri, () => {
        handle.offset = offset;
        return bytes.length > BLOCKING_BYTES
          ? handle.writeBytes(bytes)
          : handle.writeBytesSync(bytes);
      }),
    close: () => change(uri, () => handle.close()),
  };
}

export const files: Files = {
  join: joinUri,
  stat: (uri) => reading(() => describe(uri)),
  list: listFolder,
  openReader,
  openWriter: (uri) => change(uri, () => openWriter(uri)),
  makeFolder: (uri) => claim(uri, () => folderAt(uri).create()),
  ensureFolder: (uri) => change(uri, () => createFolders(uri)),
  move: (from, to) => claim(to, () => fileAt(from).moveSync(fileAt(to))),
  remove: (uri) => change(uri, () => removeIfThere(uri)),
  removeIfEmpty: (uri) =>
    change(uri, () => {
      const folder = folderAt(uri);
      if (folder.exists && folder.listAsRecords().length === 0) folder.delete();
    }),
  freeBytes: async () =>
    Math.max(
      fileSystem.availableDiskSpace,
      Platform.OS === "ios" ? await nativeFolders.freeBytesAsync() : 0,
    ),
  nameRules: async () => ({ style: "posix", maxBytes: NAME_BYTES }),
  stagingRoot: () => `${APP_FOLDERS.private}/staging`,
};
