import pLimit from "p-limit";
import { cleanName } from "../channel/identity";
import type { EngineContext } from "../engine-context";
import { Failure } from "../failure";
import type { Cancel } from "../ports/clock";
import { canPause, type TransferRecord } from "../transfer/transfer-record";
import { Emitter } from "../util/emitter";
import { ignore } from "../util/ignore";
import type { RoomEvent, RoomsApi } from "./api";
import type { GuestPage } from "./guest-page";
import { Hosting } from "./host/hosting";
import { Joining } from "./member/joining";
import type { OpenRoom } from "./open-room";
import { giveUp, scopeOf } from "./records";

export interface Rooms {
  api: RoomsApi;
  subscribe(listener: (event: RoomEvent) => void): Cancel;
  /** Brings back the rooms that an earlier run hosted or had joined. */
  start(): Promise<void>;
  /** Listens afresh and reconnects, as after a suspension. */
  refresh(): Promise<void>;
  /** Disconnects. The rooms stay open for the next run. */
  stop(): Promise<void>;
}

export function createRooms(context: EngineContext, page: GuestPage): Rooms {
  const events = new Emitter<RoomEvent>();
  const emit = (event: RoomEvent) => events.emit(event);
  const hosting = new Hosting(context, page, emit);
  const joining = new Joining(context, emit);
  /** Opening and listening go one at a time, so that two taps open one room. */
  const inTurn = pLimit(1);

  // A device can be a member of its own room, and then the host's side answers.
  const all = (): OpenRoom[] => [...hosting.list(), ...joining.list()];
  const among = <Room extends OpenRoom>(rooms: Room[], roomId: string): Room => {
    const room = rooms.find(({ id }) => id === roomId);
    if (!room)
      throw new Failure(all().some(({ id }) => id === roomId) ? "declined" : "room-closed");
    return room;
  };
  const any = (roomId: string) => among(all(), roomId);
  /** The host has everything already, so it has nothing to save. */
  const asMember = (roomId: string) => {
    const room = any(roomId);
    return joining.list().find((joined) => joined === room);
  };

  const refresh = async () => {
    await Promise.allSettled(all().map((room) => inTurn(() => room.reconnect())));
  };
  const watchers = [
    context.platform.network.onChange(() => void refresh()),
    context.events.subscribe((event) => event.type === "nearby" && joining.follow(event.nearby)),
  ];

  const revive = (record: TransferRecord) => {
    const { row } = record;
    // Whoever takes it up claims it again, with its items.
    const released = context.ledger.release(record);
    const goOn = () => {
      const room = joining.list().find(({ id }) => row.offerId.startsWith(scopeOf("member", id)));
      // Only a member can start a transfer again: the host has no way to call them.
      if (!room) throw new Failure("unreachable");
      room.retry(row.id);
    };
    record.controls = {
      cancel: () => void released.then(() => giveUp(context, row, "cancelled")).catch(ignore),
      retry: goOn,
      pause: () => canPause(row) && record.apply({ type: "pause" }),
      resume: () => row.status === "paused" && goOn(),
    };
  };
  Object.assign(context.ledger.revivers, { room: revive, qr: revive });

  const api: RoomsApi = {
    list: async () =>
      all()
        .map((room) => room.view())
        .sort((a, b) => a.createdAt - b.createdAt),
    host: async (mode, options = {}) => (await inTurn(() => hosting.host(mode, options))).view(),
    join: async (link, options = {}) => (await joining.join(link, options)).view(),
    feed: async (roomId) => any(roomId).feed(),
    async items(roomId, dropId, page) {
      const items = await any(roomId).items(dropId);
      return page ? items.slice(page.offset, page.offset + page.limit) : items;
    },
    async thumbnail(roomId, dropId, index) {
      const jpeg = await any(roomId).thumbnail(dropId, index);
      return jpeg && `data:image/jpeg;base64,${jpeg}`;
    },
    text: async (roomId, dropId, index) => any(roomId).text(dropId, index),
    drop: async (roomId, draftId) => any(roomId).drop(context.drafts.take(draftId)),
    withdraw: async (roomId, dropId, indexes) => any(roomId).withdraw(dropId, indexes),
    save: async (roomId, dropId, indexes) => asMember(roomId)?.save(dropId, indexes),
    saveAll: async (roomId) => asMember(roomId)?.saveAll(),
    setAutoSave: async (roomId, on) => asMember(roomId)?.setAutoSave(on),
    async rename(roomId, name) {
      if (!cleanName(name)) throw new Failure("bad-name");
      any(roomId).rename(cleanName(name));
    },
    reconnect: (roomId) => inTurn(() => any(roomId).reconnect()),
    removeMember: async (roomId, memberId) => among(hosting.list(), roomId).removeMember(memberId),
    setLocked: async (roomId, locked) => among(hosting.list(), roomId).setLocked(locked),
    close: async (roomId) =>
      all()
        .find(({ id }) => id === roomId)
        ?.close(),
  };

  return {
    api,
    subscribe: events.subscribe,
    refresh,
    async start() {
      await inTurn(() => hosting.restore());
      joining.restore();
    },
    async stop() {
      for (const stopWatching of watchers) stopWatching();
      await Promise.all([joining.stop(), inTurn(() => hosting.stop())]);
    },
  };
}
