import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { scratchFolder, startPhone, startPlatform } from "../../../rig/testing/phone";

it("keeps a secret over a restart, on this device only, and not over a reinstall", async () => {
  const home = scratchFolder();
  const load = async (fresh) => {
    const phone = await startPlatform({ os: "ios", home });
    return { ...phone, secret: await phone.secrets.getOrCreate("identity", () => fresh) };
  };
  expect((await load("first")).calls("setSecret")).toEqual([
    ["identity", { keychainAccessible: "after first unlock, this device only" }],
  ]);
  expect((await load("second")).secret).toBe("first");
  rmSync(join(home, "Containers"), { recursive: true });
  expect((await load("third")).secret).toBe("third");
});

it("frees old statements, and can still run them", async () => {
  const { database, liveStatements } = await startPlatform();
  const select = (n) => database.get(sql.raw(`select ${n} as n`));
  for (let n = 0; n < 1000; n++) select(n);
  expect(liveStatements.size).toBeLessThan(200);
  expect(select(0)).toEqual({ n: 0 });
});

it("says that the database is damaged", async () => {
  const phone = await startPhone();
  const { files } = await startPlatform();
  await files.ensureFolder(phone.resolvePath("app://private"));
  writeFileSync(phone.resolvePath("app://private/dfs.db"), "junk ".repeat(1000));
  expect(phone.createPhonePlatform).toThrow("database-damaged");
});
