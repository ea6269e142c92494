import { eq } from "drizzle-orm";
import type { Platform } from "../ports/platform";
import { inTransaction } from "../storage/database";
import { addReceivedFiles } from "../storage/received-files";
import { relistMark } from "../storage/repair";
import { receivedFiles } from "../storage/schema";
import type { SourceItem } from "../transfer/item";
import { pairLivePhotos } from "../transfer/listing";
import { addOwnFiles } from "./own-files";
import type { VaultLock } from "./vault-lock";

/** After a repair, lists what is in the inbox and not yet in Files. */
export async function relistInbox(platform: Platform): Promise<void> {
  const { database, files, folders } = platform;
  const mark = relistMark(files, folders.scratch);
  if (!(await files.stat(mark))) return;
  const staging = files.stagingRoot(folders.inbox);
  // Nothing can resume these any more. On a computer they may be another data folder's.
  if (platform.kind === "phone") await files.remove(staging);

  const listed = database.select({ uri: receivedFiles.localUri }).from(receivedFiles).all();
  const skipped = new Set([staging, folders.vault, ...listed.map(({ uri }) => uri)]);
  const found: SourceItem[] = [];
  async function walk(folder: string, prefix: string): Promise<void> {
    for (const { kind, name, size, modifiedAt } of await files.list(folder).catch(() => [])) {
      const path = prefix + name;
      const source = files.join(folders.inbox, path);
      if (skipped.has(source)) continue;
      if (kind === "folder") await walk(source, `${path}/`);
      if (kind !== "file") continue;
      found.push({ type: "file", path, source, size, modifiedAt, isClip: false });
    }
  }
  await walk(folders.inbox, "");
  found.sort((a, b) => a.modifiedAt - b.modifiedAt);
  addOwnFiles(platform, pairLivePhotos(found));
  await files.remove(mark);
}

/** Lists the private files that the database does not know, however it came to lose them. */
export async function relistVault(
  { database, files, folders, clock }: Platform,
  lock: VaultLock,
): Promise<void> {
  if (!(await files.stat(folders.vault))) return;
  const isIt = (id: string) => eq(receivedFiles.id, id);
  const known = database
    .select({ id: receivedFiles.id })
    .from(receivedFiles)
    .where(eq(receivedFiles.isPrivate, true))
    .all();
  const listed = new Set(known.map(({ id }) => id));
  for (const { kind, name: id } of await files.list(folders.vault)) {
    if (kind !== "folder" || listed.has(id)) continue;
    const folder = files.join(folders.vault, id);
    const file = (await files.list(folder)).find((entry) => entry.kind === "file");
    if (!file) continue;
    await lock.restore();
    const { name, size: sizeBytes, modifiedAt } = file;
    const row = { id, localUri: files.join(folder, name), relativePath: name };
    const origin = { transferId: null, senderName: null, receivedAt: clock.now() };
    inTransaction(database, () => {
      addReceivedFiles(database, [{ ...row, sizeBytes, modifiedAt }], origin);
      database.update(receivedFiles).set({ isPrivate: true }).where(isIt(id)).run();
    });
  }
}
