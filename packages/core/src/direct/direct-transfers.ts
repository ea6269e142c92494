import { and, eq, ne } from "drizzle-orm";
import pLimit from "p-limit";
import type { Transfer } from "../api/transfers";
import type { Channel } from "../channel/channel";
import type { BodyOf } from "../channel/message";
import type { EngineContext } from "../engine-context";
import { Failure, toFailure } from "../failure";
import { LIMITS } from "../limits";
import type { Neighbourhood } from "../nearby/neighbourhood";
import { transfers } from "../storage/schema";
import { digestOfItems } from "../transfer/item-list";
import { isOver } from "../transfer/ledger";
import { canRetry, hasEnded } from "../transfer/status";
import { snapshotOf, type TransferRecord, type TransferRow } from "../transfer/transfer-record";
import { ignore } from "../util/ignore";
import { IncomingSession } from "./incoming-session";
import { Ended, Intent } from "./messages";
import { type OutgoingOptions, OutgoingSession } from "./outgoing-session";
import { endingOf, type Session } from "./session";

/** Starts, finds and revives the sessions of transfers between two apps. */
export class DirectTransfers {
  private readonly context: EngineContext;
  private readonly sessions = new Map<string, Session>();
  /** Reviving has several steps, and two revivals of one transfer must not interleave. */
  private readonly inTurn = pLimit(1);
  private isStopped = false;

  constructor(private readonly nearby: Neighbourhood) {
    this.context = nearby.context;
    nearby.transferCalls.subscribe((channel) => this.answer(channel));
    // A paused transfer does not search, but follows a device that turns up.
    nearby.presence.changed.subscribe(() => {
      const online = new Set(nearby.presence.online().map(({ id }) => id));
      for (const session of this.sessions.values()) {
        const { status, peerId } = session.record.row;
        if (status === "paused" && online.has(peerId)) session.poke();
      }
    });
  }

  /** Resumes an earlier send of the same things, if one was left unfinished. */
  async send(draftId: string, deviceId: string): Promise<Transfer> {
    const { ledger, drafts, platform } = this.context;
    const contact = this.nearby.dialer.lastContact(deviceId);
    if (contact) this.nearby.dialer.remember(contact.peer);
    const device = this.nearby.known.get(deviceId);
    if (!device) throw new Failure("unreachable");
    const { items, selection, handOver } = drafts.take(draftId);
    // A text is dated when it is picked, which says nothing about whether it changed.
    const dated = items.map((item) => (item.type === "text" ? { ...item, modifiedAt: 0 } : item));
    const digest = await digestOfItems(platform, dated);

    return this.inTurn(async () => {
      const unfinished = ledger
        .select(and(eq(transfers.peerId, deviceId), eq(transfers.selection, selection)))
        .filter((row) => !isOver(row) && ledger.isUnowned(row));
      const same = unfinished.find((row) => row.digest === digest);
      const replaced = unfinished.filter((row) => row !== same);
      for (const { id } of replaced) {
        const record = ledger.claim(id);
        record.row.owesEnding = false;
        record.apply({ type: "end", status: "cancelled", code: "replaced" });
        await ledger.release(record);
      }

      const peer = { ...device, name: device.alias ?? device.name };
      const record = same
        ? ledger.claim(same.id)
        : ledger.create({ direction: "out", mode: "nearby", peer });
      await record.loadItems();
      // Copies are made anew for each send.
      const hasNewSources = items.some(({ source }, at) => source !== record.items[at]?.source);
      if (hasNewSources || !same) await record.setItems(items);
      await handOver(record.id);
      if (same) this.renew(record, true);
      record.save({ digest, selection });
      const snapshot = snapshotOf(record.row);
      const replaces = replaced.map(({ offerId }) => offerId);
      this.startSending(record, {
        isFirstCall: record.row.acceptedAt === null,
        isResend: !!same,
        replaces,
      });
      return snapshot;
    });
  }

  retry(id: string): Promise<void> {
    return this.inTurn(() => this.retryInTurn(id));
  }

  cancel(id: string, code: "cancelled" | "replaced" = "cancelled"): Promise<void> {
    return this.inTurn(async () => {
      const running = await this.runningSession(id);
      const row = this.context.ledger.get(id);
      if (!row || isOver(row)) return;
      (running ?? (await this.revive(id))).end("cancelled", new Failure(code));
    });
  }

  async cancelAllWith(deviceId: string): Promise<void> {
    const withDevice = and(eq(transfers.peerId, deviceId), ne(transfers.status, "completed"));
    for (const { id, mode } of this.context.ledger.select(withDevice)) {
      if (mode === "nearby") await this.cancel(id).catch(ignore);
    }
  }

  /** Takes over the unfinished transfers of processes that have gone. */
  adopt(directions: readonly ("in" | "out")[]): Promise<void> {
    return this.inTurn(async () => {
      for (const { id, mode, direction } of this.context.ledger.orphans()) {
        if (mode === "nearby" && directions.includes(direction))
          await this.revive(id).catch(ignore);
      }
    });
  }

  pokeAll(): void {
    for (const session of this.sessions.values()) session.poke();
  }

  stop(): Promise<void> {
    this.isStopped = true;
    return this.inTurn(async () => {
      await Promise.all([...this.sessions.values()].map((session) => session.close()));
    });
  }

  /** A session that has ended is closed first, so that its record can be claimed anew. */
  private async runningSession(id: string): Promise<Session | undefined> {
    const session = this.sessions.get(id);
    if (!session || !hasEnded(session.record.row.status)) return session;
    if (!canRetry(session.record.row) && session.record.row.owesEnding) return session;
    await session.close();
  }

  private async retryInTurn(id: string): Promise<void> {
    const running = await this.runningSession(id);
    const row = this.context.ledger.get(id);
    if (running) running.poke();
    else if (row && !isOver(row)) await this.revive(id, { byHand: true });
  }

  private renew(record: TransferRecord, isFreshStart = false): void {
    if (canRetry(record.row) && record.row.direction === "out") record.row.attempt += 1;
    record.row.owesEnding = false;
    record.apply({ type: "retry" });
    // Whoever sends the same things again wants them to go.
    if (isFreshStart && record.apply({ type: "unpause", isConnected: false })) {
      record.row.pauseTurn += 1;
    }
  }

  private async revive(id: string, { byHand = false, isCalled = false } = {}): Promise<Session> {
    if (this.isStopped) throw new Failure("busy");
    const record = this.context.ledger.claim(id);
    await record.loadItems();
    const isRetry = (byHand || isCalled) && canRetry(record.row);
    if (isRetry) this.renew(record);
    if (record.row.direction === "out") {
      // An ending still to be delivered keeps the session alive.
      record.row.owesEnding ||= canRetry(record.row);
      const isFirstCall = byHand && record.row.acceptedAt === null;
      return this.startSending(record, { isFirstCall, isResend: false, replaces: [] });
    }
    const session = this.startReceiving(record, { asksForRetry: byHand, isRetry });
    if (!isCalled) session.wait();
    return session;
  }

  private startSending(record: TransferRecord, options: Omit<OutgoingOptions, "onClosed">) {
    const onClosed = () => this.sessions.delete(record.id);
    const session = new OutgoingSession(this.nearby, record, { ...options, onClosed });
    this.sessions.set(record.id, session);
    session.begin();
    return session;
  }

  private startReceiving(
    record: TransferRecord,
    flags: { asksForRetry: boolean; isRetry: boolean },
  ) {
    const session = new IncomingSession(this.nearby, record, {
      ...flags,
      onClosed: () => this.sessions.delete(record.id),
      onReplace: async (offerId) => {
        const earlier = this.context.ledger.findByOffer("in", record.row.peerId, offerId);
        if (earlier && earlier.id !== record.id)
          await this.cancel(earlier.id, "replaced").catch(ignore);
      },
    });
    this.sessions.set(record.id, session);
    return session;
  }

  private answer(channel: Channel): void {
    const stopTimer = this.context.platform.clock.after(LIMITS.handshakeMs, () => channel.close());
    channel.main
      .next(Intent)
      .finally(stopTimer)
      .then((intent) =>
        this.inTurn(() => {
          if (this.isStopped || !channel.main.isOpen) throw new Failure("busy");
          return intent.wish === "send"
            ? this.answerSender(channel, intent)
            : this.answerRetry(channel, intent.offerId);
        }),
      )
      .catch((error) => channel.close(toFailure(error)));
  }

  private async answerRetry(channel: Channel, offerId: string): Promise<void> {
    const row = this.context.ledger.findByOffer("out", channel.peer.id, offerId);
    if (!row || isOver(row)) return reply(channel, { status: "cancelled", code: "cancelled" });
    // Only our own user may bring up another code.
    if (!this.nearby.known.trusts(channel.peer)) {
      return reply(channel, { status: "failed", code: "code-interrupted" });
    }
    await this.retryInTurn(row.id);
    channel.close();
  }

  private async answerSender(channel: Channel, intent: BodyOf<typeof Intent>): Promise<void> {
    const { ledger } = this.context;
    const { offerId, attempt, ending } = intent;
    const id = ledger.findByOffer("in", channel.peer.id, offerId)?.id;
    const running = id ? await this.runningSession(id) : undefined;
    const row = id ? ledger.get(id) : undefined;

    if (!row) return ending ? reply(channel, ending) : this.welcome(channel, intent);
    if (row.mode !== "nearby") throw new Failure("bad-message", "intent");
    const receipt = endingOf(row);
    if (receipt && !reopens(row, intent)) return reply(channel, receipt);
    if (row.cleared) return reply(channel, { status: "cancelled", code: "cancelled" });

    const session = running ?? (await this.revive(row.id, { isCalled: true }));
    if (!(session instanceof IncomingSession)) throw new Failure("bad-message", "intent");
    session.record.row.attempt = attempt;
    session.attach(channel);
    if (ending) session.takeEnding(ending);
  }

  private welcome(channel: Channel, { offerId, attempt }: BodyOf<typeof Intent>): void {
    const peer = this.nearby.known.named(channel.peer);
    const rows = [...this.sessions.values()].map(({ record }) => record.row);
    const fromPeer = rows.filter((row) => row.direction === "in" && row.peerId === peer.id);
    // One that has not got as far as a code or an offer is not in the database yet.
    const twin = fromPeer.find((row) => row.offerId === offerId);
    const earlier = twin && this.sessions.get(twin.id);
    const unanswered = fromPeer.filter((row) => row.acceptedAt === null);
    if (earlier instanceof IncomingSession) {
      earlier.attach(channel);
    } else if (unanswered.length >= LIMITS.openOffersPerDevice) {
      reply(channel, { status: "failed", code: "busy" });
    } else {
      const record = this.context.ledger.create({ direction: "in", mode: "nearby", peer, offerId });
      record.row.attempt = attempt;
      this.startReceiving(record, { asksForRetry: false, isRetry: false }).attach(channel);
    }
  }
}

/** Whether a sender's call takes up again a transfer that has ended here. */
function reopens(row: TransferRow, { attempt, ending }: BodyOf<typeof Intent>): boolean {
  if (!canRetry(row)) return false;
  if (ending) return ending.status === "cancelled";
  return attempt > row.attempt || row.errorCode === "connection-lost";
}

function reply(channel: Channel, ending: BodyOf<typeof Ended>): void {
  channel.main.send(Ended, ending);
  channel.close();
}
