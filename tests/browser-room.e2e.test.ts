import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { PNG } from "pngjs";
import { describe, expect } from "vitest";
import { hasBrowser, LabBrowser } from "./support/browser.ts";
import { PHONE_RIG } from "./support/device.ts";
import { hashFile, hashTree, MIB, makeFile, makeTree } from "./support/files.ts";
import { accessFaults, unzip } from "./support/guest-checks.ts";
import { openRoom } from "./support/guest-room.ts";
import { test } from "./support/test.ts";
import { AppWindow, canOpenWindows } from "./support/window.ts";
import { drop, enter, scan } from "./support/window-rooms.ts";

const hashesIn = async (folder) =>
  Object.values(await hashTree(folder))
    .filter((hash) => hash !== "folder")
    .sort();

describe.skipIf(!canOpenWindows).each(["Chromium", "Firefox"])("%s", (name) => {
  test.skipIf(!hasBrowser(name))(
    "acceptance 7: two files uploaded from the scanned code appear in Files",
    async ({ lab }) => {
      const [window, browser] = await Promise.all([
        AppWindow.open(lab, "Blue phone"),
        LabBrowser.start(lab, name),
      ]);
      await window.press("Receive via QR");
      const guest = await browser.join(await scan(window));
      expect(await guest.page.evaluate(() => isSecureContext)).toBe(false);

      const source = await makeTree(lab.folder(), { "beach.jpg": 3 * MIB + 1, "tickets.pdf": 900 });
      await guest.sendFiles([join(source, "beach.jpg"), join(source, "tickets.pdf")]);
      await guest.sees("Sent");
      expect(await hashTree(window.device.inbox)).toEqual(await hashTree(source));
      await window.goHome();
      await window.tab("Files");
      await window.shows("beach.jpg");
      await window.shows("tickets.pdf");
      expect(guest.errors).toEqual([]);
    },
  );
});

test.skipIf(!canOpenWindows || !hasBrowser("Firefox"))(
  "in a room on the phone, two browsers, a window and the command each end with everything",
  async ({ lab }) => {
    const dropped = lab.folder();
    const [ofPhone, ofCommand, ofWindow, ofChromium, ofFirefox] = await Promise.all(
      ["phone", "command", "window", "chromium", "firefox"].map((who, at) =>
        makeFile(join(dropped, `${who}.bin`), MIB * at + 7),
      ),
    );
    const phone = lab.device("Blue phone", { program: PHONE_RIG });
    const hosting = phone.run(["room", "host", "--out", phone.inbox, ofPhone]);
    const [{ url }, window, chromium, firefox] = await Promise.all([
      hosting.next({ event: "link" }),
      AppWindow.open(lab, "Kitchen laptop"),
      LabBrowser.start(lab, "Chromium"),
      LabBrowser.start(lab, "Firefox"),
    ]);
    const command = lab.device("Study desktop");
    const joining = command.run(["room", "join", url, "--out", command.inbox, ofCommand]);
    const guests = await Promise.all([chromium.join(url), firefox.join(url)]);
    await guests[0].sendFiles([ofChromium]);
    await guests[1].sendFiles([ofFirefox]);
    await enter(window, url);
    await drop(window, ofWindow);

    const all = await hashesIn(dropped);
    const allBut = async (own) => {
      const ownHash = await hashFile(own);
      return all.filter((hash) => hash !== ownHash);
    };
    for (const [guest, own] of [
      [guests[0], ofChromium],
      [guests[1], ofFirefox],
    ]) {
      await guest.sees("4 items not saved yet");
      await guest.press("Save all");
      const saved = unzip(lab, await guest.downloaded("Shared files.zip"));
      expect(await hashesIn(saved)).toEqual(await allBut(own));
      expect(await hashFile(join(saved, phone.name, "phone.bin"))).toBe(await hashFile(ofPhone));
    }
    await window.press("Save all");
    for (const [{ inbox }, own] of [
      [window.device, ofWindow],
      [command, ofCommand],
      [phone, ofPhone],
    ]) {
      await expect.poll(() => hashesIn(inbox), { timeout: 60_000 }).toEqual(await allBut(own));
    }

    await hosting.kill("SIGINT");
    await joining.succeeded();
    for (const guest of guests) await guest.sees("The host ended this session");
    expect(guests.flatMap((guest) => guest.errors)).toEqual([]);
  },
);

test.skipIf(!hasBrowser("Chromium"))(
  "guests choose names, see thumbnails, save unasked, take back and leave, with nothing for axe to find",
  async ({ lab }) => {
    const { browser, url } = await openRoom(lab);
    const [sender, saver] = [await browser.join(url), await browser.join(url)];
    const expectAccessible = async () => {
      for (const [value, size] of [
        ["light", { width: 1280, height: 800 }],
        ["dark", { width: 320, height: 568 }],
      ]) {
        await saver.page.setViewport(size);
        await saver.page.emulateMediaFeatures([{ name: "prefers-color-scheme", value }]);
        await saver.page.evaluate(() => new Promise(requestAnimationFrame));
        expect(await accessFaults(saver)).toEqual([]);
      }
    };
    await expectAccessible();
    await sender.setName(`<i>Blue</i> \u202ephone ${"w".repeat(40)}`);
    await saver.setName("Red phone");
    await saver.press("Save new items automatically");

    const picture = new PNG({ width: 800, height: 400 });
    picture.data.fill(200);
    const album = await makeTree(lab.folder(), { "album/empty": null, "album/notes.txt": "Notes" });
    writeFileSync(join(album, "album/sea.png"), PNG.sync.write(picture));
    await sender.dropFromDesktop([join(album, "album")]);

    await saver.page.bringToFront();
    await saver.sees("<i>Blue</i> \ufffdphone");
    expect(await hashTree(unzip(lab, await saver.downloaded("album.zip")))).toEqual(
      await hashTree(album),
    );
    const thumbnail = await saver.page.waitForFunction(() => {
      const image = document.querySelector(".mosaic img");
      return image?.naturalWidth && [image.naturalWidth, image.naturalHeight];
    });
    expect(await thumbnail.jsonValue()).toEqual([320, 160]);
    await expectAccessible();

    await saver.press("Show album and the rest");
    await saver.press("Saved notes.txt, save again");
    expect(readFileSync(await saver.downloaded("notes.txt"), "utf8")).toBe("Notes");
    await expectAccessible();

    await sender.press("Take back album");
    await sender.press("Take back");
    await saver.sees("This item was taken back");
    await saver.press("Close");
    await saver.sees("Nothing shared yet");
    await saver.press("People: 3");
    await saver.press("Leave the room");
    await saver.press("Leave");
    await saver.sees("You left");
    await expectAccessible();
    expect([...sender.errors, ...saver.errors]).toEqual([]);
  },
);
