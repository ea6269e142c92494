import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { dirname, join } from "node:path";
import { errorCode } from "./system-error";

function isTaken(path: string): boolean {
  return fs.lstatSync(path, { throwIfNoEntry: false }) !== undefined;
}

/** For disks without hard links: only the empty file that claimed the name is replaced. */
function claimAndRename(from: string, to: string): boolean {
  try {
    fs.closeSync(fs.openSync(to, "wx"));
  } catch (error) {
    if (isTaken(to)) return false;
    throw error;
  }
  try {
    fs.renameSync(from, to);
    return true;
  } catch (error) {
    fs.unlinkSync(to);
    throw error;
  }
}

/** The private folder and the inbox can be on different disks. */
async function copyAcross(from: string, to: string): Promise<boolean> {
  const copy = join(dirname(to), `.dfs-${randomUUID()}`);
  try {
    const { atime, mtime } = fs.statSync(from);
    await fs.promises.copyFile(from, copy, fs.constants.COPYFILE_EXCL);
    fs.utimesSync(copy, atime, mtime);
    const moved = await moveFile(copy, to);
    if (moved) fs.unlinkSync(from);
    return moved;
  } finally {
    fs.rmSync(copy, { force: true });
  }
}

/** False when `to` is taken. A rename would overwrite it, whereas a hard link refuses. */
export async function moveFile(from: string, to: string): Promise<boolean> {
  try {
    fs.linkSync(from, to);
  } catch (error) {
    const code = errorCode(error);
    if (code === "EEXIST") return false;
    if (code === "ENOENT") throw error;
    return code === "EXDEV" ? copyAcross(from, to) : claimAndRename(from, to);
  }
  try {
    fs.unlinkSync(from);
    return true;
  } catch (error) {
    fs.unlinkSync(to);
    throw error;
  }
}
