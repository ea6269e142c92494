import { and, asc, eq, inArray, notLike, or, sql } from "drizzle-orm";
import type { EngineContext } from "../engine-context";
import { receivedFiles, transferItems, transfers } from "../storage/schema";
import { splitExtension } from "../transfer/paths";
import { itemIndex } from "../util/ids";
import type { FileRow } from "./catalogue";

type Context = Pick<EngineContext, "platform" | "ledger">;

/**
 * Takes a file's name out of History, or puts it back: both where it arrived and where it was
 * sent on.
 */
export function setHiddenInHistory(context: Context, file: FileRow, hidden: boolean): void {
  const { database } = context.platform;
  const arrival = file.transferId
    ? and(
        eq(transferItems.transferId, file.transferId),
        eq(transferItems.position, itemIndex(file.id)),
      )
    : undefined;
  const outgoing = database
    .select({ id: transfers.id })
    .from(transfers)
    .where(eq(transfers.direction, "out"));
  // A copy has another uri, and may be in a folder. A compressed one has another extension too.
  const holds = (part: string) => sql`instr('/' || ${transferItems.relativePath}, ${`/${part}`})`;
  const sentAsCopy = and(
    inArray(transferItems.transferId, outgoing),
    or(
      and(holds(file.name), eq(transferItems.sizeBytes, file.sizeBytes)),
      and(
        or(holds(file.name), holds(`${splitExtension(file.name)[0]}.`)),
        eq(transferItems.modifiedAt, file.modifiedAt),
      ),
    ),
  );
  const changed = database
    .update(transferItems)
    .set({ hidden })
    .where(or(arrival, sentAsCopy, eq(transferItems.source, file.localUri)))
    .returning({ transferId: transferItems.transferId })
    .all();
  for (const id of new Set(changed.map(({ transferId }) => transferId))) retitle(context, id, file);
}

/** Takes private files out of a send that has ended. They reach one through the share sheet. */
export function hideSentPrivateFiles(context: Context, transferId: string): void {
  const { database } = context.platform;
  const stemOf = (name: string) => splitExtension(name)[0];
  const files = database
    .select()
    .from(receivedFiles)
    .where(eq(receivedFiles.isPrivate, true))
    .all();
  if (files.length === 0) return;
  const byStem = new Map(files.map((file) => [stemOf(file.name), file]));
  const sizes = new Set(files.map((file) => `${file.sizeBytes}/${file.name}`));
  const isLoose = and(
    eq(transferItems.transferId, transferId),
    eq(transferItems.type, "file"),
    notLike(transferItems.relativePath, "%/%"),
  );
  for (const item of database.select().from(transferItems).where(isLoose).all()) {
    const file = byStem.get(stemOf(item.relativePath));
    if (!file || !(item.isCopy || sizes.has(`${item.sizeBytes}/${item.relativePath}`))) continue;
    const isIt = and(isLoose, eq(transferItems.position, item.position));
    database.update(transferItems).set({ hidden: true }).where(isIt).run();
    retitle(context, transferId, file);
  }
}

function retitle(
  { platform: { database }, ledger }: Context,
  transferId: string,
  file: FileRow,
): void {
  const first = database
    .select({ path: transferItems.relativePath })
    .from(transferItems)
    .where(and(eq(transferItems.transferId, transferId), eq(transferItems.hidden, false)))
    .orderBy(asc(transferItems.position))
    .get();
  const title = first?.path.split("/")[0] ?? "";
  const detail = ledger.get(transferId)?.errorDetail ?? null;
  const names = { title, errorDetail: detail?.includes(file.name) ? null : detail };
  Object.assign(ledger.runningRecord(transferId)?.row ?? {}, names);
  database
    .update(transfers)
    .set(names)
    .where(and(eq(transfers.id, transferId), eq(transfers.cleared, false)))
    .run();
}
