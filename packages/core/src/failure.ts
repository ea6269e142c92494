/** Why something did not work. Each shell words these; `detail` adds a name or a figure. */
export const FAILURE_CODES = [
  "unreachable",
  "connection-lost",
  "update-needed",
  "wrong-device",
  "bad-record",
  "bad-message",
  "bad-address",
  "busy",
  "too-many-attempts",
  "codes-differ",
  "code-expired",
  "code-interrupted",
  "declined",
  "offer-expired",
  "cancelled",
  "replaced",
  "no-space",
  "write-failed",
  "items-failed",
  "hash-mismatch",
  "source-missing",
  "source-unreadable",
  "source-changed",
  "unsafe-path",
  "path-too-long",
  "too-many-items",
  "text-too-long",
  "nothing-to-send",
  "bad-name",
  "not-found",
  "port-taken",
  "no-network",
  "database-damaged",
  "database-in-use",
  "database-too-new",
  "identity-damaged",
  "bad-link",
  "bad-key",
  "room-closed",
  "room-full",
  "room-locked",
  "removed",
  "withdrawn",
  "abandoned",
  "too-big-for-browser",
  "damaged-file",
  "unsupported-format",
  "wrong-password",
  "wrong-passcode",
  "locked",
  "unexpected",
] as const;

export type FailureCode = (typeof FAILURE_CODES)[number];

export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly detail?: string,
  ) {
    super(detail ? `${code}: ${detail}` : code);
    this.name = "Failure";
  }
}

export function toFailure(error: unknown, fallback: FailureCode = "unexpected"): Failure {
  if (error instanceof Failure) return error;
  return new Failure(fallback, error instanceof Error ? error.message : String(error));
}
