import type { Transfer } from "@dfs/core/api/transfers";
import { EXIT, type ExitCode, exitOfTransfer } from "../exit";
import { answerQuestions } from "../questions";
import { Interrupted, type Shell, withEngine } from "../shell";
import { watchTransfers } from "../watch-transfers";

export interface ReceiveOptions {
  yes?: boolean;
  once?: boolean;
}

export function receive(shell: Shell, { yes, once }: ReceiveOptions): Promise<ExitCode> {
  const { output } = shell;
  const startedAt = Date.now();

  return withEngine(shell, async (engine, { files, folders }) => {
    // A folder that cannot be made is better known now than at the first offer.
    await files.ensureFolder(folders.inbox);

    const resumed = new Set<string>();
    engine.subscribe((event) => {
      if (event.type === "transfer" && event.transfer.status === "active")
        resumed.add(event.transfer.id);
    });
    // One left by an earlier run, whose sender never came back, is not what `--once` waits for.
    const counts = ({ id, status, errorCode, startedAt: began }: Transfer) =>
      errorCode !== "replaced" && (began >= startedAt || resumed.has(id) || status === "completed");

    let finish: (code: ExitCode) => void;
    const finished = new Promise<ExitCode>((resolve) => {
      finish = resolve;
    });
    const stopWatching = await watchTransfers(shell, engine, {
      files,
      onEnded: (transfer) => once && counts(transfer) && finish(exitOfTransfer(transfer)),
    });
    const stopAsking = answerQuestions(shell, engine, { yes });
    await engine.start({ listen: true, adopt: ["in"] });

    const { id, name, hosts, port } = (await engine.api.devices.nearby()).self;
    output.event("listening", { port, hosts, name, id, inbox: folders.inbox });
    const addresses = hosts.map((host) => `${host}:${port}`).join(", ");
    output.note(`Receiving as "${name}"${addresses ? ` at ${addresses}` : ""}`, "info");
    output.note(`Files are saved in ${folders.inbox}. Ctrl-C stops.`);
    if (hosts.length === 0) output.failure("no-network");

    const code = await finished;
    stopAsking();
    await stopWatching();
    return code;
  }).catch((error) => {
    // Ctrl-C is how a plain `receive` ends.
    if (error instanceof Interrupted && !once) return EXIT.completed;
    throw error;
  });
}
