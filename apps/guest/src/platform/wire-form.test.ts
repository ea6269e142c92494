import "../testing/thread-workers";
import { randomBytes } from "node:crypto";
import { expect, it } from "vitest";
import { received } from "../testing/received";
import { openPartInPlace } from "./chacha";
import { copyWireForm } from "./wire-form";

it.each([1000, 1 << 20])("any part of a record of %i bytes opens by itself", async (size) => {
  const plain = randomBytes(size);
  const record = await received(plain);
  for (const [start, end] of [
    [0, size],
    [1, 64],
    [63, 130],
    [64, 128],
    [size - 77, size],
  ]) {
    const part = Buffer.alloc(end - start);
    const place = copyWireForm(record.subarray(start, end), part);
    expect(part.equals(plain.subarray(start, end))).toBe(false);
    openPartInPlace(place, part);
    expect(part.equals(plain.subarray(start, end))).toBe(true);
  }
});
