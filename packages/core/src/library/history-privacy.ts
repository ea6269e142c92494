import { and, asc, eq, isNotNull, or } from "drizzle-orm";
import type { EngineContext } from "../engine-context";
import { transferItems, transfers } from "../storage/schema";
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
  // A cleaned or compressed copy has another uri, but keeps the name and the date.
  const sentAsCopy = and(
    isNotNull(transferItems.source),
    eq(transferItems.relativePath, file.name),
    eq(transferItems.modifiedAt, file.modifiedAt),
  );
  const changed = database
    .update(transferItems)
    .set({ hidden })
    .where(or(arrival, sentAsCopy, eq(transferItems.source, file.localUri)))
    .returning({ transferId: transferItems.transferId })
    .all();
  for (const id of new Set(changed.map(({ transferId }) => transferId))) retitle(context, id);
}

function retitle({ platform: { database }, ledger }: Context, transferId: string): void {
  const first = database
    .select({ path: transferItems.relativePath })
    .from(transferItems)
    .where(and(eq(transferItems.transferId, transferId), eq(transferItems.hidden, false)))
    .orderBy(asc(transferItems.position))
    .get();
  const title = first?.path.split("/")[0] ?? "";
  const running = ledger.runningRecord(transferId);
  if (running) running.row.title = title;
  database
    .update(transfers)
    .set({ title })
    .where(and(eq(transfers.id, transferId), eq(transfers.cleared, false)))
    .run();
}

/** The reverse of `itemId`. */
function itemIndex(id: string): number {
  return Number.parseInt(id.slice(-8), 16);
}
