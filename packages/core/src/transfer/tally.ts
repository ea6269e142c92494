import type { Item } from "./item";

const FIELDS = 4;

/** Keeps a transfer's totals in step with its items, at a fixed cost for each change. */
export class Tally {
  readonly totals = { totalBytes: 0, sentBytes: 0, doneCount: 0, failedCount: 0 };
  private readonly counted: Float64Array;

  constructor(items: readonly Item[]) {
    this.counted = new Float64Array(items.length * FIELDS);
    for (const item of items) this.update(item);
  }

  update(item: Item): void {
    const at = item.index * FIELDS;
    this.totals.totalBytes += this.swap(at, item.size);
    this.totals.sentBytes += this.swap(at + 1, item.bytesDone);
    this.totals.doneCount += this.swap(at + 2, item.status === "done" ? 1 : 0);
    this.totals.failedCount += this.swap(at + 3, item.status === "failed" ? 1 : 0);
  }

  private swap(at: number, value: number): number {
    const change = value - (this.counted[at] ?? 0);
    this.counted[at] = value;
    return change;
  }
}
