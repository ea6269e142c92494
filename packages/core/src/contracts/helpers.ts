import { hex } from "@scure/base";
import { expect, vi } from "vitest";
import type { FailureCode } from "../failure";

/** Runs before each test. It can register its clean-up with Vitest's `onTestFinished`. */
export type SetUp<T> = () => T | Promise<T>;

export const MIB = 1024 * 1024;

/** Bytes that differ at every shift, so that a piece in the wrong place shows. */
export function pattern(length: number, seed = 1): Uint8Array {
  const words = new Uint32Array(Math.ceil(length / 4));
  for (let index = 0; index < words.length; index++) {
    words[index] = Math.imul(index + seed * 7919, 2654435761);
  }
  return new Uint8Array(words.buffer, 0, length);
}

/** Unlike a deep comparison, this is quick on megabytes and ignores the array's class. */
export function expectBytes(actual: Uint8Array, expected: Uint8Array): void {
  expect(actual.length).toBe(expected.length);
  expect(actual.findIndex((byte, index) => byte !== expected[index])).toBe(-1);
}

export function expectHex(actual: Uint8Array, expected: string): void {
  expect(hex.encode(Uint8Array.from(actual))).toBe(expected);
}

export function expectFailure(result: Promise<unknown>, code: FailureCode): Promise<void> {
  return expect(result).rejects.toMatchObject({ name: "Failure", code });
}

export function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  return vi.waitFor(check, { timeout: 20_000, interval: 5 });
}
