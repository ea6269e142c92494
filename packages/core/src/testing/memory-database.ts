import { DatabaseSync, type StatementSync } from "node:sqlite";
import { BetterSQLiteSession } from "drizzle-orm/better-sqlite3/session";
import { BaseSQLiteDatabase, SQLiteSyncDialect } from "drizzle-orm/sqlite-core";
import type { Database } from "../ports/platform";

/** Real SQLite, in memory. */
export function createMemoryDatabase(): { database: Database; connection: DatabaseSync } {
  const connection = new DatabaseSync(":memory:");
  const statements = new Map<string, StatementSync>();
  const client = {
    prepare(sql: string) {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      const reading = <Row>(shape: (row: Record<string, unknown>) => Row) => {
        const all = (...values: unknown[]) => statement.all(...values).map(shape);
        return { all, get: (...values: unknown[]) => all(...values)[0] };
      };
      return {
        ...reading((row) => ({ ...row })),
        raw: () => reading(Object.values),
        run: (...values: unknown[]) => statement.run(...values),
      };
    },
    transaction<Tx, Result>(work: (tx: Tx) => Result) {
      const run = (tx: Tx) => {
        connection.exec("BEGIN");
        try {
          const result = work(tx);
          connection.exec("COMMIT");
          return result;
        } catch (error) {
          connection.exec("ROLLBACK");
          throw error;
        }
      };
      return { immediate: run, deferred: run, exclusive: run };
    },
  };
  type NoTables = Record<string, never>;
  const dialect = new SQLiteSyncDialect();
  const session = new BetterSQLiteSession<NoTables, NoTables>(client, dialect, undefined);
  return { database: new BaseSQLiteDatabase("sync", dialect, session, undefined), connection };
}
