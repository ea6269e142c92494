import { copyFileSync, existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { expect } from "vitest";
import { COLORS } from "../packages/view/src/tokens.ts";
import { makeTree } from "./support/files.ts";
import { test } from "./support/test.ts";
import { AppWindow, canOpenWindows, PHONE_SIZE } from "./support/window.ts";

const SAMPLES = fileURLToPath(new URL("../packages/core/src/media/samples", import.meta.url));
const PASSCODE = "246810";
const POLL = { timeout: 30_000 };

async function check(window) {
  expect(await window.accessibilityFaults()).toEqual([]);
}

/** Has the command send a folder to the window, and opens Files. */
async function receiveTrip(lab, window) {
  const trip = await makeTree(join(lab.folder(), "Trip"), {
    "Día 1/notes.txt": "Meet at nine",
    "maps.zip": "PK",
  });
  copyFileSync(join(SAMPLES, "tagged.jpg"), join(trip, "Día 1", "Café.jpg"));
  copyFileSync(join(SAMPLES, "tagged.webm"), join(trip, "clip.webm"));
  const { port } = await window.run.next({ event: "listening" });
  const sending = lab.device("Green phone").send(`127.0.0.1:${port}`, [trip], { input: "y\n" });
  await window.press("Codes match");
  await window.press("Accept");
  await sending.succeeded();
  await window.goHome();
  await window.tab("Files");
}

const passcodeField = (window, label) => window.page.getByLabel(label, { exact: true });
const isGone = (window, text) => window.text(text).waitFor({ state: "hidden" });

test.skipIf(!canOpenWindows)(
  "check 1, then Files: groups, search, previews, a tool and delete",
  async ({ lab }) => {
    const window = await AppWindow.open(lab, "Kitchen laptop");
    const { page } = window;
    await window.tab("Files");
    await window.shows("Nothing received yet");
    await check(window);
    await window.press("History");
    await window.shows("No transfers yet");
    await window.goHome();

    await receiveTrip(lab, window);
    await window.press(/^notes\.txt Trip\/Día 1/);
    await window.shows("Meet at nine");
    await window.press("Copy");
    await expect.poll(() => window.clipboard(), POLL).toBe("Meet at nine");
    await check(window);
    await window.press(/^clip\.webm/);
    await page.waitForFunction(() => document.querySelector("video")?.videoWidth === 64);

    await window.tab("Archives 1");
    await isGone(window, "notes.txt");
    await window.tab("All 4");
    const search = page.getByLabel("Search by name or type");
    await search.fill("CAFE photo");
    await isGone(window, "maps.zip");
    await window.press(/^Café\.jpg/);
    await page.getByRole("img", { name: "Café.jpg" }).waitFor();

    // Folding and unfolding keeps the search and the preview.
    const wide = page.viewportSize();
    await page.setViewportSize(PHONE_SIZE);
    await isGone(window, "Show in folder");
    await page.setViewportSize(wide);
    await window.shows("Show in folder");
    expect(await search.inputValue()).toBe("CAFE photo");
    await check(window);

    await window.press("More actions");
    await check(window);
    await window.press("Strip metadata");
    await window.shows(/^1 item/);
    await window.press("Strip metadata");
    await window.shows("1 file saved to Files");
    await check(window);
    const clean = join(window.device.inbox, "Café.jpg");
    expect(readFileSync(clean).includes("SECRET")).toBe(false);

    await window.press("Show Files");
    await window.press(/^Café\.jpg \d/);
    await window.press("More actions");
    await window.press("Delete");
    await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
    await expect.poll(() => existsSync(clean), POLL).toBe(false);
    expect(window.errors).toEqual([]);
  },
);

test.skipIf(!canOpenWindows)(
  "check 9: a private file shows nowhere else, and hiding the window locks it",
  async ({ lab }) => {
    const window = await AppWindow.open(lab, "Blue phone", { size: PHONE_SIZE });
    const { page } = window;
    await receiveTrip(lab, window);
    await window.shows("Café.jpg");
    await check(window);
    await window.press(/^Café\.jpg/);
    await window.press("More actions");
    await window.press("Move to Private");
    await passcodeField(window, "New passcode").fill(PASSCODE);
    await window.press("Save");
    await window.shows("The two passcodes differ.");
    await check(window);
    await passcodeField(window, "Repeat the passcode").fill(PASSCODE);
    await window.press("Save");
    await window.shows("notes.txt");
    await isGone(window, "Café.jpg");

    await window.press("History");
    await window.shows(/^From Green phone/);
    await check(window);
    await window.press(/^From Green phone/);
    await window.shows(/maps\.zip/);
    expect(await page.content()).not.toContain("Café");
    await window.press("Back");
    await window.press("Back");

    const unlock = async (passcode) => {
      await passcodeField(window, "Passcode").fill(passcode);
      await window.press("Unlock");
    };
    await window.press("Private Folder");
    await unlock("000000");
    await window.shows("Wrong passcode");
    await check(window);
    await unlock(PASSCODE);
    await window.press(/^Café\.jpg/);
    const address = await page.getByRole("img", { name: "Café.jpg" }).getAttribute("src");
    const isServed = () => page.evaluate((url) => fetch(url).then(({ ok }) => ok), address);
    expect(await isServed()).toBe(true);
    await check(window);

    for (const value of ["hidden", "visible"]) {
      await page.evaluate((value) => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      }, value);
    }
    await window.shows("The Private Folder is locked");
    expect(await page.content()).not.toContain("Café");
    await expect.poll(isServed, POLL).toBe(false);
    await window.press("Unlock");
    for (let entry = 0; entry < 5; entry++) {
      await unlock("000000");
      await window.shows(/^(Wrong passcode|Too many wrong entries)/);
    }
    await window.shows(/^Too many wrong entries\. Try again in \d+ s\.$/);
  },
);

test.skipIf(!canOpenWindows)("Settings and Pro outlast a reload", async ({ lab }) => {
  const window = await AppWindow.open(lab, "Blue phone", { size: PHONE_SIZE });
  const strip = window.page.getByRole("switch", { name: /^Strip metadata/ });
  await window.shows("Get Pro");
  await window.press(/^Tools/);
  await window.heading("Tools").waitFor();
  expect(await window.button(/^(Compress|Convert|Zip|Unzip|Scan)/).count()).toBe(0);
  await check(window);
  await window.press("Back");

  await window.tab("Settings");
  await strip.click();
  await window.press(/Change the name that others see$/);
  await window.field("Device name").fill("Hall <b>tablet</b>");
  await window.press("Save");
  await window.shows("Hall <b>tablet</b>");
  await check(window);
  await window.press(/^Upgrade/);
  await window.shows("Sandbox");
  await check(window);
  await window.press("Buy once, for life");
  await window.shows("Bought for life.");

  await window.goHome();
  expect(await window.text("Get Pro").count()).toBe(0);
  await window.tab("Settings");
  expect(await strip.isChecked()).toBe(true);
  expect(window.errors).toEqual([]);
});

test.skipIf(!canOpenWindows)("icons follow the theme while the screen redraws", async ({ lab }) => {
  const window = await AppWindow.open(lab, "Blue phone");
  const { page } = window;
  await page.evaluate(() => {
    const tabs = document.querySelectorAll("[role=tab]");
    let turn = 0;
    setInterval(() => tabs[turn++ % 2].click());
  });
  const icon = page.getByRole("tab", { name: "Settings" }).locator("svg");
  for (let turn = 0; turn < 20; turn++) {
    const colorScheme = turn % 2 ? "light" : "dark";
    await page.emulateMedia({ colorScheme });
    await expect
      .poll(() => icon.getAttribute("stroke"), { timeout: 20_000 })
      .toBe(COLORS[colorScheme].secondary);
  }
});
