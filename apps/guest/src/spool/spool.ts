import type { Item } from "@dfs/core/transfer/item";
import type { ItemSink } from "@dfs/core/transfer/item-sink";
import { NO_BYTES } from "@dfs/core/util/bytes";
import { ignore } from "@dfs/core/util/ignore";
import { BlobStream } from "./blob-stream";
import type { Journal } from "./journal";
import type { Piece } from "./piece";

/** Chromium drains each stream in small steps, waiting for its disk thread. Several take turns. */
const STREAMS = 4;
const TURN_BYTES = 2 * 1024 * 1024;

/** Where a run of an item's bytes lies. */
interface Extent {
  stream: BlobStream;
  at: number;
  length: number;
}

interface Staged {
  size: number;
  modifiedAt: number;
  length: number;
  extents: Extent[];
}

/** Holds the items of one save, on disk where the browser allows. */
export class Spool {
  private readonly staged = new Map<string, Staged>();
  private readonly streams = new Map<number, BlobStream>();
  private stagedBytes = 0;

  constructor(private readonly journal: Journal) {}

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

  async blobOf(slot: string): Promise<Blob> {
    const parts: Blob[] = [];
    for (const { stream, at, length } of this.staged.get(slot)?.extents ?? []) {
      parts.push((await stream.finish()).slice(at, at + length));
    }
    return parts.length === 1 && parts[0] ? parts[0] : new Blob(parts);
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
    if (offset === 0) this.staged.set(slot, { size, modifiedAt, length: 0, extents: [] });
    const staged = this.staged.get(slot);
    if (staged?.length !== offset || length === 0) return;

    const stream = this.nextStream();
    const last = staged.extents.at(-1);
    if (last?.stream === stream && last.at + last.length === stream.length) last.length += length;
    else staged.extents.push({ stream, at: stream.length, length });
    staged.length += length;
    this.stagedBytes += length;
    await stream.append(bytes);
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
        const end = Math.min(extent.length, start + length);
        const blob = await extent.stream.finish();
        return new Uint8Array(await blob.slice(extent.at + start, extent.at + end).arrayBuffer());
      }
      start -= extent.length;
    }
    return NO_BYTES;
  }
}
