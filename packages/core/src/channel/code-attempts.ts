import { Failure } from "../failure";
import { LIMITS } from "../limits";
import type { Clock } from "../ports/clock";

/** Changes the stored times of recent attempts in one step. */
export type AttemptLog = (change: (times: number[]) => number[]) => void;

/** Keys cost nothing to make, so guesses at the code are limited across all devices together. */
export class CodeAttempts {
  constructor(
    private readonly clock: Clock,
    private readonly log: AttemptLog,
  ) {}

  /** Counts an attempt, and returns a function that takes it back once both sides confirmed. */
  spend(): () => void {
    const now = this.clock.now();
    this.log((times) => {
      const recent = times.filter((time) => Math.abs(now - time) < LIMITS.codeAttemptWindowMs);
      if (recent.length >= LIMITS.codeAttempts) throw new Failure("too-many-attempts");
      return [...recent, now];
    });
    return () => this.log((times) => times.filter((_, at) => at !== times.indexOf(now)));
  }
}
