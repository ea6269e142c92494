import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { join } from "node:path";
import type { Processes } from "@dfs/core/ports/platform";
import Sqlite from "libsql";
import { isBusy } from "./database";

/** A newer file may belong to a process that is about to lock it. */
const SETTLED_MS = 60_000;

function isLocked(file: string): boolean {
  if (!fs.existsSync(file)) return false;
  const probe = new Sqlite(file);
  try {
    probe.exec("PRAGMA schema_version");
    return false;
  } catch (error) {
    return isBusy(error);
  } finally {
    probe.close();
  }
}

function sweep(folder: string): void {
  for (const name of fs.readdirSync(folder)) {
    const file = join(folder, name);
    const stats = fs.statSync(file, { throwIfNoEntry: false });
    const settled = stats && Date.now() - stats.mtimeMs > SETTLED_MS;
    if (settled && !isLocked(file)) fs.rmSync(file, { force: true });
  }
}

/**
 * A process is alive while it holds the lock on its file, which the system drops however it ends.
 * Unlike a process id, a lock is never reused. Node has no file locks, but SQLite has.
 */
export function joinProcesses(folder: string): Processes & { isAlone(): boolean; leave(): void } {
  fs.mkdirSync(folder, { recursive: true });
  sweep(folder);
  const self = randomUUID();
  const lock = new Sqlite(join(folder, self), { timeout: SETTLED_MS });
  lock.exec("PRAGMA journal_mode = OFF; BEGIN EXCLUSIVE");
  return {
    self,
    isAlive: (process) => process === self || (process !== "" && isLocked(join(folder, process))),
    isAlone: () =>
      fs.readdirSync(folder).every((name) => name === self || !isLocked(join(folder, name))),
    leave() {
      if (lock.open) lock.close();
      fs.rmSync(join(folder, self), { force: true });
    },
  };
}
