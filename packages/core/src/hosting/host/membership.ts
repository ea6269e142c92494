import { hex } from "@scure/base";
import type { Channel } from "../../channel/channel";
import type { EngineContext } from "../../engine-context";
import { Failure, type FailureCode, toFailure } from "../../failure";
import { LIMITS } from "../../limits";
import type { Member } from "../feed";
import { SESSION_KEY_BYTES } from "../link";
import { Leave, Rename, Welcome } from "../messages";
import { found } from "../open-room";
import { type JoinRequest, mayEnter, verifyByCode } from "./admission";
import type { RoomStore } from "./room-store";
import { type Named, Roster } from "./roster";
import { Session } from "./session";

interface MembershipEvents {
  onSession(session: Session): void;
  /** The member's requests can come on this one. */
  onChannel(session: Session, channel: Channel): void;
  /** One for each drop in the feed. */
  senders(): Named[];
  onChange(): void;
  onName(memberId: string, name: string): void;
  /** They will not be back. */
  onGone(memberId: string, reason: FailureCode): void;
}

/** Lets members in and out of a hosted room, and holds their connections. */
export class Membership {
  readonly roster: Roster;
  readonly sessions = new Map<string, Session>();
  private readonly verifying = new Set<Channel>();
  private ending: Failure | undefined;

  constructor(
    private readonly context: EngineContext,
    private readonly store: RoomStore,
    private readonly events: MembershipEvents,
  ) {
    this.roster = new Roster(context.platform.clock, store, () =>
      events.senders().filter(({ id }) => id !== context.self.id),
    );
  }

  members(): Member[] {
    const { id, profile } = this.context.self;
    const host = { id, name: this.store.row.hostName, platform: profile.platform };
    const others = this.roster.list().map(({ id, name, platform }) => {
      const session = this.sessions.get(id);
      return { id, name, platform, isHost: false, online: !!session, busy: !!session?.busy };
    });
    return [{ ...host, isHost: true, online: true, busy: false }, ...others];
  }

  /** In the member lists of all who are online, together. */
  get rosterEntries(): number {
    return (
      this.sessions.size * (1 + (this.store.row.mode === "qr" ? 1 : this.roster.list().length))
    );
  }

  /** Throws the reason for a refusal. */
  greet(channel: Channel, join: JoinRequest): void {
    const check = () => {
      if (this.ending) throw this.ending;
      return mayEnter(this.store.row, this.roster, channel.peer.id, join);
    };
    if (join.isForDownloads) {
      this.admitDownloads(channel);
      return;
    }
    if (check()) {
      this.admit(channel);
      return;
    }
    // One who never begins the code uses up no attempt, and could take every connection.
    if (this.verifying.size >= LIMITS.codeAttempts) throw new Failure("too-many-attempts");
    this.verifying.add(channel);
    void verifyByCode(this.context, channel)
      .then(() => {
        // The room may have been locked or filled while the code was up.
        check();
        this.admit(channel);
      })
      .catch((error) => channel.close(toFailure(error)))
      .then(() => this.verifying.delete(channel));
  }

  remove(memberId: string): void {
    const member = found(this.roster.get(memberId));
    // The key first: a crash in between must not leave them a way back in under a new name.
    this.store.save({ sessionKey: newSessionKey(this.context) });
    this.roster.revoke(member);
    this.sessions.get(memberId)?.channel.close(new Failure("removed"));
    this.events.onGone(memberId, "removed");
    this.events.onChange();
  }

  /** Resolves once everyone has heard, or has had time to. */
  async end(reason: FailureCode): Promise<void> {
    this.ending = new Failure(reason);
    const channels = [...this.sessions.values()].map(({ channel }) => channel);
    channels.push(...this.verifying);
    for (const channel of channels) channel.close(this.ending);
    await Promise.all(channels.map((channel) => channel.closed));
  }

  private admitDownloads(channel: Channel): void {
    const session = this.sessions.get(channel.peer.id);
    if (!session) throw new Failure("connection-lost");
    const { id: roomId, mode } = this.store.row;
    session.setDownloadChannel(channel);
    channel.allowLargeRecords();
    channel.main.send(Welcome, { roomId, mode });
    this.events.onChannel(session, channel);
  }

  private admit(channel: Channel): void {
    const { events, sessions } = this;
    const { peer, main } = channel;
    if (!main.isOpen) return;
    const enter = (name: string) => {
      events.onName(peer.id, this.roster.enter({ ...peer, name }).name);
      events.onChange();
    };
    const { displaced } = this.roster;
    if (displaced && !this.roster.get(peer.id)) this.forget(displaced);
    sessions.get(peer.id)?.channel.close(new Failure("replaced"));
    enter(peer.name);

    const { id: roomId, mode } = this.store.row;
    const session = new Session(channel, mode);
    sessions.set(peer.id, session);
    channel.allowLargeRecords();
    main.send(Welcome, { roomId, mode, offersDownloadChannel: true });
    events.onChannel(session, channel);
    events.onSession(session);
    main.onClose(() => {
      if (sessions.get(peer.id) === session) sessions.delete(peer.id);
      this.roster.wentOffline(peer.id);
      events.onChange();
    });
    main.on(Rename, ({ name }) => enter(name));
    main.on(Leave, () => {
      channel.close();
      this.forget(peer.id);
    });
  }

  private forget(memberId: string): void {
    this.roster.forget(memberId);
    this.events.onGone(memberId, "cancelled");
  }
}

export function newSessionKey({ crypto }: EngineContext): string {
  return hex.encode(crypto.randomBytes(SESSION_KEY_BYTES));
}
