import { Failure } from "@dfs/core/failure";
import { type Item, type OfferedItem, titleOf } from "@dfs/core/transfer/item";
import { kindOf } from "@dfs/core/transfer/item-kind";
import { safeText } from "@dfs/core/util/safe-text";
import { formatCount } from "@dfs/view/format";
import { FAILURE_WORDING, type Wording } from "@dfs/view/wording";
import type { Portion } from "./saving/portion";
import { portablePath } from "./saving/zip-names";

/** The name of a lone file or folder, or else a count such as "12 photos". */
export function describeItems(items: readonly OfferedItem[]): string {
  const title = titleOf(items);
  if (items.length === 1 && items[0]?.type === "text") return "Text";
  if (items.length === 1 || items.every(({ path }) => path.startsWith(`${title}/`))) {
    return safeText(title);
  }
  const arePhotos = items.every(({ path, isClip }) => isClip || kindOf(path) === "photo");
  return arePhotos
    ? formatCount(items.filter((item) => !item.isClip).length, "photo")
    : formatCount(items.length, "item");
}

export function describeLeftOut(path: string, count: number, reason: Wording): string {
  const others = count > 1 ? ` and ${formatCount(count - 1, "other")}` : "";
  return `Left out ${safeText(path)}${others}. ${reason.title}.`;
}

export function describeRest({ laterCount, tooBig }: Portion): string {
  const [first] = tooBig;
  const reason = FAILURE_WORDING["too-big-for-browser"];
  const notes = first ? [describeLeftOut(first.path, tooBig.length, reason)] : [];
  if (laterCount > 0) {
    notes.push(
      `Too much for one download. Save the other ${formatCount(laterCount, "item")} next.`,
    );
  }
  return notes.join(" ");
}

export function describeRenamed(paths: readonly string[]): string | null {
  const changed = paths.filter((path) => portablePath(path) !== path);
  const [first] = changed;
  if (!first) return null;
  const others = changed.length > 1 ? `, like ${formatCount(changed.length - 1, "other")}` : "";
  return `${safeText(first)} is renamed to open on any system${others}: ${portablePath(first)}.`;
}

/** Throws when nothing arrived. Otherwise says what did not, if anything. */
export function describeFailed(items: readonly Item[]): string | null {
  const failed = items.filter((item) => item.status !== "done");
  const [first] = failed;
  if (!first) return null;
  const code = first.errorCode ?? "unexpected";
  if (failed.length === items.length) throw new Failure(code);
  return describeLeftOut(first.path, failed.length, FAILURE_WORDING[code]);
}
