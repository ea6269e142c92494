import type { Lane } from "../channel/lane";
import { CHUNK_BYTES } from "../limits";
import type { Clock } from "../ports/clock";
import type { Crypto } from "../ports/crypto";
import { ignore } from "../util/ignore";
import { GrowthAllowance } from "./growth-allowance";
import type { Item } from "./item";
import { Pull, type PullMemory } from "./item-pull";
import type { ItemSink } from "./item-sink";

export interface ItemReceiverOptions {
  crypto: Crypto;
  clock: Clock;
  sink: ItemSink;
  onChange(item: Item): void;
  /** How much may be in flight and in memory, once a lane has brought this much. */
  windowAfter?(arrivedBytes: number): number;
}

/** Fetches items from an `ItemSender`, checks each hash and hands them to a sink. */
export class ItemReceiver {
  private readonly memory: PullMemory;
  private last: Promise<void> = Promise.resolve();

  constructor(
    private readonly items: readonly Item[],
    private readonly options: ItemReceiverOptions,
  ) {
    this.memory = {
      hashes: new Map(),
      askedAgain: new Set(),
      growth: new GrowthAllowance(items, 2),
    };
  }

  /**
   * Resolves once each of `wanted` is done or failed. Rejects when the lane closes or the sink
   * fails, after all writes have ended. Call it again, with a new lane, to resume.
   */
  pull(lane: Lane, wanted: readonly Item[] = this.items): Promise<void> {
    const { windowAfter = () => 8 * CHUNK_BYTES, ...services } = this.options;
    const pull = new Pull(lane, { ...services, windowAfter }, this.memory);
    const pulling = this.last.then(() => pull.run(wanted));
    this.last = pulling.catch(ignore);
    return pulling;
  }

  /** Resolves once the last pull has ended. */
  idle(): Promise<void> {
    return this.last;
  }

  /** Gives failed items another go in the next pull. */
  requeueFailed(): void {
    this.memory.askedAgain.clear();
    for (const item of this.items) {
      if (item.status !== "failed") continue;
      item.status = "queued";
      item.errorCode = null;
      this.options.onChange(item);
    }
  }

  /** Close the lane first. Resolves once every file is closed. */
  async dispose(): Promise<void> {
    await this.last;
    for (const hash of this.memory.hashes.values()) hash.dispose();
    this.memory.hashes.clear();
  }
}
