import type { Lane } from "../channel/lane";
import { Failure } from "../failure";
import type { Crypto } from "../ports/crypto";
import { NO_BYTES } from "../util/bytes";
import { ignore } from "../util/ignore";
import type { GrowthAllowance } from "./growth-allowance";
import type { Item } from "./item";
import type { ItemReader, ItemSource } from "./item-source";
import { RunningHash } from "./running-hash";

/** What the receiver asked for: an item from `offset`, if it still has this size and date. */
export interface Request {
  item: Item;
  offset: number;
  size: number;
  modifiedAt: number;
}

export interface ReadingServices {
  crypto: Crypto;
  source: ItemSource;
  chunkBytes: number;
  growth: GrowthAllowance;
  /** The hashes of items under way, by index, with the version of the source that they cover. */
  hashes: Map<number, { hash: RunningHash; version: string }>;
}

/** One pass over one item, always a chunk ahead of the sender. */
export class ItemReading {
  private upcoming: Promise<Uint8Array> | undefined;
  private closing: Promise<void> | undefined;

  private constructor(
    readonly reader: ItemReader,
    private readonly hash: RunningHash | undefined,
    private readonly chunkBytes: number,
    /** Where the next chunk starts. */
    public at: number,
  ) {}

  static async open(services: ReadingServices, request: Request, lane: Lane): Promise<ItemReading> {
    const { crypto, source, growth, hashes } = services;
    const { index } = request.item;
    const reader = await source.open(request.item, lane);
    if (!growth.allows(request.item, reader.size)) {
      await reader.close();
      throw new Failure("source-changed");
    }
    const earlier = hashes.get(index);
    const isSame =
      reader.size === request.size &&
      reader.modifiedAt === request.modifiedAt &&
      (!earlier || earlier.version === reader.version);
    const start = isSame ? request.offset : 0;

    let hash = start > 0 ? earlier?.hash : undefined;
    if (!hash && !reader.knownHash) {
      earlier?.hash.dispose();
      hash = new RunningHash(crypto, reader.size);
      hashes.set(index, { hash, version: reader.version });
    }
    const reading = new ItemReading(reader, hash, services.chunkBytes, start);
    reading.readAhead(start > 0 ? reading.readAfterPrefix(lane) : reading.read(start));
    return reading;
  }

  get isAtEnd(): boolean {
    return this.upcoming === undefined;
  }

  async nextChunk(): Promise<Uint8Array> {
    const at = this.at;
    const bytes = (await this.upcoming) ?? NO_BYTES;
    this.at += bytes.length;
    this.readAhead(this.at < this.reader.size ? this.read(this.at) : undefined);
    await this.hash?.add(at, bytes);
    return bytes;
  }

  async sum(): Promise<string> {
    const sum = await (this.hash ? this.hash.digest() : this.reader.knownHash?.());
    if (!sum) throw new Failure("source-unreadable");
    return sum;
  }

  async close(): Promise<void> {
    await this.upcoming?.catch(ignore);
    await this.closeReader();
  }

  private readAhead(chunk: Promise<Uint8Array> | undefined): void {
    this.upcoming = chunk;
    chunk?.catch(ignore);
  }

  /** Hashes the part that the receiver has, so that a changed source can never be spliced. */
  private async readAfterPrefix(lane: Lane): Promise<Uint8Array> {
    const isWhole = await this.hash?.catchUp(this.at, (offset, length) =>
      lane.failure ? Promise.reject(lane.failure) : this.reader.read(offset, length),
    );
    if (isWhole === false) throw new Failure("source-changed");
    return this.read(this.at);
  }

  private async read(at: number): Promise<Uint8Array> {
    const length = Math.min(this.chunkBytes, this.reader.size - at);
    const bytes = length > 0 ? await this.reader.read(at, length) : NO_BYTES;
    if (bytes.length !== length) throw new Failure("source-changed");
    if (at + length === this.reader.size) {
      if (!(await this.reader.isUnchanged())) throw new Failure("source-changed");
      await this.closeReader();
    }
    return bytes;
  }

  private closeReader(): Promise<void> {
    this.closing ??= this.reader.close().catch(ignore);
    return this.closing;
  }
}
