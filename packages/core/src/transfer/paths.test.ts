import { posix, win32 } from "node:path";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { checkPath, localName, offeredName } from "./paths";

const rules = (style) => ({ style, maxBytes: 255 });
const ODD_NAMES = ["a:b?.txt", "<x>.txt", "ñ🙂.png", "CON", "aux.txt", "d.", "a\\b", ".hidden"];

test.each([
  "../x",
  "a/../../x",
  "/x",
  "C:\\x",
  "c:/x",
  "\\x",
  "a\\..\\x",
  "a\0b",
  "",
  "a//b",
  "a/",
  "./a",
])("%j is refused", (path) => expect(() => checkPath(path)).toThrow("unsafe-path"));

test("a path past the depth or length limit is refused", () => {
  expect(() => checkPath(`${"a/".repeat(127)}a`)).not.toThrow();
  expect(() => checkPath(`${"a/".repeat(128)}a`)).toThrow("path-too-long");
  expect(() => checkPath("a".repeat(4097))).toThrow("path-too-long");
});

test("a name changes only where the disk forbids it", () => {
  const on = (style) => ODD_NAMES.map((name) => localName(name, rules(style)));
  expect(on("posix")).toEqual(ODD_NAMES);
  expect(on("fat")).toEqual([
    "a_b_.txt",
    "_x_.txt",
    "ñ🙂.png",
    "CON",
    "aux.txt",
    "d_",
    "a_b",
    ".hidden",
  ]);
  expect(on("windows").slice(3, 5)).toEqual(["CON_", "aux_.txt"]);
});

test("a clash suffix goes before the extension", () => {
  const names = ["clip.mp4", "a.tar.gz", ".profile", "v1. final"];
  expect(names.map((name) => localName(name, rules("posix"), 2))).toEqual([
    "clip (2).mp4",
    "a (2).tar.gz",
    ".profile (2)",
    "v1. final (2)",
  ]);
  expect(localName("2027.01", rules("posix"), 1, true)).toBe("2027.01 (1)");
});

test("a long name is cut between characters and keeps its ending", () => {
  expect(localName(`${"🙂".repeat(100)}.jpeg`, rules("posix"), 1)).toBe(
    `${"🙂".repeat(61)} (1).jpeg`,
  );
  expect(localName(`${"e\u0301".repeat(100)}.txt`, rules("posix"))).toBe(
    `${"e\u0301".repeat(83)}.txt`,
  );
});

test("no accepted path leaves the inbox, and every local name can be offered", () => {
  const piece = fc.constantFrom(
    ".",
    "..",
    "/",
    "\\",
    ":",
    "C",
    " ",
    "a",
    "\0",
    "\ud800",
    "é".repeat(130),
  );
  const texts = fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join(""));
  const property = fc.property(texts, (text) => {
    checkPath(`${offeredName(text)}/${offeredName(text)}`);
    try {
      checkPath(text);
    } catch {
      return;
    }
    for (const [style, path] of [
      ["posix", posix],
      ["windows", win32],
    ]) {
      const names = text.split("/").map((name) => localName(name, rules(style)));
      expect(path.join("inbox", ...names).split(path.sep)).toEqual(["inbox", ...names]);
      for (const name of names) expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 20_000 });
});
