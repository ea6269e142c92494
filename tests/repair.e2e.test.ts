// A damaged database, on the phone's adapters and through the command.
import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { DatabaseSync } from "node:sqlite";
import { expect, onTestFinished, vi } from "vitest";
import { createNodePlatform } from "../apps/computer/src/platform/node-platform.ts";
import { SYSTEMS, scratchFolder, startPhone } from "../apps/mobile/rig/testing/phone.ts";
import { createEngine } from "../packages/core/src/engine.ts";
import { createLibrary } from "../packages/core/src/library/library.ts";
import { inTransaction } from "../packages/core/src/storage/database.ts";
import { hashTree, makeFile } from "./support/files.ts";
import { test } from "./support/test.ts";

const PASSCODE = "246810";
const PAGE_BYTES = 4096;

function change(file, edit) {
  const connection = new DatabaseSync(file);
  const result = edit(connection);
  connection.exec("PRAGMA wal_checkpoint(TRUNCATE)");
  connection.close();
  return result;
}

function overwrite(file, page) {
  const bytes = readFileSync(file);
  writeFileSync(file, bytes.fill(0xee, (page - 1) * PAGE_BYTES, page * PAGE_BYTES));
}

const DAMAGE = {
  "its header": (file) => {
    change(file, () => {});
    overwrite(file, 1);
  },
  "a page that only Files reads": (file) => {
    const query = "select rootpage from sqlite_master where name = 'received_files'";
    overwrite(
      file,
      change(file, (it) => it.prepare(query).get().rootpage),
    );
  },
  "a missing table": (file) => change(file, (it) => it.exec("drop table vault_lock")),
};

const pathsIn = async (api, query = {}) =>
  (await api.files.list(query, { offset: 0, limit: 10 })).files.map((it) => it.relativePath).sort();

const cases = Object.keys(DAMAGE).map((damage, at) => ({ os: SYSTEMS[at % 2], damage }));

test.for(cases)("$os repairs damage to $damage", async ({ os, damage }) => {
  const home = scratchFolder();
  const before = await startPhone({ os, home });
  const first = await before.connectApp();
  await makeFile(join(home, "file"), 100);
  for (const name of ["Café 100%.pdf", "secret.jpg"]) {
    await first.api.tools.keep({ uri: `file://${home}/file`, name });
  }
  const { files } = await first.api.files.list({ search: "secret" }, { offset: 0, limit: 1 });
  await first.api.vault.setPasscode(PASSCODE);
  await first.api.vault.moveIn(files[0].id);
  const { self } = await first.api.devices.nearby();
  await first.stop();
  before.closeDatabase();
  DAMAGE[damage](before.resolvePath("app://private/dfs.db"));

  const phone = await startPhone({ os, home });
  for (const _try of [1, 2]) await expect(phone.connectApp()).rejects.toThrow("database-damaged");
  await phone.repairApp();
  const app = await phone.connectApp();
  onTestFinished(() => app.stop());
  const { api } = app;
  expect(existsSync(phone.resolvePath("app://private/damaged-1/dfs.db"))).toBe(true);
  expect((await api.devices.nearby()).self.id).toBe(self.id);
  expect(await pathsIn(api)).toEqual(["Café 100%.pdf"]);
  await expect(pathsIn(api, { isPrivate: true })).rejects.toThrow("locked");

  const later = Date.now() + 31_000;
  const now = vi.spyOn(Date, "now").mockReturnValue(later);
  onTestFinished(() => now.mockRestore());
  await expect(api.vault.setPasscode("111111")).rejects.toThrow("wrong-passcode");
  await api.vault.unlock(PASSCODE);
  expect(await pathsIn(api, { isPrivate: true })).toEqual(["secret.jpg"]);
});

async function laptopWithFiles(lab) {
  const [sender, laptop] = [lab.device("Blue phone"), lab.device("Kitchen laptop")];
  const folder = join(lab.folder(), "Trip");
  await makeFile(join(folder, "day 1", "a.jpg"), 100);
  const receiver = await laptop.receive(["--once", "--yes"], { input: "y\n" });
  await sender.send(receiver.address, [folder], { input: "y\n" }).succeeded();
  await receiver.succeeded();
  return { laptop, file: join(laptop.data, "dfs.db") };
}

async function listedOn({ data, inbox }) {
  const platform = await createNodePlatform({ data, inbox, bind: "127.0.0.1" });
  const { api } = createLibrary((await createEngine(platform)).context);
  return pathsIn(api).finally(platform.close);
}

async function repair(laptop) {
  const run = await laptop.receive(["--repair"]);
  run.kill("SIGINT");
  await run.exited;
}

test("the command names --repair, which keeps the damaged file and every received one", async ({
  lab,
}) => {
  const { laptop, file } = await laptopWithFiles(lab);
  await makeFile(join(laptop.inbox, ".dfs-unfinished", "transfer", "0"), 10);
  const received = await hashTree(laptop.inbox);
  DAMAGE["its header"](file);
  const damaged = readFileSync(file);

  const refused = laptop.run(["history"], { json: false });
  await refused.printed(/records are damaged.*--repair/s);
  expect(await refused.exited).toBe(1);
  await repair(laptop);
  expect(readFileSync(join(laptop.data, "damaged-1", "dfs.db"))).toEqual(damaged);
  expect(await hashTree(laptop.inbox)).toEqual(received);
  expect(await listedOn(laptop)).toEqual(["Trip/day 1/a.jpg"]);
});

test("damage that a command meets only while writing is named, and repaired", async ({ lab }) => {
  const { laptop, file } = await laptopWithFiles(lab);
  DAMAGE["a page that only Files reads"](file);
  const platform = await createNodePlatform({ data: laptop.data, bind: "127.0.0.1" });
  const write = () => platform.database.run("update received_files set name = ''");
  expect(() => inTransaction(platform.database, write)).toThrow(/^database-damaged/);
  await platform.close();
  await repair(laptop);
  expect(existsSync(join(laptop.data, "damaged-1"))).toBe(true);
});

test("--repair leaves a sound database alone, and refills a deleted one", async ({ lab }) => {
  const { laptop, file } = await laptopWithFiles(lab);
  await repair(laptop);
  expect(await laptop.history()).toHaveLength(1);
  for (const part of ["", "-wal", "-shm"]) rmSync(file + part, { force: true });
  await repair(laptop);
  await repair(laptop);
  expect(await listedOn(laptop)).toEqual(["Trip/day 1/a.jpg"]);
  expect(existsSync(join(laptop.data, "damaged-1"))).toBe(false);
});

test("--repair waits until no other command uses the database", async ({ lab }) => {
  const { laptop, file } = await laptopWithFiles(lab);
  const other = await laptop.receive();
  DAMAGE["a missing table"](file);
  const refused = laptop.run(["history", "--repair"]);
  expect(await refused.next({ event: "error" })).toMatchObject({ error: "database-in-use" });
  other.kill("SIGINT");
  await other.exited;
  await repair(laptop);
  expect(await listedOn(laptop)).toEqual(["Trip/day 1/a.jpg"]);
});
