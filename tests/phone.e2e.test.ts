import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect } from "vitest";
import { PHONE_RIG } from "./support/device.ts";
import { hashTree, MIB, makeTree } from "./support/files.ts";
import { canMakeNetworks } from "./support/machine.ts";
import { expectOnly, expectSameAsParent, makeVideo, status } from "./support/outcomes.ts";
import { test } from "./support/test.ts";

const SIZE = 96 * MIB;
const NAMES = { android: "Blue phone", ios: "Red phone", computer: "Kitchen laptop" };

const deviceOf = (lab, kind, host) =>
  lab.device(NAMES[kind], {
    host,
    ...(kind !== "computer" && { program: PHONE_RIG, env: { DFS_RIG_OS: kind } }),
  });

/** A send on a slow LAN that has got a third of the way. */
async function midway(lab, senderKind, receiverKind) {
  const network = lab.network();
  const hosts = [network.addHost(), network.addHost()];
  const sender = deviceOf(lab, senderKind, hosts[0]);
  const receiver = deviceOf(lab, receiverKind, hosts[1]);
  const [video] = await Promise.all([makeVideo(lab, SIZE), sender.trust(receiver)]);
  hosts[0].shape(150);
  const receiving = await receiver.receive(["--yes", "--once"]);
  const sending = sender.send(receiving.address, [video]);
  await receiving.reached(SIZE / 3);
  return {
    sender,
    receiver,
    sending,
    receiving,
    video,
    phoneHost: hosts[senderKind === "computer" ? 1 : 0],
    async expectResumed() {
      await expectOnly(receiver, video);
      // Headers add 5%. Starting again would add a third.
      expect(hosts[0].bytes().sent).toBeLessThan(SIZE * 1.25);
    },
  };
}

describe.concurrent("the phone rig", () => {
  test.for([
    ["android", "computer"],
    ["computer", "android"],
    ["ios", "android"],
    ["computer", "ios"],
  ])("%s finds %s by name, verifies it, and sends a folder and text", async (kinds, { lab }) => {
    const [sender, receiver] = kinds.map((kind) => deviceOf(lab, kind));
    const parent = await makeTree(lab.folder(), {
      "Trip/day 1/beach [1] #2 100%.jpg": 3 * MIB + 1,
      "Trip/day 1/deep/er/ñ🙂.txt": "hello",
      "Trip/empty.bin": 0,
      "Trip/nothing here": null,
    });
    const receiving = await receiver.receive(["--yes"]);
    const sending = sender.send(receiver.name, [join(parent, "Trip")], {});

    const codes = await Promise.all([sending, receiving].map((run) => run.next({ event: "code" })));
    expect(codes[0].code).toBe(codes[1].code);
    for (const run of [sending, receiving]) run.answer("y");
    await sending.succeeded();
    await expectSameAsParent(receiver, join(parent, "Trip"));

    await sender.send(receiving.address, ["--text", "Olá 🙂"]).succeeded();
    const [note] = (await readdir(receiver.inbox)).filter((name) => name.endsWith(".txt"));
    expect(await readFile(join(receiver.inbox, note), "utf8")).toBe("Olá 🙂");
    const kept = Object.entries(await hashTree(receiver.data));
    expect(kept.filter(([path]) => /staging\/.*\//.test(path))).toEqual([]);
  });

  describe.skipIf(!canMakeNetworks)("resumes", () => {
    test.for([
      ["android", "computer"],
      ["computer", "android"],
      ["computer", "ios"],
    ])("from %s to %s after the phone's Wi-Fi was off", async (kinds, { lab }) => {
      const { phoneHost, sending, receiving, expectResumed } = await midway(lab, ...kinds);

      phoneHost.cut();
      await Promise.all([sending, receiving].map((run) => run.next(status("resuming"))));
      phoneHost.changeAddress();

      await Promise.all([sending.succeeded(), receiving.succeeded()]);
      await expectResumed();
    });

    test("after the sending phone's app was killed", async ({ lab }) => {
      const send = await midway(lab, "ios", "computer");

      await send.sending.kill();
      await send.sender.send(send.receiver.name, [send.video]).succeeded();

      await send.expectResumed();
    });

    test("after the receiving phone's app was killed", async ({ lab }) => {
      const send = await midway(lab, "computer", "android");

      await send.receiving.kill();
      const again = await send.receiver.receive(["--once"], { input: "" });

      await Promise.all([send.sending.succeeded(), again.succeeded()]);
      await send.expectResumed();
    });
  });
});
