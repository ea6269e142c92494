import { getTableName, sql } from "drizzle-orm";
import { Failure } from "../failure";
import * as roomTables from "../hosting/schema";
import * as libraryTables from "../library/schema";
import type { Files } from "../ports/files";
import type { Database } from "../ports/platform";
import { toStorageFailure } from "./database";
import { MIGRATIONS } from "./migrations.generated";
import * as tables from "./schema";

const TABLES = Object.values({ ...tables, ...roomTables, ...libraryTables }).map(getTableName);

/**
 * One of these fails if the database is damaged. None returns rows, so they can run unprepared:
 * a prepared statement keeps the file open, and Windows would then not move it.
 */
const CHECK = [
  "CREATE TEMP TABLE IF NOT EXISTS verdict (result CONSTRAINT malformed CHECK (result = 'ok'))",
  "INSERT INTO verdict SELECT * FROM pragma_integrity_check",
  `INSERT INTO verdict SELECT 'tables are missing' FROM pragma_user_version
   WHERE user_version = ${MIGRATIONS.length} AND ${TABLES.length} >
     (SELECT count(*) FROM main.sqlite_master WHERE name IN ('${TABLES.join("', '")}'))`,
];

/** Reads all of it, so that damage shows at the start, where a repair is offered. */
export function checkDatabase(database: Database): void {
  if (isDamaged((statement) => database.run(sql.raw(statement)))) {
    throw new Failure("database-damaged");
  }
}

export function isDamaged(execute: (statement: string) => void): boolean {
  try {
    for (const statement of CHECK) execute(statement);
    return false;
  } catch (error) {
    const failure = toStorageFailure(error);
    if (failure.code !== "database-damaged") throw failure;
    return true;
  }
}

/** While this folder exists, the inbox has yet to be listed again. */
export function relistMark(files: Files, scratch: string): string {
  return files.join(scratch, "relist");
}

/** Moves a closed database into a new folder beside it. No other process may be running. */
export async function setDatabaseAside(
  files: Files,
  { folder, name, scratch }: { folder: string; name: string; scratch: string },
): Promise<void> {
  // Only the database knew whose copies these were.
  await files.remove(scratch);
  await files.ensureFolder(relistMark(files, scratch));
  let number = 1;
  const aside = () => files.join(folder, `damaged-${number}`);
  while (!(await files.makeFolder(aside()))) number++;
  // The log goes first, so that it can never be applied to the new database.
  for (const part of [`${name}-wal`, `${name}-shm`, name]) {
    const uri = files.join(folder, part);
    if (await files.stat(uri)) await files.move(uri, files.join(aside(), part));
  }
}
