import { eq } from "drizzle-orm";
import type { Channel } from "../../channel/channel";
import type { EngineContext } from "../../engine-context";
import { Failure, toFailure } from "../../failure";
import type { Cancel } from "../../ports/clock";
import { inTransaction } from "../../storage/database";
import { newId } from "../../util/ids";
import { ignore } from "../../util/ignore";
import type { HostOptions, RoomEvent } from "../api";
import type { RoomMode } from "../feed";
import type { GuestPage } from "../guest-page";
import { USUAL_ROOM_PORT } from "../limits";
import { isOrphan } from "../open-room";
import { hostedRooms } from "../schema";
import { readJoin } from "./admission";
import { Door } from "./door";
import { clearAway, HostedRoom } from "./hosted-room";
import { hasLapsed } from "./lifetime";
import { newSessionKey } from "./membership";
import { type HostedRow, RoomStore } from "./room-store";

/** As long as a member who was offline keeps trying, so that they learn that it is over. */
const LINGER_MS = 5 * 60_000;

/** The rooms and QR sessions that this process hosts, each on a port of its own. */
export class Hosting {
  private readonly rooms = new Map<Door, HostedRoom>();
  private readonly lingering = new Map<Door, Cancel>();
  private addresses: string[] = [];

  constructor(
    private readonly context: EngineContext,
    private readonly page: GuestPage,
    private readonly emit: (event: RoomEvent) => void,
  ) {}

  list(): HostedRoom[] {
    return [...this.rooms.values()].filter((room) => !room.hasEnded);
  }

  /** Brings back what an earlier run hosted. */
  async restore(): Promise<void> {
    for (const store of await this.claimOrphans(() => true)) {
      await this.open(store, false).catch(ignore);
    }
  }

  async host(mode: RoomMode, { inbox, port }: HostOptions): Promise<HostedRoom> {
    const running = this.list().find((room) => room.store.row.mode === mode);
    if (running) return running;
    const orphans = await this.claimOrphans((row) => row.mode === mode);
    // A new QR session must not serve what an earlier one shared, nor honour its key.
    const resumed = mode === "room" ? orphans.pop() : undefined;
    for (const store of orphans) await clearAway(this.context, store);
    const store = resumed ?? this.create(mode);
    store.row.inbox = inbox ?? null;
    return this.open(store, !resumed, port);
  }

  private async readAddresses(): Promise<void> {
    this.addresses = await this.context.platform.network.addresses();
    for (const room of this.list()) room.changed();
  }

  async stop(): Promise<void> {
    await Promise.allSettled([...this.rooms.values()].map((room) => room.stop()));
    await this.closeLingering(() => true);
  }

  private create(mode: RoomMode): RoomStore {
    const { platform, self, crypto } = this.context;
    return new RoomStore(platform.database, {
      id: newId(crypto),
      mode,
      sessionKey: newSessionKey(this.context),
      hostName: self.profile.name,
      port: USUAL_ROOM_PORT,
      inbox: null,
      locked: false,
      createdAt: platform.clock.now(),
      usedAt: platform.clock.now(),
      owner: null,
    });
  }

  /** Oldest first. Those too old to bring back are cleared away. */
  private async claimOrphans(isWanted: (row: HostedRow) => boolean): Promise<RoomStore[]> {
    const { platform } = this.context;
    const { database, processes, clock } = platform;
    const stores = inTransaction(database, () => {
      const rows = database.select().from(hostedRooms).orderBy(hostedRooms.createdAt).all();
      const orphans = rows.filter((row) => isOrphan(platform, row) && isWanted(row));
      return orphans.map((row) => {
        database
          .update(hostedRooms)
          .set({ owner: processes.self })
          .where(eq(hostedRooms.id, row.id))
          .run();
        return new RoomStore(database, row);
      });
    });
    const lapsed = stores.filter((store) => hasLapsed(store.row, clock.now()));
    for (const store of lapsed) await clearAway(this.context, store);
    return stores.filter((store) => !lapsed.includes(store));
  }

  private async open(store: RoomStore, isNew: boolean, port?: number): Promise<HostedRoom> {
    const { context, page, emit } = this;
    const { sockets, processes } = context.platform;
    const endpoint = () => ({
      ...context.self,
      profile: { ...context.self.profile, name: store.row.hostName, port: 0 },
    });
    const door: Door = new Door({ sockets, page, endpoint }, (channel) =>
      this.greet(door, channel),
    );
    const listen = async (ports: number[]) => {
      await this.closeLingering((other) => ports.includes(other.port));
      await door.listen(ports);
      if (!room.hasEnded) store.save({ port: door.port, owner: processes.self });
      await this.readAddresses();
    };
    const room: HostedRoom = new HostedRoom(context, store, {
      emit,
      address: () => this.addresses[0],
      listenAfresh: () => listen(this.portsFor(store.row, false)),
      onEnded: (isAwaited) => this.retire(door, isAwaited),
    });
    try {
      await room.restore();
      this.rooms.set(door, room);
      await listen(port === undefined ? this.portsFor(store.row, isNew) : [port]);
    } catch (error) {
      await (isNew ? room.close() : room.stop()).catch(ignore);
      throw error;
    }
    return room;
  }

  /** The same port as before keeps links and browsers' downloads alive. The next is easy to type. */
  private portsFor({ port }: HostedRow, isNew: boolean): number[] {
    const kept = this.unclosedRooms().map((row) => row.port);
    const isSpare = (other: number) => !kept.includes(other) || (other === port && !isNew);
    return [...[port, USUAL_ROOM_PORT + 1].filter(isSpare), 0];
  }

  /** Also those whose process was killed: their members still call, and wait for them. */
  private unclosedRooms(): HostedRow[] {
    const { database, clock } = this.context.platform;
    const rows = database.select().from(hostedRooms).where(eq(hostedRooms.mode, "room")).all();
    return rows.filter((row) => !hasLapsed(row, clock.now()));
  }

  private async greet(door: Door, channel: Channel): Promise<void> {
    try {
      const join = await readJoin(channel, this.context.platform.clock);
      const room = this.rooms.get(door);
      if (!room) throw new Failure(this.lingering.has(door) ? "room-closed" : "connection-lost");
      const isElsewhere = ({ id }: HostedRow) => id === join.roomId && id !== room.id;
      if (this.unclosedRooms().some(isElsewhere)) throw new Failure("unreachable");
      room.greet(channel, join);
    } catch (error) {
      channel.close(toFailure(error));
      await channel.closed;
    }
  }

  private async retire(door: Door, isAwaited: boolean): Promise<void> {
    this.rooms.delete(door);
    if (!isAwaited) return door.close();
    const close = () => void this.closeLingering((other) => other === door);
    this.lingering.set(door, this.context.platform.clock.after(LINGER_MS, close));
  }

  private async closeLingering(isChosen: (door: Door) => boolean): Promise<void> {
    for (const [door, stopTimer] of this.lingering) {
      if (!isChosen(door)) continue;
      stopTimer();
      this.lingering.delete(door);
      await door.close();
    }
  }
}
