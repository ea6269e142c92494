import { readdirSync } from "node:fs";
import { join } from "node:path";
import { describe, expect } from "vitest";
import { hasBrowser } from "./support/browser.ts";
import { MIB, makeTree } from "./support/files.ts";
import { makeFiles, openRoom } from "./support/guest-room.ts";
import { test } from "./support/test.ts";
import { tapLink } from "./support/wiretap.ts";

const SMALL_PHONE = { width: 320, height: 568 };

describe.skipIf(!hasBrowser("Chromium"))("the guest page's feed", () => {
  test("a live photo keeps one suffix, and is taken back whole after a question", async ({
    lab,
  }) => {
    const { host, browser, url } = await openRoom(lab);
    const [sender, other] = [await browser.join(url), await browser.join(url)];
    await other.sendFiles(await makeFiles(lab, { "IMG.HEIC": 1 }));
    await other.sees("Sent");
    await sender.sendFiles(await makeFiles(lab, { "sea.jpg": 2, "IMG.HEIC": 3, "IMG.MOV": 4 }));
    await sender.sees("Sent");
    expect(readdirSync(host.inbox)).toEqual(
      expect.arrayContaining(["IMG (1).HEIC", "IMG (1).MOV"]),
    );

    await sender.press("Show sea.jpg and the rest");
    await sender.press("Take back IMG.HEIC");
    await sender.sees("IMG.HEIC leaves the list");
    await other.sees("3 items not saved yet");
    await sender.press("Take back");
    await other.sees("1 item not saved yet");
    expect(await other.text()).not.toMatch(/IMG\.MOV|9 B/);
  });

  test("on a small phone, a running transfer shows above a finished one", async ({ lab }) => {
    const { browser, url } = await openRoom(lab, await makeFiles(lab, { "tickets.pdf": 9 }));
    const tap = await tapLink(lab, url);
    const guest = await browser.join(tap.link);
    await guest.page.setViewport(SMALL_PHONE);
    await guest.press("Save all");
    await guest.downloaded("tickets.pdf");
    tap.holdAfter(MIB, "up");
    await guest.sendFiles(await makeFiles(lab, { "film.mp4": 32 * MIB }));
    const running = await guest.page.waitForSelector("[data-phase=moving]");
    expect(await running.isIntersectingViewport({ threshold: 0.99 })).toBe(true);
  });

  test("on a small phone, a saved photo's card has room for its name", async ({ lab }) => {
    const { browser, url } = await openRoom(lab, await makeFiles(lab, { "beach.jpg": 9 }));
    const guest = await browser.join(url);
    await guest.page.setViewport(SMALL_PHONE);
    await guest.press("Save all");
    await guest.downloaded("beach.jpg");
    const cutOff = (name) => name.scrollWidth - name.clientWidth;
    expect(await guest.page.$eval(".activity .name", cutOff)).toBe(0);
  });

  test("on a small phone, long names keep their endings, and a file shows beside a folder", async ({
    lab,
  }) => {
    const { browser, url } = await openRoom(lab);
    const [reader, sender] = [await browser.join(url), await browser.join(url)];
    const long = "The one that stayed in the big tent";
    await reader.setName(long);
    await sender.sees(long);
    await sender.setName(long);
    const source = await makeTree(lab.folder(), { "trip/a.txt": 1, [`${long}.pdf`]: 2 });
    await sender.dropFromDesktop([join(source, "trip"), join(source, `${long}.pdf`)]);

    await reader.page.bringToFront();
    await reader.page.setViewport(SMALL_PHONE);
    await reader.sees(`${long}.pdf`);
    const endings = await reader.page.$$eval(".card .name", (names) =>
      names.flatMap((name) => {
        const ending = document.createRange();
        ending.selectNode(name.lastChild.lastChild);
        const { right } = name.getBoundingClientRect();
        return ending.getBoundingClientRect().right <= right + 1 ? String(ending) : [];
      }),
    );
    expect(endings).toEqual([" (2)", ".txt", ".pdf"]);
  });
});
