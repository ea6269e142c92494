import { mkdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import sharp from "sharp";
import { expect, it, onTestFinished } from "vitest";
import { tempFolder } from "../testing/temp-folder";
import { createNodePlatform } from "./node-platform";

async function open(data = tempFolder()) {
  const platform = await createNodePlatform({ data, bind: "127.0.0.1" });
  onTestFinished(() => platform.close());
  return platform;
}

it.skipIf(process.platform === "win32")("keeps its data and identity to the owner", async () => {
  const data = join(tempFolder(), "a", "data");
  await (await open(data)).secrets.getOrCreate("identity", () => "secret");
  expect(statSync(data).mode & 0o777).toBe(0o700);
  expect(statSync(join(data, "identity.key")).mode & 0o777).toBe(0o600);
});

it("names an emptied identity file, and does not replace it", async () => {
  const data = tempFolder();
  writeFileSync(join(data, "identity.key"), "");
  await expect(
    (await open(data)).secrets.getOrCreate("identity", () => "new"),
  ).rejects.toMatchObject({ code: "identity-damaged", detail: join(data, "identity.key") });
});

it("names a damaged database, and leaves it as it is", async () => {
  const file = join(tempFolder(), "dfs.db");
  const junk = "not a database ".repeat(500);
  writeFileSync(file, junk);
  await expect(open(join(file, ".."))).rejects.toMatchObject({
    code: "database-damaged",
    detail: file,
  });
  expect(readFileSync(file, "utf8")).toBe(junk);
});

it("names a database whose damage shows only later", async () => {
  const [data, copy] = [tempFolder(), tempFolder()];
  const { database } = await open(data);
  database.run(sql`create table notes (text text)`);
  database.all(sql`pragma wal_checkpoint(truncate)`);
  writeFileSync(join(copy, "dfs.db"), readFileSync(join(data, "dfs.db")).fill(0xff, 4096));
  const damaged = (await open(copy)).database;
  expect(() => damaged.all(sql`select * from notes`)).toThrow(/^database-damaged/);
});

it("shows one platform what another wrote since its last read", async () => {
  const data = tempFolder();
  const [first, second] = [(await open(data)).database, (await open(data)).database];
  first.run(sql`create table notes (id integer)`);
  first.run(sql`insert into notes values (1), (2)`);
  expect(first.get(sql`select id from notes`)).toEqual({ id: 1 });
  second.run(sql`delete from notes where id = 1`);
  expect(first.all(sql`select * from notes`)).toEqual([{ id: 2 }]);
  expect(first.get(sql`pragma journal_mode`)).toEqual({ journal_mode: "wal" });
});

it("counts a run as alive until it closes", async () => {
  const data = tempFolder();
  const [first, second] = [await open(data), await open(data)];
  expect(first.processes.isAlive(first.processes.self)).toBe(true);
  expect(first.processes.isAlive(second.processes.self)).toBe(true);
  await second.close();
  expect(first.processes.isAlive(second.processes.self)).toBe(false);
  expect(first.processes.isAlive("unknown")).toBe(false);
  expect(() => second.database.all(sql`select 1`)).toThrow("closed");
});

it.each(["203.0.113.7", "kitchen", "::1", ""])("refuses to bind to %j", async (bind) => {
  await expect(createNodePlatform({ data: tempFolder(), bind })).rejects.toMatchObject({
    code: "bad-address",
  });
});

it("makes an upright thumbnail without metadata, and none of what is no photo", async () => {
  const folder = tempFolder();
  const photo = join(folder, "photo.jpg");
  await sharp({ create: { width: 800, height: 400, channels: 3, background: "teal" } })
    .withMetadata({ orientation: 6 })
    .toFile(photo);
  mkdirSync(join(folder, "folder.jpg"));
  const { thumbnail } = await open();
  const made = await sharp(await thumbnail(photo, "photo")).metadata();
  expect([made.width, made.height, made.exif]).toEqual([160, 320, undefined]);
  expect(await thumbnail(join(folder, "folder.jpg"), "photo")).toBeNull();
});
