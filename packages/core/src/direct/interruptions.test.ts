import { expect, test } from "vitest";
import { Failure } from "../failure";
import { bytesOf, hashesIn, MIB, sha256, twoDevices } from "../testing/scene";

const VIDEO = bytesOf(20 * MIB);
const WHOLE = { "video.mp4": sha256(VIDEO) };

async function halfway() {
  const scene = await twoDevices();
  scene.sender.disk.put("/video.mp4", VIDEO);
  await scene.sender.send(scene.receiver, "/video.mp4");
  await scene.clock.until(() => scene.receiver.transfers[0]?.sentBytes >= 10 * MIB);
  const act = (who, action) =>
    scene.clock.run(scene[who].api.transfers[action](scene[who].transfers[0].id));
  const statuses = () => [scene.sender, scene.receiver].map((end) => end.transfers[0].status);
  const bothEnd = async (outcome, limitMs) => {
    for (const end of [scene.sender, scene.receiver]) {
      expect(await end.ended(limitMs)).toMatchObject(outcome);
    }
  };
  return { ...scene, act, statuses, bothEnd };
}

test.each([
  ["sender", "receiver"],
  ["receiver", "sender"],
])("the %s pauses for longer than the retry window, and the %s resumes", async (first, second) => {
  const { clock, network, receiver, act, statuses, bothEnd } = await halfway();
  await act(first, "pause");
  await clock.advance(1000);
  const carried = network.bytesCarried;
  await clock.advance(3000);
  expect(network.bytesCarried - carried).toBeLessThan(1000);
  receiver.station.isUp = false;
  await clock.advance(600_000);
  receiver.station.isUp = true;
  expect(statuses()).toEqual(["paused", "paused"]);
  await act(second, "resume");
  await bothEnd({ status: "completed" });
  expect(hashesIn(receiver)).toEqual(WHOLE);
});

test.each(["sender", "receiver"])("the %s cancels while the link is down", async (who) => {
  const { clock, receiver, act, bothEnd } = await halfway();
  receiver.station.isUp = false;
  await clock.advance(8000);
  await act(who, "cancel");
  receiver.station.isUp = true;
  await bothEnd({ status: "cancelled" });
  expect(receiver.disk.below("/inbox")).toEqual([]);
});

test.each(["sender", "receiver"])("a killed %s goes on where it was", async (who) => {
  const scene = await halfway();
  scene[who].kill();
  await scene.clock.advance(3000);
  await scene[who].boot();
  await scene.bothEnd({ status: "completed" });
  expect(hashesIn(scene.receiver)).toEqual(WHOLE);
  expect(scene.network.bytesCarried).toBeLessThan(VIDEO.length + 4 * MIB);
});

test("data flows within a second of the link's return", async () => {
  const { clock, receiver, statuses } = await halfway();
  receiver.station.isUp = false;
  await clock.advance(40_000);
  receiver.station.isUp = true;
  receiver.station.changed.emit();
  await clock.until(() => statuses()[0] === "active", 1000);
  expect(statuses()).toEqual(["active", "active"]);
});

test("a changed address resumes, and another key at the old one gets nothing", async () => {
  const { world, network, receiver, bothEnd } = await halfway();
  const squatter = world.addDevice(receiver.name);
  squatter.station.host = receiver.station.host;
  network.readdress(receiver.station);
  await squatter.boot();
  await bothEnd({ status: "completed" });
  expect(hashesIn(receiver)).toEqual(WHOLE);
  expect(squatter.transfers).toEqual([]);
});

test.each(["sender", "receiver"])(
  "past the retry window, the %s's Retry finishes it",
  async (who) => {
    const scene = await twoDevices();
    const { sender, receiver, clock } = scene;
    for (let at = 0; at < 100; at++) sender.disk.put(`/home/f/${at}`, bytesOf(200_000, at));
    await sender.send(receiver, "/home/f");
    await clock.until(() => receiver.transfers[0]?.doneCount >= 50);
    receiver.station.isUp = false;
    for (const end of [sender, receiver]) {
      expect(await end.ended(330_000)).toMatchObject({
        errorCode: "connection-lost",
        canRetry: true,
      });
    }
    receiver.station.isUp = true;
    await clock.run(scene[who].api.transfers.retry(scene[who].transfers[0].id));
    await clock.until(() => sender.transfers[0].status === "completed");
    await receiver.ended();
    expect(hashesIn(receiver)).toEqual(hashesIn(sender, "/home"));
  },
);

test("sending the same again resumes, and sending a changed file replaces", async () => {
  const { sender, receiver, clock, network } = await halfway();
  sender.kill();
  await sender.boot({ listen: false, adopt: [] });
  await sender.send(receiver, "/video.mp4");
  await clock.until(() => receiver.transfers[0].sentBytes >= 15 * MIB);
  expect(network.bytesCarried).toBeLessThan(20 * MIB);
  expect(sender.transfers).toHaveLength(1);

  sender.kill();
  sender.disk.put("/video.mp4", "edited");
  await sender.boot({ listen: false, adopt: [] });
  await sender.send(receiver, "/video.mp4");
  await receiver.ended();
  await sender.ended();
  expect(hashesIn(receiver)).toEqual({ "video.mp4": sha256("edited") });
  expect(receiver.transfers.map(({ errorCode }) => errorCode)).toEqual([null, "replaced"]);
});

test("a lost last acknowledgement duplicates nothing, even after Clear History", async () => {
  const { sender, receiver, clock } = await halfway();
  await clock.until(() => receiver.transfers[0].status === "completed");
  sender.kill();
  await receiver.ended();
  await clock.run(receiver.api.transfers.clearHistory());
  expect(await receiver.api.transfers.history()).toEqual([]);
  await sender.boot();
  expect(await sender.ended()).toMatchObject({ status: "completed", doneCount: 1 });
  expect(hashesIn(receiver)).toEqual(WHOLE);
});

test.each(["write", "close", "move"])("a failed last %s is no completion", async (failing) => {
  const { receiver, clock, act, bothEnd } = await halfway();
  await clock.until(() => receiver.transfers[0].sentBytes >= 19 * MIB);
  receiver.disk.onOperation = (name) => {
    if (name === failing) throw new Failure("write-failed");
  };
  await bothEnd({ status: "failed", errorCode: "write-failed" });
  expect(receiver.disk.node("/inbox/video.mp4")).toBeUndefined();
  receiver.disk.onOperation = undefined;
  await act("sender", "retry");
  await clock.until(() => receiver.transfers[0].status === "completed");
  expect(hashesIn(receiver)).toEqual(WHOLE);
});

test("a disk that fills is named on both sides, and Retry works once there is room", async () => {
  const { receiver, clock, act, bothEnd, network } = await halfway();
  receiver.disk.capacity = 15 * MIB;
  await bothEnd({ status: "failed", errorCode: "no-space", canRetry: true });
  receiver.disk.capacity = 30 * MIB;
  await act("sender", "retry");
  await clock.until(() => receiver.transfers[0].status === "completed");
  expect(hashesIn(receiver)).toEqual(WHOLE);
  expect(network.bytesCarried).toBeLessThan(26 * MIB);
});

test("of two 4 MiB offers to 6 MiB of room, one is declined and can be retried", async () => {
  const { sender, receiver, clock } = await twoDevices();
  receiver.disk.capacity = 6 * MIB;
  for (const name of ["/a", "/b"]) {
    sender.disk.put(name, bytesOf(4 * MIB, name));
    await sender.send(receiver, name);
  }
  await clock.advance(2000);
  for (const end of [sender, receiver]) {
    const outcomes = end.transfers.map(({ status, errorCode }) => `${status} ${errorCode}`);
    expect(outcomes.sort()).toEqual(["completed null", "declined no-space"]);
  }
  receiver.disk.capacity = 9 * MIB;
  await clock.run(sender.api.transfers.retry(sender.transfers.find((one) => one.canRetry).id));
  await clock.advance(2000);
  expect(hashesIn(receiver)).toEqual(hashesIn(sender, ""));
});

test("a source that changes is sent afresh, and one that vanishes fails alone", async () => {
  const { sender, receiver, clock } = await twoDevices();
  for (const name of ["a", "b", "c", "d"]) sender.disk.put(`/f/${name}`, bytesOf(12 * MIB, name));
  const { id } = await sender.send(receiver, "/f");
  await clock.until(() => receiver.transfers[0]?.sentBytes > 0);
  sender.disk.put("/f/a", bytesOf(5 * MIB));
  sender.disk.delete("/f/d");
  expect(await sender.ended()).toMatchObject({ status: "failed", doneCount: 3, failedCount: 1 });
  expect((await sender.api.transfers.items(id))[3].errorCode).toBe("source-missing");
  expect(hashesIn(receiver, "/inbox/f")).toEqual(hashesIn(sender, "/f"));
});

test.each([
  [1, "completed", null],
  [2, "failed", "hash-mismatch"],
])("after %i wrong hashes the transfer is %s", async (wrong, status, errorCode) => {
  const { sender, receiver } = await twoDevices();
  const { crypto } = receiver.engine.context;
  const { createHasher } = crypto;
  let passes = 0;
  crypto.createHasher = (size) => {
    const hasher = createHasher(size);
    if (++passes <= wrong) hasher.update(Uint8Array.of(1));
    return hasher;
  };
  const { id } = await sender.send(receiver, { text: "hello" });
  expect((await sender.ended()).status).toBe(status);
  expect(passes).toBe(2);
  expect(await sender.api.transfers.items(id)).toMatchObject([{ errorCode }]);
  expect(Object.keys(hashesIn(receiver))).toHaveLength(2 - wrong);
});

test("copies are gone after a completed, a cancelled and a killed send", async () => {
  const { sender, receiver, clock } = await twoDevices();
  const pick = (name) => {
    sender.disk.put(`/cache/${name}`, bytesOf(8 * MIB));
    return { uri: `/cache/${name}`, name, temporary: true };
  };
  await sender.send(receiver, pick("completed"));
  await sender.ended();
  const { id } = await sender.send(receiver, pick("cancelled"));
  await clock.advance(60);
  await clock.run(sender.api.transfers.cancel(id));
  await sender.send(receiver, pick("killed"));
  await clock.run(sender.api.drafts.inspect(pick("never sent")));
  await clock.advance(60);
  for (const end of [sender, receiver]) end.kill();
  for (const end of [sender, receiver]) await end.boot();
  await sender.ended();
  await receiver.ended();
  expect(hashesIn(sender, "/cache")).toEqual({});
  expect(Object.keys(hashesIn(receiver))).toEqual(["completed", "killed"]);
});

test("a second process on the same data leaves a running transfer alone", async () => {
  const { receiver, clock, sender } = await halfway();
  const { engine, life } = receiver;
  await receiver.boot();
  await expect(receiver.api.transfers.cancel(receiver.transfers[0].id)).rejects.toThrow("busy");
  expect((await sender.ended()).status).toBe("completed");
  await clock.run(engine.stop());
  expect(life.leftovers).toEqual([]);
  expect(hashesIn(receiver)).toEqual(WHOLE);
});
