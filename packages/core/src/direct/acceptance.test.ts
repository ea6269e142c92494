import { expect, test } from "vitest";
import { bytesOf, hashesIn, MIB, newWorld, sha256, twoDevices } from "../testing/scene";
import { createTransportPair } from "../testing/world";

const codesOf = (device) =>
  device.events.flatMap((event) => event.questions ?? []).flatMap(({ code }) => code ?? []);

test("check 2: two devices list each other within 5 s", async () => {
  const world = newWorld();
  const first = await world.addDevice("Blue phone").boot();
  const second = await world.addDevice("Green phone").boot();
  await world.clock.advance(5000);
  expect((await first.api.devices.nearby()).devices).toMatchObject([
    { name: "Green phone", online: true, trusted: false },
  ]);
  expect(second.events.at(-1).nearby.devices).toMatchObject([{ name: "Blue phone" }]);
});

test("check 3: a first send shows one code on both, arrives whole and leaves trust", async () => {
  const { sender, receiver } = await twoDevices();
  const photo = bytesOf(3 * MIB + 5);
  sender.disk.put("/photo.jpg", photo);
  await sender.send(receiver, "/photo.jpg");

  expect(await sender.ended()).toMatchObject({ status: "completed", sentBytes: photo.length });
  const received = await receiver.ended();
  expect(hashesIn(receiver)).toEqual({ "photo.jpg": sha256(photo) });
  expect(await receiver.api.transfers.items(received.id)).toMatchObject([
    { kind: "photo", mimeType: "image/jpeg", sha256: sha256(photo), status: "done" },
  ]);
  expect(codesOf(sender)[0]).toMatch(/^\d{6}$/);
  expect(new Set([...codesOf(sender), ...codesOf(receiver)]).size).toBe(1);
  expect(sender.statuses()).toEqual(["pending", "verifying", "offered", "active", "completed"]);
  expect(receiver.statuses()).toEqual(["verifying", "offered", "active", "completed"]);
  for (const device of [sender, receiver]) {
    expect((await device.api.devices.nearby()).devices[0].trusted).toBe(true);
  }
});

test.each(["receiver", "sender"])("check 4: the %s says that the codes differ", async (who) => {
  const scene = await twoDevices();
  const { sender, receiver } = scene;
  scene[who].answer = () => false;
  sender.disk.put("/photo.jpg", "x");
  await sender.send(receiver, "/photo.jpg");

  for (const device of [sender, receiver]) {
    expect(await device.ended()).toMatchObject({ status: "declined", errorCode: "codes-differ" });
    expect((await device.api.devices.nearby()).devices[0].trusted).toBe(false);
    expect(device.questions).toEqual([]);
  }
  expect(hashesIn(receiver)).toEqual({});
  expect(receiver.transfers[0].title).toBe("");
});

test("check 5: a link that is down for 20 s costs no more than 5% extra", async () => {
  const { clock, network, sender, receiver } = await twoDevices();
  const video = bytesOf(100 * MIB);
  sender.disk.put("/video.mp4", video);
  await sender.send(receiver, "/video.mp4");
  await clock.until(() => network.bytesCarried > 50 * MIB);

  receiver.station.isUp = false;
  await clock.advance(5100);
  expect([sender, receiver].map((end) => end.transfers[0].status)).toEqual([
    "resuming",
    "resuming",
  ]);
  await clock.advance(14_900);
  receiver.station.isUp = true;

  expect((await sender.ended()).status).toBe("completed");
  expect(hashesIn(receiver)).toEqual({ "video.mp4": sha256(video) });
  expect(network.bytesCarried).toBeLessThan(video.length * 1.05);
});

test("check 6: a folder keeps its tree", async () => {
  const { sender, receiver } = await twoDevices();
  for (const path of ["top.txt", "a/one.txt", "a/b/two.txt", "a/b/c/three.txt"]) {
    sender.disk.put(`/home/Trip/${path}`, path);
  }
  await sender.send(receiver, "/home/Trip");
  await receiver.ended();
  expect(hashesIn(receiver)).toEqual(hashesIn(sender, "/home"));
});

test("check 11: text arrives as a text item", async () => {
  const { sender, receiver } = await twoDevices();
  await sender.send(receiver, { text: "Gate 12 🙂\nsecond line" });
  const { id } = await receiver.ended();
  expect(await receiver.api.transfers.items(id)).toMatchObject([{ type: "text", kind: "text" }]);
  expect(hashesIn(receiver)).toEqual({ "Text.txt": sha256("Gate 12 🙂\nsecond line") });
});

test("check 12: a declined offer is in both histories", async () => {
  const { sender, receiver } = await twoDevices();
  receiver.answer = ({ kind }) => kind === "code";
  await sender.send(receiver, { text: "hello" });
  for (const device of [sender, receiver]) {
    await device.ended();
    expect(await device.api.transfers.history()).toMatchObject([
      { status: "declined", errorCode: "declined", canRetry: false },
    ]);
  }
  expect(hashesIn(receiver)).toEqual({});
});

test("the transport pair announces, offers and sends over a slow link that drops", async () => {
  const { world, pair } = await createTransportPair();
  const [one, two] = pair;
  world.devices[1].answer = ({ kind }) => kind === "code" || undefined;
  world.network.delayMs = 40;
  let peers = [];
  const offers = [];
  one.onPeers((found) => {
    peers = found;
  });
  two.onOffer((offer) => offers.push(offer));
  await world.clock.run(Promise.all([one.announce({ name: "A" }), two.announce({ name: "B" })]));
  await world.clock.until(() => peers.length > 0);

  await world.clock.run(one.send(peers[0], [{ text: "hello" }]));
  await world.clock.until(() => offers.length > 0);
  world.network.resetConnections();
  await offers[0].accept();

  expect((await world.devices[0].ended()).status).toBe("completed");
  expect(offers).toMatchObject([{ device: { name: "A" }, itemCount: 1, totalBytes: 5 }]);
  expect(await world.end()).toEqual([]);
});
