import type { Item } from "@dfs/core/transfer/item";
import type { ItemSink } from "@dfs/core/transfer/item-sink";
import { NO_BYTES } from "@dfs/core/util/bytes";
import { ignore } from "@dfs/core/util/ignore";
import { isFirefox } from "../platform/browser";
import { BlobStream, collect } from "./blob-stream";
import { type Extent, extend, sliceOf } from "./extent";
import type { Journal } from "./journal";
import type { Piece } from "./piece";

/** Chromium drains each stream in small steps, waiting for its disk thread. Several take turns. */
const STREAMS = isFirefox ? 1 : 4;
const TURN_BYTES = 2 * 1024 * 1024;

interface Staged {
  size: number;
  modifiedAt: number;
  length: number;
  extents: Extent[];
  /** Bytes that lie right before the first extent, and go with the item into a `join`. */
  leadLength: number;
}

/** Holds the items of one save, on disk where the browser allows. */
export class Spool {
  private readonly staged = new Map<string, Staged>();
  private readonly streams = new Map<number, BlobStream>();
  private stagedBytes = 0;

  constructor(
    private readonly journal: Journal,
    /** Sees every piece, and may give an item's first one a lead. */
    private readonly leadOf?: (piece: Piece, bytes: Uint8Array) => Uint8Array,
  ) {}

  /** Takes back what came before a reload. */
  async restore(): Promise<void> {
    for await (const [piece, bytes] of this.journal.replay()) await this.stage(piece, bytes);
  }

  /** Sets the item to go on from what is staged. */
  resume(slot: string, item: Item): void {
    const staged = this.staged.get(slot);
    item.bytesDone = staged?.length ?? 0;
    if (staged) Object.assign(item, { size: staged.size, modifiedAt: staged.modifiedAt });
  }

  sink(slotOf: (item: Item) => string): ItemSink {
    return {
      recover: async (items) => {
        for (const item of items) this.resume(slotOf(item), item);
      },
      open: async (item) => ({
        write: async (offset, bytes) => {
          const { size, modifiedAt } = item;
          const piece = { slot: slotOf(item), size, modifiedAt, offset, length: bytes.length };
          await Promise.all([this.stage(piece, bytes), this.journal.add(piece, bytes)]);
        },
        close: async () => {},
      }),
      readStaged: (item, offset, length) => this.read(slotOf(item), offset, length),
      discard: async (item) => void this.staged.delete(slotOf(item)),
      checkpoint: ignore,
      deliver: async (items) => {
        for (const item of items) item.status = "done";
      },
    };
  }

  /** One Blob of these bytes and slots. It refers to the spool, except in Firefox. */
  async join(parts: readonly (Uint8Array<ArrayBuffer> | string)[]): Promise<Blob> {
    const runs: (Uint8Array<ArrayBuffer> | Extent)[] = [];
    for (const part of parts) {
      if (typeof part !== "string") runs.push(part);
      else for (const extent of this.extentsWithLead(part)) extend(runs, extent);
    }
    const slices = runs.map((run) => (run instanceof Uint8Array ? run : sliceOf(run)));
    const blob = new Blob(await Promise.all(slices));
    // Firefox would read a Blob of several parts into memory to save it.
    return isFirefox && runs.length > 1 ? collect(blob.stream(), () => blob.size) : blob;
  }

  /** Blobs that were handed out stay readable. */
  async clear(): Promise<void> {
    for (const stream of this.streams.values()) void stream.finish();
    this.streams.clear();
    this.staged.clear();
    await this.journal.remove();
  }

  private async stage(piece: Piece, bytes: Uint8Array): Promise<void> {
    const { slot, size, modifiedAt, offset, length } = piece;
    if (offset === 0)
      this.staged.set(slot, { size, modifiedAt, length: 0, extents: [], leadLength: 0 });
    const staged = this.staged.get(slot);
    if (staged?.length !== offset || length === 0) return;

    const stream = this.nextStream();
    const lead = this.leadOf?.(piece, bytes) ?? NO_BYTES;
    staged.leadLength += lead.length;
    if (lead.length > 0) stream.append(lead).catch(ignore);
    extend(staged.extents, { stream, at: stream.length, length });
    staged.length += length;
    this.stagedBytes += length;
    await stream.append(bytes);
  }

  private extentsWithLead(slot: string): Extent[] {
    const { extents = [], leadLength = 0 } = this.staged.get(slot) ?? {};
    return extents.map(({ stream, at, length }, place) => {
      const lead = place === 0 ? leadLength : 0;
      return { stream, at: at - lead, length: length + lead };
    });
  }

  private nextStream(): BlobStream {
    const turn = Math.floor(this.stagedBytes / TURN_BYTES) % STREAMS;
    const earlier = this.streams.get(turn);
    const stream = earlier?.isOpen ? earlier : new BlobStream();
    this.streams.set(turn, stream);
    return stream;
  }

  private async read(slot: string, offset: number, length: number): Promise<Uint8Array> {
    let start = offset;
    for (const extent of this.staged.get(slot)?.extents ?? []) {
      if (start < extent.length) {
        const part = { at: extent.at + start, length: Math.min(extent.length - start, length) };
        return new Uint8Array(await (await sliceOf({ ...extent, ...part })).arrayBuffer());
      }
      start -= extent.length;
    }
    return NO_BYTES;
  }
}
