import { sql } from "drizzle-orm";
import { Failure } from "../failure";
import type { Database } from "../ports/platform";
import { MIGRATIONS } from "./migrations.generated";

/** Takes the write lock first, so that processes wait for each other and do not fail midway. */
export function inTransaction<T>(database: Database, work: () => T): T {
  try {
    return database.transaction(work, { behavior: "immediate" });
  } catch (error) {
    throw toStorageFailure(error);
  }
}

export function toStorageFailure(error: unknown): Failure {
  if (error instanceof Failure) return error;
  // Drizzle's own message quotes the query with its values; the driver's names the cause.
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  if (cause instanceof Failure) return cause;
  const text = cause instanceof Error ? cause.message : String(cause);
  if (/disk is full/.test(text)) return new Failure("no-space");
  const isDamage = /malformed|not a database|no such table/.test(text);
  return new Failure(isDamage ? "database-damaged" : "write-failed", text);
}

export function migrate(database: Database): void {
  const version = () => {
    const [[found = 0] = []] = database.values<[number]>(sql`PRAGMA user_version`);
    if (found > MIGRATIONS.length) throw new Failure("database-too-new");
    return found;
  };
  if (version() === MIGRATIONS.length) return;
  inTransaction(database, () => {
    for (const statement of MIGRATIONS.slice(version()).flat()) database.run(sql.raw(statement));
    database.run(sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`));
  });
}

/**
 * A table source for many rows, with columns `value ->> N`. One JSON text crosses into SQLite in
 * one call, where bound rows would cost a phone a call for each value.
 */
export function jsonRows(rows: readonly unknown[][]) {
  return sql`json_each(${JSON.stringify(rows)})`;
}
