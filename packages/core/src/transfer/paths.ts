import { Failure } from "../failure";
import { LIMITS } from "../limits";
import type { NameRules } from "../ports/files";
import { toUtf8 } from "../util/bytes";

/** Roots, drives, empty names, dot names and NUL, with either kind of slash. */
const ESCAPES = /^[A-Za-z]:[\\/]|^\\|(^|\/)(\/|$)|(^|[\\/])\.\.([\\/]|$)|(^|\/)\.(\/|$)|\0/;
// biome-ignore lint/suspicious/noControlCharactersInRegex: these disks forbid them
const FAT_FORBIDDEN = /[\0-\x1f\x7f"*:<>?\\|]|[. ]$/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[0-9¹²³]) *(?=\.|$)/i;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;
const MAX_EXTENSION_LENGTH = 16;

export function isPathTooLong(path: string): boolean {
  if (path.length <= LIMITS.pathDepth) return false;
  return path.length > LIMITS.pathLength || path.split("/").length > LIMITS.pathDepth;
}

/** Refuses a sender's path that could leave the inbox. */
export function checkPath(path: string): void {
  if (isPathTooLong(path)) throw new Failure("path-too-long", `${path.slice(0, 80)}…`);
  if (ESCAPES.test(path)) throw new Failure("unsafe-path", path);
}

/** A local name as it may stand in an offer. Only one that reads like an escape changes. */
export function offeredName(name: string): string {
  const isSafe = !name.includes("/") && !ESCAPES.test(`${name}/x`);
  return isSafe ? name : name.replace(/[\\/:\0]|^\.+$|^$/g, "_");
}

export function baseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

/** Empty for a path without a folder. */
export function folderName(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf("/")));
}

/** The extension keeps its dot, and `.tar.gz` counts as one. */
export function splitExtension(name: string): [stem: string, extension: string] {
  const extension = /(?!^)(\.tar)?\.[^. /]+$/i.exec(name)?.[0] ?? "";
  return extension.length > MAX_EXTENSION_LENGTH
    ? [name, ""]
    : [name.slice(0, name.length - extension.length), extension];
}

/**
 * The name under which a disk can hold `name`, with " (n)" for a `clash` above 0. It changes
 * nothing that the disk allows.
 */
export function localName(name: string, rules: NameRules, clash = 0, isFolder = false): string {
  const [stem, extension] = isFolder ? [name, ""] : splitExtension(name);
  const ending = (clash > 0 ? ` (${clash})` : "") + extension;
  // A device name gains a character below.
  const maxBytes =
    rules.maxBytes - (rules.style === "windows" && WINDOWS_DEVICE.test(name) ? 1 : 0);
  const whole = (shorten(stem, ending, maxBytes) + ending).replace(LONE_SURROGATE, "\ufffd");
  if (rules.style === "posix") return whole;
  const allowed = whole.replace(FAT_FORBIDDEN, "_");
  return rules.style === "windows" ? allowed.replace(WINDOWS_DEVICE, "$&_") : allowed;
}

function shorten(stem: string, ending: string, maxBytes: number): string {
  if ((stem.length + ending.length) * 3 <= maxBytes) return stem;
  let room = maxBytes - toUtf8(ending).length;
  let kept = "";
  // A letter stays with its accents.
  for (const character of stem.match(/\P{M}\p{M}{0,8}|\p{M}/gu) ?? []) {
    room -= toUtf8(character).length;
    if (room < 0) break;
    kept += character;
  }
  return kept;
}
