import type { Lane } from "../../channel/lane";
import type { EngineContext } from "../../engine-context";
import { Failure, type FailureCode, toFailure } from "../../failure";
import type { Cancel } from "../../ports/clock";
import { InboxSink } from "../../transfer/inbox-sink";
import { isSettled } from "../../transfer/item";
import { ItemReceiver } from "../../transfer/item-receiver";
import { isOver } from "../../transfer/ledger";
import { Reporter } from "../../transfer/reporter";
import { hasEnded, type StatusEvent } from "../../transfer/status";
import type { TransferRecord } from "../../transfer/transfer-record";
import { ignore } from "../../util/ignore";
import { ROOM_LIMITS } from "../limits";
import { UploadAccepted } from "../messages";
import type { Pace } from "../pace";
import { endingFor, endingOf, endRecord, giveUp } from "../records";
import type { FeedKeeper } from "./feed-keeper";
import type { HostedDrop } from "./hosted-drop";

interface Run {
  record: TransferRecord;
  sink: InboxSink;
  receiver: ItemReceiver;
}

/** Brings one member's drop into the host's Files, over as many connections as it takes. */
export class Intake {
  private run: Run | undefined;
  private lane: Lane | undefined;
  private steps: Promise<void> = Promise.resolve();
  private stopTimer: Cancel = ignore;

  constructor(
    private readonly context: EngineContext,
    private readonly feed: FeedKeeper,
    private readonly drop: HostedDrop,
    private readonly pace: () => Pace,
  ) {}

  /** For a new drop, whose record already has its items. */
  begin(record: TransferRecord): void {
    const { drop, feed } = this;
    const sink = new InboxSink(this.context, record);
    const receiver = new ItemReceiver(record.items, {
      crypto: this.context.crypto,
      clock: this.context.platform.clock,
      sink,
      windowAfter: (arrivedBytes) => this.pace().windowAfter(arrivedBytes),
      onChange: (item) => {
        record.itemChanged(item);
        if (item.status === "failed") feed.revise(drop);
        else feed.progress(drop);
      },
    });
    this.run = { record, sink, receiver };
    record.controls = { cancel: () => void this.abort("cancelled") };
    drop.record = record;
    drop.row.items = record.items;
    feed.revise(drop);
  }

  /** After a restart: an upload that was under way is expected back. */
  restore(): Promise<void> {
    return this.step(async () => {
      const row = this.storedRow();
      if (row && !hasEnded(row.status) && (await this.reopen())) this.awaitSender();
    });
  }

  receive(lane: Lane): void {
    this.lane?.close();
    this.lane = lane;
    void this.step(() => this.pull(lane).catch((error) => lane.close(toFailure(error))));
  }

  /** Makes the sender start again, which leaves out the items withdrawn since. */
  restart(): void {
    this.lane?.close();
  }

  /** Ends it for good. What arrived whole stays. */
  abort(reason: FailureCode): Promise<void> {
    const failure = new Failure(reason);
    this.lane?.close(failure);
    return this.step(async () => {
      if (this.run) await this.end(endingFor(failure, this.run.record));
      await giveUp(this.context, this.storedRow(), reason);
    });
  }

  /** Leaves it resumable. */
  stop(): Promise<void> {
    this.lane?.close();
    return this.step(async () => {
      const { run } = this;
      this.run = undefined;
      this.stopTimer();
      await run?.receiver.dispose();
      if (run) await this.context.ledger.release(run.record);
    });
  }

  private step(work: () => Promise<void>): Promise<void> {
    this.steps = this.steps.then(work).catch(ignore);
    return this.steps;
  }

  private storedRow() {
    return this.context.ledger.get(this.drop.row.transferId ?? "");
  }

  private async reopen(): Promise<Run | undefined> {
    const row = this.storedRow();
    if (!row || isOver(row)) return undefined;
    const record = this.context.ledger.claim(row.id);
    await record.loadItems();
    this.begin(record);
    if (record.apply({ type: "retry" })) {
      this.run?.receiver.requeueFailed();
      this.feed.revise(this.drop);
    }
    return this.run;
  }

  private async pull(lane: Lane): Promise<void> {
    if (!lane.isOpen && lane.failure?.code !== "cancelled") return this.awaitSender();
    this.stopTimer();
    const run = this.run ?? (await this.reopen());
    if (!run) return this.repeatOutcome(lane);
    const { record, receiver } = run;
    record.apply({ type: "start" });
    this.feed.flush();
    lane.send(UploadAccepted, {});
    try {
      await this.skipWithdrawn(run);
      await receiver.pull(lane);
      await this.end(endingOf(record.items));
      lane.close();
    } catch (error) {
      const failure = toFailure(error);
      if (failure === lane.failure && failure.code !== "cancelled") return this.awaitSender();
      await this.end(endingFor(failure, record));
      lane.close(failure);
    }
  }

  /** The sender missed the last reports. */
  private repeatOutcome(lane: Lane): void {
    if (!this.drop.items.every(isSettled)) throw new Failure("cancelled");
    lane.send(UploadAccepted, {});
    const reporter = new Reporter(lane, this.context.platform.clock, () => 0);
    for (const item of this.drop.items) reporter.settled(item);
    reporter.flush();
    lane.close();
  }

  private async skipWithdrawn({ record, sink }: Run): Promise<void> {
    for (const index of this.drop.withdrawnItems) {
      const item = record.items[index];
      if (!item || isSettled(item)) continue;
      await sink.discard(item);
      Object.assign(item, { status: "failed", errorCode: "withdrawn", bytesDone: 0 });
      record.itemChanged(item);
    }
  }

  private awaitSender(): void {
    if (!this.run) return;
    this.run.record.apply({ type: "interrupt" });
    this.stopTimer();
    this.stopTimer = this.context.platform.clock.after(ROOM_LIMITS.abandonMs, () => {
      if (this.lane?.isOpen) return;
      void this.step(() => this.end({ type: "end", status: "failed", code: "abandoned" }));
    });
  }

  private async end(ending: StatusEvent): Promise<void> {
    const { run, drop, feed } = this;
    if (!run) return;
    this.run = undefined;
    this.stopTimer();
    await run.receiver.dispose();
    const outcome = this.storeItems(run.record) ?? ending;
    drop.record = undefined;
    feed.revise(drop);
    // Their next request leaves out the stalled items, and so keeps what they have of those.
    if (!drop.items.every(isSettled)) feed.dismissReaders(drop, "connection-lost");
    await endRecord(this.context, run.record, outcome);
  }

  /** Returns an ending if that fails, one that lets the sender's Retry try again. */
  private storeItems(record: TransferRecord): StatusEvent | undefined {
    try {
      this.feed.revise(this.drop, { items: record.items });
    } catch (error) {
      return endingFor(toFailure(error), record);
    }
  }
}
