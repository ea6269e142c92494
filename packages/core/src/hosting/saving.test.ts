import { expect, test } from "vitest";
import { createLibrary } from "../library/library";
import { openRoom } from "../testing/room-scene";
import { bytesOf, hashesIn, MIB } from "../testing/scene";

const TRIP = ["trip/a.txt", "trip/b.txt", "trip/film.mp4"];

/** A member whose automatic save has the two texts and the empty folder, and part of the film. */
async function midSave() {
  const scene = await openRoom();
  const { world, clock, host, roomId } = scene;
  const blue = await world.member("Blue phone", host.link, { autoSave: true });
  world.network.bytesPerMs = 5000;
  for (const path of TRIP) host.device.disk.put(`/${path}`, path);
  host.device.disk.put("/trip/film.mp4", bytesOf(12 * MIB));
  host.device.disk.putFolder("/trip/void");
  const id = await host.drop("/trip");
  await blue.sees(id, { saveStatus: "saving", savedCount: 3 });
  const library = () => createLibrary(blue.device.engine.context).api;
  const items = () => clock.run(blue.api.items(roomId, id));
  const [{ fileId }] = await items();
  return {
    ...scene,
    blue,
    id,
    fileId,
    library,
    items,
    files: () => Object.keys(hashesIn(blue.device)).sort(),
    deleteFirst: () => clock.run(library().files.remove(fileId)),
    async restart() {
      await blue.halt();
      await blue.boot();
      await blue.sees(id);
      await clock.advance(5000);
    },
  };
}

async function saved() {
  const scene = await midSave();
  await scene.blue.sees(scene.id, { saveStatus: "saved", savedCount: 4 });
  return scene;
}

test.each([
  ["item", [0]],
  ["drop", undefined],
])("a deleted file reads as unsaved, and Save on its %s fetches it anew", async (_, chosen) => {
  const { clock, blue, roomId, id, library, items, files, deleteFirst } = await saved();
  await deleteFirst();
  await blue.sees(id, { saveStatus: "partial", savedCount: 3 }, 1000);
  expect((await items())[0]).toMatchObject({ saveStatus: "unsaved", fileId: null });

  await clock.run(blue.api.save(roomId, id, chosen));
  await blue.sees(id, { saveStatus: "saved", savedCount: 4, savedBytes: 12 * MIB + 20 });
  expect(files()).toEqual(TRIP);
  expect(await library().files.get((await items())[0].fileId)).toMatchObject({ name: "a.txt" });
  expect(blue.device.transfers.map(({ itemCount }) => itemCount)).toEqual([1, 4]);
});

test("neither automatic saving nor Save all brings a deleted file back", async () => {
  const { clock, blue, roomId, id, files, deleteFirst, restart } = await saved();
  await deleteFirst();
  await blue.device.api.transfers.clearHistory();
  await restart();
  await blue.api.setAutoSave(roomId, true);
  await clock.run(blue.api.saveAll(roomId));
  await clock.advance(5000);
  expect(files()).toEqual(TRIP.slice(1));
  expect(blue.drops.get(id)).toMatchObject({ saveStatus: "partial", savedCount: 3, fetched: true });
});

test("a file deleted while its save still runs can be saved again at once", async () => {
  const { clock, blue, roomId, id, items, files, deleteFirst } = await midSave();
  await deleteFirst();
  expect((await items())[0].saveStatus).toBe("unsaved");
  await clock.run(blue.api.save(roomId, id, [0]));
  await blue.sees(id, { saveStatus: "saved", savedCount: 4 });
  expect(files()).toEqual(TRIP);
});

test("a file deleted after leaving reads as unsaved on coming back", async () => {
  const { clock, host, blue, roomId, id, deleteFirst } = await saved();
  await clock.run(blue.api.close(roomId));
  await deleteFirst();
  await blue.join(host.link);
  expect(blue.drops.get(id)).toMatchObject({ saveStatus: "partial", savedCount: 3 });
});

test("a private file stays saved and nameless, also through Clear History", async () => {
  const { clock, blue, roomId, id, fileId, library, items, files, restart } = await saved();
  const { vault } = library();
  await vault.setPasscode("246810");
  await clock.run(vault.moveIn(fileId));
  await blue.device.api.transfers.clearHistory();
  await restart();
  await clock.run(blue.api.save(roomId, id));
  await clock.advance(5000);
  expect(files()).toEqual(TRIP.slice(1));
  expect(blue.drops.get(id)).toMatchObject({ saveStatus: "saved", savedCount: 4 });
  expect((await items())[0]).toMatchObject({ saveStatus: "saved", path: "trip/…" });
});

test("a private file that is deleted and saved again has its name back", async () => {
  const { clock, blue, roomId, id, fileId, library, items } = await saved();
  const { vault, files } = library();
  await vault.setPasscode("246810");
  await clock.run(vault.moveIn(fileId));
  await vault.unlock("246810");
  await clock.run(files.remove(fileId));
  expect((await items())[0]).toMatchObject({ saveStatus: "unsaved", path: "trip/…" });
  await clock.run(blue.api.save(roomId, id));
  await clock.advance(1000);
  expect((await items())[0]).toMatchObject({ saveStatus: "saved", path: "trip/a.txt" });
});

test.each([
  ["cancels", false],
  ["leaves", false],
  ["cancels", true],
  ["leaves", true],
])("a member killed mid-save who %s fetches nothing twice (cleared: %s)", async (act, clears) => {
  const { clock, host, blue, roomId, id, files } = await midSave();
  const { device } = blue;
  device.kill();
  device.station.isUp = false;
  await blue.boot();
  if (act === "leaves") await clock.run(blue.api.close(roomId));
  else await device.api.transfers.cancel(device.transfers[0].id);
  expect(await device.ended()).toMatchObject({ status: "cancelled" });
  if (clears) await device.api.transfers.clearHistory();
  device.station.isUp = true;
  await blue.join(host.link);
  await blue.sees(id);

  await clock.run(blue.api.saveAll(roomId));
  await blue.sees(id, { saveStatus: "saved" });
  expect(files()).toEqual(TRIP);
  expect(device.transfers.map(({ itemCount }) => itemCount)).toEqual([1, 4]);
});

async function paused() {
  const scene = await midSave();
  const { clock, blue, id } = scene;
  await clock.until(() => blue.drops.get(id).savedBytes > 2 * MIB);
  const [{ id: transferId }] = blue.device.transfers;
  await blue.device.api.transfers.pause(transferId);
  await blue.sees(id, { saveStatus: "paused" }, 1000);
  return { ...scene, transferId };
}

test("a paused save stays paused through a kill and a lost host, and goes on from there", async () => {
  const { clock, network, host, blue, id, transferId, items } = await paused();
  const { savedBytes } = blue.drops.get(id);
  blue.device.kill();
  await blue.boot();
  await clock.advance(60_000);
  expect(blue.drops.get(id)).toMatchObject({ saveStatus: "paused", savedBytes });
  expect((await items())[2].saveStatus).toBe("paused");
  host.device.station.isUp = false;
  await clock.until(() => blue.room.status === "lost", 400_000);
  expect(blue.device.transfers).toMatchObject([{ status: "paused" }]);

  host.device.station.isUp = true;
  const carried = network.bytesCarried;
  await blue.device.api.transfers.resume(transferId);
  await blue.sees(id, { saveStatus: "saved" });
  expect(hashesIn(blue.device, "/inbox/trip")).toEqual(hashesIn(host.device, "/trip"));
  expect(network.bytesCarried - carried).toBeLessThan(11 * MIB);
  for (const { device } of [host, blue]) {
    expect(await device.ended()).toMatchObject({ status: "completed" });
    expect(device.transfers).toHaveLength(1);
  }
});

test.each([
  ["resume", "completed", TRIP],
  ["cancel", "cancelled", TRIP.slice(0, 2)],
])("a %s straight after Pause is not lost", async (action, status, expected) => {
  const { blue, files } = await midSave();
  const { transfers } = blue.device.api;
  const [{ id }] = blue.device.transfers;
  await Promise.all([transfers.pause(id), transfers[action](id)]);
  expect(await blue.device.ended()).toMatchObject({ status });
  expect(files()).toEqual(expected);
});

test.each(["cancelled", "withdrawn", "room-closed"])(
  "a paused save that ends as %s leaves no part behind",
  async (errorCode) => {
    const { clock, host, blue, roomId, id, transferId, files } = await paused();
    if (errorCode === "withdrawn") await clock.run(host.api.withdraw(roomId, id));
    if (errorCode === "room-closed") await clock.run(host.api.close(roomId));
    if (errorCode === "cancelled") {
      await blue.device.api.transfers.cancel(transferId);
      await blue.sees(id, { saveStatus: "partial" });
    }
    expect(await blue.device.ended()).toMatchObject({ status: "cancelled", errorCode });
    expect(files()).toEqual(TRIP.slice(0, 2));
  },
);

test("a save can be paused before the host is back after a restart", async () => {
  const { clock, blue, roomId, id } = await midSave();
  blue.device.kill();
  blue.device.station.isUp = false;
  await blue.boot();
  await blue.device.api.transfers.pause(blue.device.transfers[0].id);
  blue.device.station.isUp = true;
  await clock.advance(30_000);
  expect(blue.drops.get(id).saveStatus).toBe("paused");
  await clock.run(blue.api.save(roomId, id));
  await blue.sees(id, { saveStatus: "saved" });
});

test("paused saves give their places to those that wait", async () => {
  const { world, host } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  const ids = [];
  for (const name of ["/a.mp4", "/b.mp4", "/c.mp4"]) {
    host.device.disk.put(name, bytesOf(3 * MIB));
    ids.push(await host.drop(name));
  }
  await blue.sees(ids[2]);
  world.network.bytesPerMs = 2000;
  await blue.api.setAutoSave(blue.room.id, true);
  await world.clock.advance(300);
  for (const id of ids.slice(0, 2)) {
    await blue.device.api.transfers.pause(blue.drops.get(id).transferId);
  }
  await blue.sees(ids[2], { saveStatus: "saved" });
  expect(ids.map((id) => blue.drops.get(id).saveStatus)).toEqual(["paused", "paused", "saved"]);
});

test("of a room's transfers, only a member's saves offer Pause", async () => {
  const { host, blue } = await midSave();
  blue.device.disk.put("/own.mp4", bytesOf(12 * MIB));
  await blue.drop("/own.mp4");
  const pausable = ({ device }) =>
    Object.fromEntries(
      device.events
        .filter(({ transfer }) => transfer?.status === "active")
        .map(({ transfer }) => [transfer.direction, transfer.canPause]),
    );
  expect(pausable(blue)).toEqual({ in: true, out: false });
  expect(pausable(host)).toEqual({ in: false, out: false });
});

/** A member who has saved nothing yet of a folder, and has an older one of that name. */
async function unsaved() {
  const scene = await openRoom();
  const { world, host } = scene;
  const blue = await world.member("Blue phone", host.link);
  blue.device.disk.put("/inbox/trip/older.txt", "older");
  for (const path of TRIP) host.device.disk.put(`/${path}`, path);
  const id = await host.drop("/trip");
  await blue.sees(id);
  const arrived = () => Object.keys(hashesIn(blue.device, "/inbox/trip (1)")).sort();
  return { ...scene, blue, id, arrived };
}

test("items of one folder that are saved at the same time land in one folder", async () => {
  const { clock, blue, roomId, id, arrived } = await unsaved();
  await clock.run(Promise.all([2, 0, 1].map((index) => blue.api.save(roomId, id, [index]))));
  await blue.sees(id, { saveStatus: "saved" });
  expect(arrived()).toEqual(["a.txt", "b.txt", "film.mp4"]);
});

test.each(["Resume", "Save"])("%s is not lost at any moment after Pause", async (button) => {
  const { clock, host, blue, roomId, id, files } = await midSave();
  const { transfers } = blue.device.api;
  const [{ id: transferId }] = blue.device.transfers;
  for (let steps = 0; steps < 40; steps++) {
    host.device.station.isUp = false;
    host.device.station.changed.emit();
    await clock.until(() => blue.room.status === "reconnecting");
    await transfers.pause(transferId);
    for (let step = 0; step < steps; step++) await Promise.resolve();
    await clock.run(button === "Save" ? blue.api.save(roomId, id) : transfers.resume(transferId));
    await clock.advance(500);
    expect(blue.drops.get(id).saveStatus, `after ${steps} steps`).toBe("saving");
  }
  host.device.station.isUp = true;
  await blue.sees(id, { saveStatus: "saved" });
  expect(files()).toEqual(TRIP);
});

test("the rest of a folder joins its first item straight after Clear History", async () => {
  const { clock, blue, roomId, id, arrived } = await unsaved();
  await clock.run(blue.api.save(roomId, id, [0]));
  await blue.sees(id, { saveStatus: "partial" });
  await blue.device.api.transfers.clearHistory();
  await clock.run(blue.api.saveAll(roomId));
  await blue.sees(id, { saveStatus: "saved" });
  expect(arrived()).toEqual(["a.txt", "b.txt", "film.mp4"]);
});

test("Save on a paused save that still places its last item fetches nothing twice", async () => {
  const { clock, blue, roomId, id, arrived } = await unsaved();
  const { device } = blue;
  await clock.run(blue.api.save(roomId, id, [0]));
  await clock.until(() => device.disk.node("/inbox/trip (1)"));
  await device.api.transfers.pause(device.transfers[0].id);
  await clock.run(blue.api.save(roomId, id, [0]));
  await clock.advance(1000);
  expect(arrived()).toEqual(["a.txt"]);
});
