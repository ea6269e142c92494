import { Failure } from "@dfs/core/failure";
import type { Database } from "@dfs/core/ports/platform";
import { drizzle } from "drizzle-orm/expo-sqlite/driver";
import {
  openDatabaseSync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from "expo-sqlite";
import { APP_FOLDERS, resolvePath } from "./uris";

const FILE = "dfs.db";
const KEPT_STATEMENTS = 128;

/** A statement that is not read to its end stays active, and blocks the next commit. */
function readToEnd(result: SQLiteExecuteSyncResult<unknown>) {
  const rows = result.getAllSync();
  return {
    changes: result.changes,
    lastInsertRowId: result.lastInsertRowId,
    getAllSync: () => rows,
    getFirstSync: () => rows[0],
  };
}

/**
 * Drizzle prepares a statement for every query and never frees it, and iOS holds each until the
 * database closes. This replaces the one method that drizzle calls, to reuse a bounded set.
 */
function withStatementCache(sqlite: SQLiteDatabase) {
  /** The least recently used comes first. */
  const statements = new Map<string, SQLiteStatement>();
  const prepare = sqlite.prepareSync.bind(sqlite);

  function statementFor(sql: string): SQLiteStatement {
    const statement = statements.get(sql) ?? prepare(sql);
    statements.delete(sql);
    statements.set(sql, statement);
    for (const [oldSql, old] of statements) {
      if (statements.size <= KEPT_STATEMENTS) break;
      statements.delete(oldSql);
      try {
        old.finalizeSync();
      } catch {
        // SQLite frees the statement, and repeats the error of its last run.
      }
    }
    return statement;
  }

  const prepareSync = (sql: string) => ({
    executeSync: (params: SQLiteBindParams) => readToEnd(statementFor(sql).executeSync(params)),
    executeForRawResultSync: (params: SQLiteBindParams) =>
      readToEnd(statementFor(sql).executeForRawResultSync(params)),
  });
  return Object.assign(sqlite, { prepareSync });
}

export function openDatabase(): Database {
  try {
    const sqlite = openDatabaseSync(FILE, {}, resolvePath(APP_FOLDERS.private));
    sqlite.execSync(`
      PRAGMA busy_timeout = 5000;
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = NORMAL;
      PRAGMA foreign_keys = ON;
    `);
    return drizzle(withStatementCache(sqlite));
  } catch (error) {
    if (/not a database|malformed/.test(String(error))) throw new Failure("database-damaged", FILE);
    throw error;
  }
}
