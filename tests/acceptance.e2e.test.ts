import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { describe, expect } from "vitest";
import { hashTree, makeFile, makeTree } from "./support/files.ts";
import { canMakeNetworks } from "./support/machine.ts";
import {
  expectOnly,
  expectSameAsParent,
  makeVideo,
  onLan,
  onLoopback,
  status,
} from "./support/outcomes.ts";
import { test } from "./support/test.ts";

describe.concurrent("acceptance checks between real processes", () => {
  test.skipIf(!canMakeNetworks)("2: each device finds the other within 5 s", async ({ lab }) => {
    const network = lab.network();
    const devices = ["Study desktop", "Kitchen laptop"].map((name) =>
      lab.device(name, { host: network.addHost() }),
    );
    await Promise.all(devices.map((device) => device.receive()));

    const seen = await Promise.all(devices.map((device) => device.devices(5)));

    expect(seen).toMatchObject([
      [{ name: "Kitchen laptop", online: true, trusted: false, address: `${devices[1].ip}:47800` }],
      [{ name: "Study desktop", online: true, trusted: false, address: `${devices[0].ip}:47800` }],
    ]);
  });

  test("3: a first send shows one code on both sides, arrives, and leaves trust", async ({
    lab,
  }) => {
    const [sender, receiver] = [lab.device("Study desktop"), lab.device("Kitchen laptop")];
    const photo = await makeFile(join(lab.folder(), "photo.jpg"), 3e6);
    const receiving = await receiver.receive(["--once"]);
    const sending = sender.send(receiver.name, [photo], {});

    const [here, there] = await Promise.all(
      [sending, receiving].map((run) => run.next({ event: "code" })),
    );
    expect(here.code).toMatch(/^\d{6}$/);
    expect(there.code).toBe(here.code);
    receiving.answer("y");
    sending.answer("y");
    expect(await receiving.next({ event: "offer" })).toMatchObject({
      title: "photo.jpg",
      itemCount: 1,
      totalBytes: 3e6,
    });
    receiving.answer("y");

    await Promise.all([sending.succeeded(), receiving.succeeded()]);
    await expectOnly(receiver, photo);
    expect(await receiver.devices()).toContainEqual(
      expect.objectContaining({ name: sender.name, trusted: true }),
    );
    expect(await sender.devices()).toContainEqual(
      expect.objectContaining({ name: receiver.name, trusted: true }),
    );
  });

  test.for([
    ["the receiver says the codes differ", "y\n", "n\n"],
    ["the sender says so", "n\n", "y\n"],
    ["nobody answers for the receiver, whatever --yes says", "y\n", ""],
  ])("4: nothing is written when %s", async ([, senderInput, receiverInput], { lab }) => {
    const [sender, receiver] = [lab.device("Study desktop"), lab.device("Kitchen laptop")];
    const photo = await makeFile(join(lab.folder(), "private-name.jpg"), 1000);
    const receiving = await receiver.receive(["--once", "--yes"], { input: receiverInput });
    const sending = sender.send(receiving.address, [photo], { input: senderInput });

    expect([await sending.exited, await receiving.exited]).toEqual([3, 3]);
    expect(sending.statuses.at(-1)).toBe("declined");
    expect(receiving.stdout + receiving.stderr).not.toContain("private-name");
    expect(await hashTree(receiver.inbox)).toEqual({});
    const known = [...(await sender.devices()), ...(await receiver.devices())];
    expect(known.filter((device) => device.trusted)).toEqual([]);
  });

  test.skipIf(!canMakeNetworks)(
    "5: 2 GB resumes after 20 s without Wi-Fi, with at most 5% extra",
    { timeout: 600_000 },
    async ({ lab }) => {
      const size = 2e9;
      const [{ from, sender, receiver }, video] = await Promise.all([
        onLan(lab, 2000),
        makeVideo(lab, size),
      ]);
      const receiving = await receiver.receive(["--once", "--yes"]);
      const sending = sender.send(receiver.name, [video]);
      const peaks = [sending.watchMemory(), receiving.watchMemory()];

      await sending.reached(size * 0.3);
      from.cut();
      await Promise.all([sending.next(status("resuming")), sleep(20_000)]);
      from.shape(null);
      from.restore();

      await Promise.all([sending.succeeded(), receiving.succeeded()]);
      expect(sending.statuses.slice(-3)).toEqual(["resuming", "active", "completed"]);
      expect(from.bytes().sent).toBeLessThan(size * 1.05);
      expect(Math.max(...peaks.map((peak) => peak()))).toBeLessThan(200e6);
      await expectOnly(receiver, video);
    },
  );

  test("6: a folder keeps its relative paths", async ({ lab }) => {
    const { sender, receiver } = await onLoopback(lab);
    const folder = await makeTree(join(lab.folder(), "Holiday"), {
      "a.txt": "top",
      "one/b.jpg": 70_000,
      "one/two/c.jpg": 1_500_000,
      "one/two/three/d.pdf": 12,
      "one/empty": null,
    });
    const receiving = await receiver.receive(["--once", "--yes"]);

    await sender.send(receiving.address, [folder]).succeeded();

    await expectSameAsParent(receiver, folder);
    await receiving.succeeded();
  });

  test("11: text is shown to the receiver, and kept", async ({ lab }) => {
    const { sender, receiver } = await onLoopback(lab);
    const text = "Gate B7 at 18:40 🙂\nhttps://example.org/ticket?id=1";
    const receiving = await receiver.receive(["--once", "--yes"]);

    await sender.send(receiving.address, ["--text", "-"], { input: text }).succeeded();

    const shown = await receiving.next({ event: "text", text, from: sender.name });
    expect(await readFile(join(receiver.inbox, shown.savedAs), "utf8")).toBe(text);
  });

  test("12: a declined offer is shown to the sender, and recorded", async ({ lab }) => {
    const { sender, receiver } = await onLoopback(lab);
    const receiving = await receiver.receive(["--once"], { input: "n\n" });
    const sending = sender.send(receiving.address, [await makeVideo(lab, 1000)]);

    expect([await sending.exited, await receiving.exited]).toEqual([3, 3]);
    expect(sending.stderr).toContain("Declined");
    expect((await sender.history())[0]).toMatchObject({ direction: "out", status: "declined" });
    expect((await receiver.history())[0]).toMatchObject({ direction: "in", status: "declined" });
    expect(await hashTree(receiver.inbox)).toEqual({});
  });
});
