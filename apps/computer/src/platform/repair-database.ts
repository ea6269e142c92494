import { existsSync } from "node:fs";
import { join } from "node:path";
import { Failure } from "@dfs/core/failure";
import type { Files } from "@dfs/core/ports/files";
import { isDamaged, relistMark, setDatabaseAside } from "@dfs/core/storage/repair";
import Sqlite from "libsql";

function isFileDamaged(file: string): boolean {
  if (!existsSync(file)) return false;
  const connection = new Sqlite(file);
  try {
    return isDamaged((statement) => connection.exec(statement));
  } finally {
    connection.close();
  }
}

/** Sets the database aside if it is damaged, and leaves a sound one as it is. */
export async function repairDatabase(
  files: Files,
  place: { folder: string; name: string; scratch: string },
  isAlone: () => boolean,
): Promise<void> {
  if (!isFileDamaged(join(place.folder, place.name))) {
    // It may have been deleted or emptied, or an earlier repair had another inbox.
    return files.ensureFolder(relistMark(files, place.scratch));
  }
  if (!isAlone()) throw new Failure("database-in-use");
  await setDatabaseAside(files, place);
}
