import { hex } from "@scure/base";
import { like } from "drizzle-orm";
import type { EngineContext } from "../engine-context";
import type { Failure, FailureCode } from "../failure";
import { transfers } from "../storage/schema";
import type { TakenDraft } from "../transfer/drafts";
import type { Item } from "../transfer/item";
import { digestOfItems } from "../transfer/item-list";
import { isOver } from "../transfer/ledger";
import type { StatusEvent } from "../transfer/status";
import type { TransferRecord, TransferRow } from "../transfer/transfer-record";
import { toUtf8 } from "../util/bytes";
import type { Room } from "./api";

/** No retry can help after these. */
const FINAL_CODES: FailureCode[] = ["cancelled", "withdrawn", "removed", "room-closed"];

/** Every History row of a room has an offer id that starts with this. */
export function scopeOf(role: Room["role"], roomId: string): string {
  return `${role}/${roomId}/`;
}

export function rowsIn({ ledger }: EngineContext, scope: string): TransferRow[] {
  return ledger.select(like(transfers.offerId, `${scope}%`));
}

/** How a transfer ends once every item is done or failed. */
export function endingOf(items: readonly Item[]): StatusEvent {
  const failed = items.filter((item) => item.status !== "done");
  if (failed.length === 0) return { type: "end", status: "completed" };
  const isWithdrawn = failed.every((item) => item.errorCode === "withdrawn");
  if (isWithdrawn) return { type: "end", status: "cancelled", code: "withdrawn" };
  return { type: "end", status: "failed", code: "items-failed" };
}

export function endingFor({ code, detail }: Failure, record: TransferRecord): StatusEvent {
  if (FINAL_CODES.includes(code)) return { type: "end", status: "cancelled", code };
  const isRefusal = code === "no-space" && record.row.acceptedAt === null;
  return { type: "end", status: isRefusal ? "declined" : "failed", code, detail };
}

export function endRecord(
  { ledger }: EngineContext,
  record: TransferRecord,
  ending: StatusEvent,
): Promise<void> {
  record.controls = {};
  record.apply(ending);
  return ledger.release(record);
}

/** Ends a transfer that nobody runs for good, which frees its staged files and copies. */
export async function giveUp(
  context: EngineContext,
  row: TransferRow | undefined,
  reason: FailureCode,
): Promise<void> {
  if (!row || isOver(row) || !context.ledger.isUnowned(row)) return;
  const ending = { type: "end", status: "cancelled", code: row.errorCode ?? reason } as const;
  await endRecord(context, context.ledger.claim(row.id), ending);
}

export async function giveUpAll(context: EngineContext, scope: string, reason: FailureCode) {
  for (const row of rowsIn(context, scope)) await giveUp(context, row, reason);
}

/** Ends what a crash cut short before its list was stored, which nothing can take up again. */
export async function giveUpUnlisted(context: EngineContext, scope: string): Promise<void> {
  const unlisted = rowsIn(context, scope).filter(({ itemCount }) => itemCount === 0);
  await Promise.all(unlisted.map((row) => giveUp(context, row, "cancelled")));
}

/** Marks what a crash cut short, and only the other side can take up again. */
export async function failOrphans(context: EngineContext, scope: string): Promise<void> {
  const { ledger } = context;
  for (const row of ledger.orphans().filter(({ offerId }) => offerId.startsWith(scope))) {
    const ending = { type: "end", status: "failed", code: "connection-lost" } as const;
    await endRecord(context, ledger.claim(row.id), ending);
  }
}

/** Equal for the same unchanged files, so that a repeated command drops nothing twice. */
export async function selectionOf({ platform }: EngineContext, draft: TakenDraft): Promise<string> {
  // A phone cannot tell a folder's date, and gives the present.
  const items = draft.items.map((item) =>
    item.type === "folder" ? { ...item, modifiedAt: 0 } : item,
  );
  const digest = await digestOfItems(platform, items);
  return hex.encode(platform.crypto.sha256(toUtf8(draft.selection + digest)));
}

/** Lets go of the copies of a draft that turned out not to be needed. */
export async function discardDraft({ temporaries }: EngineContext, draft: TakenDraft) {
  await draft.handOver(draft.selection);
  await temporaries.release(draft.selection);
}
