import type { FilePick, Pick, Skipped } from "../api/drafts";
import { Failure } from "../failure";
import { LIMITS } from "../limits";
import type { Clock } from "../ports/clock";
import type { Files, FolderEntry } from "../ports/files";
import { toUtf8 } from "../util/bytes";
import type { SourceItem } from "./item";
import { isPathTooLong, offeredName } from "./paths";

const TEXT_NAME = "Text.txt";

type ListedFiles = { stat: Files["stat"]; list: Files["list"] };

export interface Listing {
  items: SourceItem[];
  skipped: Skipped[];
}

/** Lists what a selection holds, without reading any file. */
export async function listPicks(
  platform: { files: ListedFiles; clock: Clock; folders?: { vault: string } },
  picks: readonly Pick[],
): Promise<Listing> {
  const lister = new Lister(platform.files, platform.clock, platform.folders?.vault);
  for (const pick of picks) {
    if ("text" in pick) lister.addText(pick.text);
    else await lister.addPick(pick);
  }
  return { items: pairLivePhotos(lister.items), skipped: lister.skipped };
}

class Lister {
  readonly items: SourceItem[] = [];
  readonly skipped: Skipped[] = [];
  private readonly topFolders = new Set<string>();
  private pathLength = 0;

  constructor(
    private readonly files: ListedFiles,
    private readonly clock: Clock,
    /** Private files never go along with a folder above them. */
    private readonly vault: string | undefined,
  ) {}

  addText(text: string): void {
    const size = text.length > LIMITS.textBytes ? text.length : toUtf8(text).length;
    if (size > LIMITS.textBytes) throw new Failure("text-too-long");
    const modifiedAt = this.clock.now();
    this.add({ type: "text", path: TEXT_NAME, size, modifiedAt, isClip: false, source: text });
  }

  async addPick(pick: FilePick, isClip = false): Promise<void> {
    const info = await this.files.stat(pick.uri);
    if (!info) throw new Failure("source-missing", pick.name);
    if (pick.uri === this.vault) throw new Failure("locked");
    if (info.kind === "other") throw new Failure("source-unreadable", pick.name);
    const name = offeredName(pick.name);
    if (isPathTooLong(name)) throw new Failure("path-too-long", name.slice(0, 80));
    const entry = { ...info, name, uri: pick.uri };
    if (info.kind === "folder") {
      await this.addFolder(this.distinct(name), entry, await this.files.list(pick.uri));
      return;
    }
    const modifiedAt = Math.trunc(pick.modifiedAt ?? info.modifiedAt);
    const isCopy = pick.modifiedAt !== undefined;
    this.add({ ...itemOf(name, entry), modifiedAt, isCopy, isClip });
    if (pick.clip) await this.addPick({ ...pick.clip, modifiedAt }, true);
  }

  /** Two picked folders of one name must not merge. */
  private distinct(name: string): string {
    let path = name;
    for (let clash = 1; this.topFolders.has(path); clash++) path = `${name} (${clash})`;
    this.topFolders.add(path);
    return path;
  }

  private async addFolder(path: string, folder: FolderEntry, entries: FolderEntry[]) {
    const countBefore = this.items.length;
    for (const entry of entries.sort((a, b) => (a.name < b.name ? -1 : 1))) {
      const inner = `${path}/${offeredName(entry.name)}`;
      const skip = (reason: Skipped["reason"]) => void this.skipped.push({ path: inner, reason });
      if (entry.kind === "other") skip("link-or-special");
      else if (entry.uri === this.vault) skip("unreadable");
      else if (isPathTooLong(inner)) skip("path-too-long");
      else if (entry.kind === "file") this.add(itemOf(inner, entry));
      else {
        const inside = await this.files.list(entry.uri).catch(() => skip("unreadable"));
        if (inside) await this.addFolder(inner, entry, inside);
      }
      if (this.items.length % 1000 === 999) await this.clock.breathe();
    }
    if (this.items.length > countBefore) return;
    this.add({ ...itemOf(path, folder), type: "folder", size: 0, source: "" });
  }

  private add(item: SourceItem): void {
    this.pathLength += item.path.length;
    if (this.items.length === LIMITS.itemsPerOffer || this.pathLength > LIMITS.offerPathLength) {
      throw new Failure("too-many-items");
    }
    this.items.push(item);
  }
}

function itemOf(path: string, { size, modifiedAt, uri }: FolderEntry): SourceItem {
  return { type: "file", path, size, modifiedAt, isClip: false, source: uri };
}

const STILL = /\.(heic|heif|jpe?g)$/i;
const CLIP = /\.mov$/i;

/** On a disk, a live photo is a still and a `.mov` of one name. The clip moves behind its still. */
export function pairLivePhotos(items: SourceItem[]): SourceItem[] {
  const loose = items.filter(
    (item) => item.type === "file" && !item.isClip && CLIP.test(item.path),
  );
  if (loose.length === 0) return items;
  const clips = new Map(loose.map((clip) => [clip.source.replace(CLIP, ""), clip]));
  const pairs = new Map<SourceItem, SourceItem>();
  for (const [at, item] of items.entries()) {
    if (item.type !== "file" || !STILL.test(item.path) || items[at + 1]?.isClip) continue;
    const stem = item.source.replace(STILL, "");
    const clip = clips.get(stem);
    if (clip) pairs.set(item, clip);
    clips.delete(stem);
  }
  const moved = new Set(pairs.values());
  return items.flatMap((item) => {
    const clip = pairs.get(item);
    if (clip) return [item, { ...clip, isClip: true }];
    return moved.has(item) ? [] : [item];
  });
}
