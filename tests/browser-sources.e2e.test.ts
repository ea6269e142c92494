import { appendFileSync, rmSync, truncateSync } from "node:fs";
import { join } from "node:path";
import { describe, expect } from "vitest";
import { hasBrowser, LabBrowser } from "./support/browser.ts";
import { hashTree, MIB, makeTree } from "./support/files.ts";
import { test } from "./support/test.ts";
import { tapLink } from "./support/wiretap.ts";

describe.each(["Chromium", "Firefox"])("%s", (name) => {
  test.skipIf(!hasBrowser(name))(
    "files that change after they are picked fail, and the others arrive",
    async ({ lab }) => {
      const kept = { "a-first.bin": 40 * MIB, "empty.bin": 0, "last.bin": 900 };
      const sizes = { ...kept, "large.bin": 5 * MIB, "small.bin": 9, "cut.bin": 9, "gone.bin": 9 };
      const source = await makeTree(lab.folder(), sizes);
      const hashes = await hashTree(source);
      const host = lab.device("Kitchen laptop");
      const sharing = host.run(["share", "--out", host.inbox]);
      const tap = await tapLink(lab, (await sharing.next({ event: "link" })).url);
      const guest = await (await LabBrowser.start(lab, name)).join(tap.link);

      const held = tap.holdAfter(MIB, "up");
      await guest.sendFiles(Object.keys(sizes).map((file) => join(source, file)));
      await held;
      appendFileSync(join(source, "large.bin"), "More");
      appendFileSync(join(source, "small.bin"), "More");
      truncateSync(join(source, "cut.bin"), 1);
      rmSync(join(source, "gone.bin"));
      tap.cut();
      tap.restore();

      await sharing.next({ event: "status", status: "failed" });
      const arrived = Object.entries(await hashTree(host.inbox));
      expect(arrived.filter(([, hash]) => hash !== "folder").sort()).toEqual(
        Object.keys(kept).map((file) => [file, hashes[file]]),
      );
    },
  );
});
