import { readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { describe, expect } from "vitest";
import { hasBrowser, lanLink } from "./support/browser.ts";
import { hashFile, hashTree, MIB, makeTree } from "./support/files.ts";
import { unzip } from "./support/guest-checks.ts";
import { makeFiles, openRoom } from "./support/guest-room.ts";
import { test } from "./support/test.ts";
import { tapLink } from "./support/wiretap.ts";

const namesIn = (lab, zip) => readdirSync(unzip(lab, zip), { recursive: true }).sort();

/** Joins and drops two documents and a film, and stalls within the film. */
async function dropSlowly(lab, { browser, url }) {
  const tap = await tapLink(lab, url);
  const sender = await browser.join(tap.link);
  await sender.setName("Blue phone");
  const paths = await makeFiles(lab, { "a.pdf": 1, "b.pdf": 2, "film.mp4": 32 * MIB });
  const held = tap.holdAfter(12 * MIB, "up");
  await sender.sendFiles(paths);
  await held;
  const goOn = () => {
    tap.cut();
    tap.restore();
  };
  return { film: paths[2], goOn };
}

/** The page takes such a tab to hold 24 MB. */
async function joinFromPrivatePhone(lab, paths) {
  const flags = ["--user-agent=Mozilla/5.0 (Linux; Android 10) Chrome/130.0.0.0 Mobile"];
  const { browser, url } = await openRoom(lab, paths, { flags });
  const guest = await browser.newGuest({ isPrivate: true });
  await guest.open(lanLink(url));
  return guest;
}

describe.skipIf(!hasBrowser("Chromium"))("saving from the guest page", () => {
  test("automatic saving takes the rest of a drop of which one item was saved by hand", async ({
    lab,
  }) => {
    const room = await openRoom(lab);
    const saver = await room.browser.join(room.url);
    await saver.press("Save new items automatically");
    const { goOn } = await dropSlowly(lab, room);
    await saver.press("Save b.pdf");
    await saver.downloaded("b.pdf");
    goOn();
    const zip = await saver.downloaded("From Blue phone.zip");
    expect(namesIn(lab, zip)).toEqual(["a.pdf", "film.mp4"]);
  });

  test("automatic saving waits for no slow sender, and leaves out what was cancelled", async ({
    lab,
  }) => {
    const room = await openRoom(lab);
    const [saver, quick] = [await room.browser.join(room.url), await room.browser.join(room.url)];
    await saver.press("Save new items automatically");
    const { goOn } = await dropSlowly(lab, room);
    await saver.press("Save all");
    const [first, second] = await makeFiles(lab, { "first.jpg": 3, "second.jpg": 4 });
    await quick.sendFiles([first]);
    expect(await hashFile(await saver.downloaded("first.jpg"))).toBe(await hashFile(first));

    await saver.press("Cancel 3 items");
    goOn();
    await room.hosting.next({ event: "drop", status: "ready", title: "a.pdf" });
    await quick.sendFiles([second]);
    await saver.downloaded("second.jpg");
    expect(readdirSync(room.browser.downloads).sort()).toEqual(["first.jpg", "second.jpg"]);
  });

  test("what has arrived can be saved without a slow sender's film, which follows later", async ({
    lab,
  }) => {
    const room = await openRoom(lab);
    const saver = await room.browser.join(room.url);
    const { film, goOn } = await dropSlowly(lab, room);
    await saver.press("Save all");
    await saver.sees("Waiting for Blue phone");
    await saver.press("Save 2 now");
    expect(namesIn(lab, await saver.downloaded("From Blue phone.zip"))).toEqual(["a.pdf", "b.pdf"]);
    await saver.sees(/2 itemsIn your downloads.*Left out film\.mp4/);

    goOn();
    await saver.press("Save all");
    expect(await hashFile(await saver.downloaded("film.mp4"))).toBe(await hashFile(film));
  });

  test("what has arrived can be saved when the host has gone", async ({ lab }) => {
    const trip = await makeTree(join(lab.folder(), "trip"), { "a.jpg": MIB, "b.mp4": 64 * MIB });
    const { hosting, browser, url } = await openRoom(lab, [trip]);
    const tap = await tapLink(lab, url);
    const saver = await browser.join(tap.link);
    const held = tap.holdAfter(48 * MIB);
    await saver.press("Save all");
    await held;
    await hosting.kill();
    tap.cut();
    await saver.sees("Waiting for the host");
    await saver.press("Save 1 now");
    expect(await hashTree(unzip(lab, await saver.downloaded("trip.zip")))).toEqual({
      trip: "folder",
      "trip/a.jpg": await hashFile(join(trip, "a.jpg")),
    });
  });

  test("more than a phone's private tab holds comes in parts, without the film that it cannot hold", async ({
    lab,
  }) => {
    const photos = Object.fromEntries([1, 2, 3, 4, 5, 6].map((n) => [`${n}.jpg`, 5 * MIB]));
    const trip = await makeTree(join(lab.folder(), "trip"), { "0.mp4": 30 * MIB, ...photos });
    const saver = await joinFromPrivatePhone(lab, [trip]);

    const saved = {};
    for (const left of ["5 items", "3 items", "1 item"]) {
      await saver.press("Save all");
      await saver.sees(`${left} not saved yet`);
      await saver.sees("Left out trip/0.mp4. Too big for this browser.");
      const zip = await saver.downloaded("trip.zip");
      Object.assign(saved, await hashTree(join(unzip(lab, zip), "trip")));
      rmSync(zip);
    }
    await saver.press("Save all");
    await saver.sees("outside private browsing");
    rmSync(join(trip, "0.mp4"));
    expect(saved).toEqual(await hashTree(trip));
  });

  test("what came in parts can be saved again, down to its last part", async ({ lab }) => {
    const paths = await makeFiles(lab, { "1.mp4": 12 * MIB, "2.mp4": 12 * MIB });
    const saver = await joinFromPrivatePhone(lab, paths);
    for (const button of ["Save all", "Save all again"]) {
      await saver.press(button);
      rmSync(await saver.downloaded("1.mp4"));
      await saver.press("Save all");
      const last = await saver.downloaded("2.mp4");
      expect(await hashFile(last)).toBe(await hashFile(paths[1]));
      rmSync(last);
    }
  });

  test("a ZIP that the browser threw away can be had again after a reload", async ({ lab }) => {
    const trip = await makeTree(join(lab.folder(), "trip"), { "a.jpg": 1, "b.jpg": 2 });
    const { browser, url } = await openRoom(lab, [trip]);
    const saver = await browser.join(url);
    await saver.press("Save all");
    rmSync(await saver.downloaded("trip.zip"));
    await saver.page.reload();
    await saver.press("Save all again");
    const saved = unzip(lab, await saver.downloaded("trip.zip"));
    expect(await hashTree(join(saved, "trip"))).toEqual(await hashTree(trip));
  });
});
