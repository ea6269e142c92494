import { isatty } from "node:tty";
import { CommanderError } from "commander";
import { EXIT, type ExitCode } from "./exit";
import { createPipedInput, createTerminalInput } from "./input";
import { Output } from "./output";
import { createProgram } from "./program";
import { reportError } from "./report-error";
import type { CommonOptions, CreatePlatform } from "./shell";

/** Runs one command line over a platform. All output is flushed when the exit code comes back. */
export async function runCli(argv: string[], createPlatform: CreatePlatform): Promise<ExitCode> {
  const options = argv.includes("--") ? argv.slice(0, argv.indexOf("--")) : argv;
  const output = new Output(process.stdout, process.stderr, options.includes("--json"));
  let exitCode: ExitCode = EXIT.completed;

  const program = createProgram(async (command, action) => {
    exitCode = await action({
      options: command.optsWithGlobals<CommonOptions>(),
      output,
      input: isatty(0)
        ? createTerminalInput(process.stdin, output)
        : createPipedInput(process.stdin, output),
      createPlatform,
      interrupted: nextInterrupt(),
    });
  });

  try {
    const { operands, unknown } = program.parseOptions(argv);
    const wantsWindow = operands.length === 0 && !["-h", "--help"].includes(unknown[0] ?? "");
    await program.parseAsync(wantsWindow ? ["window", ...argv] : argv, { from: "user" });
  } catch (error) {
    if (!(error instanceof CommanderError)) exitCode = reportError(output, error);
    else if (error.exitCode !== 0) {
      output.event("error", { error: "usage", message: error.message });
      exitCode = EXIT.usage;
    }
  }
  await output.flush();
  return exitCode;
}

/** npm passes Ctrl-C on to a child that got it from the terminal already: that is still one press. */
const SAME_PRESS_MS = 500;

function nextInterrupt(): Promise<void> {
  return new Promise((resolve) => {
    let firstAt: number | undefined;
    const onSignal = () => {
      firstAt ??= performance.now();
      if (performance.now() - firstAt > SAME_PRESS_MS) process.exit(EXIT.interrupted);
      resolve();
    };
    process.on("SIGINT", onSignal).on("SIGTERM", onSignal);
  });
}
