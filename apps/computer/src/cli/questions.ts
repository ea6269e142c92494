import type { EngineApi } from "@dfs/core/api/engine-api";
import type { Question } from "@dfs/core/api/questions";
import type { AppEvent } from "@dfs/core/app";
import type { Cancel } from "@dfs/core/ports/clock";
import { ignore } from "@dfs/core/util/ignore";
import { formatCode } from "@dfs/view/format";
import { describeItems } from "./describe";
import { reportError } from "./report-error";
import type { Shell } from "./shell";

/** The engine or the whole app. */
export interface Client {
  api: EngineApi;
  subscribe(listener: (event: AppEvent) => void): Cancel;
}

/**
 * Puts the engine's questions to the user, one at a time and oldest first. With `yes`, offers from
 * trusted devices are accepted without asking; a code never is.
 */
export function answerQuestions(shell: Shell, client: Client, { yes = false } = {}): Cancel {
  const open = new Map<string, AbortController>();
  let queue = Promise.resolve();

  async function take(question: Question, withdrawn: AbortSignal) {
    const answer = (given: boolean) => client.api.questions.answer(question.id, given);
    if (yes && question.kind === "offer" && (await isTrusted(client, question.device.id))) {
      announce(shell, question);
      return answer(true);
    }
    const turn = queue.then(async () => {
      // A stray "y" from earlier must not confirm a code that nobody has seen.
      await shell.input.forgetTypedAhead();
      if (withdrawn.aborted) return;
      const given = await ask(shell, question, withdrawn);
      if (!withdrawn.aborted) await answer(given);
    });
    queue = turn.catch(ignore);
    return turn;
  }

  function update(questions: Question[]) {
    for (const [id, withdrawal] of open) {
      if (questions.some((question) => question.id === id)) continue;
      withdrawal.abort();
      open.delete(id);
    }
    for (const question of questions.filter(({ id }) => !open.has(id))) {
      const withdrawal = new AbortController();
      open.set(question.id, withdrawal);
      take(question, withdrawal.signal).catch((error) => reportError(shell.output, error));
    }
  }

  const unsubscribe = client.subscribe((event) => {
    if (event.type === "questions") update(event.questions);
  });
  const stop = () => {
    unsubscribe();
    update([]);
  };
  shell.interrupted.then(stop);
  return stop;
}

async function isTrusted({ api }: Client, deviceId: string): Promise<boolean> {
  const { devices } = await api.devices.nearby();
  return devices.some((device) => device.id === deviceId && device.trusted);
}

/** Shows what is being asked, and returns the question to put. */
function announce({ output }: Shell, question: Question): string {
  const { device } = question;
  switch (question.kind) {
    case "code":
      output.event("code", { code: question.code, device });
      output.note(`Code for ${device.name}:  ${formatCode(question.code)}`, "info");
      return "Does the other screen show the same code?";
    case "offer": {
      const { transferId, title, itemCount, totalBytes } = question;
      output.event("offer", { transferId, title, itemCount, totalBytes, device });
      output.note(`${device.name} offers ${describeItems(question)}`, "info");
      return "Accept?";
    }
    case "pairing":
      output.event("pairing", { device });
      output.note(`${device.name} asks to pair. Paired devices can send without asking.`, "info");
      return "Is it your own device?";
  }
}

async function ask(shell: Shell, question: Question, withdrawn: AbortSignal): Promise<boolean> {
  const given = await confirm(shell, announce(shell, question), withdrawn);
  if (given && question.kind === "code")
    shell.output.note("Confirmed here. It goes on once both sides have.", "neutral");
  return given;
}

/** Asks until the answer is clear. At a terminal, a slip of the finger refuses nothing. */
async function confirm(
  { input, output }: Shell,
  text: string,
  withdrawn?: AbortSignal,
): Promise<boolean> {
  for (;;) {
    const line = await input.readLine(`${text} [y/n]`, withdrawn);
    if (line === null) {
      if (!withdrawn?.aborted) output.note("Standard input has ended, so the answer is no.");
      return false;
    }
    if (/^y(es)?$/i.test(line.trim())) return true;
    if (/^no?$/i.test(line.trim())) return false;
    if (!input.isTerminal && line.trim() !== "") return false;
  }
}
