import { gunzipSync, gzipSync } from "node:zlib";
import type { Pick } from "../api/drafts";
import { type App, createApp } from "../app";
import { CHUNK_BYTES } from "../limits";
import { baseName } from "../transfer/paths";
import { NO_BYTES } from "../util/bytes";
import { type TestDevice, World } from "./world";

/** All that a device keeps: its key, its database as SQL, and its files gzipped in base64. */
export interface StoredDevice {
  identity: string;
  version: number;
  schema: string[];
  rows: string[];
  files: Record<string, { modifiedAt: number; gzip: string }>;
}

export interface StoredScene {
  storedAt: number;
  phone: StoredDevice;
  laptop: StoredDevice;
}

export const PASSCODE = "246810";
/** No two chunks are alike, and yet it packs into a few kilobytes. */
export const VIDEO = Uint8Array.from({ length: 4 * CHUNK_BYTES }, (_, at) => at >> 15);

const PAGE = { gzipped: NO_BYTES, scriptHashes: [], styleHashes: [] };

type Connection = TestDevice["storage"]["connection"];

export function schemaOf(connection: Connection): string[] {
  const query = "select sql from sqlite_master where sql not null order by type desc, name";
  return column(connection, query);
}

function column(connection: Connection, query: string): string[] {
  const rows = connection.prepare(query).all();
  return rows.flatMap(Object.values).map(String);
}

async function store(device: TestDevice): Promise<StoredDevice> {
  const { connection } = device.storage;
  const tables = column(connection, "select name from sqlite_master where type = 'table'");
  const rows = tables.flatMap((table) => {
    const names = column(connection, `select name from pragma_table_info('${table}')`);
    const values = names.map((name) => `quote("${name}")`).join(" || ', ' || ");
    const found = column(connection, `select ${values} from ${table} order by rowid`);
    return found.map((row) => `INSERT INTO ${table} VALUES (${row})`);
  });
  const files = device.disk.below("").filter(({ kind }) => kind === "file");
  return {
    identity: await device.newPlatform().secrets.getOrCreate("identity", () => ""),
    version: Number(column(connection, "pragma user_version")),
    schema: schemaOf(connection),
    rows,
    files: Object.fromEntries(
      files.map(({ path, modifiedAt, bytes }) => [
        path,
        { modifiedAt, gzip: gzipSync(bytes).toString("base64") },
      ]),
    ),
  };
}

async function load(device: TestDevice, stored: StoredDevice): Promise<void> {
  const statements = [...stored.schema, ...stored.rows, `PRAGMA user_version = ${stored.version}`];
  for (const statement of statements) device.storage.connection.exec(statement);
  for (const [path, { modifiedAt, gzip }] of Object.entries(stored.files)) {
    device.disk.put(path, Uint8Array.from(gunzipSync(Buffer.from(gzip, "base64"))), { modifiedAt });
  }
  // This process stands for the one that was killed.
  await device.newPlatform().secrets.getOrCreate("identity", () => stored.identity);
  device.kill();
}

function newScene(seed: string) {
  const world = new World(seed);
  const phone = world.addDevice("Blue phone");
  const laptop = world.addDevice("Kitchen laptop", "computer");
  return { world, phone, laptop };
}

async function startApp(world: World, device: TestDevice): Promise<App> {
  const app = await createApp(device.newPlatform(), { guestPage: PAGE });
  await world.clock.run(app.start());
  return app;
}

/** Starts today's code on what was stored. Nobody answers questions. */
export async function openScene(stored: StoredScene) {
  const { world, phone, laptop } = newScene("opened");
  await world.clock.advance(stored.storedAt - world.clock.now() + 10_000);
  await load(phone, stored.phone);
  await load(laptop, stored.laptop);
  return {
    clock: world.clock,
    phone,
    startPhone: () => startApp(world, phone),
    startLaptop: () => startApp(world, laptop),
  };
}

/** Uses a phone and a laptop with today's code, and kills both in the middle of a transfer. */
export async function recordScene(): Promise<StoredScene> {
  const { world, phone, laptop } = newScene("recorded");
  const { clock } = world;
  const tablet = await world.addDevice("Hall tablet").boot();
  const apps = [await startApp(world, phone), await startApp(world, laptop)] as const;
  for (const { api, subscribe } of apps) {
    subscribe((event) => {
      if (event.type !== "questions") return;
      for (const { id } of event.questions) void api.questions.answer(id, true);
    });
  }
  const [{ api: onPhone }, { api: onLaptop }] = apps;
  await clock.advance(500);
  const phoneId = (await onPhone.devices.nearby()).self.id;
  const laptopId = (await onLaptop.devices.nearby()).self.id;
  const settle = async <Result>(work: Promise<Result>) => {
    const result = await clock.run(work);
    await clock.advance(2000);
    return result;
  };
  const draftOf = async (...picks: Pick[]) => (await clock.run(onLaptop.drafts.create(picks))).id;
  const at = (uri: string) => ({ uri, name: baseName(uri) });

  laptop.disk.put("/Trip/Día 1/Café.jpg", "a photo");
  laptop.disk.put("/Trip/passport.pdf", "a private document");
  laptop.disk.put("/menu.txt", "for the room");
  laptop.disk.put("/video.mp4", VIDEO);
  await settle(onLaptop.transfers.send(await draftOf(at("/Trip")), phoneId));
  await settle(tablet.send({ id: phoneId }, { text: "Hello" }));
  await settle(onPhone.devices.pair(laptopId));
  await onPhone.devices.setOneTap(laptopId, true);
  await settle(onPhone.devices.renameSelf("Green phone"));
  await onPhone.preferences.write("example", "kept");

  await onPhone.vault.setPasscode(PASSCODE);
  const { files } = await onPhone.files.list({ search: "passport" }, { offset: 0, limit: 1 });
  for (const { id } of files) await settle(onPhone.vault.moveIn(id));

  const room = await settle(onPhone.rooms.host("room"));
  await settle(onLaptop.rooms.join(room.invite?.link ?? ""));
  await settle(onLaptop.rooms.drop(room.id, await draftOf(at("/menu.txt"))));

  // A slow disk lets the progress be stored while much is still to come.
  phone.disk.operationMs = 150;
  await clock.run(onLaptop.transfers.send(await draftOf(at("/video.mp4")), phoneId));
  const halfway = `select 1 from transfer_items where bytes_done between 1 and ${VIDEO.length - 1}
    and size_bytes = ${VIDEO.length}`;
  await clock.until(() => column(phone.storage.connection, halfway).length > 0);
  phone.kill();
  laptop.kill();
  return { storedAt: clock.now(), phone: await store(phone), laptop: await store(laptop) };
}
