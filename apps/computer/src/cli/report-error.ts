import { toFailure } from "@dfs/core/failure";
import { FAILURE_WORDING } from "@dfs/view/wording";
import { CommandError, EXIT, type ExitCode, exitOfFailure } from "./exit";
import type { Output } from "./output";
import { Interrupted } from "./shell";

/** Tells the user, and returns the exit code that goes with it. */
export function reportError(output: Output, error: unknown): ExitCode {
  if (error instanceof Interrupted) return EXIT.interrupted;
  if (error instanceof CommandError) {
    const code = error.exitCode === EXIT.unreachable ? "unreachable" : "usage";
    output.event("error", { error: code, message: error.message });
    output.note(error.message, "danger");
    for (const hint of error.hints) output.note(hint);
    return error.exitCode;
  }
  const { code, detail } = toFailure(error);
  output.event("error", { error: code, message: FAILURE_WORDING[code].title, detail });
  output.failure(code, detail);
  return exitOfFailure(code);
}
