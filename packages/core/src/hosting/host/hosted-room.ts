import type { Channel } from "../../channel/channel";
import type { EngineContext } from "../../engine-context";
import { Failure, type FailureCode } from "../../failure";
import { formatAddress } from "../../nearby/address";
import type { Cancel } from "../../ports/clock";
import type { TakenDraft } from "../../transfer/drafts";
import { fromUtf8 } from "../../util/bytes";
import { ignore } from "../../util/ignore";
import type { Room, RoomDrop, RoomEvent, RoomItem } from "../api";
import { Batch } from "../batch";
import { withLivePairs } from "../feed-items";
import { formatRoomLink } from "../link";
import { found, type OpenRoom } from "../open-room";
import { paceFor } from "../pace";
import { failOrphans, giveUpAll, scopeOf } from "../records";
import { fromRuns, toRuns } from "../runs";
import type { JoinRequest } from "./admission";
import { Downloads } from "./downloads";
import { readDropText } from "./drop-reader";
import { type FeedChange, FeedKeeper } from "./feed-keeper";
import { hostsDropView, hostsItemViews } from "./host-views";
import type { HostedDrop } from "./hosted-drop";
import { Lifetime } from "./lifetime";
import { Membership } from "./membership";
import { copiesHolderOf, OwnDrops } from "./own-drops";
import { serveRequests } from "./requests";
import type { RoomStore } from "./room-store";
import type { Session } from "./session";
import { Uploads } from "./uploads";

/** Everyone gets the whole member list, so its cost grows with the square of a crowd. */
const ROSTER_ENTRIES_PER_MS = 10;

export interface RoomSurroundings {
  emit(event: RoomEvent): void;
  /** This device's best address, if it has a network. */
  address(): string | undefined;
  listenAfresh(): Promise<void>;
  /** `isAwaited` means that a member may have yet to hear. */
  onEnded(isAwaited: boolean): Promise<void>;
}

/** A group room or QR session that this device hosts. */
export class HostedRoom implements OpenRoom {
  readonly id: string;
  private readonly keeper: FeedKeeper;
  private readonly membership: Membership;
  private readonly uploads: Uploads;
  private readonly downloads: Downloads;
  private readonly own: OwnDrops;
  private readonly news: Batch<void>;
  private readonly rosterNews: Batch<void>;
  private readonly stopWatching: Cancel;
  private readonly pace = () =>
    paceFor([...this.membership.sessions.values()], this.context.platform.kind);
  private toldRoster = "";
  private readonly lifetime: Lifetime;
  private ending: { code: FailureCode | null; done: Promise<void> } | undefined;

  constructor(
    private readonly context: EngineContext,
    readonly store: RoomStore,
    private readonly around: RoomSurroundings,
  ) {
    const { clock } = context.platform;
    this.id = store.row.id;
    this.lifetime = new Lifetime(clock, store, {
      isBusy: () => this.membership.members().some((member) => member.busy),
      onChange: () => this.changed(),
      onExpired: () => void this.end("code-expired").catch(ignore),
    });
    this.news = new Batch(clock, () => around.emit({ type: "room", room: this.view() }));
    this.rosterNews = new Batch(
      clock,
      () => this.tellRoster(),
      () => this.membership.rosterEntries / ROSTER_ENTRIES_PER_MS,
    );
    this.keeper = new FeedKeeper(context.platform, store);
    this.keeper.changes.subscribe((changes) => this.tellFeed(changes));
    this.uploads = new Uploads(context, store.row, this.keeper, this.pace);
    this.downloads = new Downloads(context, store.row, this.pace);
    this.own = new OwnDrops(context, store.row, this.keeper);
    this.stopWatching = context.departures.subscribe((file) => this.takeOutFile(file));
    this.membership = new Membership(context, store, {
      onSession: (session) => this.catchUp(session),
      onChannel: (session, channel) => this.serve(session, channel),
      senders: () =>
        this.keeper.list().map(({ row }) => ({ id: row.senderId, name: row.senderName })),
      onChange: () => this.changed(),
      onName: (memberId, name) => this.relabel(memberId, name),
      onGone: (memberId, reason) => this.uploads.abortFrom(memberId, reason),
    });
  }

  get hasEnded(): boolean {
    return this.ending !== undefined;
  }

  async restore(): Promise<void> {
    await this.uploads.restore();
    await failOrphans(this.context, scopeOf("host", this.id));
    this.lifetime.check();
  }

  greet(channel: Channel, join: JoinRequest): void {
    // A suspended phone's timers are late, and the key must not outlast its time.
    this.lifetime.check();
    this.membership.greet(channel, join);
  }

  changed(): void {
    this.rosterNews.add();
    this.news.add();
  }

  view(): Room {
    const { id, mode, hostName, locked, createdAt, port, sessionKey } = this.store.row;
    const host = this.ending ? undefined : this.around.address();
    const ticket = { roomId: id, hostFingerprint: this.context.self.fingerprint, sessionKey };
    return {
      id,
      mode,
      role: "host",
      status: this.ending ? "ended" : "open",
      errorCode: this.ending?.code ?? null,
      selfId: this.context.self.id,
      hostName,
      members: this.membership.members(),
      invite: host
        ? { link: formatRoomLink({ host, port }, ticket), address: formatAddress({ host, port }) }
        : null,
      locked,
      expiresAt: this.lifetime.expiresAt,
      autoSave: false,
      createdAt,
    };
  }

  feed(): RoomDrop[] {
    return this.keeper.list().map(hostsDropView);
  }

  async items(dropId: string): Promise<RoomItem[]> {
    return hostsItemViews(this.find(dropId));
  }

  async thumbnail(dropId: string, index: number): Promise<string | null> {
    return this.keeper.thumbnail(this.find(dropId), index);
  }

  async text(dropId: string, index: number): Promise<string> {
    return fromUtf8(await readDropText(this.context.platform, this.find(dropId), index));
  }

  drop(draft: TakenDraft): Promise<string> {
    this.lifetime.used();
    return this.own.add(draft);
  }

  async withdraw(dropId: string, indexes?: number[]): Promise<void> {
    const drop = this.find(dropId);
    this.takeOut(drop, indexes ? fromRuns(toRuns(indexes), drop.items.length) : null);
  }

  rename(name: string): void {
    this.store.save({ hostName: this.membership.roster.freeName(name, null) });
    this.relabel(this.context.self.id, this.store.row.hostName);
    this.changed();
  }

  removeMember(memberId: string): void {
    this.membership.remove(memberId);
  }

  setLocked(locked: boolean): void {
    this.store.save({ locked });
    this.changed();
  }

  async reconnect(): Promise<void> {
    this.lifetime.check();
    if (!this.hasEnded) await this.around.listenAfresh();
  }

  close(): Promise<void> {
    return this.end("room-closed");
  }

  stop(): Promise<void> {
    return this.end(null);
  }

  private find(dropId: string): HostedDrop {
    const drop = found(this.keeper.get(dropId));
    if (drop.row.withdrawn) throw new Failure("withdrawn");
    return drop;
  }

  private serve(session: Session, channel: Channel): void {
    const { keeper: feed, uploads, downloads } = this;
    serveRequests(session, channel, {
      feed,
      uploads,
      downloads,
      member: () => found(this.membership.roster.get(session.memberId)),
      readText: (drop, index, lane) => readDropText(this.context.platform, drop, index, lane),
      withdraw: (drop, indexes) => this.takeOut(drop, indexes),
      onActivity: () => {
        channel.setChunkBytes(this.pace().chunkBytes);
        this.lifetime.used();
      },
    });
  }

  private catchUp(session: Session): void {
    session.count(this.keeper.history());
    const everything = this.keeper.list().map((drop) => ({ drop, isRevised: true }));
    session.tell(everything, { locked: this.store.row.locked, members: this.membership.members() });
    this.toldRoster = "";
    this.lifetime.used();
  }

  private takeOut(drop: HostedDrop, indexes: number[] | null): void {
    this.keeper.withdraw(drop, indexes && withLivePairs(drop.items, indexes));
    this.uploads.withdrew(drop);
  }

  /** What the host deletes or makes private leaves the room. */
  private takeOutFile(file: { id: string; uri: string }): void {
    for (const drop of this.keeper.list()) {
      const indexes = drop.indexesOf(file);
      if (indexes.length > 0) this.takeOut(drop, indexes);
    }
  }

  private relabel(senderId: string, senderName: string): void {
    for (const drop of this.keeper.list()) {
      const isStale = drop.row.senderId === senderId && drop.row.senderName !== senderName;
      if (isStale) this.keeper.revise(drop, { senderName });
    }
  }

  private tellFeed(changes: FeedChange[]): void {
    for (const session of this.membership.sessions.values()) session.tell(changes);
    const drops = changes.map(({ drop }) => drop);
    this.around.emit({
      type: "room-feed",
      roomId: this.id,
      changed: drops.filter((drop) => !drop.row.withdrawn).map(hostsDropView),
      removed: drops.filter((drop) => drop.row.withdrawn).map((drop) => drop.id),
    });
  }

  private tellRoster(): void {
    const roster = { locked: this.store.row.locked, members: this.membership.members() };
    const text = JSON.stringify(roster);
    if (text !== this.toldRoster) {
      for (const session of this.membership.sessions.values()) session.tell([], roster);
    }
    this.toldRoster = text;
  }

  /** Without a code, the room is only put away until the next run. */
  private async end(code: FailureCode | null): Promise<void> {
    if (this.ending) return this.ending.done;
    try {
      // The key dies first, so that a crash cannot bring back a room that was closed.
      if (code) this.store.erase();
    } catch {
      // A full disk must not keep a room open. It is erased again once its staged files are gone.
    }
    // A goodbye that waits behind a slow member's data may never arrive.
    const isAwaited = this.membership.members().some((member) => !member.online || member.busy);
    this.lifetime.stop();
    this.stopWatching();
    this.keeper.stop();
    const goodbyes = this.membership.end(code ? "room-closed" : "connection-lost");
    this.ending = { code, done: this.wrapUp(goodbyes, code !== null, isAwaited) };
    this.changed();
    this.rosterNews.stop();
    this.news.stop();
    return this.ending.done;
  }

  private async wrapUp(goodbyes: Promise<void>, isForGood: boolean, isAwaited: boolean) {
    const { context, store } = this;
    await this.own.end();
    await this.uploads.end(isForGood ? "room-closed" : null);
    await this.downloads.end();
    await goodbyes;
    await this.around.onEnded(isForGood && isAwaited);
    if (isForGood) await clearAway(context, store);
    else store.save({ owner: null });
  }
}

/** Deletes all that a room leaves behind, but for the files that arrived. */
export async function clearAway(context: EngineContext, store: RoomStore): Promise<void> {
  await giveUpAll(context, scopeOf("host", store.row.id), "room-closed");
  await context.temporaries.release(copiesHolderOf(store.row.id));
  store.erase();
}
