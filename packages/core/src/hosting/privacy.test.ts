import { expect, test } from "vitest";
import { createLibrary } from "../library/library";
import { openRoom } from "../testing/room-scene";
import { hashesIn } from "../testing/scene";

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 1);

async function libraryOf({ device }) {
  const { api } = createLibrary(device.engine.context);
  await api.vault.setPasscode("246810");
  return api;
}

async function withPhotos() {
  const scene = await openRoom();
  const blue = await scene.world.member("Blue phone", scene.host.link);
  const red = await scene.world.member("Red phone", scene.host.link, { autoSave: true });
  blue.device.engine.context.platform.thumbnail = async () => JPEG;
  for (const name of ["secret.jpg", "plain.jpg"]) blue.device.disk.put(`/${name}`, name);
  const id = await blue.drop("/secret.jpg", "/plain.jpg");
  await red.sees(id, { saveStatus: "saved", thumbnailsUpTo: 2 });
  const { clock, roomId } = scene;
  return {
    ...scene,
    red,
    id,
    async makePrivate(party) {
      const [{ fileId }] = await clock.run(party.api.items(roomId, id));
      await clock.run((await libraryOf(party)).vault.moveIn(fileId));
    },
    async expectHidden(party) {
      await party.sees(id, { title: "…" });
      const items = await clock.run(party.api.items(roomId, id));
      expect(JSON.stringify([items, party.drops.get(id)])).not.toContain("secret");
      expect(await clock.run(party.api.thumbnail(roomId, id, 0))).toBeNull();
      expect(await clock.run(party.api.thumbnail(roomId, id, 1))).not.toBeNull();
    },
  };
}

test("a file that the host makes private leaves the room, with its name and thumbnail", async () => {
  const { world, host, id, makePrivate, expectHidden } = await withPhotos();
  await makePrivate(host);
  const late = await world.member("Late phone", host.link, { autoSave: true });
  await late.sees(id, { saveStatus: "saved" });
  expect(Object.keys(hashesIn(late.device))).toEqual(["plain.jpg"]);
  for (const party of [host, late]) await expectHidden(party);
});

test("a file that a member makes private is hidden in their own feed alone", async () => {
  const { host, red, id, makePrivate, expectHidden } = await withPhotos();
  await makePrivate(red);
  await expectHidden(red);
  expect(host.drops.get(id).title).toBe("secret.jpg");
});

test("another file under a dropped one's name is never read into the room", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const blue = await world.member("Blue phone", host.link);
  const id = await blue.drop({ text: "for the room" });
  await host.sees(id, { status: "ready" });
  const [{ fileId }] = await host.api.items(roomId, id);

  // Deleted while the room is not running, so that it hears nothing of it.
  await host.halt();
  await host.device.boot(null);
  await clock.run((await libraryOf(host)).files.remove(fileId));
  await host.device.halt();
  host.device.disk.put("/inbox/Text.txt", "not for them");
  const reads = [];
  host.device.disk.onOperation = (_, path) => path === "/inbox/Text.txt" && reads.push(path);
  await host.boot();

  await expect(clock.run(blue.api.text(roomId, id, 0))).rejects.toThrow("source-missing");
  const late = await world.member("Late phone", host.link, { autoSave: true });
  await late.sees(id, { saveStatus: "failed" });
  expect(reads).toEqual([]);
});

test("a file made private after Clear History is hidden too", async () => {
  const { red, makePrivate, expectHidden } = await withPhotos();
  await red.device.api.transfers.clearHistory();
  await makePrivate(red);
  await expectHidden(red);
});

test("a file that a member takes out of the Private Folder has its name back", async () => {
  const { clock, red, roomId, id, expectHidden } = await withPhotos();
  const [{ fileId }] = await clock.run(red.api.items(roomId, id));
  const { vault } = await libraryOf(red);
  await clock.run(vault.moveIn(fileId));
  await expectHidden(red);
  await vault.unlock("246810");
  await clock.run(vault.moveOut(fileId));
  await red.sees(id, { title: "secret.jpg" });
  expect(await clock.run(red.api.thumbnail(roomId, id, 0))).not.toBeNull();
});
