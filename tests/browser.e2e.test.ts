import { readFileSync, truncateSync } from "node:fs";
import { join } from "node:path";
import { describe, expect } from "vitest";
import { hasBrowser, LabBrowser, lanLink } from "./support/browser.ts";
import { GIB, hashFile, hashTree, MIB, makeFile, makeTree } from "./support/files.ts";
import { storedBytes, unzip } from "./support/guest-checks.ts";
import { test } from "./support/test.ts";
import { until } from "./support/until.ts";
import { tapLink } from "./support/wiretap.ts";

/** `DFS_RELOAD_MIB=1024` runs the case at the size that users report. */
const RELOAD_BYTES = Number(process.env.DFS_RELOAD_MIB ?? 192) * MIB;

async function share(lab, paths = [], args = []) {
  const device = lab.device("Kitchen laptop");
  const run = device.run(["share", "--out", device.inbox, ...args, ...paths]);
  const { url } = await run.next({ event: "link" });
  return { device, run, url, completed: () => run.next({ event: "status", status: "completed" }) };
}

describe.each(["Chromium", "Firefox"])("%s", (name) => {
  test.skipIf(!hasBrowser(name))(
    "a reload halfway goes on from there, and leaves nothing readable",
    async ({ lab }) => {
      const path = await makeFile(join(lab.folder(), "private-film.mp4"), RELOAD_BYTES);
      const [{ url }, browser] = await Promise.all([
        share(lab, [path]),
        LabBrowser.start(lab, name),
      ]);
      const tap = await tapLink(lab, url);
      tap.holdAfter(RELOAD_BYTES * 0.6);
      const guest = await browser.join(tap.link);
      await guest.press("Save all");
      await until(async () => (await storedBytes(guest)).length >= RELOAD_BYTES / 2, "the spool");

      const { sample } = await storedBytes(guest);
      const start = readFileSync(path).subarray(0, 64);
      expect(sample.includes(start) || sample.includes("private-film")).toBe(false);

      const before = tap.bytes.down;
      tap.cut();
      tap.restore();
      await guest.page.reload();
      expect(await hashFile(await guest.downloaded("private-film.mp4"))).toBe(await hashFile(path));
      expect(tap.bytes.down - before).toBeLessThan(RELOAD_BYTES * 0.6);
      await until(async () => (await storedBytes(guest)).length === 0, "the spool to be cleared");
      expect(guest.errors).toEqual([]);
    },
  );
});

describe.skipIf(!hasBrowser("Chromium"))("the guest page", () => {
  const start = (lab, ...rest) =>
    Promise.all([share(lab, ...rest), LabBrowser.start(lab, "Chromium")]);

  test("1,000 nested files go up and come down in one action each", async ({ lab }) => {
    const files = Array.from({ length: 1000 }, (_, i) => [
      `trip/${i % 7}/${i % 13}/${i}.dat`,
      i * 5,
    ]);
    const source = await makeTree(lab.folder(), Object.fromEntries(files));
    const [host, browser] = await start(lab, [join(source, "trip")]);
    const guest = await browser.join(host.url);

    await guest.press("Save all");
    await guest.sees("choose Keep");
    const saved = unzip(lab, await guest.downloaded("trip.zip"));
    expect(await hashTree(saved)).toEqual(await hashTree(source));

    await guest.sendFolder(join(source, "trip"));
    await guest.sees("Sent");
    expect(await hashTree(host.device.inbox)).toEqual(await hashTree(source));
    expect(guest.errors).toEqual([]);
  });

  test("an upload and a download go on after the link drops", async ({ lab }) => {
    const size = 64 * MIB;
    const path = await makeFile(join(lab.folder(), "clip.mp4"), size);
    const [host, browser] = await start(lab, [path]);
    const tap = await tapLink(lab, host.url);
    const guest = await browser.join(tap.link);
    const dropHalfway = async (direction, begin) => {
      const held = tap.holdAfter(size / 2, direction);
      await begin();
      await held;
      tap.cut();
      await guest.sees("Reconnecting…");
      tap.restore();
    };

    await dropHalfway("down", () => guest.press("Save all"));
    expect(await hashFile(await guest.downloaded("clip.mp4"))).toBe(await hashFile(path));
    await dropHalfway("up", () => guest.sendFiles([path]));
    await guest.sees("Sent");
    expect(await hashFile(join(host.device.inbox, "clip.mp4"))).toBe(await hashFile(path));
    expect(Math.max(tap.bytes.up, tap.bytes.down)).toBeLessThan(size * 1.3);
  });

  test("text shows as text, Copy works, and a capture holds no content, name or key", async ({
    lab,
  }) => {
    const text = "See https://example.com/a?b=1 <b>bold</b> javascript:alert(1) ftp://example.com";
    const content = "The safe's combination is 4711. ".repeat(4000);
    const path = await makeFile(join(lab.folder(), "<img src=x>secret-plan.txt"), content);
    const [host, browser] = await start(lab, [path]);
    const tap = await tapLink(lab, host.url, { keeps: true });
    const guest = await browser.join(tap.link);

    await guest.sees("<img src=x>secret-plan.txt");
    await guest.press("Save all");
    expect(readFileSync(await guest.downloaded("_img src=x_secret-plan.txt"), "utf8")).toBe(
      content,
    );
    await guest.sees("is renamed to open on any system: _img src=x_secret-plan.txt.");
    await guest.sendFiles([path]);
    await guest.sendText(text);
    await guest.press("Copy");
    expect(
      await guest.page.$$eval(".card :is(a, b, img)", (all) => all.map((a) => a.href)),
    ).toEqual(["https://example.com/a?b=1"]);
    await guest.sees("Copied");
    await guest.page.keyboard.press("v", { commands: ["Paste"] });
    expect(
      await guest.page
        .locator("textarea")
        .map((field) => field.value)
        .wait(),
    ).toBe(text);

    await until(async () => Object.keys(await hashTree(host.device.inbox)).length === 2, "both");
    const fragment = new URL(host.url).hash.slice(1);
    const key = Buffer.from(fragment, "base64url").subarray(32);
    const captured = tap.captured();
    expect(captured.length).toBeGreaterThan(2 * content.length);
    const secrets = ["combination", "secret-plan", "example.com", host.device.name, fragment];
    for (const secret of [...secrets, key, key.toString("hex")]) {
      expect(captured.includes(secret), String(secret)).toBe(false);
    }
    expect(guest.errors).toEqual([]);
  });

  test("a wrong key gets nothing, a typed address gets the code, and Stop ends it", async ({
    lab,
  }) => {
    const path = await makeFile(join(lab.folder(), "plan.txt"), "Plan");
    const [host, browser] = await start(lab, [path]);
    const guest = await browser.newGuest();
    await guest.open(lanLink(host.url).slice(0, -8));
    await guest.sees("That is not a sharing link");
    await guest.open(`${lanLink(host.url).slice(0, -8)}AAAAAAAA`).catch(() => {});
    await guest.sees("This code is no longer valid");
    expect(await guest.text()).not.toContain("plan.txt");

    await guest.press("Ask the host to let me in");
    const { code } = await host.run.next({ event: "code" });
    await guest.sees(`${code.slice(0, 3)} ${code.slice(3)}`);
    await guest.press("Codes match");
    await guest.sees("Waiting for the other device");
    host.run.answer("y");
    await guest.sees("plan.txt");

    await host.run.kill("SIGINT");
    await guest.sees(/The host ended this session.*You had not saved 1 item/);
    expect(await guest.page.evaluate(() => Object.values(sessionStorage).join(""))).toBe("");
  });

  test("a private tab is told at once that a file is too big for it", async ({ lab }) => {
    const path = await makeFile(join(lab.folder(), "film.mp4"), 0);
    truncateSync(path, 3 * GIB);
    const [host, browser] = await start(lab, [path]);
    const tap = await tapLink(lab, host.url);
    const guest = await browser.newGuest({ isPrivate: true });
    await guest.open(lanLink(tap.link));
    await guest.press("Save all");
    await guest.sees("Too big for this browser");
    expect(tap.bytes.down).toBeLessThan(MIB);
  });

  test("it works without WebAssembly", async ({ lab }) => {
    const path = await makeFile(join(lab.folder(), "photo.jpg"), MIB + 1);
    const [host, browser] = await Promise.all([
      share(lab, [path]),
      LabBrowser.start(lab, "Chromium", { flags: ["--js-flags=--jitless"] }),
    ]);
    const guest = await browser.join(host.url);
    expect(await guest.page.evaluate(() => typeof WebAssembly)).toBe("undefined");
    await guest.press("Save all");
    expect(await hashFile(await guest.downloaded("photo.jpg"))).toBe(await hashFile(path));
  });
});
