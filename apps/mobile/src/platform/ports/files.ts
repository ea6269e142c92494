import { type Failure, toFailure } from "@dfs/core/failure";
import { CHUNK_BYTES } from "@dfs/core/limits";
import type { Files, FileWriter } from "@dfs/core/ports/files";
import { toUtf8 } from "@dfs/core/util/bytes";
import { ignore } from "@dfs/core/util/ignore";
import { Platform } from "react-native";
import { describe, listFolder } from "./file-info";
import { openReader } from "./file-reader";
import { fileSystem } from "./native-files";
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

async function change<Result>(uri: string, run: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await run();
  } catch (error) {
    throw toWriteFailure(error, uri);
  }
}

/** Android looks and then renames, on many threads, so two claims to one name must not overlap. */
const claims = new Map<string, Promise<unknown>>();

/** Runs something that creates `uri`. False if that failed because the name is taken. */
async function claim(uri: string, create: () => void | Promise<void>): Promise<boolean> {
  while (claims.has(uri)) await claims.get(uri);
  const attempt = (async () => create())();
  claims.set(uri, attempt.catch(ignore));
  try {
    await attempt;
    return true;
  } catch (error) {
    if (describe(uri)) return false;
    throw toWriteFailure(error, uri);
  } finally {
    claims.delete(uri);
  }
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
        return handle.writeBytes(bytes);
      }),
    close: () => change(uri, () => handle.close()),
  };
}

export const files: Files = {
  join: joinUri,
  stat: (uri) =>
    inSlice(() => describe(uri)).catch((error: unknown) => {
      throw toFailure(error, "source-unreadable");
    }),
  list: listFolder,
  openReader,
  openWriter: (uri) => change(uri, () => inSlice(() => openWriter(uri))),
  makeFolder: (uri) => inSlice(() => claim(uri, () => folderAt(uri).create())),
  ensureFolder: (uri) => change(uri, () => createFolders(uri)),
  move: (from, to) => claim(to, () => fileAt(from).move(fileAt(to))),
  remove: (uri) => change(uri, () => inSlice(() => removeIfThere(uri))),
  removeIfEmpty: (uri) =>
    change(uri, async () => {
      // Deleting is recursive, so nothing may be on its way in.
      while (claims.size > 0) await Promise.all(claims.values());
      const folder = folderAt(uri);
      if (folder.exists && folder.listAsRecords().length === 0) folder.delete();
    }),
  freeBytes: async () => fileSystem.availableDiskSpace,
  nameRules: async () => ({ style: "posix", maxBytes: NAME_BYTES }),
  stagingRoot: () => `${APP_FOLDERS.private}/staging`,
};
