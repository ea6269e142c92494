import type { Channel } from "../../channel/channel";
import type { Lane } from "../../channel/lane";
import { Failure } from "../../failure";
import { ignore } from "../../util/ignore";
import type { Member, RoomMode } from "../feed";
import { ROOM_LIMITS } from "../limits";
import { CaughtUp, DROPS_PER_MESSAGE, Post, Progress, Roster, Unpost } from "../messages";
import type { FeedChange } from "./feed-keeper";
import type { HostedDrop } from "./hosted-drop";
import { withoutNumber } from "./roster";

interface RosterNews {
  locked: boolean;
  members: Member[];
}

/** One connected member: what they have open, and what they have yet to be told. */
export class Session {
  /** Uploads and downloads under way. */
  transfers = 0;
  private lanes = 0;
  private downloadChannel: Channel | undefined;
  /** Only the latest state of each waits, so a member who reads slowly costs no more memory. */
  private readonly untold = new Map<HostedDrop, boolean>();
  /** A QR guest gets numbers without gaps, since those would tell of other guests' drops. */
  private readonly guestNumbers = new Map<HostedDrop, number>();
  private untoldRoster: RosterNews | undefined;
  private guestRoster = "";
  private isCaughtUp = false;
  private isWaiting = false;

  constructor(
    readonly channel: Channel,
    private readonly mode: RoomMode,
  ) {
    channel.main.onClose((failure) => this.downloadChannel?.destroy(failure));
  }

  get memberId(): string {
    return this.channel.peer.id;
  }

  get busy(): boolean {
    return this.transfers > 0;
  }

  /** In a QR session a guest knows of nothing but the host's drops and their own. */
  sees(drop: HostedDrop): boolean {
    return this.mode === "room" || drop.isOwn || drop.row.senderId === this.memberId;
  }

  /** It replaces an earlier one, and ends with the first connection. */
  setDownloadChannel(channel: Channel | undefined): void {
    this.downloadChannel?.destroy();
    this.downloadChannel = channel;
  }

  acceptLane(channel: Channel, id: number): Lane {
    if (this.lanes >= ROOM_LIMITS.lanesPerMember) throw new Failure("bad-message", "lanes");
    const lane = channel.acceptLane(id);
    this.lanes++;
    lane.onClose(() => this.lanes--);
    return lane;
  }

  /** Numbers the drops that are new. Begin with all there ever were, so that a number lasts. */
  count(drops: readonly HostedDrop[]): void {
    const numbers = this.guestNumbers;
    if (this.mode === "room") return;
    for (const drop of drops) {
      if (this.sees(drop) && !numbers.has(drop)) numbers.set(drop, numbers.size + 1);
    }
  }

  /** The first call brings the whole feed. */
  tell(changes: readonly FeedChange[], roster?: RosterNews): void {
    this.count(changes.map(({ drop }) => drop));
    for (const { drop, isRevised } of changes) {
      if (this.sees(drop)) this.untold.set(drop, isRevised || this.untold.get(drop) === true);
    }
    this.untoldRoster = roster ?? this.untoldRoster;
    if (!this.isWaiting) this.send();
  }

  private send(): void {
    const lane = this.channel.main;
    this.isWaiting = false;
    if (this.isCaughtUp && this.untold.size === 0 && !this.untoldRoster) return;
    if (this.untoldRoster) this.sendRoster(this.untoldRoster);

    const progress: [string, number, number][] = [];
    let count = 0;
    for (const [drop, isRevised] of this.untold) {
      if (count++ === DROPS_PER_MESSAGE) break;
      this.untold.delete(drop);
      const posted = drop.posted();
      const senderName = this.shownName(posted.senderId, posted.senderName);
      const number = this.guestNumbers.get(drop) ?? posted.number;
      if (drop.row.withdrawn) lane.send(Unpost, { dropId: drop.id });
      else if (isRevised) lane.send(Post, { drop: { ...posted, senderName, number } });
      else progress.push([drop.id, posted.arrivedBytes, posted.thumbnailsUpTo]);
    }
    if (progress.length > 0) lane.send(Progress, { drops: progress });
    if (!this.isCaughtUp && this.untold.size === 0) {
      this.isCaughtUp = true;
      lane.send(CaughtUp, {});
    }
    this.isWaiting = true;
    lane.ready().then(() => this.send(), ignore);
  }

  private sendRoster({ locked, members }: RosterNews): void {
    const seen = ({ id, isHost }: Member) => this.mode === "room" || isHost || id === this.memberId;
    this.untoldRoster = undefined;
    const shown = members
      .filter(seen)
      .map((member) => ({ ...member, name: this.shownName(member.id, member.name) }));
    if (this.mode === "qr") {
      // The same list again would say that another guest had come or gone.
      const text = JSON.stringify([locked, shown]);
      if (text === this.guestRoster) return;
      this.guestRoster = text;
    }
    this.channel.main.send(Roster, { locked, members: shown });
  }

  /** A QR guest who saw "Phone (2)" would know of another guest. */
  private shownName(memberId: string, name: string): string {
    return this.mode === "qr" && memberId === this.memberId ? withoutNumber(name) : name;
  }
}
