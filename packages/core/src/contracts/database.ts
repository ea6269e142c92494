import { eq, sql } from "drizzle-orm";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { describe, expect, it } from "vitest";
import type { Database } from "../ports/platform";
import type { SetUp } from "./helpers";

const samples = sqliteTable("samples", {
  id: integer().primaryKey(),
  name: text(),
  size: integer(),
  done: integer({ mode: "boolean" }),
});

export function databaseContract(name: string, setUp: SetUp<Database>): void {
  async function prepare() {
    const database = await setUp();
    database.run(
      sql`create table samples (id integer primary key, name text, size integer, done integer)`,
    );
    const ids = () => database.select({ id: samples.id }).from(samples).all();
    return { database, ids };
  }

  describe(`database: ${name}`, () => {
    it("gives back text, large sizes, flags and nulls", async () => {
      const { database } = await prepare();
      const rows = [
        { id: 1, name: "ñ🙂 '; --", size: Number.MAX_SAFE_INTEGER, done: true },
        { id: 2, name: null, size: 0, done: false },
      ];
      database.insert(samples).values(rows).run();
      expect(database.select().from(samples).all()).toEqual(rows);
      expect(database.select().from(samples).where(eq(samples.id, 2)).get()).toEqual(rows[1]);
      expect(database.select().from(samples).where(eq(samples.id, 3)).get()).toBeUndefined();
      expect(database.get(sql`select count(*) as count from samples`)).toEqual({ count: 2 });
    });

    it("takes a lone null, and returns what it changed", async () => {
      const { database } = await prepare();
      database.insert(samples).values({ id: 1, name: "a" }).run();
      const changed = database.update(samples).set({ name: null }).returning().all();
      expect(changed).toEqual([{ id: 1, name: null, size: null, done: null }]);
    });

    it("commits a transaction whole, or not at all", async () => {
      const { database, ids } = await prepare();
      const insert = (...wanted: number[]) =>
        database.transaction((tx) => {
          for (const id of wanted) tx.insert(samples).values({ id }).returning().get();
          return "done";
        });
      expect(insert(1, 2)).toBe("done");
      expect(() => insert(3, 1)).toThrow();
      expect(ids()).toEqual([{ id: 1 }, { id: 2 }]);
      expect(insert(4)).toBe("done");
    });

    it("runs a prepared query many times, also after it failed", async () => {
      const { database, ids } = await prepare();
      const insert = database
        .insert(samples)
        .values({ id: sql.placeholder("id") })
        .prepare();
      for (let id = 0; id < 250; id++) insert.run({ id });
      expect(() => insert.run({ id: 0 })).toThrow();
      insert.run({ id: 250 });
      expect(ids()).toHaveLength(251);
    });
  });
}
