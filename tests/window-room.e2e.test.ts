import { join } from "node:path";
import sharp from "sharp";
import { describe, expect } from "vitest";
import { hashFile, hashTree, MIB, makeFile, makeTree } from "./support/files.ts";
import { test } from "./support/test.ts";
import { canOpenWindows, openTwoWindows } from "./support/window.ts";
import { drop, enter, scan } from "./support/window-rooms.ts";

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
    await member.shows("The host removed you");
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
