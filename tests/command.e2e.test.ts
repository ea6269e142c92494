import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect } from "vitest";
import { hashTree, MIB, makeFile } from "./support/files.ts";
import { makeVideo, onLoopback, status } from "./support/outcomes.ts";
import { test } from "./support/test.ts";

const HELLO = ["--text", "Hello"];

describe.concurrent("the command", () => {
  test.for([
    [["sned"], /unknown command.*send/s],
    [["send", "--text", "x"], /--to/],
    [["send", "--to", "Kitchen laptop"], /Nothing to send/],
    [["send", "missing.txt", "--to", "Kitchen laptop"], /no file or folder "missing.txt"/],
    [["send", "--text", "x", "--to", "127.0.0.1:99999"], /not a device address/],
    [["receive", "--port", "80x"], /port from 0 to 65535/],
    [["unpair", "Nobody"], /No trusted device/],
  ])("exits with 2 and names the cause for %j", async ([args, cause], { lab }) => {
    const run = lab.device("Study desktop").run(args);

    expect(await run.exited).toBe(2);
    expect(run.stderr).toMatch(cause);
    expect(run.events).toMatchObject([{ event: "error" }]);
  });

  test.for([
    ["not UTF-8", Buffer.from("Café", "latin1"), /not UTF-8/],
    ["too long", "x".repeat(5 * MIB), /too long/],
  ])("refuses piped text that is %s", async ([, input, cause], { lab }) => {
    const run = lab.device("Study desktop").send("Kitchen laptop", ["--text", "-"], { input });

    expect(await run.exited).not.toBe(0);
    expect(run.stderr).toMatch(cause);
  });

  test("exits with 4 when the receiver has quit", async ({ lab }) => {
    // Neither the usual port nor one that the system hands out, so no other test takes it over.
    const receiving = await lab.device("Kitchen laptop").receive(["--port", "27800"]);
    expect(await receiving.kill("SIGINT")).toBe(0);

    const sending = lab.device("Study desktop").send(receiving.address, HELLO);

    expect(await sending.exited).toBe(4);
    expect(sending.stderr).toContain("Devices must be on the same network");
  });

  test("uses answers that were piped ahead in order, and prints only JSON and no key", async ({
    lab,
  }) => {
    const [sender, receiver] = [lab.device("Study desktop"), lab.device("Kitchen laptop")];
    const receiving = await receiver.receive([], { input: " Yes \r\nN\r\ny" });
    const runs = [receiving];
    const send = (options) =>
      runs[runs.push(sender.send(receiving.address, HELLO, options)) - 1].exited;

    expect([await send({ input: "y\n" }), await send(), await send()]).toEqual([3, 0, 3]);

    await receiving.kill("SIGTERM");
    runs.push(...["devices", "history", "name"].map((command) => sender.run([command])));
    await Promise.all(runs.map((run) => run.exited));
    const keys = (await Promise.all([sender, receiver].map(keySpellings))).flat();
    for (const { stdout, stderr, events } of runs) {
      expect(stdout.trimEnd().split("\n")).toHaveLength(events.length);
      expect(keys.filter((key) => (stdout + stderr).includes(key))).toEqual([]);
    }
  });

  test("prints a peer's escapes and direction marks as harmless text", async ({ lab }) => {
    const nasty = "\x1b]0;x\x07\x9b2J\u202e\r";
    const { sender, receiver } = await onLoopback(lab);
    const file = await makeFile(join(lab.folder(), `a${nasty}.txt`), "a");
    const receiving = receiver.run(
      ["receive", "--once", "--yes", "--port", "0", "--out", receiver.inbox],
      { json: false },
    );
    const [address] = await receiving.printed(/127\.0\.0\.1:\d+/);

    const args = [file, file, "--text", `one${nasty}two`, "--name", `Desk${nasty}`];
    const sending = await sender.send(address, args).succeeded();

    await receiving.succeeded();
    const history = await receiver.run(["history"], { json: false }).succeeded();
    expect(receiving.stdout).toMatch(/^one.*\ntwo\n$/);
    for (const run of [sending, receiving, history]) {
      expect((run.stdout + run.stderr).replaceAll("\n", "")).not.toMatch(/[\p{Cc}\p{Bidi_C}]/u);
    }
  });

  test("pairs, sends with one tap, renames, and makes a stranger by unpairing", async ({ lab }) => {
    const [sender, receiver] = [lab.device("Study desktop"), lab.device("Kitchen laptop")];
    const receiving = await receiver.receive([], { input: "y\ny\n" });

    await sender.run(["pair", receiving.address], { input: "y\n" }).succeeded();
    await receiver.run(["one-tap", sender.name, "on"]).succeeded();
    await sender.run(["rename", receiver.name, "Küche"]).succeeded();
    await sender.send("kuche", HELLO).succeeded();
    expect(receiving.all({ event: "offer" })).toEqual([]);

    await receiver.run(["one-tap", sender.name, "off"]).succeeded();
    expect(await sender.send("Küche", HELLO).exited).toBe(3);

    await receiver.run(["unpair", sender.name]).succeeded();
    expect(await sender.send("Küche", HELLO, { input: "y\n" }).exited).toBe(3);
    expect(receiving.all({ event: "code" })).toHaveLength(2);
  });

  test("runs several times at once on one data folder, in both directions", async ({ lab }) => {
    const { sender: one, receiver: two } = await onLoopback(lab);
    const [atOne, atTwo] = await Promise.all([one.receive(["--yes"]), two.receive(["--yes"])]);
    const videos = await Promise.all([1, 2, 3].map((n) => makeVideo(lab, n * 10 * MIB)));

    const runs = videos.flatMap((video) => [
      one.send(atTwo.address, [video]),
      two.send(atOne.address, [video]),
      one.run(["history"]),
    ]);

    await Promise.all(runs.map((run) => run.succeeded()));
    for (const [device, receiving] of [
      [one, atOne],
      [two, atTwo],
    ]) {
      for (const _ of videos) await receiving.next(status("completed"));
      await receiving.kill("SIGINT");
      expect(new Set(Object.values(await hashTree(device.inbox))).size).toBe(3);
      expect((await device.history()).map((entry) => entry.status)).toEqual(
        Array(7).fill("completed"),
      );
    }
  });
});

/** The private key, as it is stored and in the other usual spellings. */
async function keySpellings({ data }) {
  const files = (await readdir(data, { recursive: true })).filter((file) =>
    /identity|\.key$/.test(file),
  );
  expect(files).toHaveLength(1);
  const stored = (await readFile(join(data, files[0]), "utf8")).trim();
  const key = Buffer.from(stored, /^[0-9a-f]+$/.test(stored) ? "hex" : "base64");
  expect(key).toHaveLength(32);
  return ["hex", "base64", "base64url"].map((encoding) => key.toString(encoding));
}
