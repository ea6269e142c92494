// Each file in fixtures/ is what a release stored, and must never change. To add today's format:
// DFS_RECORD_FIXTURE=NAME vitest run packages/core/src/storage/fixtures.test.ts
import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { DatabaseSync } from "node:sqlite";
import { describe, expect, test } from "vitest";
import { sha256 } from "../testing/scene";
import { openScene, PASSCODE, recordScene, schemaOf, VIDEO } from "../testing/stored-scene";
import { itemId } from "../util/ids";
import { MIGRATIONS } from "./migrations.generated";

const FOLDER = new URL("fixtures/", import.meta.url);
const ALL = { offset: 0, limit: 100 };

if (process.env.DFS_RECORD_FIXTURE) {
  const text = `${JSON.stringify(await recordScene(), null, 2)}\n`;
  writeFileSync(new URL(`${process.env.DFS_RECORD_FIXTURE}.json`, FOLDER), text, { flag: "wx" });
}

const fixtures = readdirSync(FOLDER).map((name) => ({
  name,
  stored: JSON.parse(readFileSync(new URL(name, FOLDER), "utf8")),
}));

test("today's format has a fixture", () => {
  expect(fixtures.map(({ stored }) => stored.phone.version)).toContain(MIGRATIONS.length);
});

test("a save of format 1 learns which of its drop's items are empty folders", () => {
  const connection = new DatabaseSync(":memory:");
  for (const step of MIGRATIONS[0]) connection.exec(step);
  connection.exec(`insert into room_saves values
    ('some', 'room', 'drop', '[[2,2],[7,3]]', '[[2,2]]', 5), ('cleared', 'room', 'drop', '[[0,2]]', '[]', 0)`);
  const addItem = connection.prepare(`insert into transfer_items
    (transfer_id, position, type, relative_path, size_bytes, modified_at) values ('some', ?, ?, 'a', 0, 0)`);
  for (const item of ["file", "folder", "folder", "file", "folder"].entries()) addItem.run(...item);
  for (const step of MIGRATIONS[1]) connection.exec(step);
  expect(connection.prepare("select saved, folders from room_saves").all()).toEqual([
    { saved: "[[2,2]]", folders: "[[3,1],[7,1],[9,1]]" },
    { saved: "[]", folders: "[]" },
  ]);
});

test("a save of format 1 that History has forgotten tells its folders from deleted files", () => {
  const connection = new DatabaseSync(":memory:");
  for (const step of MIGRATIONS[0]) connection.exec(step);
  const addSave = connection.prepare(
    "insert into room_saves values (?, 'room', 'drop', '[[2,2],[7,3]]', '[[2,2],[7,2]]', ?)",
  );
  const addFile =
    connection.prepare(`insert into received_files (id, local_uri, name, relative_path,
    search_text, kind, size_bytes, modified_at, received_at) values (?, '', '', '', '', '', 5, 0, 0)`);
  for (const savedBytes of [10, 15]) {
    const transferId = randomUUID();
    addSave.run(transferId, savedBytes);
    for (const position of [0, 3]) addFile.run(itemId(transferId, position));
  }
  for (const step of MIGRATIONS[1]) connection.exec(step);
  expect(connection.prepare("select folders from room_saves order by rowid").all()).toEqual([
    { folders: "[[3,1],[7,1]]" },
    { folders: "[]" },
  ]);
});

describe.each(fixtures)("$name", ({ stored }) => {
  test("the migrations that made it are unchanged", () => {
    const connection = new DatabaseSync(":memory:");
    for (const step of MIGRATIONS.slice(0, stored.phone.version).flat()) connection.exec(step);
    expect(schemaOf(connection)).toEqual(stored.phone.schema);
  });

  test("its devices, History, files and room are all there", async () => {
    const { clock, startPhone } = await openScene(stored);
    const { api } = await startPhone();
    const { self, devices } = await api.devices.nearby();
    expect(self.name).toBe("Green phone");
    expect(await api.preferences.read("example")).toBe("kept");
    expect(devices.sort((a, b) => a.name.localeCompare(b.name))).toMatchObject([
      { name: "Hall tablet", trusted: true, paired: false },
      { name: "Kitchen laptop", trusted: true, paired: true, oneTap: true },
    ]);

    const history = await api.transfers.history();
    expect(history).toMatchObject([
      { title: "video.mp4", endedAt: null },
      { title: "menu.txt", mode: "room", status: "completed" },
      { title: "Text.txt", peerName: "Hall tablet", status: "completed" },
      { title: "Trip", itemCount: 2, status: "completed" },
    ]);
    expect(await api.transfers.items(history[3].id)).toMatchObject([
      { relativePath: "Trip/Día 1/Café.jpg", sha256: sha256("a photo") },
    ]);

    const contents = async (query) => {
      const { files } = await api.files.list(query, ALL);
      const reading = files.map(async (file) => [
        file.relativePath,
        (await api.files.readText(file.id)).text,
      ]);
      return Object.fromEntries(await clock.run(Promise.all(reading)));
    };
    expect(await contents({})).toEqual({
      "menu.txt": "for the room",
      "Text.txt": "Hello",
      "Trip/Día 1/Café.jpg": "a photo",
    });
    expect(await contents({ search: "CAFE" })).toEqual({ "Trip/Día 1/Café.jpg": "a photo" });
    await expect(contents({ isPrivate: true })).rejects.toThrow("locked");
    await api.vault.unlock(PASSCODE);
    expect(await contents({ isPrivate: true })).toEqual({
      "Trip/passport.pdf": "a private document",
    });

    const [room] = await api.rooms.list();
    expect(room).toMatchObject({ role: "host", status: "open" });
    expect(await api.rooms.feed(room.id)).toMatchObject([
      { title: "menu.txt", senderName: "Kitchen laptop", status: "ready" },
    ]);
  });

  test("the transfer finishes from its staged bytes, and the member returns", async () => {
    const { clock, phone, startPhone, startLaptop } = await openScene(stored);
    const written = [];
    phone.disk.onOperation = (name, path) => name === "write" && written.push(path);
    const apps = [await startPhone(), await startLaptop()];
    await clock.advance(30_000);

    for (const { api } of apps) {
      const [newest] = await api.transfers.history();
      expect(newest).toMatchObject({ title: "video.mp4", status: "completed" });
      expect(await api.rooms.list()).toMatchObject([
        { status: "open", members: [{ online: true }, { online: true }] },
      ]);
    }
    expect(sha256(phone.disk.node("/inbox/video.mp4").bytes)).toBe(sha256(VIDEO));
    expect(written.length).toBeLessThan(4);
    expect(phone.disk.below("/inbox/.dfs-staging")).toEqual([]);
  });
});
