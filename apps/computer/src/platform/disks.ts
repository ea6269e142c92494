import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { dirname, join } from "node:path";
import type { NameRules } from "@dfs/core/ports/files";
import { errorCode } from "./system-error";

const POSIX: NameRules = { style: "posix", maxBytes: 255 };
const FAT: NameRules = { style: "fat", maxBytes: 255 };
const WINDOWS: NameRules = { style: "windows", maxBytes: 255 };

/** By the type numbers of statfs(2). */
const LINUX_DISKS = new Map<number, NameRules>([
  [0x4d44, FAT],
  [0x2011bab0, FAT], // exFAT
  [0x5346544e, WINDOWS], // NTFS
  [0x7366746e, WINDOWS], // NTFS, newer driver
  [0xff534d42, WINDOWS], // CIFS
  [0xfe534d42, WINDOWS], // SMB2
  [0xf15f, { style: "posix", maxBytes: 143 }], // eCryptfs
]);
const FUSE = 0x65735546;

/** The inbox is not made until something arrives. */
function nearestExisting(folder: string): string {
  const parent = dirname(folder);
  return parent === folder || fs.existsSync(folder) ? folder : nearestExisting(parent);
}

/** FUSE hides what kind of disk is behind it. */
function refusesPunctuation(folder: string): boolean {
  const probe = join(folder, `.dfs-${randomUUID()}:?`);
  try {
    fs.writeFileSync(probe, "", { flag: "wx" });
    fs.unlinkSync(probe);
    return false;
  } catch (error) {
    return ["EINVAL", "ENOENT", "EILSEQ", "EPERM"].includes(errorCode(error));
  }
}

export function nameRules(folder: string): NameRules {
  if (process.platform === "win32") return WINDOWS;
  // macOS itself translates the characters that a foreign disk forbids.
  if (process.platform !== "linux") return POSIX;
  const existing = nearestExisting(folder);
  const { type } = fs.statfsSync(existing);
  if (type === FUSE && refusesPunctuation(existing)) return WINDOWS;
  return LINUX_DISKS.get(type >>> 0) ?? POSIX;
}

export function freeBytes(folder: string): number {
  const { blocks, bavail, bsize } = fs.statfsSync(nearestExisting(folder));
  // Some network disks report no size at all, which does not mean that they are full.
  return blocks === 0 ? Number.MAX_SAFE_INTEGER : bavail * bsize;
}
