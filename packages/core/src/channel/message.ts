import * as v from "valibot";
import { FAILURE_CODES, Failure, type FailureCode } from "../failure";

export interface MessageKind<Schema extends v.GenericSchema = v.GenericSchema> {
  type: string;
  schema: Schema;
}

export type BodyOf<Kind extends MessageKind> = v.InferOutput<Kind["schema"]>;

export function message<const Entries extends v.ObjectEntries>(type: string, entries: Entries) {
  return { type, schema: v.object(entries) } satisfies MessageKind;
}

/** Checks something that came from the network. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  what: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const field = v.getDotPath(result.issues[0]);
  throw new Failure("bad-message", field ? `${what}.${field}` : what);
}

// One check each, not a pipe of several: these run for every file, on a phone too.
export const CountSchema = v.custom<number>(
  (input) => typeof input === "number" && Number.isSafeInteger(input) && input >= 0,
);
/** Any date that `Date` can hold. */
export const TimeSchema = v.custom<number>(
  (input) => typeof input === "number" && Number.isInteger(input) && Math.abs(input) <= 8.64e15,
);
/** 32 bytes in lower-case hex. */
export const HashSchema = v.custom<string>(
  (input) => typeof input === "string" && /^[0-9a-f]{64}$/.test(input),
);
export const IdSchema = v.pipe(v.string(), v.uuid());
/** A code from a later version reads as `unexpected`. */
export const FailureCodeSchema = v.pipe(
  v.string(),
  v.transform((code): FailureCode => FAILURE_CODES.find((known) => known === code) ?? "unexpected"),
);
