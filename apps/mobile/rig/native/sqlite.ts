import { mkdirSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname } from "node:path";
import { handset } from "../handset";
import { ownBuffer } from "./array-buffers";

type Row = unknown[];

/** The part of `node:sqlite` that is used. Node 20's types, which the project has, lack it. */
interface Statement {
  setReturnArrays(on: boolean): void;
  columns(): { name: string }[];
  all(...values: unknown[]): Row[];
  run(...values: unknown[]): { changes: number; lastInsertRowid: number };
}

interface Connection {
  exec(sql: string): void;
  prepare(sql: string): Statement;
  close(): void;
}

const { DatabaseSync }: { DatabaseSync: new (path: string) => Connection } = createRequire(
  import.meta.url,
)("node:sqlite");

/** iOS keeps every statement until it is finalized. */
export const liveStatements = new Set<NativeStatement>();

class NativeDatabase {
  private readonly connection: Connection;

  constructor(path: string) {
    this.connection = new DatabaseSync(path);
    // Node turns them on. SQLite itself does not.
    this.connection.exec("PRAGMA foreign_keys = OFF");
  }

  initSync() {}

  closeSync() {
    this.connection.close();
  }

  execSync(sql: string) {
    this.connection.exec(sql);
  }

  prepareSync(target: NativeStatement, sql: string) {
    target.statement = this.connection.prepare(sql);
    target.statement.setReturnArrays(true);
    target.columnNames = target.statement.columns().map(({ name }) => name);
    liveStatements.add(target);
  }
}

/** iOS binds a text as a C string, and every number as a double, which Node does too. */
const asBound = (value: unknown) =>
  handset.os === "ios" && typeof value === "string" ? value.split("\0", 1)[0] : value;

const toNative = (row: Row) => row.map((it) => (it instanceof Uint8Array ? ownBuffer(it) : it));

class NativeStatement {
  statement: Statement | undefined;
  columnNames: string[] = [];
  private rest: Row[] = [];

  runSync(_database: NativeDatabase, plain: object, blobs: object) {
    if (!this.statement) throw new Error("Access to closed resource");
    const values = Object.assign([], plain, blobs).map(asBound);
    if (this.columnNames.length === 0) {
      const { changes, lastInsertRowid } = this.statement.run(...values);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    this.rest = this.statement.all(...values).map(toNative);
    return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rest.shift() ?? [] };
  }

  getAllSync() {
    return this.rest.splice(0);
  }

  getColumnNamesSync() {
    return this.columnNames;
  }

  finalizeSync() {
    this.statement = undefined;
    liveStatements.delete(this);
  }
}

/** expo-sqlite's native half, over a real SQLite. */
export const sqlite = {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsSync: (path: string) => mkdirSync(dirname(path), { recursive: true }),
};
