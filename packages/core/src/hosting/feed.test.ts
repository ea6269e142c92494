import { expect, test } from "vitest";
import { openRoom } from "../testing/room-scene";
import { bytesOf, hashesIn, MIB, sha256 } from "../testing/scene";

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 1, 2, 3);
const SAVES = { autoSave: true };

function putTrip({ device }, count = 3) {
  const hashes = {};
  for (let at = 0; at < count; at++) {
    const path = `trip/day ${at % 2}/${at}.jpg`;
    device.disk.put(`/${path}`, bytesOf(1000 + at));
    hashes[path] = sha256(bytesOf(1000 + at));
  }
  return hashes;
}

test("everyone ends with what everyone else dropped, in Files and History", async () => {
  const { world, host } = await openRoom();
  const blue = await world.member("Blue phone", host.link, SAVES);
  const red = await world.member("Red phone", host.link, SAVES);
  const trip = putTrip(blue);
  blue.device.disk.putFolder("/trip/empty");
  host.device.disk.put("/film.mp4", bytesOf(2 * MIB + 1));
  const film = { "film.mp4": sha256(bytesOf(2 * MIB + 1)) };
  const note = { "Text.txt": sha256("see you") };

  const ids = [await blue.drop("/trip"), await host.drop("/film.mp4")];
  ids.push(await red.drop({ text: "see you" }));
  for (const party of [host, blue, red]) {
    for (const id of ids) {
      await party.sees(id, { status: "ready" });
      if (!party.drops.get(id).mine) await party.sees(id, { saveStatus: "saved" });
    }
  }

  expect(hashesIn(host.device)).toEqual({ ...trip, ...note });
  expect(hashesIn(blue.device)).toEqual({ ...film, ...note });
  expect(hashesIn(red.device)).toEqual({ ...trip, ...film });
  expect(red.device.disk.node("/inbox/trip/empty").kind).toBe("folder");
  expect(red.drops.get(ids[0])).toMatchObject({ senderName: "Blue phone", title: "trip" });
  const history = red.device.transfers.map((row) => [row.direction, row.peerName, row.status]);
  expect(history.sort()).toEqual([
    ["in", "Blue phone", "completed"],
    ["in", "Host phone", "completed"],
    ["out", "Host phone", "completed"],
  ]);
  const files = red.device.storage.connection.prepare("select id from received_files").all();
  const items = await world.clock.run(red.api.items(red.room.id, ids[1]));
  expect(files.map(({ id }) => id)).toContain(items[0].fileId);
  expect((await host.device.api.devices.nearby()).devices).toEqual([]);
});

test("a late joiner sees everything, with thumbnails and text, and fetches no file unasked", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  blue.device.engine.context.platform.thumbnail = async (uri) => (/1.jpg/.test(uri) ? null : JPEG);
  host.device.engine.context.platform.thumbnail = async () => JPEG;
  putTrip(blue, 10);
  host.device.disk.put("/own.png", "picture");
  const text = "ñ🙂".repeat(300_000);
  const ids = [await blue.drop("/trip"), await blue.drop({ text }), await host.drop("/own.png")];
  await host.sees(ids[0], { thumbnailsUpTo: 10 });

  const late = await world.member("Late phone", host.link);
  expect([...late.drops.keys()]).toEqual(ids);
  const items = await clock.run(late.api.items(roomId, ids[0]));
  expect(items).toHaveLength(10);
  const thumbnails = items.map(({ index }) => late.api.thumbnail(roomId, ids[0], index));
  expect(await clock.run(Promise.all(thumbnails))).toEqual(
    items.map(({ path }) => (path.endsWith("/1.jpg") ? null : "data:image/jpeg;base64,/9j/AQID")),
  );
  expect(await clock.run(late.api.thumbnail(roomId, ids[2], 0))).toContain("/9j/");
  for (const party of [late, host]) {
    expect(sha256(await clock.run(party.api.text(roomId, ids[1], 0)))).toBe(sha256(text));
  }
  await expect(clock.run(late.api.text(roomId, ids[0], 0))).rejects.toThrow("not-found");
  expect(hashesIn(late.device)).toEqual({});
});

test("saving one and then all fetches nothing twice, into one folder, even after leaving", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const trip = putTrip(host, 8);
  const id = await host.drop("/trip");
  const blue = await world.member("Blue phone", host.link);

  await clock.run(Promise.all([blue.api.save(roomId, id, [7]), blue.api.save(roomId, id, [7])]));
  await blue.sees(id, { saveStatus: "partial", savedCount: 1 });
  await clock.run(blue.api.saveAll(roomId));
  await blue.sees(id, { saveStatus: "saved", savedCount: 8 });

  await blue.device.api.transfers.clearHistory();
  await clock.run(blue.api.close(roomId));
  await blue.join(host.link, SAVES);
  await clock.run(blue.api.saveAll(roomId));
  await clock.advance(2000);
  expect(hashesIn(blue.device)).toEqual(trip);
  expect(blue.device.transfers.map(({ itemCount }) => itemCount)).toEqual([7, 1]);
});

test("a live photo is saved and withdrawn with its clip", async () => {
  const { world, clock, host, roomId } = await openRoom();
  for (const name of ["a.heic", "a.mov", "b.jpg"]) host.device.disk.put(`/${name}`, name);
  const still = { uri: "/a.heic", name: "a.heic", clip: { uri: "/a.mov", name: "a.mov" } };
  const id = await host.drop("/b.jpg", still);
  const blue = await world.member("Blue phone", host.link);
  await clock.run(blue.api.save(roomId, id, [1]));
  await blue.sees(id, { saveStatus: "partial" });
  expect(Object.keys(hashesIn(blue.device))).toEqual(["a.heic", "a.mov"]);
  await host.api.withdraw(roomId, id, [1]);
  await clock.advance(500);
  expect(blue.drops.get(id).unavailable).toEqual([1, 2]);
});

test("the same unchanged files are in the feed once, and changed ones again", async () => {
  const { world, host } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  for (const party of [host, blue]) {
    party.device.disk.put("/a.txt", "one");
    const first = await party.drop("/a.txt");
    await party.sees(first, { status: "ready" });
    expect(await party.drop("/a.txt")).toBe(first);
    party.device.disk.put("/a.txt", "two");
    expect(await party.drop("/a.txt")).not.toBe(first);
  }
});

test("a member receives an item while it is still reaching the host", async () => {
  const { world, clock, host } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  const red = await world.member("Red phone", host.link, SAVES);
  world.network.bytesPerMs = 5000;
  blue.device.disk.put("/film.mp4", bytesOf(12 * MIB));
  const id = await blue.drop("/film.mp4");
  await clock.until(() => red.drops.get(id)?.savedBytes > 0);
  expect(host.drops.get(id).status).toBe("arriving");
  await red.sees(id, { saveStatus: "saved" });
  expect(hashesIn(red.device)).toEqual({ "film.mp4": sha256(bytesOf(12 * MIB)) });
});

test("senders and readers who vanish delay nobody", async () => {
  const { world, clock, host } = await openRoom();
  const reader = await world.member("Reader", host.link, SAVES);
  const gone = await world.member("Gone reader", host.link, SAVES);
  for (let at = 0; at < 5; at++) {
    const sender = await world.member("Gone sender", host.link);
    sender.device.disk.put("/film.mp4", bytesOf(3 * MIB, at));
    await sender.drop("/film.mp4");
    sender.device.station.isUp = false;
  }
  await clock.advance(500);
  gone.device.station.isUp = false;
  host.device.disk.put("/own.mp4", bytesOf(3 * MIB));
  await reader.sees(await host.drop("/own.mp4"), { saveStatus: "saved" }, 1000);
});

test("a withdrawn drop leaves every feed, and only its sender or the host can withdraw it", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  const red = await world.member("Red phone", host.link, SAVES);
  world.network.bytesPerMs = 5000;
  blue.device.disk.put("/film.mp4", bytesOf(20 * MIB));
  const id = await blue.drop("/film.mp4");
  await clock.until(() => red.drops.get(id)?.savedBytes > 0);

  await expect(clock.run(red.api.withdraw(roomId, id))).rejects.toThrow("declined");
  await clock.run(blue.api.withdraw(roomId, id));
  for (const party of [host, blue, red]) {
    expect(await party.device.ended()).toMatchObject({
      status: "cancelled",
      errorCode: "withdrawn",
    });
    await clock.until(() => party.drops.size === 0);
    expect(hashesIn(party.device)).toEqual({});
  }
});

test("an item that the host removes is no longer taken or served", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  world.network.bytesPerMs = 5000;
  blue.device.disk.put("/a.mp4", bytesOf(5 * MIB));
  blue.device.disk.put("/b.mp4", bytesOf(9 * MIB));
  const id = await blue.drop("/a.mp4", "/b.mp4");
  await clock.run(host.api.withdraw(roomId, id, [1]));

  const red = await world.member("Red phone", host.link, SAVES);
  await red.sees(id, { saveStatus: "saved" });
  expect(red.drops.get(id).unavailable).toEqual([1]);
  await host.sees(id, { status: "ready" });
  for (const { device } of [host, red]) expect(Object.keys(hashesIn(device))).toEqual(["a.mp4"]);
});

test("a drop that the host has no room for is refused, and goes through on Retry", async () => {
  const { world, clock, host } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  host.device.disk.capacity = MIB;
  blue.device.disk.put("/film.mp4", bytesOf(2 * MIB));
  await expect(blue.drop("/film.mp4")).rejects.toThrow("no-space");
  for (const { device } of [host, blue]) {
    expect(await device.ended()).toMatchObject({ status: "declined", errorCode: "no-space" });
  }
  expect(host.drops.size).toBe(0);

  host.device.disk.capacity = 3 * MIB;
  await blue.device.api.transfers.retry(blue.device.transfers[0].id);
  await clock.until(() => blue.device.transfers[0].status === "completed");
  expect(hashesIn(host.device)).toEqual({ "film.mp4": sha256(bytesOf(2 * MIB)) });
});

test("a member without room is told so, and saves once there is", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const blue = await world.member("Blue phone", host.link, SAVES);
  blue.device.disk.capacity = MIB;
  host.device.disk.put("/film.mp4", bytesOf(2 * MIB));
  const id = await host.drop("/film.mp4");
  await blue.sees(id, { saveStatus: "failed", errorCode: "no-space" });
  blue.device.disk.capacity = 3 * MIB;
  await clock.run(blue.api.save(roomId, id));
  await blue.sees(id, { saveStatus: "saved" });
  expect(blue.device.transfers).toHaveLength(1);
});

test("a file that the host changed or deleted is never passed on as the sender's", async () => {
  const { world, host } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  for (const name of ["a", "b", "c"]) blue.device.disk.put(`/${name}`, `${name} as sent`);
  const id = await blue.drop("/a", "/b", "/c");
  await host.sees(id, { status: "ready" });
  await world.clock.advance(100);
  await host.device.api.transfers.clearHistory();
  host.device.disk.put("/inbox/a", "a altered");
  host.device.disk.delete("/inbox/b");
  await host.halt();
  await host.boot();

  const red = await world.member("Red phone", host.link, SAVES);
  await red.sees(id, { saveStatus: "failed" });
  expect(hashesIn(red.device)).toEqual({ c: sha256("c as sent") });
});

test("a picker's copy lasts through restarts and goes when the room closes", async () => {
  const { clock, host, roomId } = await openRoom();
  host.device.disk.put("/cache/a.jpg", "photo");
  await host.drop({ uri: "/cache/a.jpg", name: "a.jpg", temporary: true });
  host.device.kill();
  await host.boot(true);
  expect(host.device.disk.node("/cache/a.jpg")).toBeDefined();
  await clock.run(host.api.close(roomId));
  expect(host.device.disk.node("/cache/a.jpg")).toBeUndefined();
});
