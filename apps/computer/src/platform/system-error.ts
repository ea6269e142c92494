import { Failure, type FailureCode, toFailure } from "@dfs/core/failure";

/** The `code` of an error from the system or from SQLite, such as `ENOENT`. */
export function errorCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

export function isMissing(error: unknown): boolean {
  return ["ENOENT", "ENOTDIR"].includes(errorCode(error));
}

export function readFailure(error: unknown, path: string): Failure {
  if (error instanceof Failure) return error;
  return new Failure(isMissing(error) ? "source-missing" : "source-unreadable", path);
}

const WRITE_FAILURES: Record<string, FailureCode> = {
  ENOSPC: "no-space",
  EDQUOT: "no-space",
  ENAMETOOLONG: "path-too-long",
};

export function writeFailure(error: unknown): Failure {
  return toFailure(error, WRITE_FAILURES[errorCode(error)] ?? "write-failed");
}

export async function writing<T>(change: () => T | Promise<T>): Promise<T> {
  try {
    return await change();
  } catch (error) {
    throw writeFailure(error);
  }
}
