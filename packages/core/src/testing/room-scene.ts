import { expect, onTestFinished } from "vitest";
import type { Pick } from "../api/drafts";
import type { JoinOptions, Room, RoomDrop, RoomEvent } from "../hosting/api";
import type { RoomMode } from "../hosting/feed";
import type { GuestPage } from "../hosting/guest-page";
import { createRooms, type Rooms } from "../hosting/rooms";
import { baseName } from "../transfer/paths";
import { toUtf8 } from "../util/bytes";
import { type TestDevice, World } from "./world";

const TEST_PAGE: GuestPage = {
  gzipped: toUtf8("the page"),
  scriptHashes: ["script-hash"],
  styleHashes: ["style-hash"],
};

/** A device in at most one room, which sees what a screen would: only the API and its events. */
export class Party {
  readonly device: TestDevice;
  readonly drops = new Map<string, RoomDrop>();
  private state: Room | undefined;
  private running: Rooms | undefined;

  constructor(
    private readonly world: World,
    name: string,
  ) {
    this.device = world.addDevice(name);
  }

  get api() {
    if (!this.running) throw new Error(`${this.device.name} has not booted`);
    return this.running.api;
  }

  get room(): Room {
    if (!this.state) throw new Error(`${this.device.name} is in no room`);
    return this.state;
  }

  get link(): string {
    return this.room.invite?.link ?? "";
  }

  /** With `isVisible`, it also announces itself and browses. */
  async boot(isVisible = false): Promise<this> {
    const rooms = await this.bootCommand(isVisible);
    await this.world.clock.run(rooms.start());
    for (const room of await this.api.list()) await this.enter(room);
    return this;
  }

  /** Starts as a command does, which brings back no room unasked. */
  async bootCommand(isVisible = false): Promise<Rooms> {
    await this.device.boot(isVisible ? undefined : null);
    const { context } = this.device.engine;
    const { life } = this.device;
    this.running = createRooms(context, TEST_PAGE);
    this.running.subscribe((event) => life?.isAlive && this.follow(event));
    this.drops.clear();
    return this.running;
  }

  async halt(): Promise<void> {
    if (!this.running || !this.device.life?.isAlive) return;
    await this.world.clock.run(this.running.stop());
    await this.device.halt();
  }

  async host(mode: RoomMode = "room"): Promise<this> {
    await this.enter(await this.world.clock.run(this.api.host(mode)));
    return this;
  }

  async join(link: string, options?: JoinOptions): Promise<this> {
    await this.enter(await this.world.clock.run(this.api.join(link, options), 600_000));
    return this;
  }

  /** Picks are paths on this device's disk, or full picks. */
  async startDrop(...picks: (string | Pick)[]): Promise<string> {
    const full = picks.map((uri) => (typeof uri === "string" ? { uri, name: baseName(uri) } : uri));
    const draft = await this.device.api.drafts.create(full);
    return this.api.drop(this.room.id, draft.id);
  }

  drop(...picks: (string | Pick)[]): Promise<string> {
    return this.world.clock.run(this.startDrop(...picks));
  }

  /** Waits until a drop has these fields. */
  sees(dropId: string, fields: Partial<RoomDrop> = {}, limitMs?: number): Promise<void> {
    const wanted = Object.entries(fields);
    return this.world.clock.until(() => {
      const drop = this.drops.get(dropId);
      return drop && wanted.every(([key, value]) => Reflect.get(drop, key) === value);
    }, limitMs);
  }

  private async enter(room: Room): Promise<void> {
    this.state = room;
    this.drops.clear();
    for (const drop of await this.api.feed(room.id)) this.drops.set(drop.id, drop);
  }

  private follow(event: RoomEvent): void {
    if (event.type === "room") {
      this.state = event.room;
      return;
    }
    for (const drop of event.changed) this.drops.set(drop.id, drop);
    for (const dropId of event.removed) this.drops.delete(dropId);
  }
}

export class RoomWorld extends World {
  readonly parties: Party[] = [];

  addParty(name: string): Party {
    const party = new Party(this, name);
    this.parties.push(party);
    return party;
  }

  async member(name: string, link: string, options?: JoinOptions): Promise<Party> {
    return (await this.addParty(name).boot()).join(link, options);
  }

  override async end(): Promise<string[]> {
    for (const party of this.parties) await party.halt();
    return super.end();
  }
}

/** A hosted room in a world that must end with nothing left open. */
export async function openRoom(mode: RoomMode = "room") {
  const world = new RoomWorld();
  onTestFinished(async () => expect(await world.end()).toEqual([]));
  const host = await (await world.addParty("Host phone").boot()).host(mode);
  return { world, clock: world.clock, network: world.network, host, roomId: host.room.id };
}
