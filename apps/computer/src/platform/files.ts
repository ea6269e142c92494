import fs from "node:fs";
import { dirname, join } from "node:path";
import { setImmediate } from "node:timers/promises";
import type { FileInfo, Files, FolderEntry } from "@dfs/core/ports/files";
import { childUri, diskPath, readablePath } from "./disk-path";
import { freeBytes, nameRules } from "./disks";
import { modifiedAtOf, openReader, openWriter } from "./file-handles";
import { moveFile } from "./move-file";
import { errorCode, isMissing, readFailure, writeFailure, writing } from "./system-error";

const STAGING_FOLDER = ".dfs-unfinished";
const ENTRIES_PER_TURN = 2000;

function infoOf(uri: string): FileInfo | null {
  const stats = fs.lstatSync(diskPath(uri), { throwIfNoEntry: false });
  if (!stats) return null;
  const kind = stats.isFile() ? "file" : stats.isDirectory() ? "folder" : "other";
  return { kind, size: kind === "file" ? stats.size : 0, modifiedAt: modifiedAtOf(stats) };
}

async function stat(uri: string): Promise<FileInfo | null> {
  try {
    return infoOf(uri);
  } catch (error) {
    if (isMissing(error) || errorCode(error) === "ENAMETOOLONG") return null;
    throw readFailure(error, readablePath(uri));
  }
}

/** One entry that cannot be examined must not hide the others, nor vanish without a word. */
function entryInfo(uri: string): FileInfo | null {
  try {
    return infoOf(uri);
  } catch {
    return { kind: "other", size: 0, modifiedAt: 0 };
  }
}

async function list(folder: string): Promise<FolderEntry[]> {
  let names: Buffer[];
  try {
    names = fs.readdirSync(diskPath(folder), "buffer");
  } catch (error) {
    throw readFailure(error, readablePath(folder));
  }
  const entries: FolderEntry[] = [];
  for (const name of names) {
    const uri = childUri(folder, name);
    const info = entryInfo(uri);
    if (info) entries.push({ name: name.toString(), uri, ...info });
    if (entries.length % ENTRIES_PER_TURN === 0) await setImmediate();
  }
  return entries;
}

async function makeFolder(uri: string): Promise<boolean> {
  try {
    fs.mkdirSync(uri);
    return true;
  } catch (error) {
    if (errorCode(error) === "EEXIST") return false;
    throw writeFailure(error);
  }
}

function ensureFolder(uri: string, ownerOnly = false): Promise<void> {
  return writing(() => {
    if (ownerOnly) fs.mkdirSync(dirname(uri), { recursive: true });
    fs.mkdirSync(uri, { recursive: true, mode: ownerOnly ? 0o700 : 0o777 });
  });
}

async function remove(uri: string): Promise<void> {
  if (!(await stat(uri))) return;
  // On Windows a virus scanner may hold a new file for a moment.
  const options = { recursive: true, force: true, maxRetries: 3 };
  await writing(() => fs.promises.rm(diskPath(uri), options));
}

async function removeIfEmpty(folder: string): Promise<void> {
  try {
    fs.rmdirSync(folder);
  } catch (error) {
    const inUse = ["ENOTEMPTY", "EEXIST", "EBUSY"].includes(errorCode(error));
    if (!inUse && !isMissing(error)) throw writeFailure(error);
  }
}

/** A uri is an absolute path. */
export function createNodeFiles(): Files {
  return {
    join: (folder, path) => join(folder, path),
    stat,
    list,
    openReader,
    openWriter,
    makeFolder,
    ensureFolder,
    move: (from, to) => writing(() => moveFile(from, to)),
    remove,
    removeIfEmpty,
    freeBytes: (folder) => writing(() => freeBytes(folder)),
    nameRules: (folder) => writing(() => nameRules(folder)),
    stagingRoot: (inbox) => join(inbox, STAGING_FOLDER),
  };
}
