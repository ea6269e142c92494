import type { Platform } from "../ports/platform";
import { addReceivedFiles } from "../storage/received-files";
import type { SourceItem } from "../transfer/item";
import { itemId, newId } from "../util/ids";

/** Lists files of the inbox that came with no transfer. A clip must follow its still. */
export function addOwnFiles(
  { database, files, folders, crypto, clock }: Platform,
  items: readonly Pick<SourceItem, "path" | "size" | "modifiedAt" | "isClip">[],
): void {
  const batchId = newId(crypto);
  const rows = items.map(({ path, size, modifiedAt, isClip }, at) => ({
    id: itemId(batchId, at),
    localUri: files.join(folders.inbox, path),
    relativePath: path,
    sizeBytes: size,
    modifiedAt,
    stillId: isClip ? itemId(batchId, at - 1) : null,
  }));
  addReceivedFiles(database, rows, { transferId: null, senderName: null, receivedAt: clock.now() });
}
