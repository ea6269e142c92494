import { readdir, rm, stat, symlink, utimes } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect } from "vitest";
import { GIB, hashFile, hashTree, KIB, MIB, makeFile, makeTree } from "./support/files.ts";
import { canMakeDisks, exec } from "./support/machine.ts";
import {
  expectOnly,
  expectSameAsParent,
  makeVideo,
  onLoopback,
  status,
} from "./support/outcomes.ts";
import { test } from "./support/test.ts";

async function listening(lab, options) {
  const { sender, receiver } = await onLoopback(lab, options);
  const receiving = await receiver.receive(["--yes"]);
  const send = async (args, runOptions) => {
    const sending = await sender.send(receiving.address, args, runOptions).succeeded();
    await receiving.next(status("completed"));
    return sending;
  };
  return { sender, receiver, receiving, send };
}

describe.concurrent("files on a real disk", () => {
  test("awkward names, edge sizes and an old date arrive as they are", async ({ lab }) => {
    const { receiver, send } = await listening(lab);
    const names = [
      "a:b?.txt",
      "<x>.txt",
      "ñ🙂.png",
      "CON",
      "aux.txt",
      "d./x",
      "A.txt",
      "a.txt",
      "é",
      "e\u0301",
      "-rf",
      " x ",
    ];
    const sizes = [0, 1, MIB - 1, MIB, MIB + 1];
    const folder = await makeTree(join(lab.folder(), "Mixed"), {
      ...Object.fromEntries(names.map((name) => [name, name])),
      ...Object.fromEntries(sizes.map((size) => [`${size}.bin`, size])),
      [`${"長".repeat(83)}.txt`]: "253 bytes of name",
    });
    const date = new Date("2001-02-03T04:05:06Z");
    await utimes(join(folder, "CON"), date, date);

    await send([folder]);

    await expectSameAsParent(receiver, folder);
    expect((await stat(join(receiver.inbox, "Mixed/CON"))).mtime).toEqual(date);
  });

  test("clashing names get a number, and the receiver is told", async ({ lab }) => {
    const { receiver, receiving, send } = await listening(lab);
    const clips = await Promise.all(
      [1, 2, 3].map(() => makeFile(join(lab.folder(), "clip.mp4"), 5000)),
    );
    const folder = await makeTree(join(lab.folder(), "Trip"), { "a/b.txt": "b" });

    await send([...clips, folder]);
    await send([folder]);

    const tree = await hashTree(receiver.inbox);
    expect([tree["clip.mp4"], tree["clip (1).mp4"], tree["clip (2).mp4"]]).toEqual(
      await Promise.all(clips.map(hashFile)),
    );
    expect(await hashTree(join(receiver.inbox, "Trip (1)"))).toEqual(await hashTree(folder));
    await receiving.next({ event: "renamed", from: "clip.mp4", to: "clip (2).mp4" });
    await receiving.next({ event: "renamed", from: "Trip", to: "Trip (1)" });
  });

  test("links and pipes inside a folder are left out and named; a picked link is followed", async ({
    lab,
  }) => {
    const { receiver, send } = await listening(lab);
    const root = await makeTree(lab.folder(), { "Trip/a.txt": "a", "secret.txt": "secret" });
    await symlink("../secret.txt", join(root, "Trip/link"));
    exec(["mkfifo", join(root, "Trip/pipe")]);
    await symlink("Trip", join(root, "Latest"));

    const sending = await send([join(root, "Latest")]);

    expect(Object.keys(await hashTree(receiver.inbox)).sort()).toEqual(["Latest", "Latest/a.txt"]);
    expect(
      sending
        .all({ event: "skipped" })
        .map(({ path }) => path)
        .sort(),
    ).toEqual(["Latest/link", "Latest/pipe"]);
  });

  test("a dot, a trailing slash and a lone empty folder are folders like any other", async ({
    lab,
  }) => {
    const { receiver, send } = await listening(lab);
    const root = await makeTree(lab.folder(), {
      "Here/a.txt": "a",
      "My trip/b.txt": "b",
      Empty: null,
    });

    await send([".", "../My trip/"], { cwd: join(root, "Here") });
    await send([join(root, "Empty")]);

    expect(await hashTree(receiver.inbox)).toEqual(await hashTree(root));
  });

  test.skipIf(!process.env.DFS_SLOW_TESTS)(
    "15,000 small files arrive (set DFS_SLOW_TESTS=1)",
    async ({ lab }) => {
      const files = Object.fromEntries(Array.from({ length: 15_000 }, (_, n) => [`${n}.dat`, KIB]));
      const fastFolder = () => (canMakeDisks ? lab.disk(256 * MIB).path : lab.folder());
      const { receiver, send } = await listening(lab, { inbox: fastFolder() });
      const folder = await makeTree(join(fastFolder(), "Many"), files);

      await send([folder]);

      await expectSameAsParent(receiver, folder);
    },
  );

  test.skipIf(process.platform !== "linux")(
    "a 20 GiB source is offered without being read",
    async ({ lab }) => {
      const { sender, receiver } = await onLoopback(lab);
      const video = await makeVideo(lab, 0);
      exec(["truncate", "-s", String(20 * GIB), video]);
      const receiving = await receiver.receive();
      const sending = sender.send(receiving.address, [video]);

      // A disk with less room than that refuses it unasked.
      await receiving.next({ event: "status", totalBytes: 20 * GIB });

      expect(Number(/rchar: (\d+)/.exec(sending.procFile("io"))?.[1] ?? 0)).toBeLessThan(100 * MIB);
    },
  );
});

describe.skipIf(!canMakeDisks).concurrent("a disk without room", () => {
  test("takes the first of two 4 MiB offers with 6 MiB free", async ({ lab }) => {
    const { sender, receiver, receiving, send } = await listening(lab, {
      inbox: lab.disk(6 * MIB).path,
    });
    const [first, second] = await Promise.all([makeVideo(lab, 4 * MIB), makeVideo(lab, 4 * MIB)]);

    await send([first]);
    const refused = sender.send(receiving.address, [second]);

    expect(await refused.exited).toBe(3);
    expect(refused.stderr).toContain("Not enough storage");
    await receiving.printed(/Not enough storage/);
    await expectOnly(receiver, first);
  });

  test("that fills midway completes nothing, and a retry works once there is room", async ({
    lab,
  }) => {
    const inbox = lab.disk(64 * MIB).path;
    const { sender, receiver } = await onLoopback(lab, { inbox });
    const video = await makeVideo(lab, 40 * MIB);
    const receiving = await receiver.receive();
    const sending = sender.send(receiving.address, [video]);
    await receiving.next({ event: "offer" });

    // Frozen, the sender cannot finish before the disk is filled.
    process.kill(sending.pid, "SIGSTOP");
    receiving.answer("y");
    await receiving.next(status("active"));
    const filler = await makeFile(join(inbox, "filler"), 44 * MIB);
    process.kill(sending.pid, "SIGCONT");

    expect(await sending.exited).toBe(1);
    expect(sending.stderr).toContain("Not enough storage");
    await receiving.next({ ...status("failed"), error: "no-space" });
    expect(await readdir(inbox)).not.toContain("video.mp4");

    await rm(filler);
    receiving.answer("y");
    await sender.send(receiving.address, [video]).succeeded();
    await receiving.kill("SIGINT");
    await expectOnly(receiver, video);
  });
});

describe.concurrent("--strip", () => {
  test("leaves out a photo that it cannot clean, and exits with 1, unless told to keep it", async ({
    lab,
  }) => {
    const { sender, receiver, receiving, send } = await listening(lab);
    const folder = await makeTree(join(lab.folder(), "Trip"), {
      "cut.jpg": "\xff\xd8 half a photo",
      "notes.txt": "a",
    });

    const sending = sender.send(receiving.address, [folder, "--strip"]);

    expect(await sending.exited).toBe(1);
    expect(sending.all({ event: "uncleaned" })).toMatchObject([{ path: "Trip/cut.jpg" }]);
    expect(await readdir(join(receiver.inbox, "Trip"))).toEqual(["notes.txt"]);

    await send([folder, "--strip", "--keep-uncleaned"]);
    expect(await hashTree(join(receiver.inbox, "Trip (1)"))).toEqual(await hashTree(folder));
  });
});
