import type { Transfer } from "@dfs/core/api/transfers";
import type { FailureCode } from "@dfs/core/failure";

export const EXIT = {
  completed: 0,
  failed: 1,
  usage: 2,
  declined: 3,
  unreachable: 4,
  interrupted: 130,
} as const;

export type ExitCode = (typeof EXIT)[keyof typeof EXIT];

const EXIT_OF_FAILURE: Partial<Record<FailureCode, ExitCode>> = {
  unreachable: EXIT.unreachable,
  "no-network": EXIT.unreachable,
  "wrong-device": EXIT.unreachable,
  declined: EXIT.declined,
  "codes-differ": EXIT.declined,
  "offer-expired": EXIT.declined,
  "bad-address": EXIT.usage,
  "bad-link": EXIT.usage,
  "bad-name": EXIT.usage,
  "nothing-to-send": EXIT.usage,
};

export function exitOfFailure(code: FailureCode | null): ExitCode {
  return (code && EXIT_OF_FAILURE[code]) ?? EXIT.failed;
}

export function exitOfTransfer({ status, errorCode }: Transfer): ExitCode {
  if (status === "completed") return EXIT.completed;
  return status === "declined" ? EXIT.declined : exitOfFailure(errorCode);
}

/** Ends a command for a reason that only the command line has. The hints say what to do next. */
export class CommandError extends Error {
  readonly hints: string[];

  constructor(
    readonly exitCode: ExitCode,
    message: string,
    ...hints: string[]
  ) {
    super(message);
    this.hints = hints;
  }
}
