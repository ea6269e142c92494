import { existsSync } from "node:fs";
import { join } from "node:path";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { hashFile, hashTree, MIB, makeFile, makeTree } from "./support/files.ts";
import { Lab } from "./support/lab.ts";
import { canMakeNetworks } from "./support/machine.ts";
import { type AppWindow, canOpenWindows, openTwoWindows } from "./support/window.ts";

// The tests follow one another, as two people would use two new devices.
describe.skipIf(!canOpenWindows)("two windows", () => {
  let lab: Lab;
  let laptop: AppWindow;
  let phone: AppWindow;

  beforeAll(async () => {
    lab = new Lab();
    ({ laptop, phone } = await openTwoWindows(lab));
  });
  afterAll(() => lab.close());
  beforeEach(() => Promise.all([laptop.goHome(), phone.goHome()]));
  afterEach(() => expect([...laptop.errors.splice(0), ...phone.errors.splice(0)]).toEqual([]));

  async function expectAccessible(...windows: AppWindow[]) {
    const faults = await Promise.all(windows.map((window) => window.accessibilityFaults()));
    expect(faults.flat()).toEqual([]);
  }

  async function send(...paths: [string, ...string[]]) {
    await laptop.startSendTo(phone);
    await laptop.choose(...paths);
    await laptop.press("Send");
  }

  const newFile = (name: string, content: number | string) =>
    makeFile(join(lab.folder(), name), content);
  const inInbox = (name: string) => join(phone.device.inbox, name);
  const bothShow = (text: string) => Promise.all([laptop.shows(text), phone.shows(text)]);

  test("a fresh install has no files and no history, and sees the other device", async () => {
    await Promise.all([laptop.shows(phone.name), phone.shows(laptop.name)]);
    await expectAccessible(laptop, phone);
    await phone.tab("Files");
    await phone.shows("Nothing received yet");
    await laptop.press("History");
    await laptop.heading("History").waitFor();
    await laptop.shows("No transfers yet");
  });

  test("“Codes differ” declines the transfer and writes nothing", async () => {
    await send(await newFile("secret.jpg", 2000));
    await phone.press("Codes differ");
    await laptop.shows("Declined");
    await laptop.shows("Codes differ");
    expect(await hashTree(phone.device.inbox)).toEqual({});
    await phone.shows("Online · New device");
  });

  test("a first send shows one code on both sides, arrives identical and leaves the device trusted", async () => {
    const photo = await newFile("lake.jpg", 3 * MIB);
    await laptop.startSendTo(phone);
    await laptop.choose(photo);
    await laptop.shows("3.1 MB");
    await expectAccessible(laptop);
    await laptop.press("Send");

    const code = await laptop.shownCode();
    expect(code).toMatch(/^\d{3} \d{3}$/);
    expect(await phone.shownCode()).toBe(code);
    await laptop.press("Codes match");
    await expectAccessible(phone);
    await phone.press("Codes match");

    await phone.shows("lake.jpg");
    await phone.shows("1 item · 3.1 MB");
    await phone.button("Accept").click({ trial: true });
    await expectAccessible(phone);
    await phone.press("Accept");
    await bothShow("Completed");
    await expectAccessible(laptop, phone);
    expect(await hashFile(inInbox("lake.jpg"))).toBe(await hashFile(photo));
    await phone.press("Done");
    await phone.shows("Online · Verified");
  });

  test("a folder keeps its tree, on disk and in Files", async () => {
    const tree = { "a/b/c/deep.txt": "deep", "a/top.txt": "top", "a/empty": null };
    const folder = await makeTree(join(lab.folder(), "trip"), tree);
    await send(folder);
    await phone.press("Accept");
    await bothShow("Completed");
    expect(await hashTree(inInbox("trip"))).toEqual(await hashTree(folder));
    await phone.press("Show in Files");
    await phone.heading("Files").waitFor();
    await phone.shows(/trip\/a\/b\/c/);
  });

  test("the clipboard goes through the target choice, and the receiver copies it", async () => {
    const text = "Gate B12 <b>now</b> https://example.org/a?b=1";
    await laptop.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await laptop.press("Send");
    await laptop.tab("Text");
    await laptop.press("Add from clipboard");
    await laptop.press("Next");
    await laptop.page.getByRole("radio", { name: phone.name }).click();
    await expectAccessible(laptop);
    await laptop.press(`Send to ${phone.name}`);

    await phone.press("Accept");
    await phone.shows(text);
    await phone.press("Copy");
    await phone.shows("Copied");
    expect(await phone.clipboard()).toBe(text);
  });

  test("a declined offer shows as Declined, also in History", async () => {
    await send(await newFile("unwanted.pdf", 1000));
    await phone.press("Decline");
    await laptop.shows("Nothing was transferred. If that was a mistake, try again.");
    await laptop.press("Done");
    await laptop.press("History");
    await laptop.heading("History").waitFor();
    expect(await laptop.button(/^To /).innerText()).toMatch(/1\.0 KB.*Declined/s);
    expect(existsSync(inInbox("unwanted.pdf"))).toBe(false);
  });

  test("a file that Strip cannot clean is sent only after a clear choice", async () => {
    await laptop.startSendTo(phone);
    await laptop.choose(await newFile("broken.jpg", "not a photo"));
    await laptop.page.getByRole("switch", { name: "Strip metadata" }).click();
    await laptop.press("Send");
    await laptop.shows(/1 file could not be cleaned/);
    expect(await laptop.button("Send the rest").isDisabled()).toBe(true);
    await laptop.press("Send with their metadata");
    await phone.press("Accept");
    await bothShow("Completed");
  });

  test("files dropped on the window open Send and arrive", async () => {
    await laptop.page.evaluate(() => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File(["dropped"], "note.md"));
      document.body.dispatchEvent(new DragEvent("drop", { dataTransfer, bubbles: true }));
    });
    await laptop.shows("note.md");
    await laptop.press("Next");
    await laptop.page.getByRole("radio", { name: phone.name }).click();
    await laptop.press(`Send to ${phone.name}`);
    await phone.press("Accept");
    await bothShow("Completed");
    expect(await hashFile(inInbox("note.md"))).toBe(
      await hashFile(await newFile("same", "dropped")),
    );
  });

  test.skipIf(!canMakeNetworks)(
    "a transfer pauses, resumes, and reconnects from where it was",
    async () => {
      const video = await newFile("film.mp4", 64 * MIB);
      const percent = async () =>
        Number.parseInt(await phone.page.getByTestId("percent").innerText(), 10);
      laptop.host?.shape(16);
      await send(video);
      await phone.press("Accept");
      await expect.poll(percent, { timeout: 45_000 }).toBeGreaterThan(2);
      await phone.shows(/^[\d.]+ [KM]B\/s$/);
      await phone.shows(/ left$/);

      await laptop.press("Pause");
      await bothShow("Paused");
      await expectAccessible(phone);
      await laptop.press("Resume");
      await bothShow("Transferring");

      const before = await percent();
      phone.host?.cut();
      await bothShow("Reconnecting…");
      expect(await percent()).toBeGreaterThanOrEqual(Math.max(1, before - 2));
      laptop.host?.shape(null);
      phone.host?.restore();
      await bothShow("Completed");
      expect(await hashFile(inInbox("film.mp4"))).toBe(await hashFile(video));
    },
  );

  test("a typed address leads to Send, and a wrong one says why beside the field", async () => {
    await Promise.all([laptop.press("Connect"), phone.press("Connect")]);
    await laptop.field("Address").fill("192.168.1.999");
    await laptop.press("Connect");
    await laptop.shows(/^That is not a device address/);
    await expectAccessible(laptop);
    await laptop.field("Address").fill(await phone.text(/^[\d.]+:\d+$/).innerText());
    await laptop.press("Connect");
    await laptop.shows(`To ${phone.name}`);
  });

  test("paired devices send with one tap, and can be renamed and unpaired", async () => {
    await Promise.all([laptop.press("Paired Devices"), phone.press("Paired Devices")]);
    await laptop.press("Pair");
    await laptop.shows("Confirm on it");
    await phone.page.getByRole("dialog").getByRole("button", { name: "Pair" }).click();
    for (const { page } of [laptop, phone]) {
      const oneTap = page.getByRole("switch", { name: "One-tap send" });
      if (!(await oneTap.isChecked())) await oneTap.click();
    }
    await bothShow("Online · Paired, one-tap");
    await expectAccessible(phone);

    await laptop.press(`Rename ${phone.name}`);
    await laptop.field("Name").fill("Pocket");
    await laptop.press("Save");
    await laptop.shows("Pocket");
    await laptop.press("Back");
    await laptop.press("Send");
    await laptop.tab("Text");
    await laptop.field("Text or link").fill("Typed, never added");
    await laptop.press("Next");
    await laptop.heading("Send to").waitFor();
    await laptop.startSendTo({ name: "Pocket" });
    await laptop.shows("Delivered");

    await phone.press(`Unpair ${laptop.name}`);
    await phone.page.locator("[role=alertdialog]:focus-within").waitFor();
    await expectAccessible(phone);
    await phone.press("Unpair");
    await phone.shows("No paired devices yet");
  });
});
