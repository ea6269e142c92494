import { expect, test } from "vitest";
import { Failure } from "../failure";
import { bytesOf, hashesIn, MIB, twoDevices } from "../testing/scene";

/** A folder whose sender was killed after some files had landed. */
async function interrupted() {
  const scene = await twoDevices();
  const { sender, receiver, clock } = scene;
  for (let at = 0; at < 20; at++) sender.disk.put(`/home/trip/${at}`, bytesOf(MIB, at));
  await sender.send(receiver, "/home/trip");
  await clock.until(() => receiver.transfers[0]?.doneCount >= 6);
  sender.kill();
  await clock.advance(100);
  await sender.boot({ listen: false, adopt: [] });
  const sendAgain = async () => {
    await sender.send(receiver, "/home/trip");
    expect((await sender.ended()).status).toBe("completed");
    await receiver.ended();
  };
  return { ...scene, sendAgain };
}

test("files that were deleted from the half-arrived folder come again", async () => {
  const { sender, receiver, sendAgain } = await interrupted();
  receiver.disk.delete("/inbox/trip");
  await sendAgain();
  expect(hashesIn(receiver)).toEqual(hashesIn(sender, "/home"));
});

test("a send that the receiver cancelled meanwhile is offered anew", async () => {
  const { sender, receiver, clock, sendAgain } = await interrupted();
  await clock.run(receiver.api.transfers.cancel(receiver.transfers[0].id));
  await sendAgain();
  expect(hashesIn(receiver, "/inbox/trip (1)")).toEqual(hashesIn(sender, "/home/trip"));
});

test("a second send to a device that is away fails as fast as the first", async () => {
  const { sender, receiver } = await twoDevices();
  receiver.station.isUp = false;
  for (const _ of [1, 2]) {
    await sender.send(receiver, { text: "hello" });
    expect((await sender.ended(4000)).errorCode).toBe("unreachable");
  }
});

test("a Cancel that crosses a failure stands on both sides", async () => {
  const { sender, receiver, clock } = await twoDevices();
  sender.disk.put("/a", bytesOf(MIB));
  const { id } = await sender.send(receiver, "/a");
  receiver.disk.onOperation = (name) => {
    if (name !== "write") return;
    void sender.api.transfers.cancel(id);
    throw new Failure("no-space");
  };
  expect((await sender.ended()).status).toBe("cancelled");
  await clock.advance(100);
  expect(receiver.transfers).toMatchObject([{ status: "cancelled", canRetry: false }]);
});

test("an unpairing by another process ends the transfer at its next connection", async () => {
  const { sender, receiver, clock, network } = await twoDevices();
  sender.disk.put("/a", bytesOf(20 * MIB));
  await sender.send(receiver, "/a");
  await clock.until(() => receiver.transfers[0]?.sentBytes > 0);
  receiver.storage.connection.exec("update devices set trusted = 0");
  network.resetConnections();
  expect((await sender.ended()).status).toBe("cancelled");
  expect((await receiver.api.devices.nearby()).devices[0].trusted).toBe(false);
});

test("a send killed while its list was stored is given up", async () => {
  const { sender, receiver, clock } = await twoDevices();
  for (let at = 0; at < 1500; at++) sender.disk.put(`/many/${at}`, "");
  const draft = await clock.run(sender.api.drafts.create([{ uri: "/many", name: "many" }]));
  void sender.api.transfers.send(draft.id, receiver.id);
  await clock.until(() => sender.transfers.length > 0);
  sender.kill();
  await sender.boot();
  expect((await sender.ended()).status).toBe("cancelled");
  expect(receiver.transfers).toEqual([]);
});

test("a file that was linked into place but still staged is not placed twice", async () => {
  const { sender, receiver, clock } = await twoDevices();
  receiver.disk.onOperation = (name, path) => {
    if (name !== "move") return;
    receiver.disk.put(path, "hello");
    receiver.disk.onOperation = undefined;
    receiver.kill();
  };
  await sender.send(receiver, { text: "hello" });
  await clock.until(() => !receiver.life.isAlive);
  await receiver.boot();
  await receiver.ended();
  expect(Object.keys(hashesIn(receiver))).toEqual(["Text.txt"]);
});
