import pLimit from "p-limit";
import type { Lane } from "../channel/lane";
import type { BodyOf } from "../channel/message";
import { Failure, type FailureCode, toFailure } from "../failure";
import { LIMITS } from "../limits";
import type { Clock } from "../ports/clock";
import type { Crypto } from "../ports/crypto";
import { Signal } from "../util/signal";
import type { GrowthAllowance } from "./growth-allowance";
import { type Item, isSettled } from "./item";
import { Data, ITEM_COST, Skip, Sum } from "./item-messages";
import type { ItemSink } from "./item-sink";
import { ItemWriting } from "./item-writing";
import { Reporter } from "./reporter";
import { RunningHash } from "./running-hash";

const WRITES_AT_ONCE = 16;
const DELIVERY_BATCH = 256;

/** What a receiver keeps from one lane to the next. */
export interface PullMemory {
  hashes: Map<number, RunningHash>;
  askedAgain: Set<number>;
  growth: GrowthAllowance;
}

interface PullServices {
  crypto: Crypto;
  clock: Clock;
  sink: ItemSink;
  onChange(item: Item): void;
  windowAfter(arrivedBytes: number): number;
}

/** The receiving end of one lane. */
export class Pull {
  /** Asked for, and not begun. */
  private readonly awaited = new Map<number, Item>();
  /** Begun, and not yet ended by a sum or a skip. */
  private readonly open = new Map<number, ItemWriting>();
  private readonly verified: Item[] = [];
  private readonly reporter: Reporter;
  private readonly limit = pLimit(WRITES_AT_ONCE);
  private readonly changed = new Signal();
  private streaming: ItemWriting | undefined;
  /** Items are judged in the sender's order, so equal names get their suffixes in that order. */
  private judging: Promise<void> = Promise.resolve();
  private delivering: Promise<void> | undefined;
  private unsettled = 0;
  private spent = 0;
  private isOver = false;
  private sinkFailure: Failure | undefined;

  constructor(
    private readonly lane: Lane,
    private readonly services: PullServices,
    private readonly memory: PullMemory,
  ) {
    this.reporter = new Reporter(lane, services.clock, services.windowAfter);
  }

  async run(wanted: readonly Item[]): Promise<void> {
    const { lane, services } = this;
    lane.on(Data, (body, bytes) => this.isOver || this.takeData(body, bytes));
    lane.on(Sum, ({ index, sha256 }) => this.isOver || this.takeSum(index, sha256));
    lane.on(Skip, ({ index, code }) => this.isOver || this.takeSkip(index, code));
    lane.onClose(() => this.changed.notify());

    const unsettled = wanted.filter((item) => !isSettled(item));
    const touched = unsettled.filter((item) => item.bytesDone > 0 || item.savedAs !== null);
    await services.sink.recover(unsettled);
    for (const item of touched) services.onChange(item);
    this.begin(wanted);

    await this.changed.until(() => this.unsettled === 0 || !lane.isOpen || !!this.sinkFailure);
    await this.wrapUp();
    if (this.sinkFailure) throw this.sinkFailure;
    if (this.unsettled > 0) throw lane.failure;
  }

  private begin(wanted: readonly Item[]): void {
    const missing: Item[] = [];
    for (const item of wanted) {
      if (isSettled(item)) this.reporter.settled(item);
      else if (item.type === "folder") this.verified.push(item);
      else missing.push(item);
    }
    this.unsettled = missing.length + this.verified.length;
    this.reporter.flush();
    this.ask(missing);
    this.deliverSoon();
  }

  private ask(items: readonly Item[]): void {
    for (const item of items) this.awaited.set(item.index, item);
    this.reporter.want(items);
  }

  private takeData(body: BodyOf<typeof Data>, bytes: Uint8Array): void {
    if (this.spent >= this.reporter.credit) throw new Failure("bad-message", "no credit");
    const writing = this.streaming ?? this.beginItem(body);
    const { item } = writing;
    const isNext = item.index === body.index && writing.received === body.at;
    writing.received += bytes.length;
    if (!isNext || writing.received > item.size || (bytes.length === 0 && !writing.isReceived)) {
      throw new Failure("bad-message", "data out of place");
    }
    const { length } = bytes;
    this.spent += length;
    this.streaming = writing.isReceived ? undefined : writing;

    writing.steps = this.after(writing.steps, async () => {
      if (this.sinkFailure) return;
      await this.limit(() => writing.write(bytes, () => this.lane.isOpen));
      this.services.onChange(item);
      if (item.bytesDone < item.size) this.reporter.staged(item);
      this.reporter.refund(length);
    });
  }

  private beginItem({ index, at, size, modifiedAt }: BodyOf<typeof Data>): ItemWriting {
    const { memory, services } = this;
    const item = this.awaited.get(index);
    if (!item || size === undefined || modifiedAt === undefined) {
      throw new Failure("bad-message", "an item that was not asked for");
    }
    if (at > 0 && (at !== item.bytesDone || size !== item.size)) {
      throw new Failure("bad-message", "resume offset");
    }
    if (item.type === "text" && size > LIMITS.textBytes) throw new Failure("text-too-long");
    if (!memory.growth.allows(item, size)) throw new Failure("source-changed", item.path);
    this.awaited.delete(index);
    this.spent += ITEM_COST;

    item.size = size;
    item.modifiedAt = modifiedAt;
    item.bytesDone = at;
    item.sha256 = null;
    item.status = "active";

    let hash = memory.hashes.get(index);
    if (!hash || at === 0 || hash.length > at) {
      hash?.dispose();
      hash = new RunningHash(services.crypto, size);
      memory.hashes.set(index, hash);
    }
    const writing = new ItemWriting(item, services.sink, hash);
    this.open.set(index, writing);
    return writing;
  }

  private takeSum(index: number, sha256: string): void {
    const writing = this.open.get(index);
    if (!writing?.isReceived) throw new Failure("bad-message", "a sum out of place");
    this.judge(writing, async () => {
      if (!(await writing.matches(sha256))) return "hash-mismatch";
      writing.item.sha256 = sha256;
    });
  }

  private takeSkip(index: number, code: FailureCode): void {
    const writing = this.open.get(index);
    const item = this.awaited.get(index);
    if (writing) {
      if (this.streaming === writing) this.streaming = undefined;
      this.judge(writing, async () => code);
    } else if (item) {
      this.awaited.delete(index);
      this.judging = this.after(this.judging, () => this.reject(item, code));
    } else {
      throw new Failure("bad-message", "a skip out of place");
    }
  }

  private judge(writing: ItemWriting, findFault: () => Promise<FailureCode | undefined>): void {
    const { item } = writing;
    this.open.delete(item.index);
    this.judging = this.after(this.judging, async () => {
      await writing.steps;
      await writing.closeWriter();
      if (this.sinkFailure || writing.wasInterrupted) return;
      const fault = await findFault();
      this.forgetHash(item);
      if (fault) {
        this.reporter.refund(ITEM_COST);
        return this.reject(item, fault);
      }
      this.verified.push(item);
      this.deliverSoon();
    });
  }

  private async reject(item: Item, code: FailureCode): Promise<void> {
    const { askedAgain } = this.memory;
    const mayHeal = code === "hash-mismatch" || code === "source-changed";
    this.forgetHash(item);
    item.bytesDone = 0;
    await this.services.sink.discard(item);
    if (mayHeal && !askedAgain.has(item.index)) {
      askedAgain.add(item.index);
      item.status = "queued";
      this.services.onChange(item);
      this.ask([item]);
    } else {
      item.status = "failed";
      item.errorCode = code;
      this.settle([item]);
    }
  }

  private deliverSoon(): void {
    if (this.delivering || this.verified.length === 0 || this.sinkFailure) return;
    this.delivering = this.after(this.judging, async () => {
      const batch = this.verified.splice(0, DELIVERY_BATCH);
      try {
        await this.services.sink.deliver(batch);
      } finally {
        const settled = batch.filter(isSettled);
        this.reporter.refund(settled.filter((item) => item.type !== "folder").length * ITEM_COST);
        this.settle(settled);
      }
    }).then(() => {
      this.delivering = undefined;
      this.deliverSoon();
    });
  }

  private settle(items: readonly Item[]): void {
    for (const item of items) {
      this.services.onChange(item);
      this.reporter.settled(item);
    }
    this.reporter.flush();
    this.unsettled -= items.length;
    this.changed.notify();
  }

  private after(earlier: Promise<void>, step: () => Promise<void>): Promise<void> {
    return earlier.then(step).catch((error) => {
      this.sinkFailure ??= toFailure(error, "write-failed");
      this.changed.notify();
    });
  }

  private forgetHash({ index }: Item): void {
    this.memory.hashes.get(index)?.dispose();
    this.memory.hashes.delete(index);
  }

  private async wrapUp(): Promise<void> {
    this.isOver = true;
    for (const writing of this.open.values()) {
      await this.after(writing.steps, async () => {
        await writing.closeWriter();
        await writing.checkpoint();
      });
    }
    await this.judging;
    while (this.delivering) await this.delivering;
    // After a failed write, only the disk can say what is staged.
    if (!this.sinkFailure) return;
    for (const hash of this.memory.hashes.values()) hash.dispose();
    this.memory.hashes.clear();
  }
}
