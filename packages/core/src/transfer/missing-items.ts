import { and, eq } from "drizzle-orm";
import type { Platform } from "../ports/platform";
import { receivedFiles } from "../storage/schema";
import { itemId } from "../util/ids";
import { queueItem } from "./item";
import type { TransferRecord } from "./transfer-record";

/**
 * Queues again what arrived in an earlier run and has left the disk since, so that "completed"
 * stays true. A file that the user deleted or made private in the app is meant to be gone.
 */
export async function requeueMissing(platform: Platform, record: TransferRecord): Promise<void> {
  const { database, files, clock } = platform;
  const { id, inbox } = record.row;
  const listed = database
    .select({ id: receivedFiles.id })
    .from(receivedFiles)
    .where(and(eq(receivedFiles.transferId, id), eq(receivedFiles.isPrivate, false)))
    .values();
  const expected = new Set(listed.flat());

  for (const item of record.items) {
    if (item.status !== "done" || item.savedAs === null || inbox === null) continue;
    if (item.type !== "folder" && !expected.has(itemId(id, item.index))) continue;
    if (item.index % 500 === 499) await clock.breathe();
    if (await files.stat(files.join(inbox, item.savedAs))) continue;
    record.itemChanged(Object.assign(item, queueItem(item, item.index)));
  }
}
