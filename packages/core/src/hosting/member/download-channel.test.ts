import { expect, onTestFinished, test, vi } from "vitest";
import { Visitor } from "../../testing/memory-browser";
import { openRoom } from "../../testing/room-scene";
import { bytesOf, MIB, sha256 } from "../../testing/scene";
import { INBOX } from "../../testing/world";
import { Downloads } from "../host/downloads";
import { parseRoomLink } from "../link";
import { Join } from "../messages";

const FILM = bytesOf(6 * MIB);

async function roomWithFilm() {
  const scene = await openRoom();
  const { world, clock, network, host, roomId } = scene;
  const blue = await world.member("Blue phone", host.link);
  network.bytesPerMs = 2000;
  host.device.disk.put("/film.mp4", FILM);
  const id = await host.drop("/film.mp4");
  await blue.sees(id);
  return {
    ...scene,
    blue,
    id,
    socketsOfBlue: () => [...network.sockets].filter((one) => one.station === blue.device.station),
    async startSaving() {
      await clock.run(blue.api.save(roomId, id));
      await clock.until(() => blue.drops.get(id).savedBytes > 0);
    },
    async expectSaved() {
      await blue.sees(id, { saveStatus: "saved" });
      expect(sha256(blue.device.disk.tree(INBOX)["film.mp4"])).toBe(sha256(FILM));
    },
  };
}

function watchRequests() {
  const serve = vi.spyOn(Downloads.prototype, "serve");
  onTestFinished(() => serve.mockRestore());
  return serve.mock.calls;
}

test("news reaches a member whose download is stuck on its way", async () => {
  const { host, blue, id, socketsOfBlue, startSaving, expectSaved } = await roomWithFilm();
  await startSaving();
  const carrier = socketsOfBlue().at(-1);
  carrier.pause();
  host.device.disk.put("/photo.jpg", "Photo");
  await blue.sees(await host.drop("/photo.jpg"), {}, 500);
  expect(blue.drops.get(id).saveStatus).toBe("saving");
  carrier.resume();
  await expectSaved();
});

test("the second connection closes when idle, and opens again for the next save", async () => {
  const { clock, host, roomId, blue, socketsOfBlue, ...film } = await roomWithFilm();
  expect(socketsOfBlue()).toHaveLength(1);
  await film.startSaving();
  expect(socketsOfBlue()).toHaveLength(2);
  await film.expectSaved();
  await clock.advance(31_000);
  expect(socketsOfBlue()).toHaveLength(1);

  host.device.disk.put("/photo.jpg", "Photo");
  const next = await host.drop("/photo.jpg");
  await blue.sees(next);
  await clock.run(blue.api.save(roomId, next));
  await blue.sees(next, { saveStatus: "saved" });
  expect(socketsOfBlue()).toHaveLength(2);
});

test("a break of the second connection resumes the save and leaves the first alone", async () => {
  const { clock, network, socketsOfBlue, startSaving, expectSaved } = await roomWithFilm();
  await startSaving();
  await clock.advance(1000);
  const [first, second] = socketsOfBlue();
  second.close();
  await expectSaved();
  expect(socketsOfBlue()).toContain(first);
  expect(socketsOfBlue()).toHaveLength(2);
  expect(network.bytesCarried).toBeLessThan(FILM.length + 1.1 * MIB);
});

test.each([
  ["is refused", (socket) => socket.close()],
  ["gets no answer", (socket) => socket.read({ onData() {}, onClose() {} })],
])("a save uses the first connection when a second %s", async (_, onSocket) => {
  const { host, socketsOfBlue, startSaving, expectSaved } = await roomWithFilm();
  const sockets = socketsOfBlue();
  for (const listener of host.device.station.listeners.values()) listener.onSocket = onSocket;
  await startSaving();
  await expectSaved();
  expect(socketsOfBlue()).toHaveLength(1);
  expect(socketsOfBlue()[0]).toBe(sockets[0]);
});

test("a removed member's download stops before they hear of it", async () => {
  const { clock, network, host, roomId, blue, socketsOfBlue, startSaving } = await roomWithFilm();
  await startSaving();
  socketsOfBlue()[0].pause();
  await host.api.removeMember(roomId, blue.room.selfId);
  const carried = network.bytesCarried;
  await clock.until(() => blue.room.status === "ended");
  expect(blue.room.errorCode).toBe("removed");
  expect(network.bytesCarried - carried).toBeLessThan(10_000);
});

test("the session key alone opens no connection for downloads", async () => {
  const { world, clock, host, roomId } = await roomWithFilm();
  const { main } = await clock.run(new Visitor(world, host.link).openChannel());
  const { sessionKey } = parseRoomLink(host.link).ticket;
  main.send(Join, { roomId, sessionKey, isForDownloads: true });
  await clock.until(() => !main.isOpen, 100);
  expect(main.failure.code).toBe("connection-lost");
  expect(host.room.members).toHaveLength(2);
});

test("a link that damages every chunk is tried again at the usual intervals", async () => {
  const { clock, network, roomId, blue, id, expectSaved } = await roomWithFilm();
  const requests = watchRequests();
  network.bytesPerMs = 50_000;
  network.tamper = (bytes) => [bytes.length > MIB ? bytes.fill(0, 100, 200) : bytes];
  await clock.run(blue.api.save(roomId, id));
  await clock.advance(5000);
  expect(requests.length).toBeLessThan(10);
  network.tamper = undefined;
  await expectSaved();
});

test("a save moves to the first connection while the host still holds a dead second", async () => {
  const { host, socketsOfBlue, startSaving, expectSaved } = await roomWithFilm();
  await startSaving();
  const requests = watchRequests();
  for (const listener of host.device.station.listeners.values()) {
    listener.onSocket = (socket) => socket.close();
  }
  const [, second] = socketsOfBlue();
  second.other.pause();
  second.close();
  await expectSaved();
  expect(requests.length).toBeLessThan(5);
});

test("a member who hears of an abandoned drop ahead of the feed waits for its sender", async () => {
  const { world, clock, host, roomId, blue, socketsOfBlue } = await roomWithFilm();
  const red = await world.member("Red phone", host.link);
  red.device.disk.put("/clip.mp4", FILM);
  const id = await red.drop("/clip.mp4");
  await blue.sees(id);
  await clock.run(blue.api.save(roomId, id));
  await clock.until(() => blue.drops.get(id).savedBytes > 0);
  red.device.station.isUp = false;
  await host.sees(id, { status: "abandoned" }, 120_000);

  const requests = watchRequests();
  const [first] = socketsOfBlue();
  first.pause();
  await clock.advance(3000);
  expect(requests.length).toBeLessThan(5);
  first.resume();
  red.device.station.isUp = true;
  await blue.sees(id, { saveStatus: "saved" }, 200_000);
});
