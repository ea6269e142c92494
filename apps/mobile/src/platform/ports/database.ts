import { Failure } from "@dfs/core/failure";
import type { Database } from "@dfs/core/ports/platform";
import { isDamaged, setDatabaseAside } from "@dfs/core/storage/repair";
import { drizzle } from "drizzle-orm/expo-sqlite/driver";
import {
  openDatabaseSync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from "expo-sqlite";
import { files } from "./files";
import { APP_FOLDERS, resolvePath, SCRATCH } from "./uris";

const FILE = "dfs.db";
const KEPT_STATEMENTS = 128;

function explained<Result>(run: () => Result): Result {
  try {
    return run();
  } catch (error) {
    throw /not a database|malformed/.test(String(error)) ? new Failure("database-damaged") : error;
  }
}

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
    executeSync: (params: SQLiteBindParams) =>
      explained(() => readToEnd(statementFor(sql).executeSync(params))),
    executeForRawResultSync: (params: SQLiteBindParams) =>
      explained(() => readToEnd(statementFor(sql).executeForRawResultSync(params))),
  });
  return Object.assign(sqlite, { prepareSync });
}

/** The library shares one connection among all who open a file, and closes it with the last. */
const opened: SQLiteDatabase[] = [];

function connect(): SQLiteDatabase {
  const sqlite = openDatabaseSync(FILE, {}, resolvePath(APP_FOLDERS.private));
  opened.push(sqlite);
  return sqlite;
}

export function openDatabase(): Database {
  return explained(() => {
    const sqlite = connect();
    sqlite.execSync(`
      PRAGMA busy_timeout = 5000;
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = NORMAL;
      PRAGMA foreign_keys = ON;
    `);
    return drizzle(withStatementCache(sqlite));
  });
}

export function closeDatabase(): void {
  for (const sqlite of opened.splice(0)) sqlite.closeSync();
}

/** Sets the database aside if it is damaged. The engine must not be running. */
export async function repairDatabase(): Promise<void> {
  const sqlite = connect();
  if (!isDamaged((statement) => sqlite.execSync(statement))) return;
  closeDatabase();
  await setDatabaseAside(files, { folder: APP_FOLDERS.private, name: FILE, scratch: SCRATCH });
}
