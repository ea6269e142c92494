import { expect, test } from "vitest";
import { newWorld, twoDevices } from "../testing/scene";
import { USUAL_PORT } from "./address";

const listOf = async (device) => (await device.api.devices.nearby()).devices;

test("a silent device drops out after 15 s, and comes back by itself", async () => {
  const { sender, receiver, clock } = await twoDevices();
  await clock.advance(120_000);
  receiver.station.isUp = false;
  await clock.advance(11_000);
  expect(await listOf(sender)).toHaveLength(1);
  await clock.advance(4100);
  expect(await listOf(sender)).toEqual([]);
  receiver.station.isUp = true;
  await clock.advance(5000);
  expect(await listOf(sender)).toMatchObject([{ name: "Kitchen laptop", online: true }]);
});

test("without multicast, a typed address works and a paired device is found again", async () => {
  const world = newWorld();
  world.network.hasMulticast = false;
  const [phone, laptop] = await world.startPair();
  expect(await listOf(phone)).toEqual([]);
  const device = await world.clock.run(phone.api.devices.connect(laptop.station.host));
  await world.clock.run(phone.api.devices.pair(device.id));
  for (const end of [phone, laptop]) await end.halt();
  for (const end of [phone, laptop]) await end.boot();
  await world.clock.advance(1000);
  for (const end of [phone, laptop]) {
    expect(await listOf(end)).toMatchObject([{ paired: true, online: true }]);
  }
});

test("a connect link reaches only its own key", async () => {
  const { sender, receiver, clock } = await twoDevices();
  const { connectLink } = (await receiver.api.devices.nearby()).self;
  expect((await clock.run(sender.api.devices.connect(connectLink))).id).toBe(receiver.id);
  const forged = connectLink.replace(/#.*/, `#${"0".repeat(32)}`);
  await expect(clock.run(sender.api.devices.connect(forged))).rejects.toThrow("wrong-device");
});

test("a router that isolates its clients is noticed within 10 s", async () => {
  const world = newWorld();
  world.network.isolatesClients = true;
  const [phone] = await world.startPair();
  await world.clock.advance(9000);
  expect(phone.events.at(-1).nearby).toMatchObject({
    devices: [],
    unreachable: ["Kitchen laptop"],
  });
});

test("another port is used when the usual one is taken", async () => {
  const world = newWorld();
  const phone = await world.addDevice("Blue phone").boot();
  const laptop = world.addDevice("Kitchen laptop");
  laptop.station.listeners.set(USUAL_PORT, {});
  await laptop.boot();
  await world.clock.advance(500);
  const [{ address }] = await listOf(phone);
  expect(address).toBe(`${laptop.station.host}:${laptop.engine.context.self.profile.port}`);
  expect(address).not.toContain(String(USUAL_PORT));
});

test("a device whose listener was closed can be reached again after a refresh", async () => {
  const { sender, receiver, clock, network } = await twoDevices();
  receiver.station.listeners.clear();
  network.resetConnections();
  await clock.run(receiver.api.devices.refresh());
  await sender.send(receiver, { text: "hello" });
  expect((await sender.ended(5000)).status).toBe("completed");
});

test("names are harmless, follow a rename, and give way to the user's own", async () => {
  const { sender, receiver, clock } = await twoDevices();
  await receiver.api.devices.renameSelf(" Desk\u001b[2J\u202e\n PC ");
  await clock.advance(100);
  expect((await listOf(sender))[0].name).toBe("Desk\ufffd[2J\ufffd PC");
  await clock.run(sender.api.devices.pair(receiver.id));
  await sender.api.devices.rename(receiver.id, "Upstairs");
  expect((await sender.send(receiver, { text: "x" })).peerName).toBe("Upstairs");
  await expect(receiver.api.devices.renameSelf("  ")).rejects.toThrow("bad-name");
});

test("paired devices come first", async () => {
  const { world, sender, receiver, clock } = await twoDevices();
  await world.addDevice("Attic tablet").boot();
  await clock.run(sender.api.devices.pair(receiver.id));
  await clock.advance(500);
  expect((await listOf(sender)).map(({ name }) => name)).toEqual([
    "Kitchen laptop",
    "Attic tablet",
  ]);
});
