import type { DeviceLabel } from "../../api/devices";
import { LIMITS } from "../../limits";
import type { Clock } from "../../ports/clock";
import { foldText } from "../../util/fold-text";
import { ROOM_LIMITS } from "../limits";
import type { MemberRow, RoomStore } from "./room-store";

/** Leaves room for a number in brackets. */
const STEM_LENGTH = LIMITS.deviceNameLength - 6;

/** Takes off what `freeName` adds. */
export function withoutNumber(name: string): string {
  return name.replace(/( \(\d+\))+$/, "");
}

export type Named = Pick<DeviceLabel, "id" | "name">;

/** Who belongs to a hosted room, online or not, and who was removed from it. */
export class Roster {
  private readonly rows: Map<string, MemberRow>;
  /** Browsers that are offline, the longest gone first. A closed tab never comes back. */
  private readonly absentTabs = new Set<string>();

  constructor(
    private readonly clock: Clock,
    private readonly store: RoomStore,
    /** A name stays taken while it stands on a drop, also after its member has gone. */
    private readonly senders: () => Named[],
  ) {
    this.rows = new Map(store.members().map((row) => [row.id, row]));
    for (const id of this.rows.keys()) this.wentOffline(id);
  }

  get isFull(): boolean {
    return this.list().length - this.absentTabs.size >= ROOM_LIMITS.members;
  }

  /** Who must give their place to a newcomer, if anyone. */
  get displaced(): string | undefined {
    const [longestGone] = this.absentTabs;
    return this.list().length >= ROOM_LIMITS.members ? longestGone : undefined;
  }

  get(memberId: string): MemberRow | undefined {
    return this.rows.get(memberId);
  }

  list(): MemberRow[] {
    return [...this.rows.values()].filter((row) => !row.removed);
  }

  /** Adds a member, or follows a change of name. */
  enter({ id, name: wanted, platform }: DeviceLabel): MemberRow {
    const known = this.rows.get(id);
    const name = this.freeName(wanted, id);
    this.absentTabs.delete(id);
    if (known?.name === name) return known;
    const joinedAt = known?.joinedAt ?? this.clock.now();
    return this.save({ roomId: this.store.row.id, id, name, platform, joinedAt, removed: false });
  }

  wentOffline(memberId: string): void {
    const row = this.rows.get(memberId);
    if (row?.platform === "browser" && !row.removed) this.absentTabs.add(memberId);
  }

  /** Their key is refused from now on. */
  revoke(member: MemberRow): void {
    this.save({ ...member, removed: true });
    this.absentTabs.delete(member.id);
  }

  forget(memberId: string): void {
    this.store.deleteMember(memberId);
    this.rows.delete(memberId);
    this.absentTabs.delete(memberId);
  }

  /** `memberId` is null for the host. */
  freeName(wanted: string, memberId: string | null): string {
    // Every guest would see a number that one guest's name had caused.
    if (memberId === null && this.store.row.mode === "qr") return wanted;
    const named = [...this.list(), ...this.senders()];
    const others = new Set(named.flatMap(({ id, name }) => (id === memberId ? [] : name)));
    if (memberId !== null) others.add(this.store.row.hostName);
    const taken = new Set([...others].map(foldText));
    const stem = [...wanted].slice(0, STEM_LENGTH).join("");
    let name = wanted;
    for (let count = 2; taken.has(foldText(name)); count++) name = `${stem} (${count})`;
    return name;
  }

  private save(row: MemberRow): MemberRow {
    this.store.saveMember(row);
    this.rows.set(row.id, row);
    return row;
  }
}
