import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Database } from "../ports/platform";

/** Builds a query once for each database: building costs drizzle more than running costs SQLite. */
export function prepared<Query>(build: (database: Database) => Query) {
  const built = new WeakMap<Database, Query>();
  return (database: Database): Query => {
    const query = built.get(database) ?? build(database);
    built.set(database, query);
    return query;
  };
}

/** Inserts or replaces a whole row. */
export function preparedUpsert<Table extends SQLiteTable>(table: Table, key: SQLiteColumn) {
  const upsert = prepared((database) => {
    const columns = Object.entries(getTableColumns(table));
    const values = Object.fromEntries(columns.map(([field]) => [field, sql.placeholder(field)]));
    const set = Object.fromEntries(
      columns.map(([field, { name }]) => [field, sql`excluded.${sql.identifier(name)}`]),
    );
    return database
      .insert<SQLiteTable>(table)
      .values(values as SQLiteInsertValue<SQLiteTable>)
      .onConflictDoUpdate({ target: key, set })
      .prepare();
  });
  return (database: Database, row: Table["$inferSelect"]) => void upsert(database).run(row);
}
