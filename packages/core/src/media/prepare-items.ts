import type { PrepareOptions } from "../api/drafts";
import { Failure, toFailure } from "../failure";
import type { Platform } from "../ports/platform";
import type { SourceItem } from "../transfer/item";
import { type MediaFault, type MediaFile, mediaFault, Workbench } from "./workbench";

export interface PreparedItems {
  /** As many as were given, in order. */
  items: SourceItem[];
  /** Photos and videos that still hold their metadata. */
  uncleaned: { index: number; reason: MediaFault }[];
  /** The paths of photos that had to become JPEGs to be cleaned. */
  converted: string[];
}

/** Applies Compress and Strip to copies in `scratchFolder`. The sources are only read. */
export async function prepareItems(
  platform: Pick<Platform, "files" | "media">,
  items: SourceItem[],
  options: PrepareOptions,
  scratchFolder: string,
  onProgress: (done: number, total: number) => void,
): Promise<PreparedItems> {
  const compress = options.compress && platform.media !== undefined;
  if (!compress && !options.strip) return { items, uncleaned: [], converted: [] };
  const bench = new Workbench(platform, scratchFolder);
  const prepared: PreparedItems = { items: [], uncleaned: [], converted: [] };

  async function prepare(original: MediaFile, index: number): Promise<MediaFile> {
    let file = original;
    try {
      if (compress) file = await bench.compress(original);
    } catch (error) {
      // What cannot be compressed is sent at its full size.
      if (!mediaFault(error)) throw error;
    }
    if (!options.strip) return file;
    try {
      const clean = await bench.strip(file);
      if (!clean) return file;
      if (clean.isConverted) prepared.converted.push(original.path);
      if (file !== original) await bench.discard(file);
      return clean.file;
    } catch (error) {
      const reason = mediaFault(error);
      if (!reason) throw error;
      prepared.uncleaned.push({ index, reason });
      return file;
    }
  }

  for (const [index, item] of items.entries()) {
    onProgress(index, items.length);
    try {
      prepared.items.push(
        item.type === "file" ? { ...item, ...(await prepare(item, index)) } : item,
      );
    } catch (error) {
      const failure = toFailure(error);
      throw failure.code.startsWith("source-") ? new Failure(failure.code, item.path) : failure;
    }
  }
  onProgress(items.length, items.length);
  return prepared;
}
