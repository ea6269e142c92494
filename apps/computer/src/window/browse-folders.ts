import { existsSync, readdirSync, realpathSync } from "node:fs";
import { homedir } from "node:os";
import { basename, dirname, isAbsolute, join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import type { Files, FolderEntry } from "@dfs/core/ports/files";
import { usualFolder } from "../platform/user-folders";
import type { DiskEntry, FolderListing, Place } from "./window-api";

const USUAL = ["desktop", "documents", "downloads", "pictures", "videos"] as const;
const byName = new Intl.Collator(undefined, { numeric: true, sensitivity: "base" });

function disks(): string[] {
  if (process.platform === "win32") return [..."CDEFGHIJKLMNOPQRSTUVWXYZ"].map((it) => `${it}:\\`);
  const user = basename(homedir());
  const mounts = ["/Volumes", `/media/${user}`, `/run/media/${user}`].filter(existsSync);
  return ["/", ...mounts.flatMap((it) => readdirSync(it).map((name) => join(it, name)))];
}

function nameOf(path: string): string {
  return basename(path) || path;
}

export function listPlaces(inbox: string): Place[] {
  const places: Omit<Place, "name">[] = [
    { kind: "home", path: homedir() },
    ...USUAL.map((kind) => ({ kind, path: usualFolder(kind) })),
    { kind: "inbox", path: inbox },
    ...disks().map((path) => ({ kind: "disk" as const, path })),
  ];
  return places
    .map(({ kind, path }) => ({ kind, path: resolve(path), name: nameOf(path) }))
    .filter(({ path }, index, all) => all.findIndex((it) => it.path === path) === index)
    .filter(({ path }) => existsSync(path));
}

/** Takes what "Copy as path" and file managers put on the clipboard. */
export function parseTypedPath(typed: string): string {
  if (isAbsolute(typed) && existsSync(typed)) return typed;
  const text = typed.trim().replace(/^(["'])(.*)\1$/, "$2");
  if (text.startsWith("file://")) return fileURLToPath(text);
  return resolve(homedir(), text.replace(/^~(?=$|[\\/])/, "."));
}

function trailOf(path: string): FolderListing["trail"] {
  const parent = dirname(path);
  return [...(parent === path ? [] : trailOf(parent)), { name: nameOf(path), path }];
}

/** A link that the user can see and pick stands for what it points at. */
async function followLink(files: Files, entry: FolderEntry): Promise<FolderEntry> {
  try {
    const uri = realpathSync.native(entry.uri);
    return { ...entry, ...(await files.stat(uri)), uri };
  } catch {
    return entry;
  }
}

export async function listFolder(files: Files, path: string): Promise<FolderListing> {
  const entries: DiskEntry[] = [];
  for (const found of await files.list(path)) {
    const { uri, kind, ...entry } = found.kind === "other" ? await followLink(files, found) : found;
    if (kind !== "other")
      entries.push({ ...entry, kind, path: uri, hidden: entry.name[0] === "." });
  }
  entries.sort((a, b) => b.kind.localeCompare(a.kind) || byName.compare(a.name, b.name));
  return { path, trail: trailOf(path), entries };
}
