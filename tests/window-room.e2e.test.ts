import { join } from "node:path";
import sharp from "sharp";
import { describe, expect } from "vitest";
import { LabBrowser } from "./support/browser.ts";
import { dropWithFailure } from "./support/failed-drop.ts";
import { hashFile, hashTree, MIB, makeFile, makeTree } from "./support/files.ts";
import { test } from "./support/test.ts";
import { AppWindow, canOpenWindows, openTwoWindows, PHONE_SIZE } from "./support/window.ts";
import { drop, enter, scan } from "./support/window-rooms.ts";
import { tapLink } from "./support/wiretap.ts";

describe.skipIf(!canOpenWindows)("rooms between two windows", () => {
  test("a room shares both ways, and its host can withdraw, lock, remove and close", async ({
    lab,
  }) => {
    const { laptop: host, phone: member } = await openTwoWindows(lab);
    await host.press("Group Room");
    await host.press("Start a room");
    const link = await scan(host);
    const album = await makeTree(join(lab.folder(), "album"), {
      "one.bin": MIB,
      "sub/two.bin": 10,
    });
    await drop(host, album);

    await enter(member, link);
    await host.shows(member.name);
    await member.press("Show album");
    await member.press("Save one.bin");
    await member.shows(/Saved$/);
    await member.press("Back");
    await member.press("Save all");
    await member.shows("Saved");
    expect(await hashTree(join(member.device.inbox, "album"))).toEqual(await hashTree(album));

    const report = await makeFile(join(lab.folder(), "report.pdf"), MIB);
    await drop(member, report);
    await host.shows("Saved");
    expect(await hashFile(join(host.device.inbox, "report.pdf"))).toBe(await hashFile(report));

    const photo = join(lab.folder(), "sky.jpg");
    await sharp({ create: { width: 800, height: 600, channels: 3, background: "teal" } }).toFile(
      photo,
    );
    await drop(member, photo);
    for (const window of [host, member])
      await window.button("Show sky.jpg").locator("img[src^='data:image/jpeg']").waitFor();

    await member.page.getByRole("switch", { name: "Save automatically" }).click();
    await host.press("Add items");
    await host.tab("Text");
    await host.field("Text or link").fill("Dinner at eight");
    await host.press("Send");
    await member.shows("Dinner at eight");
    await expect
      .poll(async () => Object.keys(await hashTree(member.device.inbox)), { timeout: 45_000 })
      .toContainEqual(expect.stringMatching(/\.txt$/));
    expect([
      ...(await host.accessibilityFaults()),
      ...(await member.accessibilityFaults()),
    ]).toEqual([]);

    await member.press("Withdraw report.pdf");
    await member.press("Withdraw");
    await host.text("report.pdf").waitFor({ state: "hidden" });

    await host.press(`Remove ${member.name}`);
    await host.press("Remove");
    await member.shows("Removed by the host");
    await enter(member, link);
    await member.shows(/^This code is no longer valid/);

    const newLink = await scan(host);
    const letsIn = host.page.getByRole("switch", { name: "Let new members join" });
    await letsIn.click();
    await host.shows("Locked");
    await enter(member, newLink);
    await member.shows(/^The room is not taking new members/);
    await letsIn.click();
    await host.shows("Open");
    await member.press("Join");
    await member.shows("Dinner at eight");

    await host.press("Close room");
    await host.page.getByRole("alertdialog").getByRole("button", { name: "Close room" }).click();
    await member.shows("The host ended this session");
    await host.heading("Home").waitFor();
    expect([...host.errors, ...member.errors]).toEqual([]);
  });

  test("QR Share lets a typed address in by the code, takes an upload, and stops", async ({
    lab,
  }) => {
    const { laptop: guest, phone: host } = await openTwoWindows(lab);
    await host.press("Receive via QR");
    await host.shows("Nobody has opened the page yet.");
    expect(await host.accessibilityFaults()).toEqual([]);

    await enter(guest, await host.text(/^[\d.]+:\d+$/).innerText());
    expect(await guest.shownCode()).toBe(await host.shownCode());
    await Promise.all([host.press("Codes match"), guest.press("Codes match")]);
    const upload = await makeFile(join(lab.folder(), "upload.zip"), MIB);
    await drop(guest, upload);
    await host.shows("Saved");
    await host.shows("Show code");
    expect(await hashFile(join(host.device.inbox, "upload.zip"))).toBe(await hashFile(upload));

    await host.shows("Online · Computer");
    await host.press("Stop");
    await guest.shows("The host ended this session");
    expect([...host.errors, ...guest.errors]).toEqual([]);
  });
});

describe.skipIf(!canOpenWindows)("a member's window at phone size", () => {
  async function start(lab, ...command) {
    const host = lab.device("Kitchen laptop");
    const hosting = host.run([...command, "--out", host.inbox]);
    const { url } = await hosting.next({ event: "link" });
    return { url, hosting, member: await AppWindow.open(lab, "Blue phone", { size: PHONE_SIZE }) };
  }

  test("a save pauses and resumes, and a deleted file can be saved again", async ({ lab }) => {
    const film = await makeFile(join(lab.folder(), "film.bin"), 32 * MIB);
    const { url, member } = await start(lab, "room", "host", film);
    const tap = await tapLink(lab, url);
    await enter(member, tap.link);
    const held = tap.holdAfter(8 * MIB);
    await member.press("Save");
    await held;
    await member.press("Details");
    await member.press("Pause");
    await member.button("Resume").waitFor();
    tap.cut();
    tap.restore();
    await member.goHome();
    await member.press(/^Room of/);
    await member.shows(/^Paused at /);
    await member.press("Resume");
    await member.shows("Saved");

    await member.press("Show film.bin");
    await member.press(/^film\.bin/);
    await member.press("More actions");
    await member.press("Delete");
    await member.page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
    await member.button("Save film.bin").waitFor();
    expect(await hashTree(member.device.inbox)).toEqual({});
    await member.press("Save film.bin");
    await member.shows("Saved");
    expect(await hashTree(member.device.inbox)).toEqual({ "film.bin": await hashFile(film) });
    expect(member.errors).toEqual([]);
  });

  test("it and the browser page say that an item never arrived", async ({ lab }) => {
    const { url, member } = await start(lab, "room", "host");
    await dropWithFailure(lab, url);
    await enter(member, url);
    await member.shows(/^1 item never arrived/);
    await member.press("Save all");
    await member.shows("Incomplete");
    expect(await member.accessibilityFaults()).toEqual([]);
    await member.press("Show trip");
    await member.shows(/Never arrived$/);
    const guest = await (await LabBrowser.start(lab, "Chromium")).join(url);
    await guest.sees("Incomplete 1 item never arrived.");
  });

  test("an upload that the closing cuts off reads as unfinished", async ({ lab }) => {
    const host = await AppWindow.open(lab, "Kitchen laptop");
    const member = await AppWindow.open(lab, "Blue phone", { size: PHONE_SIZE });
    await host.press("Group Room");
    await host.press("Start a room");
    const tap = await tapLink(lab, await scan(host));
    await enter(member, tap.link);
    await member.shows("Online · Host");
    tap.cut();
    await member.shows("Not connected");
    expect(await member.text("Online · Host").count()).toBe(0);
    tap.restore();

    const held = tap.holdAfter(8 * MIB, "up");
    await drop(member, await makeFile(join(lab.folder(), "film.bin"), 32 * MIB));
    await held;
    await member.shows("Sending");
    await host.shows("Transferring · Computer");
    await host.press("Close room");
    await host.page.getByRole("alertdialog").getByRole("button", { name: "Close room" }).click();
    await host.heading("Home").waitFor();
    tap.cut();
    tap.restore();
    await member.shows("Ended");
    await member.shows("Unfinished");
  });

  test("a room that closes behind Home says so in a toast that can be read", async ({ lab }) => {
    const { url, member, hosting } = await start(lab, "room", "host");
    await enter(member, url);
    await member.button("Leave").waitFor();
    await member.press("Back");
    await hosting.kill("SIGINT");
    const colorOf = (text) => member.text(text).evaluate((line) => getComputedStyle(line).color);
    await member.text("The host ended this session").hover();
    expect(await colorOf(/^Everything you saved/)).toBe(
      await colorOf("The host ended this session"),
    );
  });

  test("a toast leaves Back free, and the page's header fits 360 px", async ({ lab }) => {
    const { url, member } = await start(lab, "share", "--text", "Dinner at eight");
    await enter(member, url);
    await member.press("Copy text");
    const toast = member.page.getByRole("listitem").filter({ hasText: "Copied" });
    await toast.hover();
    const back = await member.button("Back").boundingBox();
    expect.soft((await toast.boundingBox()).y).toBeGreaterThanOrEqual(back.y + back.height);

    const guest = await (await LabBrowser.start(lab, "Chromium")).join(url);
    await guest.page.setViewport({ width: 360, height: 640 });
    const overflowOf = (line) => line.scrollWidth - line.clientWidth;
    expect(await guest.page.$eval(".header .meta span", overflowOf)).toBe(0);
  });
});
