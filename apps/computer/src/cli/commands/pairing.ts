import { CommandError, EXIT, type ExitCode } from "../exit";
import { findDevice, findTrusted } from "../find-device";
import { answerQuestions } from "../questions";
import { type Shell, withEngine } from "../shell";

export function pair(shell: Shell, typed: string): Promise<ExitCode> {
  return withEngine(shell, async (engine) => {
    const { id, name } = await findDevice(engine, typed);
    const stopAsking = answerQuestions(shell, engine);
    shell.output.note(`Asking ${name} to pair…`);
    await engine.api.devices.pair(id).finally(stopAsking);
    return done(shell, "paired", { id, name }, `Paired with ${name}.`);
  });
}

export function unpair(shell: Shell, typed: string): Promise<ExitCode> {
  return withEngine(shell, async (engine) => {
    const { id, name } = await findTrusted(engine, typed);
    await engine.api.devices.unpair(id);
    return done(shell, "unpaired", { id, name }, `Forgot ${name}. It needs a code again.`);
  });
}

export function rename(shell: Shell, typed: string, newName: string): Promise<ExitCode> {
  return withEngine(shell, async (engine) => {
    const device = await findTrusted(engine, typed);
    await engine.api.devices.rename(device.id, newName);
    const { id, name } = await findTrusted(engine, device.id);
    return done(shell, "named", { id, name }, `${device.name} is now called ${name} here.`);
  });
}

export function setOneTap(shell: Shell, typed: string, on: boolean): Promise<ExitCode> {
  return withEngine(shell, async (engine) => {
    const { id, name, paired } = await findTrusted(engine, typed);
    if (!paired) {
      throw new CommandError(
        EXIT.usage,
        `${name} is not paired.`,
        'Pair it first with "dfs pair".',
      );
    }
    await engine.api.devices.setOneTap(id, on);
    const line = `Offers from ${name} ${on ? "are accepted without asking" : "ask first"}.`;
    return done(shell, "one-tap", { id, name, on }, line);
  });
}

export function nameSelf(shell: Shell, newName: string | undefined): Promise<ExitCode> {
  return withEngine(shell, async ({ api }) => {
    if (newName !== undefined) await api.devices.renameSelf(newName);
    const { id, name, fingerprint } = (await api.devices.nearby()).self;
    return done(shell, "self", { id, name, fingerprint }, name);
  });
}

function done({ output }: Shell, event: string, fields: object, line: string): ExitCode {
  output.event(event, fields);
  output.say(line);
  return EXIT.completed;
}
