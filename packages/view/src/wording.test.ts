import { expect, test } from "vitest";
import { FAILURE_WORDING, SKIP_WORDING } from "./wording";

test("an unreachable device gets the usual causes and a way round", () => {
  expect(FAILURE_WORDING.unreachable.title).toBe("Devices must be on the same network");
  expect(FAILURE_WORDING.unreachable.next).toMatch(/VPN.*isolation.*hotspot/);
});

test("no wording holds a character that Lingui would take for syntax", () => {
  const all = [FAILURE_WORDING, SKIP_WORDING].flatMap(Object.values).flatMap(Object.values);
  expect(all.filter((text) => /[{}<>']/.test(text))).toEqual([]);
});
