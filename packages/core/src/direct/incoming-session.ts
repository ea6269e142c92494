import type { Channel } from "../channel/channel";
import type { Lane } from "../channel/lane";
import type { BodyOf } from "../channel/message";
import { Failure, toFailure } from "../failure";
import { LIMITS } from "../limits";
import type { Neighbourhood } from "../nearby/neighbourhood";
import type { Cancel } from "../ports/clock";
import { InboxSink } from "../transfer/inbox-sink";
import { receiveItemList } from "../transfer/item-list";
import { ItemReceiver } from "../transfer/item-receiver";
import { requeueMissing } from "../transfer/missing-items";
import { type Ending, hasEnded } from "../transfer/status";
import type { TransferRecord } from "../transfer/transfer-record";
import { ignore } from "../util/ignore";
import { Accepted, Ended, Intent, ListWanted, Offer } from "./messages";
import { endingFor, endingOf, Session } from "./session";

export interface IncomingOptions {
  /** The user pressed Retry here, so the sender must be told to call. */
  asksForRetry: boolean;
  /** Another go, in which items that failed are fetched again. */
  isRetry: boolean;
  onReplace(offerId: string): Promise<void>;
  onClosed(): void;
}

/** The receiving end. It waits for the sender's calls. */
export class IncomingSession extends Session {
  private receiver: ItemReceiver | undefined;
  private lane: Lane | undefined;
  /** The sender's channel, once it has made its offer. */
  private offered: Channel | undefined;
  private withdrawQuestion: Cancel | undefined;
  private isDeciding = false;
  private storing: Promise<void> = Promise.resolve();
  private closing: Promise<void> | undefined;

  constructor(
    nearby: Neighbourhood,
    record: TransferRecord,
    private readonly options: IncomingOptions,
  ) {
    super(nearby, record);
  }

  /** Waits for a sender that is not connected. */
  wait(): void {
    if (!this.record.isStored) return void this.close();
    this.record.apply({ type: "interrupt" });
    this.retries.start();
    this.poke();
  }

  attach(channel: Channel): void {
    const { clock } = this.nearby.context.platform;
    this.options.asksForRetry = false;
    this.use(channel, () => this.isClosed || this.wait());
    channel.main.on(Ended, (ended) => this.takeEnding(ended));
    const giveUp = () => this.end("declined", new Failure("code-expired"));
    const stopTimer = clock.after(LIMITS.codeMs + LIMITS.handshakeMs, giveUp);
    this.hearOffer(channel)
      .finally(stopTimer)
      .then(() => this.decide(channel))
      .catch((error) => {
        const failure = toFailure(error);
        if (channel.main.isOpen) this.end(endingFor(failure), failure);
      });
  }

  /** A sender can end a transfer in any way but one. */
  takeEnding({ status, code }: BodyOf<typeof Ended>): void {
    this.end(status === "completed" ? "cancelled" : status, new Failure(code ?? "cancelled"));
  }

  poke(): void {
    if (!this.options.asksForRetry || this.isClosed) return;
    const { peerId, offerId, attempt } = this.row;
    this.nearby.dialer.call(peerId, "transfer").then((channel) => {
      channel.main.send(Intent, { wish: "retry", offerId, attempt, ending: null });
      channel.main.on(Ended, (ended) => this.takeEnding(ended));
    }, ignore);
  }

  end(status: Ending, failure?: Failure): void {
    if (this.isClosed) return;
    const code = failure?.code ?? null;
    // A stranger gets into History only by spending a code attempt.
    if (this.record.isStored || this.nearby.known.get(this.row.peerId)?.trusted) {
      this.record.apply({ type: "end", status, code, detail: failure?.detail });
    }
    this.channel?.main.send(Ended, endingOf(this.row) ?? { status, code });
    void this.close();
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.closing ??= (async () => {
      this.retries.stop();
      this.check.dispose();
      this.withdrawQuestion?.();
      this.channel?.close();
      await this.storing.catch(ignore);
      await this.receiver?.dispose();
      await this.nearby.context.ledger.release(this.record);
      this.options.onClosed();
    })();
    return this.closing;
  }

  protected get isFlowing(): boolean {
    return this.lane?.isOpen ?? false;
  }

  protected giveUp(): void {
    this.end("failed", new Failure("connection-lost"));
  }

  private async hearOffer(channel: Channel): Promise<void> {
    const lane = channel.main;
    await this.nearby.verify(channel, this.check);
    const { digest, count, replaces, pause } = await lane.next(Offer);
    for (const offerId of replaces) await this.options.onReplace(offerId);
    await this.storing;
    if (this.row.digest === null) {
      const listing = receiveItemList(lane, count);
      lane.send(ListWanted, {});
      const items = await listing;
      this.storing = this.record.setItems(items).then(() => {
        this.row.digest = digest;
      });
      await this.storing;
    } else if (this.row.digest !== digest) {
      throw new Failure("bad-message", "the offer has changed");
    } else {
      this.storing = this.checkEarlierItems();
      await this.storing;
    }
    if (lane.failure) throw lane.failure;
    this.offered = channel;
    this.takePause(pause);
  }

  private async checkEarlierItems(): Promise<void> {
    await this.receiver?.idle();
    await requeueMissing(this.nearby.context.platform, this.record);
  }

  private async decide(channel: Channel): Promise<void> {
    if (this.row.acceptedAt !== null) return this.flow();
    if (this.isDeciding) return;
    this.isDeciding = true;
    this.record.apply({ type: "offer" });
    const accept = () =>
      this.accept().catch((error) => this.end("failed", toFailure(error, "write-failed")));

    if (this.nearby.known.of(channel.peer)?.oneTap) return accept();
    if (!(await this.checkRoom())) return;
    const { id: transferId, title, itemCount, totalBytes } = this.row;
    this.withdrawQuestion = this.nearby.context.questions.ask(
      this.nearby.known.named(channel.peer),
      { kind: "offer", transferId, title, itemCount, totalBytes },
      LIMITS.offerMs,
      (answer) => {
        if (answer === "yes") void accept();
        else this.end("declined", new Failure(answer === "no" ? "declined" : "offer-expired"));
      },
    );
  }

  private async checkRoom(): Promise<boolean> {
    const { ledger } = this.nearby.context;
    try {
      const hasRoom = await ledger.hasRoomFor(this.record, this.row.totalBytes);
      if (!hasRoom) this.end("declined", new Failure("no-space"));
    } catch (error) {
      this.end("failed", toFailure(error, "write-failed"));
    }
    return !this.isClosed;
  }

  private async accept(): Promise<void> {
    if (!(await this.checkRoom())) return;
    this.record.apply({ type: "start" });
    if (this.offered?.main.isOpen) this.flow();
    else this.record.apply({ type: "interrupt" });
  }

  private flow(): void {
    const { record, offered: channel } = this;
    if (!channel?.main.isOpen || this.isFlowing || hasEnded(this.row.status)) return;
    this.retries.stop();
    record.apply({ type: "start" });
    const receiver = this.receiver ?? this.newReceiver();
    const lane = channel.openLane();
    this.lane = lane;
    channel.main.send(Accepted, { lane: lane.id, pause: this.pauseState });
    receiver.pull(lane).then(
      () => this.finish(),
      (error) => error === lane.failure || this.end("failed", toFailure(error)),
    );
  }

  /** Whoever looks at the inbox on "completed" finds only the files. */
  private async finish(): Promise<void> {
    this.storing = this.nearby.context.ledger.removeStaging(this.row).catch(ignore);
    await this.storing;
    if (this.row.failedCount === 0) this.end("completed");
    else this.end("failed", new Failure("items-failed"));
  }

  private newReceiver(): ItemReceiver {
    const { record, nearby } = this;
    const sink = new InboxSink(nearby.context, record);
    const { crypto, platform } = nearby.context;
    this.receiver = new ItemReceiver(record.items, {
      crypto,
      clock: platform.clock,
      sink,
      onChange: record.itemChanged,
    });
    if (this.options.isRetry) this.receiver.requeueFailed();
    return this.receiver;
  }
}
