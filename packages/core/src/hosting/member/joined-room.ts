import type { EngineContext } from "../../engine-context";
import { Failure, type FailureCode } from "../../failure";
import type { Cancel } from "../../ports/clock";
import type { TakenDraft } from "../../transfer/drafts";
import { titleOf } from "../../transfer/item";
import { hasEnded } from "../../transfer/status";
import type { TransferRow } from "../../transfer/transfer-record";
import { ignore } from "../../util/ignore";
import type { Room, RoomDrop, RoomEvent, RoomItem } from "../api";
import { Batch } from "../batch";
import type { Drop, FeedItem } from "../feed";
import { withoutName } from "../feed-items";
import type { OpenRoom } from "../open-room";
import { giveUpAll, giveUpUnlisted } from "../records";
import type { ClientState, RoomClient } from "./client-types";
import type { JoinedStore } from "./joined-store";
import { MemberTransfers } from "./member-transfers";
import { itemViews, ownDropView, savedDropView } from "./member-views";
import { PrivateItems } from "./private-items";
import { Saves } from "./saves";
import { SentDrops } from "./sent-drops";

/** Cut short by a restart or by the host's absence, and so taken up again unasked. */
const isInterrupted = (row: TransferRow) =>
  row.status === "failed"
    ? row.errorCode === "unreachable"
    : row.status !== "paused" && !hasEnded(row.status);

/** A room or QR session that this app has joined. */
export class JoinedRoom implements OpenRoom {
  readonly id: string;
  private readonly drops = new Map<string, Drop>();
  private readonly transfers: MemberTransfers;
  private readonly saves: Saves;
  private readonly sent: SentDrops;
  private readonly hidden: PrivateItems;
  private readonly watchers: Cancel[];
  private readonly news: Batch<string>;
  private readonly tidying: Promise<void>;
  private status: ClientState["status"] = "connecting";
  private isLeaving = false;
  private ending: Promise<void> | undefined;

  constructor(
    private readonly context: EngineContext,
    readonly store: JoinedStore,
    private readonly client: RoomClient,
    private readonly emit: (event: RoomEvent) => void,
  ) {
    this.id = store.row.id;
    this.news = new Batch(context.platform.clock, (dropIds) => this.tellFeed(dropIds));
    this.transfers = new MemberTransfers(context, store.row, client, (dropId) => {
      this.news.add(dropId);
      this.pursue(dropId);
    });
    this.tidying = giveUpUnlisted(context, this.transfers.scope).catch(ignore);
    this.saves = new Saves(context, this.transfers);
    this.sent = new SentDrops(context, this.transfers);
    this.hidden = new PrivateItems(context.platform.database, this.saves, this.sent);
    this.watchers = [
      context.departures.subscribe((file) => {
        const savedFrom = this.saves.fileLeft(file.id);
        // The file may also have been dropped here.
        for (const { id } of this.drops.values()) {
          if (id !== savedFrom && !this.sent.rowOf(id)) continue;
          this.hidden.forget(id);
          this.news.add(id);
        }
      }),
      context.events.subscribe((event) => {
        if (event.type === "history-cleared") this.saves.historyCleared();
        const dropId = event.type === "transfer" && this.saves.transferChanged(event.transfer.id);
        if (dropId && this.drops.has(dropId)) this.news.add(dropId);
      }),
    ];
    client.subscribe((event) => {
      if (event.type === "state") this.follow(event.state);
      else this.takeFeed(event.changed, event.removed);
    });
    this.takeFeed(client.feed(), []);
    this.follow(client.state());
  }

  get hasEnded(): boolean {
    return this.status === "ended";
  }

  view(): Room {
    const { id, mode, hostName, autoSave, createdAt } = this.store.row;
    const { status, errorCode, selfId, members, locked } = this.client.state();
    const shared = { id, mode, hostName, autoSave, createdAt, status, errorCode, selfId, members };
    return { ...shared, role: "member", locked, invite: null, expiresAt: null };
  }

  feed(): RoomDrop[] {
    return this.client.feed().map((drop) => this.viewOf(drop));
  }

  async items(dropId: string): Promise<RoomItem[]> {
    const items = await this.client.items(dropId);
    return itemViews(this.find(dropId), this.shown(dropId, items), this.saves.of(dropId));
  }

  async thumbnail(dropId: string, index: number): Promise<string | null> {
    if (this.hidden.of(dropId).has(index)) return null;
    const jpeg = await this.client.thumbnail(dropId, index);
    return jpeg && this.context.platform.base64.encode(jpeg);
  }

  async text(dropId: string, index: number): Promise<string> {
    if (this.hidden.of(dropId).has(index)) throw new Failure("not-found");
    return this.client.text(dropId, index);
  }

  drop(draft: TakenDraft): Promise<string> {
    this.client.reconnect();
    return this.sent.drop(draft);
  }

  withdraw(dropId: string, indexes?: number[]): Promise<void> {
    return this.client.withdraw(dropId, indexes);
  }

  async save(dropId: string, indexes?: number[]): Promise<void> {
    const drop = this.find(dropId);
    this.client.reconnect();
    if (!this.isMine(drop)) await this.saves.save(drop, indexes);
  }

  async saveAll(): Promise<void> {
    this.client.reconnect();
    for (const { id } of this.client.feed()) {
      // A drop may be withdrawn while the ones before it are looked at.
      const drop = this.drops.get(id);
      if (!drop || this.isMine(drop)) continue;
      await this.saves.saveRest(drop).catch((failure: Failure) => {
        if (failure.code !== "withdrawn") throw failure;
      });
    }
  }

  setAutoSave(autoSave: boolean): void {
    this.store.save({ autoSave });
    for (const drop of this.drops.values()) this.autoSave(drop);
    this.emit({ type: "room", room: this.view() });
  }

  /** For the Retry and Resume buttons of a row in History. */
  retry(transferId: string): void {
    this.client.reconnect();
    this.resumeWhere((row) => row.id === transferId);
  }

  rename(name: string): void {
    this.store.save({ name });
    this.client.rename(name);
  }

  async reconnect(): Promise<void> {
    this.client.reconnect();
  }

  async close(): Promise<void> {
    this.isLeaving = true;
    this.store.save({ isMember: false });
    await this.client.leave();
    await this.ending;
  }

  async stop(): Promise<void> {
    await this.client.stop();
    await this.ending;
  }

  private find(dropId: string): Drop {
    const drop = this.drops.get(dropId);
    if (!drop) throw new Failure("withdrawn");
    return drop;
  }

  /** Also what this device dropped under an earlier key. */
  private isMine(drop: Drop): boolean {
    return drop.senderId === this.client.state().selfId || !!this.sent.rowOf(drop.id);
  }

  private shown(dropId: string, items: FeedItem[]): FeedItem[] {
    const hidden = this.hidden.of(dropId);
    return items.map((item) => (hidden.has(item.index) ? withoutName(item) : item));
  }

  private viewOf(posted: Drop): RoomDrop {
    const preview = this.shown(posted.id, posted.preview);
    const drop = { ...posted, preview, title: titleOf(preview) };
    return this.isMine(drop)
      ? ownDropView(drop, this.sent.rowOf(drop.id))
      : savedDropView(drop, this.saves.of(drop.id));
  }

  private takeFeed(changed: Drop[], removed: string[]): void {
    for (const dropId of removed) {
      this.drops.delete(dropId);
      this.news.add(dropId);
      // The host answers that it is withdrawn, which ends the save and frees its staged files.
      this.saves.resumeWhere(dropId, () => true).catch(ignore);
    }
    for (const drop of changed) {
      const before = this.drops.get(drop.id)?.unavailable;
      this.drops.set(drop.id, drop);
      this.news.add(drop.id);
      // A post brings a new list; mere progress keeps the old one.
      if (drop.unavailable === before) continue;
      // Its sender is trying again with items that had failed.
      const unavailable = new Set(drop.unavailable);
      if (before?.some((index) => !unavailable.has(index))) {
        for (const save of this.saves.of(drop.id)) save.mayHeal = true;
      }
      this.pursue(drop.id);
      this.autoSave(drop);
    }
  }

  private autoSave(drop: Drop): void {
    if (this.store.row.autoSave && !this.isMine(drop)) this.saves.saveNew(drop).catch(ignore);
  }

  private pursue(dropId: string): void {
    const current = () => (this.hasEnded ? undefined : this.drops.get(dropId));
    this.saves.heal(dropId, current).catch(ignore);
  }

  private resumeWhere(isDue: (row: TransferRow) => boolean): void {
    this.sent.resumeWhere(isDue);
    for (const dropId of this.saves.dropIds()) this.saves.resumeWhere(dropId, isDue).catch(ignore);
  }

  private follow({ status, errorCode, members }: ClientState): void {
    const isNew = status !== this.status;
    this.status = status;
    this.store.row.hostName = members[0]?.name ?? this.store.row.hostName;
    if (isNew && status !== "ended") this.transfers.setConnected(status === "open");
    if (isNew && status === "open") this.resumeWhere(isInterrupted);
    if (isNew && status === "lost") this.transfers.abort(new Failure("unreachable"));
    if (status === "ended") this.ending = this.wrapUp(errorCode).catch(ignore);
    else this.emit({ type: "room", room: this.view() });
  }

  private async wrapUp(errorCode: FailureCode | null): Promise<void> {
    const { context, store, transfers } = this;
    await Promise.all([this.tidying, this.saves.idle(), this.sent.idle()]);
    await transfers.idle();
    this.news.stop();
    try {
      const reason = errorCode ?? (this.isLeaving ? "cancelled" : null);
      if (reason) await giveUpAll(context, transfers.scope, reason);
      store.putAway(reason);
    } finally {
      for (const stopWatching of this.watchers) stopWatching();
      this.emit({ type: "room", room: this.view() });
    }
  }

  private tellFeed(dropIds: string[]): void {
    const drops = dropIds.flatMap((dropId) => this.drops.get(dropId) ?? []);
    const removed = dropIds.filter((dropId) => !this.drops.has(dropId));
    const changed = drops.map((drop) => this.viewOf(drop));
    this.emit({ type: "room-feed", roomId: this.id, changed, removed });
  }
}
