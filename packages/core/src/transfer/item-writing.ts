import { CHUNK_BYTES } from "../limits";
import type { FileWriter } from "../ports/files";
import { NO_BYTES } from "../util/bytes";
import type { Item } from "./item";
import type { ItemSink } from "./item-sink";
import type { RunningHash } from "./running-hash";

const CHECKPOINT_BYTES = 2 * CHUNK_BYTES;

/** One pass over one incoming item: its chunks are written and hashed side by side, in order. */
export class ItemWriting {
  /** Bytes that came off the lane. `item.bytesDone` follows as they are written. */
  received: number;
  /** The end of the queue of steps. It never rejects. */
  steps: Promise<void> = Promise.resolve();
  /** The lane closed while staged bytes were hashed again, so there can be no verdict. */
  wasInterrupted = false;
  private writer: FileWriter | undefined;
  private checkpointed: number;
  private isStagedWhole = true;

  constructor(
    readonly item: Item,
    private readonly sink: ItemSink,
    private readonly hash: RunningHash,
  ) {
    this.received = this.checkpointed = item.bytesDone;
  }

  get isReceived(): boolean {
    return this.received === this.item.size;
  }

  async write(bytes: Uint8Array, isLaneOpen: () => boolean): Promise<void> {
    const { item, sink, hash } = this;
    const at = item.bytesDone;
    const end = at + bytes.length;
    if (hash.length < at && this.isStagedWhole) {
      this.isStagedWhole = await hash.catchUp(at, async (offset, length) =>
        isLaneOpen() ? sink.readStaged(item, offset, length) : NO_BYTES,
      );
      this.wasInterrupted = !this.isStagedWhole && !isLaneOpen();
    }
    if (!this.isStagedWhole) return;

    this.writer ??= await sink.open(item);
    // Both must have ended before a failure closes the file.
    const outcomes = await Promise.allSettled([this.writer.write(at, bytes), hash.add(at, bytes)]);
    for (const outcome of outcomes) if (outcome.status === "rejected") throw outcome.reason;

    if (end === item.size) await this.closeWriter(item.modifiedAt);
    item.bytesDone = end;
    if (end - this.checkpointed >= CHECKPOINT_BYTES) await this.checkpoint();
  }

  async matches(sha256: string): Promise<boolean> {
    return this.isStagedWhole && (await this.hash.digest()) === sha256;
  }

  async closeWriter(modifiedAt?: number): Promise<void> {
    const writer = this.writer;
    this.writer = undefined;
    await writer?.close(modifiedAt);
  }

  async checkpoint(): Promise<void> {
    if (this.checkpointed === this.item.bytesDone) return;
    this.checkpointed = this.item.bytesDone;
    await this.sink.checkpoint(this.item);
  }
}
