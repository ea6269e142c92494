import type { Engine } from "@dfs/core/engine";
import { toFailure } from "@dfs/core/failure";
import type { Platform } from "@dfs/core/ports/platform";
import { CommandError, EXIT } from "./exit";
import type { Input } from "./input";
import type { Output } from "./output";

export type CreatePlatform = (options: {
  data?: string;
  inbox?: string;
  bind?: string;
  repair?: boolean;
}) => Promise<Platform & { close(): Promise<void> }>;

/** What every command takes, and the two options of those that receive. */
export interface CommonOptions {
  data?: string;
  name?: string;
  bind?: string;
  repair?: boolean;
  json?: boolean;
  out?: string;
  port?: number;
}

/** The surroundings of one run of a command. */
export interface Shell {
  options: CommonOptions;
  output: Output;
  input: Input;
  createPlatform: CreatePlatform;
  /** Resolves at Ctrl-C or a request to terminate. A second Ctrl-C ends the process at once. */
  interrupted: Promise<void>;
}

export class Interrupted extends Error {}

/** Throws `Interrupted` if the user gives up first. */
export function unlessInterrupted<Result>(shell: Shell, work: Promise<Result>): Promise<Result> {
  return Promise.race([work, shell.interrupted.then(() => Promise.reject(new Interrupted()))]);
}

async function withPlatform<Result>(
  { options, createPlatform }: Shell,
  run: (platform: Platform) => Promise<Result>,
): Promise<Result> {
  const platform = await createPlatform({
    data: options.data,
    inbox: options.out,
    bind: options.bind,
    repair: options.repair,
  }).catch((error) => {
    if (toFailure(error).code !== "bad-address") throw error;
    const hint = "Give --bind one of its own addresses, or leave it out to use all of them.";
    throw new CommandError(EXIT.usage, `${options.bind} is not an address of this computer.`, hint);
  });
  try {
    return await run(platform);
  } finally {
    await platform.close();
  }
}

/** The engine is not started. It is stopped afterwards, which leaves transfers resumable. */
export function withEngine<Result>(
  shell: Shell,
  run: (engine: Engine, platform: Platform) => Promise<Result>,
): Promise<Result> {
  return withPlatform(shell, async (platform) => {
    const { createEngine } = await import("@dfs/core/engine");
    const { name, port } = shell.options;
    const engine = await createEngine(platform, { name, port });
    try {
      if (shell.options.repair)
        await (await import("@dfs/core/library/relist")).relistInbox(platform);
      return await unlessInterrupted(shell, run(engine, platform));
    } finally {
      await engine.stop();
    }
  });
}
