import { expect, test } from "vitest";
import { formatCode, formatCount, formatDuration, formatSize, percentOf } from "./format";

test.each([
  [0, "0 B"],
  [999, "999 B"],
  [1000, "1.0 KB"],
  [99_960, "100 KB"],
  [999_999, "1.0 MB"],
  [3_240_000, "3.2 MB"],
  [2 ** 32, "4.3 GB"],
])("%d bytes read as %s", (bytes, text) => expect(formatSize(bytes)).toBe(text));

test.each([
  [0, "0 s"],
  [1, "1 s"],
  [59_001, "1 min"],
  [125_000, "2 min 5 s"],
  [3_599_500, "1 h"],
  [4_790_000, "1 h 20 min"],
])("%d ms read as %s", (ms, text) => expect(formatDuration(ms)).toBe(text));

test("percent reaches 100 only with the last byte", () => {
  expect([percentOf(9999, 10_000), percentOf(5, 5), percentOf(0, 0)]).toEqual([99, 100, 0]);
});

test("codes and counts are grouped", () => {
  expect(formatCode("012345")).toBe("012 345");
  expect([1, 1_250_000].map((n) => formatCount(n, "item"))).toEqual(["1 item", "1,250,000 items"]);
});
