import { expect, test, vi } from "vitest";
import { Failure } from "../failure";
import { phoneWith } from "../testing/library-scene";
import { vaultLock } from "./schema";

const PASSCODE = "246810";
const codeOf = (call) =>
  call.then(
    () => "ok",
    ({ code }) => code,
  );

async function phoneWithPasscode(contents = { "secret.jpg": "s", "plain.txt": "p" }) {
  const scene = await phoneWith(contents);
  await scene.api.vault.setPasscode(PASSCODE);
  const hide = async (search) => {
    const [file] = await scene.list({ search });
    await scene.run(scene.api.vault.moveIn(file.id));
    return file;
  };
  /** The hash takes real time, and the disk the fake clock's. */
  const changePasscode = async (passcode) => {
    const done = vi.fn();
    const change = scene.api.vault.setPasscode(passcode, PASSCODE).finally(done);
    await vi.waitUntil(() => scene.clock.advance(1).then(() => done.mock.calls.length), 60_000);
    await change;
  };
  return Object.assign(scene, { hide, changePasscode });
}

test("nothing moves in before a passcode is set", async () => {
  const { api, list } = await phoneWith({ "a.jpg": "a" });
  expect(await codeOf(api.vault.moveIn((await list())[0].id))).toBe("locked");
  expect(await codeOf(api.vault.unlock(""))).toBe("locked");
  expect(await codeOf(api.vault.setPasscode("123"))).toBe("wrong-passcode");
});

test("a private file is out of reach until the folder is unlocked, and after each restart", async () => {
  const scene = await phoneWithPasscode();
  const { id } = await scene.hide("secret");
  const reach = () =>
    scene.run(
      Promise.all(
        [
          scene.list({ isPrivate: true }),
          scene.api.files.get(id),
          scene.api.files.readText(id),
        ].map(codeOf),
      ),
    );
  expect(await reach()).toEqual(["locked", "not-found", "not-found"]);
  expect(await codeOf(scene.api.files.remove(id))).toBe("not-found");
  expect(await codeOf(scene.api.vault.moveOut(id))).toBe("not-found");

  await scene.api.vault.unlock(PASSCODE);
  expect(await reach()).toEqual(["ok", "ok", "ok"]);
  expect(await scene.paths()).toEqual(["plain.txt"]);
  expect(await scene.paths({ search: "secret" })).toEqual([]);
  expect(Object.keys(scene.phone.disk.tree("/inbox"))).toEqual(["plain.txt"]);
  await scene.restart();
  expect(await reach()).toEqual(["locked", "not-found", "not-found"]);
});

test("History forgets a private file's name, also where it was sent on and once it is deleted", async () => {
  const { api, phone, laptop, hide, run } = await phoneWithPasscode();
  await phone.send(laptop, "/inbox/secret.jpg");
  await phone.ended();
  const history = async () => {
    const transfers = await phone.api.transfers.history();
    return JSON.stringify([
      transfers,
      await Promise.all(transfers.map(({ id }) => phone.api.transfers.items(id))),
    ]);
  };
  const before = await history();
  const { id } = await hide("secret");
  expect(await history()).toContain("plain.txt");
  expect(await history()).not.toContain("secret");

  await api.vault.unlock(PASSCODE);
  await run(api.vault.moveOut(id));
  expect(await history()).toEqual(before);
  await hide("secret");
  await run(api.files.remove(id));
  expect(await history()).not.toContain("secret");
  expect(phone.disk.below("/vault").map(({ path }) => path)).toEqual(["/vault/passcode"]);
});

test("moving out goes back to the old folder, and overwrites nothing", async () => {
  const { api, phone, hide, paths, run } = await phoneWithPasscode({ "trip/a.jpg": "mine" });
  const { id } = await hide("a.jpg");
  expect(phone.disk.node("/inbox/trip")).toBeUndefined();
  phone.disk.put("/inbox/trip/a.jpg", "newer");
  await api.vault.unlock(PASSCODE);
  await run(api.vault.moveOut(id));
  expect(await paths()).toEqual(["trip/a (1).jpg"]);
  expect((await run(api.files.readText(id))).text).toBe("mine");
});

test("a live photo's clip follows its still", async () => {
  const { hide, paths } = await phoneWithPasscode({
    "t/a.heic": "1",
    "t/a.mov": "2",
    "t/b.mov": "3",
  });
  await hide("a.heic");
  expect(await paths()).toEqual(["t/b.mov"]);
});

test("a move that fails leaves the file in Files", async () => {
  const { phone, hide, paths } = await phoneWithPasscode();
  phone.disk.onOperation = (name) => {
    if (name === "move") throw new Failure("no-space");
  };
  expect(await codeOf(hide("secret"))).toBe("no-space");
  expect(await paths()).toEqual(["plain.txt", "secret.jpg"]);
});

test.each(["ensureFolder", "move"])(
  "a move cut short at %s is finished at the next start",
  async (step) => {
    const scene = await phoneWithPasscode();
    const { phone } = scene;
    const [file] = await scene.list({ search: "secret" });
    phone.disk.onOperation = (name, path) =>
      name === step && path.includes(file.id) && phone.kill();
    scene.api.vault.moveIn(file.id);
    await scene.clock.advance(100);
    phone.disk.onOperation = undefined;
    await scene.restart();
    await scene.api.vault.unlock(PASSCODE);
    expect(Object.keys(phone.disk.tree("/inbox"))).toEqual(["plain.txt"]);
    expect((await scene.run(scene.api.files.readText(file.id))).text).toBe("s");
  },
);

test("five wrong entries mean 30 s, however they are made and through a restart", async () => {
  const scene = await phoneWithPasscode({});
  const { vault } = scene.api;
  const guesses = [vault.setPasscode("111111", "000000"), vault.setBiometrics(true, "000000")];
  for (const guess of ["1", "2", "3", PASSCODE]) guesses.push(vault.unlock(guess));
  expect(await Promise.all(guesses.map(codeOf))).toEqual([
    ...Array(5).fill("wrong-passcode"),
    "too-many-attempts",
  ]);

  const { retryAt } = await vault.status();
  expect(retryAt).toBe(scene.clock.now() + 30_000);
  await scene.restart();
  await scene.clock.advance(retryAt - scene.clock.now() - 1);
  expect(await codeOf(scene.api.vault.unlock(PASSCODE))).toBe("too-many-attempts");
  await scene.clock.advance(1);
  expect(await codeOf(scene.api.vault.unlock(PASSCODE))).toBe("ok");
});

test("changing the passcode needs the old one, and draws a new salt", async () => {
  const { api, phone, changePasscode } = await phoneWithPasscode({});
  const stored = () => phone.storage.database.select().from(vaultLock).get().passcodeHash;
  const first = stored();
  expect(await codeOf(api.vault.setPasscode("135790"))).toBe("wrong-passcode");
  await changePasscode(PASSCODE);
  expect(stored()).not.toBe(first);
  await changePasscode("135790");
  expect(await codeOf(api.vault.unlock(PASSCODE))).toBe("wrong-passcode");
  expect(await codeOf(api.vault.unlock("135790"))).toBe("ok");
});

test("biometrics open it only once the passcode has switched them on", async () => {
  const { vault } = (await phoneWithPasscode({})).api;
  expect(await codeOf(vault.unlockWithBiometrics())).toBe("locked");
  await vault.setBiometrics(true, PASSCODE);
  await vault.unlockWithBiometrics();
  expect(await vault.status()).toMatchObject({ isOpen: true, biometricsEnabled: true });
});

test("going to the background during the check keeps it locked", async () => {
  const { vault } = (await phoneWithPasscode({})).api;
  await Promise.all([vault.unlock(PASSCODE), vault.lock()]);
  expect((await vault.status()).isOpen).toBe(false);
});

test("History forgets a copy that was sent in a folder, or under another extension", async () => {
  const { phone, laptop, hide } = await phoneWithPasscode({ "secret.heic": "still" });
  const { modifiedAt } = phone.disk.node("/inbox/secret.heic");
  phone.disk.put("/copies/secret.heic", "still", { modifiedAt: 5000 });
  phone.disk.put("/copies/secret.jpg", "smaller", { modifiedAt });
  phone.disk.put("/copies/not secret.heic", "still", { modifiedAt });
  const { id } = await phone.send(laptop, "/copies");
  await phone.ended();
  await hide("secret");
  const items = await phone.api.transfers.items(id);
  expect(items.map((item) => item.relativePath)).toEqual(["copies/not secret.heic"]);
});

test("History forgets a file that was sent while it was private", async () => {
  const { phone, laptop, hide } = await phoneWithPasscode();
  await hide("secret");
  phone.disk.put("/shared/secret.jpg", "s");
  phone.disk.put("/shared/secret.pdf", "another file");
  await phone.send(laptop, "/shared/secret.jpg", "/shared/secret.pdf");
  const { id, title } = await phone.ended();
  expect(title).toBe("secret.pdf");
  expect(await phone.api.transfers.items(id)).toMatchObject([{ relativePath: "secret.pdf" }]);
});

test("an entry whose file was replaced neither deletes, hides nor names the new one", async () => {
  const { api, phone, laptop, list, run } = await phoneWithPasscode({ "a.txt": "first" });
  for (const content of ["second", "third"]) {
    phone.disk.delete("/inbox/a.txt");
    laptop.disk.put("/a.txt", content);
    await laptop.send(phone, "/a.txt");
    await laptop.ended();
  }
  const [third, second, first] = await list();
  await run(api.files.remove(first.id));
  expect(await codeOf(run(api.vault.moveIn(second.id)))).toBe("source-missing");
  expect((await run(api.files.readText(third.id))).text).toBe("third");
  await run(api.vault.moveIn(third.id));
  expect(await list()).toEqual([]);
});

test("a tool copies no private file into Files", async () => {
  const { api, hide, run, phone } = await phoneWithPasscode();
  await hide("secret");
  const strip = (uri) => run(api.tools.run("strip", [{ uri, name: "picked" }]));
  await expect(strip("/vault")).rejects.toThrow("locked");
  const hidden = Object.keys(phone.disk.tree("/vault"));
  expect(hidden).not.toEqual([]);
  for (const path of hidden) {
    expect(await strip(`/vault/${path}`)).toEqual({ saved: [], failed: [], converted: [] });
  }
});

async function phoneThatLostItsRecords(prepare = async (_scene) => {}) {
  const scene = await phoneWithPasscode();
  await scene.hide("secret");
  await prepare(scene);
  scene.phone.storage.connection.exec("delete from vault_lock; delete from received_files");
  await scene.restart();
  return scene;
}

test("private files that outlive their records stay behind the latest passcode", async () => {
  const { api, clock, paths } = await phoneThatLostItsRecords((scene) =>
    scene.changePasscode("135790"),
  );
  expect(await paths()).toEqual([]);
  expect(await codeOf(api.vault.unlock("135790"))).toBe("too-many-attempts");
  await clock.advance(30_000);
  expect(await codeOf(api.vault.setPasscode("111111"))).toBe("wrong-passcode");
  expect(await codeOf(api.vault.unlockWithBiometrics())).toBe("locked");
  expect(await codeOf(api.vault.unlock(PASSCODE))).toBe("wrong-passcode");
  await api.vault.unlock("135790");
  expect(await paths({ isPrivate: true })).toEqual(["secret.jpg"]);
});

test("losing the passcode's copy too opens nothing, and deletes nothing", async () => {
  const { api, clock, phone } = await phoneThatLostItsRecords(async ({ phone }) =>
    phone.disk.delete("/vault/passcode"),
  );
  await clock.advance(30_000);
  expect(await codeOf(api.vault.setPasscode("111111"))).toBe("wrong-passcode");
  expect(await codeOf(api.vault.unlock(""))).toBe("wrong-passcode");
  expect(Object.keys(phone.disk.tree("/vault"))).toEqual([expect.stringMatching(/secret\.jpg$/)]);
});
