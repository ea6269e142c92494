import { and, desc, eq, or, sql } from "drizzle-orm";
import type { EngineContext } from "../engine-context";
import { Failure } from "../failure";
import { LIMITS } from "../limits";
import type { Platform } from "../ports/platform";
import { inTransaction } from "../storage/database";
import { receivedFiles } from "../storage/schema";
import { InboxPlacer } from "../transfer/inbox-placer";
import { baseName, folderName } from "../transfer/paths";
import { fromUtf8 } from "../util/bytes";
import { foldText } from "../util/fold-text";
import type { FileRow } from "./catalogue";
import { setHiddenInHistory } from "./history-privacy";

/** Reads, deletes and moves the files that Files and the Private Folder list. */
export class Shelf {
  private readonly platform: Platform;

  constructor(
    private readonly context: Pick<EngineContext, "platform" | "ledger" | "departures">,
    private readonly isVaultOpen: () => boolean,
  ) {
    this.platform = context.platform;
  }

  find(fileId: string): FileRow {
    const [row] = this.rowsWhere(eq(receivedFiles.id, fileId));
    if (!row || (row.isPrivate && !this.isVaultOpen())) throw new Failure("not-found");
    return row;
  }

  async readText(fileId: string): Promise<{ text: string; isComplete: boolean }> {
    const reader = await this.platform.files.openReader(this.find(fileId).localUri);
    try {
      const bytes = await reader.read(0, Math.min(reader.size, LIMITS.textBytes));
      return { text: fromUtf8(bytes), isComplete: reader.size <= LIMITS.textBytes };
    } finally {
      await reader.close();
    }
  }

  async remove(fileId: string): Promise<void> {
    const { files } = this.platform;
    const row = this.find(fileId);
    if (this.isReplaced(row)) return this.forget([row]);
    // On a computer the user may have put a folder of their own under that name since.
    if ((await files.stat(row.localUri))?.kind === "file") await files.remove(row.localUri);
    this.forget(this.rowsAt(row.localUri));
    if (row.isPrivate) await files.remove(this.vaultFolder(row));
    else await this.removeEmptyParents(row);
  }

  async moveIn(fileId: string): Promise<void> {
    const chosen = this.find(fileId);
    for (const row of this.withLivePartner(chosen, false)) {
      if (this.isReplaced(row) || !(await this.platform.files.stat(row.localUri))) {
        if (row.id === chosen.id) throw new Failure("source-missing");
        continue;
      }
      // Marked first, so that `finishMoves` finds it if the app dies halfway.
      this.setPrivate(row, true);
      await this.carryIn(row).catch((error) => {
        this.setPrivate(row, false);
        throw error;
      });
      await this.tidyAfter(row);
    }
  }

  async finishMoves(): Promise<void> {
    for (const row of this.rowsWhere(eq(receivedFiles.isPrivate, true))) {
      if (row.localUri === this.vaultUri(row)) continue;
      await this.carryIn(row);
      await this.tidyAfter(row);
    }
  }

  async moveOut(fileId: string): Promise<void> {
    const { files, folders } = this.platform;
    const rows = this.withLivePartner(this.find(fileId), true);
    // The file goes back into its old folder rather than into a numbered twin of it.
    const placer = await InboxPlacer.open(files, folders.inbox, { get: (name) => name, set() {} });
    for (const row of rows) {
      const path = await placer.place(row.localUri, row.relativePath);
      // Whatever is still listed under that name was deleted outside the app.
      this.forget(this.rowsAt(files.join(folders.inbox, path)));
      this.update(row, {
        localUri: files.join(folders.inbox, path),
        name: baseName(path),
        relativePath: path,
        searchText: foldText(path),
      });
      this.setPrivate(row, false);
      this.context.departures.emit({ id: row.id, uri: row.localUri });
      await files.remove(this.vaultFolder(row));
    }
  }

  private async carryIn(row: FileRow): Promise<void> {
    const { files, folders } = this.platform;
    const uri = this.vaultUri(row);
    if (!(await files.stat(uri))) {
      if (!(await files.stat(row.localUri))) throw new Failure("source-missing");
      await files.ensureFolder(folders.vault, true);
      await files.ensureFolder(this.vaultFolder(row));
      if (!(await files.move(row.localUri, uri))) throw new Failure("write-failed");
    }
    this.update(row, { localUri: uri });
  }

  /** Leaves no trace where a file was before it became private. */
  private async tidyAfter(row: FileRow): Promise<void> {
    this.context.departures.emit({ id: row.id, uri: row.localUri });
    this.forget(this.rowsAt(row.localUri).filter((other) => other.receivedAt < row.receivedAt));
    await this.removeEmptyParents(row);
  }

  /** Whether the user deleted it outside the app, and a later arrival has taken its name. */
  private isReplaced(row: FileRow): boolean {
    return this.rowsAt(row.localUri)[0]?.id !== row.id;
  }

  /** Newest first. */
  private rowsAt(uri: string): FileRow[] {
    const query = this.platform.database.select().from(receivedFiles);
    return query
      .where(eq(receivedFiles.localUri, uri))
      .orderBy(desc(receivedFiles.receivedAt), desc(sql`rowid`))
      .all();
  }

  private forget(rows: FileRow[]): void {
    for (const { id, localUri } of rows) {
      this.platform.database.delete(receivedFiles).where(eq(receivedFiles.id, id)).run();
      this.context.departures.emit({ id, uri: localUri });
    }
  }

  private withLivePartner(row: FileRow, isPrivate: boolean): FileRow[] {
    const stillId = row.stillId ?? row.id;
    const isPart = or(eq(receivedFiles.id, stillId), eq(receivedFiles.stillId, stillId));
    return this.rowsWhere(and(isPart, eq(receivedFiles.isPrivate, isPrivate)));
  }

  /** An emptied folder's name would still tell what was in it. */
  private async removeEmptyParents({ localUri, relativePath }: FileRow): Promise<void> {
    const { files, folders } = this.platform;
    if (localUri !== files.join(folders.inbox, relativePath)) return;
    for (let path = folderName(relativePath); path; path = folderName(path)) {
      await files.removeIfEmpty(files.join(folders.inbox, path));
    }
  }

  private setPrivate(row: FileRow, isPrivate: boolean): void {
    inTransaction(this.platform.database, () => {
      this.update(row, { isPrivate });
      setHiddenInHistory(this.context, row, isPrivate);
    });
  }

  /** Each private file has a folder to itself, so that it keeps its name. */
  private vaultFolder({ id }: FileRow): string {
    return this.platform.files.join(this.platform.folders.vault, id);
  }

  private vaultUri(row: FileRow): string {
    return this.platform.files.join(this.vaultFolder(row), row.name);
  }

  private rowsWhere(condition: ReturnType<typeof and>): FileRow[] {
    return this.platform.database.select().from(receivedFiles).where(condition).all();
  }

  private update({ id }: FileRow, values: Partial<FileRow>): void {
    this.platform.database.update(receivedFiles).set(values).where(eq(receivedFiles.id, id)).run();
  }
}
