import { eq } from "drizzle-orm";
import type { Nearby } from "../../api/devices";
import { cleanName } from "../../channel/identity";
import type { EngineContext } from "../../engine-context";
import { Failure } from "../../failure";
import { formatAddress, parseAddress } from "../../nearby/address";
import type { Socket } from "../../ports/sockets";
import { inTransaction } from "../../storage/database";
import { toUtf8 } from "../../util/bytes";
import type { JoinOptions, RoomEvent } from "../api";
import { parseRoomLink, type RoomLink, type Ticket } from "../link";
import { isOrphan } from "../open-room";
import { joinedRooms } from "../schema";
import { createRoomClient } from "./client";
import type { ClientState, RoomClient } from "./client-types";
import { JoinedRoom } from "./joined-room";
import { type JoinedRow, JoinedStore, newKeySalt } from "./joined-store";

const DIAL_MS = 3000;
/** How long a room that was left is remembered, so that coming back fetches nothing twice. */
const MEMORY_MS = 30 * 24 * 60 * 60_000;

/** The rooms and QR sessions that this process has joined. */
export class Joining {
  private readonly rooms = new Map<string, JoinedRoom>();
  /** Clients that are not let in yet, and how that will turn out, by room or typed address. */
  private readonly knocking = new Map<string, Promise<JoinedRoom>>();
  /** The addresses of the devices nearby, by fingerprint. */
  private announced = new Map<string, string>();
  private readonly clients = new Set<RoomClient>();

  constructor(
    private readonly context: EngineContext,
    private readonly emit: (event: RoomEvent) => void,
  ) {}

  list(): JoinedRoom[] {
    return [...this.rooms.values()].filter((room) => !room.hasEnded);
  }

  /** Goes back into the rooms of an earlier run. */
  restore(): void {
    const { platform } = this.context;
    for (const row of this.storedRows().filter((stored) => isOrphan(platform, stored))) {
      const store = new JoinedStore(platform, row);
      if (row.isMember) this.adopt(store, this.connect(this.claim(store), ticketOf(row)));
      else if (platform.clock.now() - row.createdAt > MEMORY_MS) store.erase();
    }
  }

  async join(text: string, options: JoinOptions): Promise<JoinedRoom> {
    const link = parseRoomLink(text);
    const key = link.ticket?.roomId ?? formatAddress(link.address);
    const joining =
      this.knocking.get(key) ?? this.enter(link, options).finally(() => this.knocking.delete(key));
    this.knocking.set(key, joining);
    return joining;
  }

  /** A host whose address has changed is found again by its announcement. */
  follow({ devices }: Nearby): void {
    const earlier = this.announced;
    this.announced = new Map();
    for (const { fingerprint, online, address } of devices) {
      if (online && address) this.announced.set(fingerprint, parseAddress(address).host);
    }
    for (const room of this.list()) {
      const { hostFingerprint } = room.store.row;
      const host = this.announced.get(hostFingerprint);
      if (host && host !== earlier.get(hostFingerprint)) void room.reconnect();
    }
  }

  async stop(): Promise<void> {
    await Promise.all([...this.clients].map((client) => client.stop()));
    await Promise.allSettled(this.knocking.values());
    await Promise.all([...this.rooms.values()].map((room) => room.stop()));
  }

  private storedRows(): JoinedRow[] {
    return this.context.platform.database.select().from(joinedRooms).all();
  }

  private async enter({ address, ticket }: RoomLink, options: JoinOptions): Promise<JoinedRoom> {
    const { platform, self } = this.context;
    const isSameRoom = (row: JoinedRow) =>
      ticket
        ? row.id === ticket.roomId && row.hostFingerprint === ticket.hostFingerprint
        : row.isMember && row.host === address.host && row.port === address.port;
    const present = [...this.rooms.values()].find((room) => isSameRoom(room.store.row));
    if (present && !present.hasEnded && (ticket || present.view().status === "open")) {
      present.store.save(address);
      await present.reconnect();
      return present;
    }
    await present?.stop();

    const earlier = this.storedRows().find(isSameRoom);
    const name = cleanName(options.name ?? self.profile.name);
    if (!name) throw new Failure("bad-name");
    const store = new JoinedStore(platform, {
      id: ticket?.roomId ?? "",
      mode: "room",
      hostFingerprint: ticket?.hostFingerprint ?? "",
      hostName: "",
      keySalt: newKeySalt(platform),
      isMember: false,
      createdAt: platform.clock.now(),
      owner: null,
      ...(ticket && earlier),
      ...(earlier && { keySalt: earlier.keySalt }),
      ...address,
      name,
      inbox: options.inbox ?? null,
      autoSave: options.autoSave ?? earlier?.autoSave ?? false,
    });
    // The key is stored before the host sees it, so that a crash cannot make a second member.
    if (ticket) this.claim(store);

    const client = this.connect(store, store.row.isMember ? ticketOf(store.row) : ticket);
    const state = await outcomeOf(client);
    try {
      if (state.status !== "open" || !state.ticket) {
        throw new Failure(state.errorCode ?? "cancelled");
      }
      const { roomId: id, hostFingerprint } = state.ticket;
      if (!ticket) await this.rooms.get(id)?.stop();
      const hostName = state.members[0]?.name ?? "";
      const facts = { id, hostFingerprint, hostName, mode: state.mode ?? "room", isMember: true };
      store.save({ ...facts, owner: platform.processes.self });
    } catch (error) {
      await client.stop();
      if (ticket) store.putAway(state.status === "ended" ? state.errorCode : null);
      throw error;
    }
    return this.adopt(store, client);
  }

  /** Two processes under one member's key would keep replacing each other. */
  private claim(store: JoinedStore): JoinedStore {
    const { platform } = this.context;
    const { database, processes } = platform;
    const { row } = store;
    inTransaction(database, () => {
      const stored = database.select().from(joinedRooms).where(eq(joinedRooms.id, row.id)).get();
      if (stored && stored.hostFingerprint !== row.hostFingerprint && stored.isMember) {
        throw new Failure("wrong-device");
      }
      if (stored && stored.owner !== processes.self && !isOrphan(platform, stored)) {
        throw new Failure("busy", "another process is in this room");
      }
      row.owner = processes.self;
      database.delete(joinedRooms).where(eq(joinedRooms.id, row.id)).run();
      database.insert(joinedRooms).values(row).run();
    });
    return store;
  }

  private connect({ row }: JoinedStore, ticket: Ticket | null): RoomClient {
    const { context } = this;
    const { crypto, clock, kind } = context.platform;
    const privateKey = crypto.hmacSha256(
      context.self.keys.privateKey,
      toUtf8(`dfs member ${row.keySalt}`),
    );
    const dial = () => this.dial(row);
    const client = createRoomClient(
      { dial, crypto, clock, suite: "AESGCM", privateKey, name: row.name, platform: kind, ticket },
      context,
    );
    this.clients.add(client);
    client.subscribe(() => client.state().status === "ended" && this.clients.delete(client));
    return client;
  }

  private async dial(row: JoinedRow): Promise<Socket> {
    const connect = (host: string) =>
      this.context.platform.sockets.connect({ host, port: row.port }, DIAL_MS);
    try {
      return await connect(row.host);
    } catch (error) {
      const host = this.announced.get(row.hostFingerprint);
      if (!host || host === row.host) throw error;
      const socket = await connect(host);
      row.host = host;
      return socket;
    }
  }

  private adopt(store: JoinedStore, client: RoomClient): JoinedRoom {
    const room = new JoinedRoom(this.context, store, client, this.emit);
    this.rooms.set(room.id, room);
    return room;
  }
}

function ticketOf({ id: roomId, hostFingerprint }: JoinedRow): Ticket {
  return { roomId, hostFingerprint, sessionKey: null };
}

function outcomeOf(client: RoomClient): Promise<ClientState> {
  return new Promise((resolve) => {
    const stop = client.subscribe(() => {
      const state = client.state();
      if (!["open", "lost", "ended"].includes(state.status)) return;
      stop();
      resolve(state);
    });
  });
}
