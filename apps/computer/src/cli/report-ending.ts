import type { Transfer, TransferItem, TransfersApi } from "@dfs/core/api/transfers";
import type { Files } from "@dfs/core/ports/files";
import { formatDuration, formatSpeed } from "@dfs/view/format";
import { averageSpeed } from "@dfs/view/speed";
import { TRANSFER_STATUS } from "@dfs/view/status";
import { FAILURE_WORDING } from "@dfs/view/wording";
import { describeItems, renamesIn } from "./describe";
import type { Output } from "./output";

/** Prints how a transfer ended: received text, changed names, failed items and a summary. */
export async function reportEnding(
  output: Output,
  transfers: TransfersApi,
  files: Files,
  transfer: Transfer,
): Promise<void> {
  const { id: transferId, inbox, peerName, status, errorCode } = transfer;
  if (errorCode === "replaced") {
    return output.note(`${describeItems(transfer)} has changed, so it is sent afresh.`);
  }
  const hasNews = transfer.failedCount > 0 || (inbox !== null && transfer.doneCount > 0);
  const items = hasNews ? await transfers.items(transferId) : [];
  const done = items.filter((item) => item.status === "done");

  for (const { type, savedAs } of done) {
    if (type !== "text" || inbox === null || savedAs === null) continue;
    const text = await readText(files, files.join(inbox, savedAs));
    output.event("text", { transferId, text, from: peerName, savedAs });
    output.note(`Text from ${peerName}:`, "info");
    if (!output.json) output.message(text);
  }

  const renames = renamesIn(done);
  for (const rename of renames) output.event("renamed", { transferId, ...rename });
  const renameLines = renames.map(({ from, to }) => `${from}  →  ${to}`);
  output.list("Saved under another name:", renameLines, "warning");
  reportFailedItems(output, items);

  if (status === "completed") return output.note(summary(transfer), "success");
  const what = transfer.title ? `${describeItems(transfer)} ` : "";
  const { word, tone } = TRANSFER_STATUS[status];
  output.note(`${word}: ${what}${transfer.direction === "in" ? "from" : "to"} ${peerName}`, tone);
  if (errorCode && errorCode !== status) output.failure(errorCode, transfer.errorDetail);
}

function reportFailedItems(output: Output, items: TransferItem[]): void {
  const lines = items
    .filter((item) => item.status === "failed")
    .map(({ transferId, relativePath, errorCode }) => {
      output.event("item-failed", { transferId, path: relativePath, error: errorCode });
      return `${relativePath}: ${FAILURE_WORDING[errorCode ?? "unexpected"].title}`;
    });
  output.list("Not transferred:", lines, "danger");
}

function summary(transfer: Transfer): string {
  const { direction, peerName, inbox, acceptedAt, endedAt } = transfer;
  const items = describeItems(transfer);
  const ms = acceptedAt && endedAt ? endedAt - acceptedAt : 0;
  const speed = ms >= 1000 ? averageSpeed(transfer) : null;
  const pace = speed ? ` in ${formatDuration(ms)}, ${formatSpeed(speed)}` : "";
  return direction === "out"
    ? `Sent ${items} to ${peerName}${pace}`
    : `Received ${items} from ${peerName}${pace}. Saved in ${inbox}`;
}

async function readText(files: Files, uri: string): Promise<string> {
  const reader = await files.openReader(uri);
  try {
    return Buffer.from(await reader.read(0, reader.size)).toString();
  } finally {
    await reader.close();
  }
}
