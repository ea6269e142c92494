import type { Transfer, TransferItem, TransfersApi } from "@dfs/core/api/transfers";
import { toFailure } from "@dfs/core/failure";
import { formatSize } from "@dfs/view/format";
import { hasEnded, ITEM_STATUS, TRANSFER_STATUS } from "@dfs/view/status";
import { FAILURE_WORDING } from "@dfs/view/wording";
import dayjs from "dayjs";
import { describeItems } from "../describe";
import { CommandError, EXIT, type ExitCode } from "../exit";
import type { Output } from "../output";
import { type Shell, withEngine } from "../shell";
import { printTable } from "../table";

export interface HistoryOptions {
  limit?: number;
  clear?: boolean;
}

export function history(
  shell: Shell,
  id: string | undefined,
  { limit, clear }: HistoryOptions,
): Promise<ExitCode> {
  const { output } = shell;
  if (clear && id) {
    throw new CommandError(EXIT.usage, "--clear forgets all ended transfers, so it takes no id.");
  }
  return withEngine(shell, async ({ api: { transfers }, context }) => {
    if (clear) {
      await transfers.clearHistory();
      output.note("History cleared. Received files were kept.");
    } else if (id) {
      printItems(output, await transfers.items((await findTransfer(transfers, id)).id));
    } else {
      const listed = await transfers.history(limit ? { offset: 0, limit } : undefined);
      printTransfers(output, listed, new Set(context.ledger.orphans().map((row) => row.id)));
    }
    return EXIT.completed;
  });
}

/** Gives up a transfer that nothing is running, and frees its unfinished files. */
export function cancel(shell: Shell, typed: string): Promise<ExitCode> {
  return withEngine(shell, async ({ api: { transfers } }) => {
    const { id, status, canRetry } = await findTransfer(transfers, typed);
    if (hasEnded(status) && !canRetry) {
      throw new CommandError(EXIT.usage, `That transfer has already ended as ${status}.`);
    }
    await transfers.cancel(id).catch((error) => {
      if (toFailure(error).code !== "busy") throw error;
      const hint = "Cancel it there, or stop that program and try again.";
      throw new CommandError(EXIT.usage, "Another dfs is running that transfer.", hint);
    });
    shell.output.event("status", { status: "cancelled", transferId: id });
    shell.output.note("Cancelled.");
    return EXIT.completed;
  });
}

async function findTransfer(transfers: TransfersApi, typed: string): Promise<Transfer> {
  const start = typed.trim().toLowerCase();
  const [found, other] = (await transfers.history()).filter(({ id }) => id.startsWith(start));
  if (found && !other) return found;
  const problem = found
    ? "Several transfers have an id that starts with"
    : "No transfer has the id";
  throw new CommandError(EXIT.usage, `${problem} "${typed}".`, '"dfs history" lists the ids.');
}

/** `orphans` are those whose process has gone, so that their stored status is out of date. */
function printTransfers(output: Output, transfers: Transfer[], orphans: Set<string>): void {
  for (const transfer of transfers) output.event("transfer", transfer);
  if (transfers.length === 0) output.note("No transfers yet.");
  if (transfers.length === 0 || output.json) return;
  const rows = transfers.map((transfer) => [
    transfer.id.slice(0, 8),
    dayjs(transfer.startedAt).format("YYYY-MM-DD HH:mm"),
    `${transfer.direction === "in" ? "from" : "to"} ${transfer.peerName}`,
    orphans.has(transfer.id) && !hasEnded(transfer.status)
      ? "Interrupted"
      : withReason(TRANSFER_STATUS[transfer.status].word, transfer),
    transfer.itemCount > 0 ? describeItems(transfer) : "-",
  ]);
  printTable(output, ["ID", "WHEN", "DEVICE", "STATUS", "WHAT"], rows);
}

function printItems(output: Output, items: TransferItem[]): void {
  for (const item of items) output.event("item", item);
  if (output.json) return;
  const rows = items.map((item) => [
    withReason(ITEM_STATUS[item.status].word, item),
    formatSize(item.sizeBytes),
    `${item.savedAs ?? item.relativePath}${item.type === "folder" ? "/" : ""}`,
  ]);
  printTable(output, ["STATUS", "SIZE", "PATH"], rows);
}

function withReason(word: string, { errorCode }: Transfer | TransferItem): string {
  const reason = errorCode && FAILURE_WORDING[errorCode].title;
  return reason && reason !== word ? `${word}: ${reason}` : word;
}
