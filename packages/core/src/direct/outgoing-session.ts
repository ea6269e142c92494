import type { Channel } from "../channel/channel";
import type { Lane } from "../channel/lane";
import type { BodyOf } from "../channel/message";
import { Failure, toFailure } from "../failure";
import type { Neighbourhood } from "../nearby/neighbourhood";
import type { Cancel } from "../ports/clock";
import { sendItemList } from "../transfer/item-list";
import { ItemSender } from "../transfer/item-sender";
import { pickedSource } from "../transfer/item-source";
import { canRetry, type Ending, hasEnded } from "../transfer/status";
import type { TransferRecord } from "../transfer/transfer-record";
import { newId } from "../util/ids";
import { ignore } from "../util/ignore";
import { Accepted, Ended, Intent, ListWanted, Offer } from "./messages";
import { endingOf, Session } from "./session";

export interface OutgoingOptions {
  /** The user waits for this call, so a device that does not answer fails it at once. */
  isFirstCall: boolean;
  /** The user sent the same things again, and wants them to go even if the old offer is dead. */
  isResend: boolean;
  replaces: string[];
  onClosed(): void;
}

/** The sending end. It does the calling, first and after each break. */
export class OutgoingSession extends Session {
  private readonly sender: ItemSender;
  private lane: Lane | undefined;
  private stopSeeking: Cancel | undefined;
  private closing: Promise<void> | undefined;
  /** Whether the receiver may know of this transfer. */
  private hasReached: boolean;
  private needsUpdate = false;

  constructor(
    nearby: Neighbourhood,
    record: TransferRecord,
    private readonly options: OutgoingOptions,
  ) {
    super(nearby, record);
    const { crypto, files } = nearby.context.platform;
    const source = pickedSource(files, record.items);
    this.sender = new ItemSender(record.items, { crypto, source, onChange: record.itemChanged });
    this.hasReached = !options.isFirstCall;
  }

  begin(): void {
    if (this.row.digest === null) {
      // Its process died while the list was being stored, so nothing was ever offered.
      this.hasReached = false;
      this.end("cancelled", new Failure("cancelled"));
      return;
    }
    this.record.apply({ type: "interrupt" });
    if (this.hasReached) this.keepTrying();
    this.poke();
  }

  poke(): void {
    if (this.channel || this.isClosed) return;
    this.nearby.dialer.call(this.row.peerId, "transfer").then(
      (channel) => (this.channel || this.isClosed ? channel.close() : this.attach(channel)),
      (failure: Failure) => {
        // Nothing proves a reply of another version, so it cannot end a transfer under way.
        this.needsUpdate = failure.code === "update-needed";
        if (!this.channel && !this.hasReached) this.end("failed", failure);
      },
    );
  }

  end(status: Ending, failure?: Failure): void {
    if (this.isClosed) return;
    // The receiver must hear of it, now or on a later connection.
    this.row.owesEnding = this.hasReached;
    this.record.apply({ type: "end", status, code: failure?.code, detail: failure?.detail });
    this.check.dispose();
    this.lane?.close();
    const ending = endingOf(this.row);
    if (ending) this.channel?.main.send(Ended, ending);
    if (this.hasReached) this.poke();
    else void this.close();
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.closing ??= (async () => {
      this.retries.stop();
      this.stopSeeking?.();
      this.check.dispose();
      this.channel?.close();
      await this.sender.dispose();
      await this.nearby.context.ledger.release(this.record);
      this.options.onClosed();
    })();
    return this.closing;
  }

  protected get isFlowing(): boolean {
    return this.lane?.isOpen ?? false;
  }

  protected override onPauseChange(): void {
    const isPaused = this.row.status === "paused";
    this.sender.setPaused(isPaused);
    // A pause can last for hours, so it does without the quick search.
    this.stopSeeking?.();
    this.stopSeeking = undefined;
    if (!this.channel && !this.isClosed) this.keepTrying();
  }

  protected giveUp(): void {
    this.hasReached = false;
    this.end("failed", new Failure(this.needsUpdate ? "update-needed" : "connection-lost"));
  }

  private keepTrying(): void {
    this.retries.start();
    if (this.row.status === "paused") return;
    this.stopSeeking ??= this.nearby.seek(this.row.peerId, () => this.poke());
  }

  private attach(channel: Channel): void {
    const lane = channel.main;
    this.hasReached = true;
    this.stopSeeking?.();
    this.stopSeeking = undefined;
    this.use(channel, () => this.isClosed || this.keepTrying());

    const { offerId, attempt } = this.row;
    const ending = endingOf(this.row);
    lane.send(Intent, { wish: "send", offerId, attempt, ending });
    lane.on(Ended, (ended) => this.takeEnding(channel, ended, ending !== null));
    if (!ending) this.offer(channel).catch((error) => channel.close(toFailure(error)));
  }

  private async offer(channel: Channel): Promise<void> {
    const lane = channel.main;
    await this.nearby.verify(channel, this.check);
    this.options.isResend = false;
    if (hasEnded(this.row.status)) return;
    lane
      .next(ListWanted)
      .then(() => sendItemList(lane, this.record.items))
      .catch(ignore);
    lane.on(Accepted, (accepted) => this.flow(channel, accepted));
    lane.send(Offer, {
      digest: this.row.digest ?? "",
      count: this.row.itemCount,
      replaces: this.options.replaces,
      pause: this.pauseState,
    });
    this.record.apply({ type: "offer" });
  }

  private flow(channel: Channel, { lane, pause }: BodyOf<typeof Accepted>): void {
    if (hasEnded(this.row.status)) return;
    if (this.isFlowing) throw new Failure("bad-message", "accepted twice");
    this.retries.stop();
    this.lane = channel.acceptLane(lane);
    this.record.apply({ type: "start" });
    this.takePause(pause);
    this.onPauseChange();
    this.sender.serve(this.lane);
  }

  private takeEnding(channel: Channel, ended: BodyOf<typeof Ended>, isAnswer: boolean): void {
    const { status, code } = ended;
    const isOldReceipt = this.options.isResend && ["pending", "resuming"].includes(this.row.status);
    if (isOldReceipt && status !== "completed") {
      this.startOver(channel);
      return;
    }
    if (status === "completed") {
      // A stranger has had no offer, so it cannot have completed one.
      const isPossible = this.row.acceptedAt !== null || this.nearby.known.trusts(channel.peer);
      if (!isPossible) throw new Failure("bad-message", "completed before the offer");
      for (const item of this.record.items.filter((item) => item.status !== "done")) {
        this.record.itemChanged(
          Object.assign(item, { status: "done", bytesDone: item.size, errorCode: null }),
        );
      }
    }
    // Our Cancel crossed with a failure over there, so the next call delivers it.
    this.row.owesEnding =
      !isAnswer && this.row.status === "cancelled" && canRetry({ status, errorCode: code });
    this.record.apply({ type: "overrule", status, code });
    if (this.row.owesEnding) channel.close();
    else void this.close();
  }

  private startOver(channel: Channel): void {
    this.options.isResend = false;
    this.options.replaces.push(this.row.offerId);
    this.row.offerId = newId(this.nearby.context.crypto);
    this.record.apply({ type: "start-over" });
    channel.close();
    this.poke();
  }
}
