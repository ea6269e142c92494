import type { Transfer } from "@dfs/core/api/transfers";
import type { Engine } from "@dfs/core/engine";
import { Failure } from "@dfs/core/failure";
import { hasEnded } from "@dfs/view/status";
import { CommandError, EXIT, type ExitCode, exitOfTransfer } from "../exit";
import { asAddress, findDevice } from "../find-device";
import { createDraft, type DraftOptions, toPicks } from "../picks";
import { answerQuestions } from "../questions";
import { reportError } from "../report-error";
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
      throw new Failure("nothing-to-send");
    }
    if (asAddress(options.to)) searchOnceLost(shell, engine);
    const ending = nextEnding(engine);
    await engine.api.transfers.send(draft.id, device.id);
    const transfer = await ending;
    stopAsking();
    await stopWatching();
    if (transfer.canRetry) output.note("Run the same command again to send what is missing.");
    return exitOfTransfer(transfer);
  }).catch((error) => {
    if (error instanceof Interrupted) output.note("Stopped. Run the same command again to resume.");
    throw error;
  });
}

/** This process runs one send. An older one that it replaces may end first. */
function nextEnding(engine: Engine): Promise<Transfer> {
  return new Promise((resolve) => {
    let ownId: string | undefined;
    engine.subscribe((event) => {
      if (event.type !== "transfer") return;
      const { id, status, errorCode } = event.transfer;
      if (!hasEnded(status)) ownId = id;
      else if (errorCode !== "replaced" || id === ownId) resolve(event.transfer);
    });
  });
}

/** A send to an address needs no discovery, until the receiver may have moved. */
function searchOnceLost({ output }: Shell, engine: Engine): void {
  const unsubscribe = engine.subscribe((event) => {
    if (event.type !== "transfer" || event.transfer.status !== "resuming") return;
    unsubscribe();
    engine.start({ listen: false, adopt: [] }).catch((error) => reportError(output, error));
  });
}
