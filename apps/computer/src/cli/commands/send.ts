import type { DraftSummary } from "@dfs/core/api/drafts";
import type { Transfer } from "@dfs/core/api/transfers";
import type { Engine } from "@dfs/core/engine";
import { hasEnded } from "@dfs/view/status";
import { CommandError, EXIT, type ExitCode, exitOfTransfer } from "../exit";
import { findDevice } from "../find-device";
import { createDraft, type DraftOptions, toPicks } from "../picks";
import { answerQuestions } from "../questions";
import { Interrupted, type Shell, withEngine } from "../shell";
import { watchTransfers } from "../watch-transfers";

export interface SendOptions extends DraftOptions {
  to: string;
  text?: string;
}

export async function send(shell: Shell, paths: string[], options: SendOptions): Promise<ExitCode> {
  const { output } = shell;
  const picks = await toPicks(paths, options.text);
  if (picks.length === 0) {
    throw new CommandError(
      EXIT.usage,
      "Nothing to send.",
      "Name a file or a folder, or add --text.",
    );
  }

  return withEngine(shell, async (engine, { files }) => {
    const stopWatching = await watchTransfers(shell, engine, { files });
    const stopAsking = answerQuestions(shell, engine);
    const device = await findDevice(engine, options.to);
    const draft = await createDraft(output, engine.api.drafts, picks, options);
    if (draft.itemCount === 0) {
      await engine.api.drafts.discard(draft.id);
      output.note("Nothing was sent.", "danger");
      return EXIT.failed;
    }
    const { id } = await engine.api.transfers.send(draft.id, device.id);
    const transfer = await endingOf(engine, id);
    stopAsking();
    await stopWatching();
    if (transfer.canRetry) output.note("Run the same command again to send what is missing.");
    if (transfer.status !== "completed" || isWhole(draft, options)) return exitOfTransfer(transfer);
    output.note("Some of what you named was left out, as listed above.", "warning");
    return EXIT.failed;
  }).catch((error) => {
    if (error instanceof Interrupted) output.note("Stopped. Run the same command again to resume.");
    throw error;
  });
}

/** A script may delete the originals on exit code 0. Links hold no data, so they do not count. */
function isWhole({ skipped, uncleaned }: DraftSummary, { keepUncleaned }: DraftOptions): boolean {
  const onlyLinks = skipped.every(({ reason }) => reason === "link-or-special");
  return onlyLinks && (uncleaned.length === 0 || keepUncleaned === true);
}

function endingOf({ api, subscribe }: Engine, id: string): Promise<Transfer> {
  return new Promise((resolve, reject) => {
    const check = (transfer: Transfer | null) => {
      if (transfer?.id === id && hasEnded(transfer.status)) resolve(transfer);
    };
    subscribe((event) => event.type === "transfer" && check(event.transfer));
    api.transfers.get(id).then(check, reject);
  });
}
