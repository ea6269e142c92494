import { and, asc, between, eq, type SQL, sql } from "drizzle-orm";
import type { Page } from "../api/transfers";
import type { Database } from "../ports/platform";
import type { RootNames } from "../transfer/inbox-placer";
import type { Item, OfferedItem, SourceItem } from "../transfer/item";
import { jsonRows } from "./database";
import { transferItems, transferRoots } from "./schema";

export type StoredItem = Item & SourceItem;

export function insertItems(
  database: Database,
  transferId: string,
  firstIndex: number,
  items: readonly (OfferedItem & Partial<SourceItem>)[],
): void {
  const rows = items.map((item) => [
    item.type,
    item.path,
    item.size,
    item.modifiedAt,
    item.isClip,
    item.source ?? null,
    item.isCopy ?? false,
  ]);
  database.run(sql`
    insert or replace into transfer_items (transfer_id, position, type, relative_path, size_bytes,
      modified_at, is_clip, source, is_copy)
    select ${transferId}, ${firstIndex} + key, value ->> 0, value ->> 1, value ->> 2, value ->> 3,
      value ->> 4, value ->> 5, value ->> 6
    from ${jsonRows(rows)}`);
}

export function updateItems(database: Database, transferId: string, items: readonly Item[]): void {
  const rows = items.map((item) => [
    item.index,
    item.status,
    item.bytesDone,
    item.size,
    item.modifiedAt,
    item.sha256,
    item.errorCode,
    item.savedAs,
  ]);
  // An upsert looks each row up by its key, whereas UPDATE FROM may scan the whole transfer.
  database.run(sql`
    insert into transfer_items (transfer_id, position, status, bytes_done, size_bytes, modified_at,
      sha256, error_code, saved_as, type, relative_path)
    select ${transferId}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
      value ->> 5, value ->> 6, value ->> 7, 'file', ''
    from ${jsonRows(rows)} where true
    on conflict (transfer_id, position) do update set status = excluded.status,
      bytes_done = excluded.bytes_done, size_bytes = excluded.size_bytes,
      modified_at = excluded.modified_at, sha256 = excluded.sha256,
      error_code = excluded.error_code, saved_as = excluded.saved_as`);
}

/** A page counts positions, so one without the hidden items may be short. */
export function selectItems(
  database: Database,
  transferId: string,
  { offset, limit }: Page,
  withHidden = true,
): StoredItem[] {
  const isInPage = between(transferItems.position, offset, offset + limit - 1);
  const isShown = withHidden ? undefined : eq(transferItems.hidden, false);
  return database
    .select()
    .from(transferItems)
    .where(and(eq(transferItems.transferId, transferId), isInPage, isShown))
    .orderBy(asc(transferItems.position))
    .all()
    .map((row) => ({
      index: row.position,
      type: row.type,
      path: row.relativePath,
      size: row.sizeBytes,
      modifiedAt: row.modifiedAt,
      isClip: row.isClip,
      source: row.source ?? "",
      isCopy: row.isCopy,
      status: row.status,
      bytesDone: row.bytesDone,
      sha256: row.sha256,
      errorCode: row.errorCode,
      savedAs: row.savedAs,
    }));
}

/** The positions of a transfer's items whose files were made private. */
export function hiddenPositions(database: Database, transferId: string): number[] {
  return positionsWhere(database, transferId, eq(transferItems.hidden, true));
}

export function donePositions(database: Database, transferId: string): number[] {
  return positionsWhere(database, transferId, eq(transferItems.status, "done"));
}

function positionsWhere(database: Database, transferId: string, condition: SQL): number[] {
  return database
    .select({ position: transferItems.position })
    .from(transferItems)
    .where(and(eq(transferItems.transferId, transferId), condition))
    .all()
    .map(({ position }) => position);
}

export function deleteItems(database: Database, transferId: string): void {
  database.delete(transferItems).where(eq(transferItems.transferId, transferId)).run();
  database.delete(transferRoots).where(eq(transferRoots.transferId, transferId)).run();
}

export function rootNamesOf(database: Database, transferId: string): RootNames {
  const target = [transferRoots.transferId, transferRoots.name];
  return {
    get: (name) =>
      database
        .select()
        .from(transferRoots)
        .where(and(eq(transferRoots.transferId, transferId), eq(transferRoots.name, name)))
        .get()?.savedAs,
    set: (name, savedAs) =>
      database
        .insert(transferRoots)
        .values({ transferId, name, savedAs })
        .onConflictDoUpdate({ target, set: { savedAs } })
        .run(),
  };
}
