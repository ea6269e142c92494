import { expect, test } from "vitest";
import { parseInput } from "../channel/message";
import { LIMITS } from "../limits";
import { Visitor } from "../testing/memory-browser";
import { openRoom } from "../testing/room-scene";
import { bytesOf, hashesIn, MIB } from "../testing/scene";
import { sendItemList } from "../transfer/item-list";
import { newId } from "../util/ids";
import { ROOM_LIMITS } from "./limits";
import * as wire from "./messages";
import { roomDrops } from "./schema";

const SAVES = { autoSave: true };
const closingOf = (lane) => new Promise((resolve) => lane.onClose(({ code }) => resolve(code)));
const listed = (path, type = "file") => ({ type, path, size: 1, modifiedAt: 0, isClip: false });

/** Offers a drop, and never sends a byte of it. */
async function offer({ world, clock }, channel, items) {
  const [lane, dropId] = [channel.openLane(), newId(world.crypto)];
  channel.main.send(wire.Upload, { lane: lane.id, dropId, itemCount: items.length });
  await clock.run(lane.next(wire.ListNeeded));
  await sendItemList(lane, items);
  return { lane, dropId };
}

test("an item of the host's own that it removes stops, even halfway", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const blue = await world.member("Blue phone", host.link, SAVES);
  world.network.bytesPerMs = 5000;
  host.device.disk.put("/private.mp4", bytesOf(30 * MIB));
  host.device.disk.put("/notes.txt", "notes");
  const id = await host.drop("/private.mp4", "/notes.txt");
  await clock.until(() => blue.drops.get(id)?.savedBytes > 0);
  await clock.run(host.api.withdraw(roomId, id, [0]));
  await blue.sees(id, { saveStatus: "saved" });
  expect(Object.keys(hashesIn(blue.device))).toEqual(["notes.txt"]);
});

test("a removed item loses its name in a list that a member has already read", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  const paths = Array.from({ length: 8 }, (_, at) => `/${at}.txt`);
  for (const path of paths) host.device.disk.put(path, path);
  const id = await host.drop(...paths);
  await blue.sees(id);
  const lastName = async () => (await clock.run(blue.api.items(roomId, id)))[7].path;
  expect(await lastName()).toBe("7.txt");
  await clock.run(host.api.withdraw(roomId, id, [7]));
  await clock.until(() => blue.drops.get(id).unavailable.length > 0);
  expect(await lastName()).toBe("…");
});

test("a key expires also when the host's records cannot be written", async () => {
  const { world, clock, host } = await openRoom("qr");
  const { link } = host;
  const guest = await world.member("Blue phone", link);
  const { connection } = host.device.storage;
  connection.exec(`create trigger full before delete on hosted_rooms
    begin select raise(abort, 'database or disk is full'); end`);
  await clock.advance(ROOM_LIMITS.qrIdleMs + 1000);
  expect(guest.room).toMatchObject({ status: "ended", errorCode: "room-closed" });
  await expect(world.member("Red phone", link)).rejects.toThrow("unreachable");
});

test("a member too slow to hear the goodbye still learns that the room closed", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const blue = await world.member("Blue phone", host.link, SAVES);
  host.device.disk.put("/film.mp4", bytesOf(20 * MIB));
  world.network.bytesPerMs = 300;
  const id = await host.drop("/film.mp4");
  await clock.until(() => blue.drops.get(id)?.savedBytes > 0);
  blue.device.station.isUp = false;
  await clock.run(host.api.close(roomId));
  blue.device.station.isUp = true;
  await clock.until(() => blue.room.status === "ended");
  expect(blue.room.errorCode).toBe("room-closed");
});

test("strangers who ask for a code and never begin it cannot take every connection", async () => {
  const { world, clock, host } = await openRoom();
  const visitor = new Visitor(world, host.link);
  const closings = [];
  for (let count = 0; count <= LIMITS.codeAttempts; count++) {
    const channel = await clock.run(visitor.openChannel());
    channel.setPatience(ROOM_LIMITS.patienceMs);
    channel.main.send(wire.Join, { roomId: null, sessionKey: null });
    closings.push(closingOf(channel.main));
  }
  expect(await clock.run(closings.at(-1), 1000)).toBe("too-many-attempts");
  expect((await world.member("Blue phone", host.link)).room.status).toBe("open");
});

test("an offer whose list never comes gives its places back", async () => {
  const { world, clock, host } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  const channel = await clock.run(new Visitor(world, host.link).enter());
  channel.setPatience(ROOM_LIMITS.patienceMs);
  const lane = channel.openLane().id;
  channel.main.send(wire.Upload, {
    lane,
    dropId: newId(world.crypto),
    itemCount: ROOM_LIMITS.items,
  });
  await clock.advance(ROOM_LIMITS.listMs + 1000);
  expect(channel.main.isOpen).toBe(true);
  await host.sees(await blue.drop({ text: "hello" }), { status: "ready" });
});

test("a drop that is cancelled as it is offered never shows", async () => {
  const scene = await openRoom();
  const { world, clock, host } = scene;
  const channel = await clock.run(new Visitor(world, host.link).enter());
  const { lane } = await offer(scene, channel, [listed("a.txt")]);
  lane.close();
  await clock.advance(1000);
  expect(host.drops.size).toBe(0);
});

test("texts that wait for a stalled sender hold up no other look-up", async () => {
  const scene = await openRoom();
  const { world, clock, host, roomId } = scene;
  const blue = await world.member("Blue phone", host.link);
  const channel = await clock.run(new Visitor(world, host.link).enter());
  const texts = Array.from({ length: 10 }, (_, at) => listed(`${at}.txt`, "text"));
  const { dropId } = await offer(scene, channel, texts);
  const id = await host.drop({ text: "hello" });
  await blue.sees(dropId);
  await blue.sees(id);
  for (const index of texts.keys()) blue.api.text(roomId, dropId, index).catch(() => {});
  expect(await clock.run(blue.api.text(roomId, id, 0), 1000)).toBe("hello");
});

/** A drop of three, whose last file is gone from its sender's disk before its turn. */
async function withFailedItem() {
  const scene = await openRoom();
  const { world, clock, host } = scene;
  const blue = await world.member("Blue phone", host.link);
  const red = await world.member("Red phone", host.link, SAVES);
  const { disk } = blue.device;
  world.network.bytesPerMs = 5000;
  disk.put("/a.mp4", bytesOf(12 * MIB));
  disk.put("/b.mp4", bytesOf(3 * MIB));
  disk.put("/c.txt", "late");
  const id = await blue.drop("/a.mp4", "/b.mp4", "/c.txt");
  await clock.run(blue.device.engine.context.platform.files.remove("/c.txt"));
  expect(await red.device.ended()).toMatchObject({ errorCode: "items-failed" });
  return { ...scene, blue, red, id };
}

test("an item that failed at its sender follows by itself once Retry brings it", async () => {
  const { blue, red, id } = await withFailedItem();
  blue.device.disk.put("/c.txt", "late");
  await blue.device.api.transfers.retry((await blue.device.ended()).id);
  await red.sees(id, { saveStatus: "saved", savedCount: 3 });
  expect(Object.keys(hashesIn(red.device))).toEqual(["a.mp4", "b.mp4", "c.txt"]);
});

test("a drop with an item that failed at its sender is incomplete until that is withdrawn", async () => {
  const { world, clock, host, red, roomId, id } = await withFailedItem();
  const late = await world.member("Late phone", host.link, SAVES);
  await clock.advance(10_000);
  const views = () => [host, red, late].map(({ drops }) => drops.get(id));
  expect(views()).toMatchObject(Array(3).fill({ saveStatus: "incomplete", failed: [2] }));
  await clock.run(host.api.withdraw(roomId, id, [2]));
  await clock.advance(1000);
  expect(views()).toMatchObject(Array(3).fill({ saveStatus: "saved", failed: [] }));
});

test("a post from a host that does not name failed items is understood", async () => {
  const { host } = await openRoom();
  const id = await host.drop({ text: "hello" });
  await host.sees(id);
  const { failed, ...drop } = host.drops.get(id);
  expect(parseInput(wire.Post.schema, { drop }, "post").drop.failed).toEqual([]);
});

test("a room takes no drop past its limit, and withdrawn ones count", async () => {
  const { world, clock, host, roomId } = await openRoom();
  await clock.run(host.api.withdraw(roomId, await host.drop({ text: "first" })));
  await host.halt();
  const { database } = host.device.storage;
  const [withdrawn] = database.select().from(roomDrops).all();
  for (let number = 2; number < ROOM_LIMITS.drops; number++) {
    database
      .insert(roomDrops)
      .values({ ...withdrawn, id: `copy ${number}`, number })
      .run();
  }
  await host.boot();
  const blue = await world.member("Blue phone", host.link);
  const last = await blue.drop({ text: "last" });
  await host.sees(last, { status: "ready", number: ROOM_LIMITS.drops });

  await clock.run(blue.api.withdraw(roomId, last));
  for (const party of [host, blue]) {
    await expect(party.drop({ text: "one more" })).rejects.toThrow("too-many-items");
    expect(party.room.status).toBe("open");
  }
  expect(await host.api.feed(roomId)).toEqual([]);
});

test("no name in a QR session tells a guest of another, yet the host tells them apart", async () => {
  const { world, clock, host, roomId } = await openRoom("qr");
  for (const name of ["Phone", "Tablet"]) await world.member(name, host.link);
  const guest = await world.member("Phone", host.link);
  const id = await guest.drop({ text: "hello" });
  const seenBy = async (party) => {
    await clock.advance(1000);
    return [...party.room.members.map(({ name }) => name), party.drops.get(id).senderName];
  };
  expect(await seenBy(host)).toEqual(["Host phone", "Phone", "Tablet", "Phone (2)", "Phone (2)"]);
  expect(await seenBy(guest)).toEqual(["Host phone", "Phone", "Phone"]);
  await guest.api.rename(roomId, "Tablet");
  await host.api.rename(roomId, "Phone");
  expect(await seenBy(guest)).toEqual(["Phone", "Tablet", "Tablet"]);
});

test("a QR guest's drop numbers have no gaps for other guests, and last through a restart", async () => {
  const { world, clock, host, roomId } = await openRoom("qr");
  const [other, guest] = [
    await world.member("Tablet", host.link),
    await world.member("Phone", host.link),
  ];
  const withdrawn = await host.drop({ text: "first" });
  await other.drop({ text: "hidden" });
  const ids = [await guest.drop({ text: "second" }), await host.drop({ text: "third" })];
  const numbers = async () => {
    await clock.advance(20_000);
    return ids.map((id) => guest.drops.get(id).number);
  };
  expect(await numbers()).toEqual([2, 3]);

  await host.api.withdraw(roomId, withdrawn);
  await host.halt();
  await host.boot();
  ids.push(await host.drop({ text: "fourth" }));
  expect(await numbers()).toEqual([2, 3, 4]);
});

test("an item that Retry brings follows by itself for a member who was away", async () => {
  const { host, blue, red, id } = await withFailedItem();
  await red.halt();
  blue.device.disk.put("/c.txt", "late");
  await blue.device.api.transfers.retry((await blue.device.ended()).id);
  await host.sees(id, { saveStatus: "saved" });
  await red.boot();
  await red.sees(id, { saveStatus: "saved", savedCount: 3 });
  expect(Object.keys(hashesIn(red.device))).toEqual(["a.mp4", "b.mp4", "c.txt"]);
});

test("an item that Retry brings follows by itself for a member who is still saving", async () => {
  const { world, clock, host } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  const red = await world.member("Red phone", host.link, SAVES);
  const { disk } = blue.device;
  disk.operationMs = 100;
  red.device.disk.operationMs = 1000;
  disk.put("/a.txt", "late");
  disk.put("/b.mp4", bytesOf(24 * MIB));
  const id = await blue.drop("/a.txt", "/b.mp4");
  disk.delete("/a.txt");
  await clock.until(() => red.device.transfers[0]?.failedCount === 1);
  disk.put("/a.txt", "late");
  await blue.device.api.transfers.retry((await blue.device.ended()).id);
  await host.sees(id, { saveStatus: "saved" });
  expect(red.drops.get(id).saveStatus).toBe("saving");
  await red.sees(id, { saveStatus: "saved", savedCount: 2 });
  expect(Object.keys(hashesIn(red.device)).sort()).toEqual(["a.txt", "b.mp4"]);
});

test("a QR guest hears nothing when another comes and goes", async () => {
  const { world, clock, host } = await openRoom("qr");
  const channel = await clock.run(new Visitor(world, host.link).enter());
  const rosters = [];
  channel.main.on(wire.Roster, (roster) => rosters.push(roster));
  await (await world.member("Blue phone", host.link)).halt();
  await clock.advance(1000);
  expect(rosters).toEqual([]);
});
