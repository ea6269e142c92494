import type { Transfer, TransferProgress } from "@dfs/core/api/transfers";
import type { Cancel } from "@dfs/core/ports/clock";
import type { Files } from "@dfs/core/ports/files";
import { hasEnded, TRANSFER_STATUS } from "@dfs/view/status";
import type { ProgressBars } from "./progress-bars";
import type { Client } from "./questions";
import { reportEnding } from "./report-ending";
import { reportError } from "./report-error";
import type { Shell } from "./shell";

const KEYS_HINT = "p pause   r resume   c cancel   Ctrl-C stop for now";
const ACTION_OF_KEY: Record<string, "pause" | "resume" | "cancel" | undefined> = {
  p: "pause",
  r: "resume",
  c: "cancel",
};

interface WatchOptions {
  /** For printing received text. */
  files: Files;
  /** Called after the ending has been printed. */
  onEnded?(transfer: Transfer): void;
  /** Listen for the pause, resume and cancel keys. On unless the command reads the keyboard itself. */
  keys?: boolean;
}

/**
 * Shows every transfer of this process: events, status lines, bars, and how it ended. The returned
 * function stops that, and resolves once the last ending has been printed.
 */
export async function watchTransfers(
  shell: Shell,
  client: Client,
  { files, onEnded, keys = true }: WatchOptions,
): Promise<() => Promise<void>> {
  const { output, input } = shell;
  const bars = await loadBars(shell);
  const running = new Map<string, Transfer>();
  const lastStatus = new Map<string, string>();
  let stopKeys: Cancel | null = null;
  let isCancelArmed = false;
  let endings = Promise.resolve();
  const fail = (error: unknown) => void reportError(output, error);

  function onKey(key: string) {
    // Someone who types their next command ahead must not lose the transfer to its first "c".
    isCancelArmed = key === "c" && !isCancelArmed;
    bars?.setHint(isCancelArmed ? "Press c again to cancel" : KEYS_HINT);
    const action = isCancelArmed ? undefined : ACTION_OF_KEY[key];
    if (action) for (const id of running.keys()) client.api.transfers[action](id).catch(fail);
  }

  function showBar(transfer: Transfer, done: number) {
    const { id, status, title, totalBytes } = transfer;
    const remark = status === "active" ? undefined : TRANSFER_STATUS[status].word;
    bars?.set(id, { label: title, done, total: totalBytes, remark });
  }

  function onProgress({ transferId, sentBytes, totalBytes, doneCount }: TransferProgress) {
    output.event("progress", { transferId, sentBytes, totalBytes, doneCount });
    const transfer = running.get(transferId);
    if (transfer) showBar(transfer, sentBytes);
  }

  function takeKeys() {
    if (!keys || stopKeys) return;
    stopKeys = input.onKey(onKey);
    bars?.setHint(stopKeys && KEYS_HINT);
  }

  function releaseKeys() {
    stopKeys?.();
    stopKeys = null;
    isCancelArmed = false;
    bars?.setHint(null);
  }

  function onTransfer(transfer: Transfer) {
    const { id, status } = transfer;
    if (lastStatus.get(id) === status) return;
    lastStatus.set(id, status);
    output.event("status", statusFields(transfer));
    const line = statusLine(transfer, bars !== null);
    if (line) output.note(line, TRANSFER_STATUS[status].tone);
    if (["active", "paused", "resuming"].includes(status)) {
      running.set(id, transfer);
      takeKeys();
      showBar(transfer, transfer.sentBytes);
    } else if (hasEnded(status)) {
      running.delete(id);
      bars?.remove(id);
      if (running.size === 0) releaseKeys();
      endings = endings
        .then(() => reportEnding(output, client.api.transfers, files, transfer))
        .catch(fail)
        .then(() => onEnded?.(transfer));
    }
  }

  const unsubscribe = client.subscribe((event) => {
    if (event.type === "transfer") onTransfer(event.transfer);
    if (event.type === "progress") onProgress(event.progress);
    if (event.type !== "preparing") return;
    const { done, total } = event;
    if (done === total) bars?.remove("preparing");
    else bars?.set("preparing", { label: "Preparing", done, total, remark: `${done} of ${total}` });
  });

  const stop = () => {
    unsubscribe();
    releaseKeys();
    for (const id of ["preparing", ...running.keys()]) bars?.remove(id);
    return endings;
  };
  shell.interrupted.then(stop);
  return stop;
}

async function loadBars({ output }: Shell): Promise<ProgressBars | null> {
  if (!output.isLive) return null;
  const { createProgressBars } = await import("./progress-bars");
  return createProgressBars(output);
}

function statusFields(transfer: Transfer) {
  const { id, status, direction, peerId, peerName, title, itemCount, totalBytes, sentBytes } =
    transfer;
  const error = transfer.errorCode ?? undefined;
  const sizes = { itemCount, totalBytes, sentBytes };
  return { status, transferId: id, direction, peerId, peerName, title, ...sizes, error };
}

function statusLine({ status, direction, peerName }: Transfer, hasBars: boolean): string | null {
  if (status === "offered" && direction === "out") return `Waiting for ${peerName} to accept…`;
  if (hasBars) return null;
  if (status === "active")
    return `${direction === "out" ? "Sending to" : "Receiving from"} ${peerName}…`;
  return status === "paused" || status === "resuming" ? TRANSFER_STATUS[status].word : null;
}
