import { between, sql } from "drizzle-orm";
import type { Database } from "../ports/platform";
import { kindOf } from "../transfer/item-kind";
import { baseName } from "../transfer/paths";
import { foldText } from "../util/fold-text";
import { itemId, itemIndex } from "../util/ids";
import { jsonRows } from "./database";
import { receivedFiles } from "./schema";

export interface NewReceivedFile {
  id: string;
  localUri: string;
  relativePath: string;
  sizeBytes: number;
  modifiedAt: number;
  isMessage?: boolean;
  stillId?: string | null;
}

export interface FileOrigin {
  transferId: string | null;
  senderName: string | null;
  receivedAt: number;
}

/** Lists files in Files. */
export function addReceivedFiles(
  database: Database,
  files: readonly NewReceivedFile[],
  { transferId, senderName, receivedAt }: FileOrigin,
): void {
  const rows = files.map((file) => [
    file.id,
    file.localUri,
    baseName(file.relativePath),
    file.relativePath,
    foldText(file.relativePath),
    file.isMessage ? "text" : kindOf(file.relativePath),
    file.sizeBytes,
    file.modifiedAt,
    file.isMessage ?? false,
    file.stillId ?? null,
  ]);
  database.run(sql`
    insert or replace into received_files (id, local_uri, name, relative_path, search_text, kind,
      size_bytes, modified_at, is_message, still_id, transfer_id, sender_name, received_at)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
      value ->> 6, value ->> 7, value ->> 8, value ->> 9, ${transferId}, ${senderName}, ${receivedAt}
    from ${jsonRows(rows)}`);
}

/** What is still listed of an incoming transfer. Its ids are a range of the primary key. */
export function filesBroughtBy(database: Database, transferId: string, itemCount: number) {
  const { id, relativePath, sizeBytes, isPrivate } = receivedFiles;
  return database
    .select({ position: sql`${id}`.mapWith(itemIndex), relativePath, sizeBytes, isPrivate })
    .from(receivedFiles)
    .where(between(id, itemId(transferId, 0), itemId(transferId, itemCount - 1)))
    .all();
}
