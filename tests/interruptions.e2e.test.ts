import { open, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect } from "vitest";
import { GIB, hashTree, MIB, makeTree } from "./support/files.ts";
import { canMakeNetworks } from "./support/machine.ts";
import { expectOnly, expectSameAsParent, makeVideo, onLan, status } from "./support/outcomes.ts";
import { test } from "./support/test.ts";
import { until } from "./support/until.ts";

const SIZE = 160 * MIB;

/** A send that has got a third of the way. */
async function midway(lab, receiveArgs = ["--yes", "--once"]) {
  const [lan, video] = await Promise.all([onLan(lab), makeVideo(lab, SIZE)]);
  const receiving = await lan.receiver.receive(receiveArgs);
  const sending = lan.sender.send(receiving.address, [video]);
  await receiving.reached(SIZE / 3);
  return { ...lan, video, receiving, sending };
}

/** Headers add 5% on a shaped link. Starting again from nothing would add a third. */
const expectResumed = (from) => expect(from.bytes().sent).toBeLessThan(SIZE * 1.25);

describe.skipIf(!canMakeNetworks).concurrent("an interrupted send", () => {
  test.for([
    ["SIGKILL", null],
    ["SIGINT", 130],
  ])("resumes when the sender is run again after %s", async ([signal, code], { lab }) => {
    const { from, sender, receiver, video, receiving, sending } = await midway(lab);

    expect(await sending.kill(signal)).toBe(code);
    await sender.send(receiver.name, [video]).succeeded();

    await receiving.succeeded();
    await expectOnly(receiver, video);
    expectResumed(from);
    expect(await sender.history()).toMatchObject([{ status: "completed" }, { itemCount: 1 }]);
  });

  test("resumes without a question when a killed receiver comes back on another port", async ({
    lab,
  }) => {
    const { from, receiver, video, receiving, sending } = await midway(lab);

    await receiving.kill();
    await sending.next(status("resuming"));
    const again = await receiver.receive(["--once", "--port", "50000"], { input: "" });

    await Promise.all([sending.succeeded(), again.succeeded()]);
    await expectOnly(receiver, video);
    expectResumed(from);
  });

  test("follows the receiver to a new address, and gives nothing to its successor", async ({
    lab,
  }) => {
    const { network, from, to, receiver, video, receiving, sending } = await midway(lab);
    const oldAddress = to.address;
    const successorHost = network.addHost();

    to.cut();
    successorHost.changeAddress(oldAddress);
    from.ip("neighbour flush all");
    const successor = lab.device(receiver.name, { host: successorHost });
    const listening = await successor.receive(["--yes"], { input: "y\ny\n" });
    await sending.next(status("resuming"));
    await until(() => successorHost.connectionsAccepted() > 0, "a call at the old address");
    to.changeAddress();

    await Promise.all([sending.succeeded(), receiving.succeeded()]);
    await expectOnly(receiver, video);
    expect(listening.events.map(({ event }) => event)).toEqual(["listening"]);
  });

  test("shows as interrupted, and can be given up, which frees what had arrived", async ({
    lab,
  }) => {
    const { receiver, receiving, sending } = await midway(lab);
    const { transferId } = await receiving.next(status("active"));
    await Promise.all([sending.kill(), receiving.kill()]);

    const listed = await receiver.run(["history"], { json: false }).succeeded();
    await receiver.run(["cancel", transferId.slice(0, 8)]).succeeded();

    expect(listed.stdout).toMatch(/Interrupted +"video.mp4"/);
    expect((await receiver.history())[0].status).toBe("cancelled");
    expect(await hashTree(receiver.inbox)).toEqual({});
  });

  test("sends a file afresh if it changed while the sender was dead", async ({ lab }) => {
    const { from, sender, receiver, video, receiving, sending } = await midway(lab);

    await sending.kill();
    await writeFile(video, "changed", { flag: "r+" });
    from.shape(null);
    await sender.send(receiving.address, [video]).succeeded();

    await receiving.succeeded();
    await expectOnly(receiver, video);
  });

  test("of a folder leaves no duplicates when both sides are killed", async ({ lab }) => {
    const { sender, receiver } = await onLan(lab);
    const photos = Object.fromEntries(Array.from({ length: 100 }, (_, n) => [`${n}.jpg`, MIB]));
    const folder = await makeTree(join(lab.folder(), "Holiday"), photos);
    const receiving = await receiver.receive(["--yes"]);
    const sending = sender.send(receiving.address, [folder]);
    await receiving.reached(40 * MIB);

    await Promise.all([sending.kill(), receiving.kill()]);
    const again = await receiver.receive(["--yes", "--once"]);
    await sender.send(again.address, [folder]).succeeded();

    await again.succeeded();
    await expectSameAsParent(receiver, folder);
  });

  test("fails only the item whose source was deleted, and says which", async ({ lab }) => {
    const { sender, receiver } = await onLan(lab);
    const folder = await makeTree(lab.folder(), { "a.mp4": SIZE / 2, "b.txt": "b", "c.txt": "c" });
    const receiving = await receiver.receive(["--once"]);
    const paths = ["a.mp4", "b.txt", "c.txt"].map((name) => join(folder, name));
    const sending = sender.send(receiving.address, paths);
    await receiving.next({ event: "offer" });

    await rm(paths[1]);
    receiving.answer("y");

    expect([await sending.exited, await receiving.exited]).toEqual([1, 1]);
    expect(sending.all({ event: "item-failed" })).toMatchObject([
      { path: "b.txt", error: "source-missing" },
    ]);
    const arrived = await hashTree(receiver.inbox);
    expect(arrived).toMatchObject(await hashTree(folder));
    expect(Object.keys(arrived)).not.toContain("b.txt");
  });

  test.skipIf(!process.env.DFS_SLOW_TESTS)(
    "resumes past 4 GiB (set DFS_SLOW_TESTS=1)",
    { timeout: 1_200_000 },
    async ({ lab }) => {
      const { from, sender, receiver } = await onLan(lab, 4000);
      const size = 5 * GIB;
      const video = await makeVideo(lab, MIB);
      const file = await open(video, "r+");
      for (let at = 256 * MIB; at <= size; at += 256 * MIB) await file.write(`mark ${at}`, at - 20);
      await file.close();
      const receiving = await receiver.receive(["--yes"]);
      const sending = sender.send(receiving.address, [video]);
      await receiving.reached(4.2 * GIB, 900_000);

      await Promise.all([sending.kill(), receiving.kill()]);
      const again = await receiver.receive(["--yes", "--once"]);
      const resending = sender.send(again.address, [video]);
      const peaks = [again.watchMemory(), resending.watchMemory()];

      await Promise.all([resending.succeeded(), again.succeeded()]);
      await expectOnly(receiver, video);
      expect(from.bytes().sent).toBeLessThan(size * 1.1);
      expect(Math.max(...peaks.map((peak) => peak()))).toBeLessThan(200e6);
    },
  );
});
