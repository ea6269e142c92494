// The app as the screens start it, `connectApp()`, in this process and against a real `dfs`.
import { createServer } from "node:net";
import { basename, join } from "node:path";
import { expect, onTestFinished, vi } from "vitest";
import { startPhone } from "../apps/mobile/rig/testing/phone.ts";
import { hashTree, MIB, makeFile, makeTree } from "./support/files.ts";
import { expectSameAsParent } from "./support/outcomes.ts";
import { test } from "./support/test.ts";

const waitFor = (check) => vi.waitFor(check, { timeout: 60_000, interval: 20 });

/** Its user says yes to every question. */
async function openApp(settings) {
  const phone = await startPhone(settings);
  const app = await phone.connectApp();
  onTestFinished(() => app.stop());
  app.subscribe((event) => {
    if (event.type !== "questions") return;
    for (const { id } of event.questions) app.api.questions.answer(id, true).catch(() => {});
  });
  const { self } = await app.api.devices.nearby();
  return { ...phone, app, api: app.api, self, address: `127.0.0.1:${self.port}` };
}

test("an iPhone that lost its sockets while suspended is reached again on return", async ({
  lab,
}) => {
  // Off the usual ports, which another test could take while the phone has let go of them.
  const blockers = [47800, 47801].map((port) =>
    createServer((socket) => socket.destroy())
      .on("error", () => {})
      .listen(port, "127.0.0.1"),
  );
  const phone = await openApp({ os: "ios" });
  const laptop = lab.device("Kitchen laptop");
  const folder = lab.folder();
  const photo = await makeFile(join(folder, "photo.jpg"), 3 * MIB);
  const link = (await phone.api.rooms.host("qr")).invite.link;
  for (const blocker of blockers) blocker.close();

  phone.setAppState("background");
  phone.reclaimSockets();
  expect(await laptop.send(phone.address, [photo]).exited).toBe(4);
  phone.setAppState("active");

  await waitFor(async () => expect((await fetch(link)).status).toBe(200));
  await laptop.send(phone.address, [photo], { input: "y\n" }).succeeded();
  expect(await hashTree(phone.resolvePath("app://inbox"))).toEqual(await hashTree(folder));
  expect(phone.calls("keepScreenOn")).not.toHaveLength(0);
});

test("an iPhone goes by its model, and keeps its folders out of backups", async () => {
  const { self, calls, app, connectApp } = await openApp({ os: "ios" });
  expect(self).toMatchObject({ name: "iPhone 15", platform: "phone", hosts: ["127.0.0.1"] });
  expect(calls("excludeFromBackupKey").flat()).toEqual([
    expect.stringMatching(/^file:\/\/\/.*\/Library\/Application%20Support\/dfs$/),
    expect.stringMatching(/^file:\/\/\/.*\/Documents\/Received$/),
  ]);
  expect(await connectApp()).toBe(app);
});

test("Android sends what its pickers give under real names, on Wi-Fi without internet", async ({
  lab,
}) => {
  const phone = await openApp({ prefersCellular: true });
  const { api, contentUriOf } = phone;
  const laptop = lab.device("Kitchen laptop");
  const parent = await makeTree(lab.folder(), {
    "Scans/a.pdf": MIB,
    "Scans/b/c.pdf": 1,
    "m.zip": MIB,
  });
  const pick = (name, provider) => ({ name, uri: contentUriOf(join(parent, name), provider) });
  const picks = [pick("Scans", "numbered"), pick("m.zip", "piped")];
  expect(basename(picks[1].uri)).toMatch(/^\d+$/);
  const receiving = await laptop.receive(["--yes", "--once"], { input: "y\n" });

  const device = await api.devices.connect(receiving.address);
  await api.transfers.send((await api.drafts.create(picks)).id, device.id);

  await receiving.succeeded();
  await expectSameAsParent(laptop, join(parent, "Scans"));
  expect(phone.calls("displayNotification")).not.toHaveLength(0);
  await waitFor(() => expect(phone.foregroundService.running).toBe(false));
});

test.for([true, false])("Android 17 asks for the local network (allowed: %s)", async (allowed) => {
  const { api, calls } = await openApp({
    apiLevel: 37,
    localNetworkAllowed: false,
    grantsPermissions: allowed,
  });
  await waitFor(async () => {
    expect(calls("requestPermission")).toEqual([["android.permission.ACCESS_LOCAL_NETWORK"]]);
    expect((await api.devices.nearby()).discoveryDenied).toBe(!allowed);
  });
});
