import { Failure } from "@dfs/core/failure";
import type { Database } from "@dfs/core/ports/platform";
import { BetterSQLiteSession } from "drizzle-orm/better-sqlite3/session";
import { BaseSQLiteDatabase, SQLiteSyncDialect } from "drizzle-orm/sqlite-core";
import Sqlite from "libsql";
import { errorCode } from "./system-error";

const BUSY_MS = 15_000;
const KEPT_STATEMENTS = 200;

export function isBusy(error: unknown): boolean {
  return errorCode(error).startsWith("SQLITE_BUSY");
}

function explain(error: unknown, file: string): unknown {
  const code = errorCode(error);
  if (/^SQLITE_(CORRUPT|NOTADB)/.test(code)) return new Failure("database-damaged", file);
  if (code === "SQLITE_FULL") return new Failure("no-space", file);
  if (/^SQLITE_(CANTOPEN|READONLY|IOERR)/.test(code)) return new Failure("write-failed", file);
  return error;
}

/** When processes switch a new file to WAL at once, SQLite refuses some without waiting. */
function enterWal(connection: Sqlite.Database): void {
  const deadline = Date.now() + BUSY_MS;
  for (;;) {
    try {
      connection.exec("PRAGMA journal_mode = WAL");
      return;
    } catch (error) {
      if (!isBusy(error) || Date.now() > deadline) throw error;
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 5);
    }
  }
}

/** What drizzle's better-sqlite3 session needs, over libsql, which needs no compiler. */
class Client {
  // libsql frees a statement only when it is collected, so they are reused.
  private readonly statements = new Map<string, Sqlite.Statement<unknown[]>>();
  private readonly connection: Sqlite.Database;

  constructor(private readonly file: string) {
    this.connection = new Sqlite(file, { timeout: BUSY_MS });
    this.guard(() => {
      enterWal(this.connection);
      this.connection.exec("PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON");
    });
  }

  prepare(sql: string) {
    // Values go in one array: libsql takes a lone null or blob for named parameters. A row comes
    // from `all`, since `get` leaves the statement open, and with it an old view of the file.
    const reading = (raw: boolean) => {
      const all = (...values: unknown[]) => this.use(sql, raw, (it) => it.all(values));
      return { all, get: (...values: unknown[]) => all(...values)[0] };
    };
    return {
      ...reading(false),
      raw: () => reading(true),
      run: (...values: unknown[]) => this.use(sql, false, (it) => it.run(values)),
    };
  }

  transaction<Tx, Result>(work: (tx: Tx) => Result) {
    // A deferred transaction fails without waiting if another process wrote since its first read.
    const immediate = (tx: Tx) =>
      this.guard(() => {
        this.connection.exec("BEGIN IMMEDIATE");
        try {
          const result = work(tx);
          this.connection.exec("COMMIT");
          return result;
        } finally {
          if (this.connection.inTransaction) this.connection.exec("ROLLBACK");
        }
      });
    return { immediate, deferred: immediate, exclusive: immediate };
  }

  close(): void {
    this.statements.clear();
    if (this.connection.open) this.connection.close();
  }

  private use<T>(sql: string, raw: boolean, run: (it: Sqlite.Statement<unknown[]>) => T): T {
    return this.guard(() => {
      const key = raw ? `raw ${sql}` : sql;
      let statement = this.statements.get(key);
      if (!statement) {
        statement = this.connection.prepare(sql);
        if (raw) statement.raw();
        if (this.statements.size === KEPT_STATEMENTS) this.statements.clear();
        this.statements.set(key, statement);
      }
      return run(statement);
    });
  }

  private guard<T>(work: () => T): T {
    // libsql aborts the process when a closed connection is used.
    if (!this.connection.open) throw new Error("The database is closed");
    try {
      return work();
    } catch (error) {
      throw explain(error, this.file);
    }
  }
}

export function openDatabase(file: string): { database: Database; close(): void } {
  const client = new Client(file);
  const dialect = new SQLiteSyncDialect();
  const session = new BetterSQLiteSession<Record<string, never>, Record<string, never>>(
    client,
    dialect,
    undefined,
  );
  return {
    database: new BaseSQLiteDatabase("sync", dialect, session, undefined),
    close: () => client.close(),
  };
}
