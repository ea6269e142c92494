import { expect, test } from "vitest";
import { openRoom } from "../testing/room-scene";
import { bytesOf, hashesIn, MIB, sha256 } from "../testing/scene";
import { ignore } from "../util/ignore";
import { USUAL_ROOM_PORT } from "./limits";

const SIZE = 40 * MIB;
const FILM = bytesOf(SIZE);
const ARRIVED = { "first.txt": sha256("whole"), "film.mp4": sha256(FILM) };

/** A sender, a host and a reader, halfway through a film. */
async function halfway() {
  const scene = await openRoom();
  const { world, clock, host } = scene;
  const sender = await world.member("Blue phone", host.link);
  const reader = await world.member("Red phone", host.link, { autoSave: true });
  world.network.bytesPerMs = 5000;
  sender.device.disk.put("/first.txt", "whole");
  sender.device.disk.put("/film.mp4", FILM);
  const id = await sender.drop("/first.txt", "/film.mp4");
  await clock.until(() => reader.drops.get(id)?.savedBytes > SIZE / 2);
  return { ...scene, sender, reader, id };
}

async function expectResumed({ world, host, sender, reader, id }) {
  await reader.sees(id, { saveStatus: "saved" }, 120_000);
  for (const { device } of [host, sender, reader]) {
    expect(await device.ended()).toMatchObject({ status: "completed" });
    expect(device.transfers).toHaveLength(1);
  }
  for (const { device } of [host, reader]) expect(hashesIn(device)).toEqual(ARRIVED);
  expect(host.room.members).toHaveLength(3);
  expect(world.network.bytesCarried).toBeLessThan(2 * SIZE * 1.2);
}

test.each(["host", "sender", "reader"])("it resumes after the %s is killed", async (who) => {
  const scene = await halfway();
  const { link } = scene.host;
  scene[who].device.kill();
  await scene.clock.advance(5000);
  await scene[who].boot();
  await expectResumed(scene);
  expect(scene.host.link).toBe(link);
});

test.each(["host", "sender", "reader"])("it resumes after the %s's app restarts", async (who) => {
  const scene = await halfway();
  await scene[who].halt();
  await scene[who].boot();
  await expectResumed(scene);
});

test("members reconnect by themselves after the host's Wi-Fi is off for 20 s", async () => {
  const scene = await halfway();
  scene.host.device.station.isUp = false;
  await scene.clock.advance(20_000);
  expect(scene.reader.room.status).toBe("reconnecting");
  expect(scene.reader.device.transfers[0].status).toBe("resuming");
  scene.host.device.station.isUp = true;
  await expectResumed(scene);
});

test("an abandoned upload is marked and never saved as whole, and goes on when its sender returns", async () => {
  const scene = await halfway();
  const { host, sender, reader, id } = scene;
  sender.device.kill();
  await reader.sees(id, { status: "abandoned", saveStatus: "failed", errorCode: "abandoned" });
  expect(reader.drops.get(id).unavailable).toEqual([1]);
  for (const { device } of [host, reader]) {
    expect(await device.ended()).toMatchObject({ status: "failed", errorCode: "abandoned" });
    expect(device.disk.node("/inbox/first.txt")).toBeDefined();
    expect(device.disk.node("/inbox/film.mp4")).toBeUndefined();
  }
  await sender.boot();
  await expectResumed(scene);
});

test("a cancelled upload is marked at once, and leaves no part behind when the room closes", async () => {
  const { clock, host, sender, reader, id, roomId } = await halfway();
  await sender.device.api.transfers.cancel(sender.device.transfers[0].id);
  await reader.sees(id, { status: "abandoned" }, 3000);
  await clock.run(host.api.close(roomId));
  await clock.until(() => reader.room.status === "ended");
  for (const { device } of [host, reader]) {
    expect(Object.keys(hashesIn(device))).toEqual(["first.txt"]);
  }
});

test("after five minutes without the host a member stops, and one Retry finishes", async () => {
  const scene = await halfway();
  const { clock, host, sender, reader, roomId } = scene;
  host.device.kill();
  await clock.until(() => reader.room.status === "lost" && sender.room.status === "lost", 400_000);
  expect(await reader.device.ended()).toMatchObject({ errorCode: "unreachable", canRetry: true });
  await host.boot();
  await reader.api.reconnect(roomId);
  await sender.device.api.transfers.retry(sender.device.transfers[0].id);
  await expectResumed(scene);
});

test("closing tells everyone, also a member who was offline, and leaves no unfinished file", async () => {
  const { clock, host, sender, reader, roomId } = await halfway();
  expect(host.room.members.map(({ busy }) => busy)).toEqual([false, true, true]);
  reader.device.kill();
  await clock.advance(500);
  await clock.run(host.api.close(roomId));
  await reader.boot();
  for (const party of [host, sender, reader]) {
    await clock.until(() => party.room.status === "ended");
    expect(party.room.errorCode).toBe("room-closed");
    expect(await party.device.ended()).toMatchObject({ status: "cancelled" });
    expect(await party.api.list()).toEqual([]);
  }
  for (const { device } of [host, reader]) {
    expect(Object.keys(hashesIn(device))).toEqual(["first.txt"]);
  }
});

test("a member finds a host whose address has changed", async () => {
  const { world, clock, host } = await openRoom();
  await host.halt();
  await host.boot(true);
  const blue = await (await world.addParty("Blue phone").boot(true)).join(host.link);
  world.network.readdress(host.device.station);
  await clock.until(() => host.link.includes(host.device.station.host));
  host.device.disk.put("/a.txt", "new");
  await blue.sees(await host.drop("/a.txt"));
});

test("a host whose listener the system closed listens again on its port", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const { link } = host;
  host.device.station.listeners.clear();
  await clock.run(host.api.reconnect(roomId));
  expect((await world.member("Blue phone", link)).room.status).toBe("open");
});

test("a room left open for a day does not come back", async () => {
  const { clock, host } = await openRoom();
  await host.halt();
  await clock.advance(25 * 60 * 60_000);
  await host.boot();
  expect(await host.api.list()).toEqual([]);
});

test.each([undefined, USUAL_ROOM_PORT])(
  "a QR session opened while a crashed room waits turns none of its members out (port: %s)",
  async (port) => {
    const scene = await halfway();
    const { clock, host, reader } = scene;
    const { link } = host;
    host.device.kill();
    await host.bootCommand();
    const session = await clock.run(host.api.host("qr", { port }));
    await clock.advance(30_000);
    expect(reader.room.status).toBe("reconnecting");
    if (port) await clock.run(host.api.close(session.id));
    expect((await clock.run(host.api.host("room"))).invite.link).toBe(link);
    await clock.run(host.api.close(session.id));
    await expectResumed(scene);
  },
);

test("a member who scanned the host's new address still knows it after a crash", async () => {
  const { world, clock, host } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  world.network.readdress(host.device.station);
  await clock.until(() => host.link.includes(host.device.station.host));
  await blue.join(host.link);
  blue.device.kill();
  await blue.boot();
  await clock.advance(10_000);
  expect(blue.room.status).toBe("open");
});

test.each(["sender", "reader"])(
  "a %s killed while storing a long list leaves nothing waiting in History",
  async (who) => {
    const { world, clock, host } = await openRoom();
    const sender = await world.member("Blue phone", host.link);
    const reader = await world.member("Red phone", host.link, { autoSave: true });
    const party = who === "sender" ? sender : reader;
    for (let at = 0; at < 1001; at++) sender.device.disk.put(`/trip/${at}.txt`, "x");
    sender.startDrop("/trip").catch(ignore);
    await clock.until(() => party.device.transfers.length > 0);
    party.device.kill();
    await party.boot();
    await reader.sees(await sender.drop("/trip"), { saveStatus: "saved" });
    await clock.advance(1000);
    expect(party.device.transfers).toMatchObject([
      { status: "completed", itemCount: 1001 },
      { status: "cancelled" },
    ]);
  },
);

test.each(["save", "saveAll"])("%s calls a host that the member had given up on", async (call) => {
  const { world, clock, host, roomId } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  const id = await host.drop({ text: "hello" });
  await blue.sees(id);
  host.device.kill();
  await clock.until(() => blue.room.status === "lost", 400_000);
  await host.boot();
  await clock.run(blue.api[call](roomId, id));
  await blue.sees(id, { saveStatus: "saved" });
  expect(hashesIn(blue.device)).toEqual({ "Text.txt": sha256("hello") });
});

test("thumbnails go on after a break that comes once the files have all arrived", async () => {
  const { world, clock, host } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  blue.device.engine.context.platform.thumbnail = () =>
    clock.sleep(500).then(() => Uint8Array.of(0xff, 0xd8, 0xff, 1));
  for (let at = 0; at < 10; at++) blue.device.disk.put(`/trip/${at}.jpg`, "photo");
  const id = await blue.drop("/trip");
  await host.sees(id, { status: "ready" });
  world.network.resetConnections();
  await host.sees(id, { thumbnailsUpTo: 10 });
  expect(await blue.device.ended()).toMatchObject({ status: "completed" });
});
