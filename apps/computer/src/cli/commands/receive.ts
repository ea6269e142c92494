import type { ThisDevice } from "@dfs/core/api/devices";
import type { Transfer } from "@dfs/core/api/transfers";
import { EXIT, type ExitCode, exitOfTransfer } from "../exit";
import type { Output } from "../output";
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

    const { self } = await engine.api.devices.nearby();
    const { id, name, hosts, port } = self;
    output.event("listening", { port, hosts, name, id, inbox: folders.inbox });
    output.note(`Files are saved in ${folders.inbox}. Ctrl-C stops.`);
    const showAddress = addressLine(output);
    showAddress(self);
    engine.subscribe((event) => event.type === "nearby" && showAddress(event.nearby.self));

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

/** Says where this device can be reached, and again whenever that changes. */
function addressLine(output: Output): (self: ThisDevice) => void {
  let shown: string | undefined;
  return ({ name, hosts, port }) => {
    const addresses = hosts.map((host) => `${host}:${port}`).join(", ");
    if (port === null || addresses === shown) return;
    shown = addresses;
    if (addresses) output.note(`Receiving as "${name}" at ${addresses}`, "info");
    else output.failure("no-network");
  };
}
