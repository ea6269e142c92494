import type { Lane } from "../channel/lane";
import type { BodyOf } from "../channel/message";
import type { Clock } from "../ports/clock";
import type { Item } from "./item";
import { Report, Want } from "./item-messages";

const PAGE_ITEMS = 4000;
const LEAST_CREDIT_STEP = 256 * 1024;
/** Each report costs a browser a POST, so a fast link gets only enough to keep it full. */
const REPORTS_PER_WINDOW = 4;
/** On a slow link they go sooner, since the sender's progress follows them. */
const PROGRESS_MS = 200;

/** The receiver's voice on one lane: it asks for items, returns credit and tells the results. */
export class Reporter {
  private report: BodyOf<typeof Report>;
  private sentCredit = 0;
  private sentAt = 0;
  private refunded = 0;

  constructor(
    private readonly lane: Lane,
    private readonly clock: Clock,
    private readonly windowAfter: (arrivedBytes: number) => number,
  ) {
    this.report = { credit: windowAfter(0), staged: [], done: [], failed: [] };
  }

  get credit(): number {
    return this.report.credit;
  }

  want(items: readonly Item[]): void {
    for (let start = 0; start < items.length; start += PAGE_ITEMS) {
      const want: BodyOf<typeof Want> = { whole: [], partial: [] };
      for (const { index, bytesDone, size, modifiedAt } of items.slice(start, start + PAGE_ITEMS)) {
        if (bytesDone > 0) want.partial.push([index, bytesDone, size, modifiedAt]);
        else want.whole.push(index);
      }
      this.lane.send(Want, want);
    }
  }

  staged(item: Item): void {
    this.report.staged.push([item.index, item.bytesDone]);
  }

  settled(item: Item): void {
    const { done, failed } = this.report;
    if (item.status === "done") done.push(item.index);
    else failed.push([item.index, item.errorCode ?? "unexpected"]);
    if (done.length + failed.length >= PAGE_ITEMS) this.flush();
  }

  refund(cost: number): void {
    this.refunded += cost;
    const windowBytes = this.windowAfter(this.refunded);
    // Credit cannot be taken back when the window shrinks.
    this.report.credit = Math.max(this.credit, this.refunded + windowBytes);
    const untold = this.credit - this.sentCredit;
    if (untold < Math.min(LEAST_CREDIT_STEP, windowBytes / 2)) return;
    const isStale = Math.abs(this.clock.now() - this.sentAt) >= PROGRESS_MS;
    if (isStale || untold >= windowBytes / REPORTS_PER_WINDOW) this.flush();
  }

  flush(): void {
    this.lane.send(Report, this.report);
    this.sentCredit = this.credit;
    this.sentAt = this.clock.now();
    this.report = { credit: this.credit, staged: [], done: [], failed: [] };
  }
}
