import type { ItemStatus } from "../api/transfers";
import type { Lane } from "../channel/lane";
import type { BodyOf } from "../channel/message";
import { Failure, toFailure } from "../failure";
import { CHUNK_BYTES } from "../limits";
import type { Crypto } from "../ports/crypto";
import { ignore } from "../util/ignore";
import { Signal } from "../util/signal";
import { GrowthAllowance } from "./growth-allowance";
import type { Item } from "./item";
import { Data, ITEM_COST, Report, Skip, Sum, Want } from "./item-messages";
import { ItemReading, type ReadingServices, type Request } from "./item-reading";
import type { ItemSource } from "./item-source";

/** Small files are opened several at a time, since each wait costs more than its bytes. */
const OPEN_AHEAD = 16;

export interface ItemSenderOptions {
  crypto: Crypto;
  source: ItemSource;
  /** With this, the items follow the receiver's reports. Without it they stay untouched. */
  onChange?(item: Item): void;
  /** Less than a chunk saves memory where many lanes run at once. */
  chunkBytes?: number;
}

/** The state of one lane. */
interface Run {
  lane: Lane;
  requests: Request[];
  /** The indexes of requests not yet sent in full. */
  queued: Set<number>;
  credit: number;
  spent: number;
  sums: Promise<void>;
}

/** Streams the items that an `ItemReceiver` asks for. It keeps nothing on disk. */
export class ItemSender {
  private readonly services: ReadingServices;
  private readonly changed = new Signal();
  private pumping: Promise<void> = Promise.resolve();
  private isPaused = false;

  constructor(
    private readonly items: readonly Item[],
    private readonly options: ItemSenderOptions,
  ) {
    const { crypto, source, chunkBytes = CHUNK_BYTES } = options;
    this.services = {
      crypto,
      source,
      chunkBytes,
      growth: new GrowthAllowance(items),
      hashes: new Map(),
    };
  }

  /** Serves until the lane closes. Call it again, with a new lane, to resume. */
  serve(lane: Lane): void {
    const sums = Promise.resolve();
    const run: Run = { lane, requests: [], queued: new Set(), credit: 0, spent: 0, sums };
    lane.on(Want, (want) => this.takeWant(run, want));
    lane.on(Report, (report) => this.takeReport(run, report));
    lane.onClose(() => this.changed.notify());
    this.pumping = this.pumping.then(() => this.pump(run));
  }

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.changed.notify();
  }

  /** Close the lane first. Resolves once every source is closed. */
  async dispose(): Promise<void> {
    await this.pumping;
    for (const { hash } of this.services.hashes.values()) hash.dispose();
    this.services.hashes.clear();
  }

  private itemAt(index: number): Item {
    const item = this.items[index];
    if (!item) throw new Failure("bad-message", "unknown item");
    return item;
  }

  private takeWant(run: Run, { whole, partial }: BodyOf<typeof Want>): void {
    const request = (index: number, offset: number, size: number, modifiedAt: number) => {
      const item = this.itemAt(index);
      if (item.type === "folder" || run.queued.has(index) || offset > size) {
        throw new Failure("bad-message", "want");
      }
      run.queued.add(index);
      run.requests.push({ item, offset, size, modifiedAt });
      this.update(item, "queued", offset);
    };
    for (const entry of partial) request(...entry);
    for (const index of whole) request(index, 0, 0, 0);
    this.changed.notify();
  }

  private takeReport(run: Run, { credit, staged, done, failed }: BodyOf<typeof Report>): void {
    for (const [index, bytes] of staged) this.update(this.itemAt(index), "active", bytes);
    for (const index of done) {
      const item = this.itemAt(index);
      this.update(item, "done", item.size);
      if (run.queued.has(index)) throw new Failure("bad-message", "done before it was sent");
      this.services.hashes.get(index)?.hash.dispose();
      this.services.hashes.delete(index);
    }
    for (const [index, code] of failed) this.update(this.itemAt(index), "failed", 0, code);
    run.credit = credit;
    this.changed.notify();
  }

  private update(item: Item, status: ItemStatus, bytes: number, code: Item["errorCode"] = null) {
    const { onChange } = this.options;
    const bytesDone = Math.min(bytes, item.size);
    if (!onChange || (item.status === status && item.bytesDone === bytesDone)) return;
    item.status = status;
    item.bytesDone = bytesDone;
    item.errorCode = code;
    onChange(item);
  }

  private async pump(run: Run): Promise<void> {
    const { lane, requests } = run;
    const { chunkBytes } = this.services;
    const ahead: { item: Item; bytes: number; reading: Promise<ItemReading> }[] = [];
    let aheadBytes = 0;
    let taken = 0;

    while (lane.isOpen) {
      for (let request = requests[taken]; request; request = requests[++taken]) {
        if (ahead.length === OPEN_AHEAD || aheadBytes > chunkBytes) break;
        const reading = ItemReading.open(this.services, request, lane);
        const bytes = Math.min(request.item.size, chunkBytes);
        reading.catch(ignore);
        ahead.push({ item: request.item, bytes, reading });
        aheadBytes += bytes;
      }
      const next = ahead.shift();
      if (next) {
        aheadBytes -= next.bytes;
        await this.stream(run, next.item, next.reading);
      } else {
        requests.length = taken = 0;
        await this.changed.until(() => requests.length > 0 || !lane.isOpen);
      }
    }
    for (const { reading } of ahead) await reading.then((open) => open.close(), ignore);
  }

  private async stream(run: Run, item: Item, opening: Promise<ItemReading>): Promise<void> {
    const { lane } = run;
    const { index } = item;
    const skip = (error: unknown) =>
      lane.send(Skip, { index, code: toFailure(error, "source-unreadable").code });
    const maySend = () => (run.spent < run.credit && !this.isPaused) || !lane.isOpen;
    let reading: ItemReading | undefined;
    try {
      reading = await opening;
      const { size, modifiedAt } = reading.reader;
      for (let isFirst = true; !reading.isAtEnd; isFirst = false) {
        const at = reading.at;
        const bytes = await reading.nextChunk();
        if (!maySend()) await this.changed.until(maySend);
        await lane.ready();
        lane.send(Data, isFirst ? { index, at, size, modifiedAt } : { index, at }, bytes);
        run.spent += bytes.length + (isFirst ? ITEM_COST : 0);
      }
      // The next item does not wait for this hash, but the hashes leave in order.
      const sum = reading.sum();
      sum.catch(ignore);
      run.sums = run.sums
        .then(() => sum)
        .then((sha256) => {
          if (this.options.onChange) Object.assign(item, { size, modifiedAt, sha256 });
          lane.send(Sum, { index, sha256 });
        }, skip);
    } catch (error) {
      await reading?.close();
      skip(error);
    }
    run.queued.delete(index);
  }
}
