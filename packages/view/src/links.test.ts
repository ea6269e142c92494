import * as fc from "fast-check";
import { expect, test } from "vitest";
import { splitLinks } from "./links";

test.each([
  ["See https://example.org/a?b=1#c.", ["https://example.org/a?b=1#c"]],
  ["(https://example.org/Tea_(meal))!", ["https://example.org/Tea_(meal)"]],
  [
    "HTTP://192.168.1.2:80/ñ and <http://b.example>",
    ["HTTP://192.168.1.2:80/ñ", "http://b.example"],
  ],
  ["https://a.example/\u202egpj.exe", ["https://a.example/"]],
  ["javascript:alert(1) file:///etc data:text/html,x https://... http:///x", []],
])("links in %j", (text, links) => {
  expect(splitLinks(text).flatMap((part) => part.href ?? [])).toEqual(links);
});

test("the parts are always the whole text", () => {
  const piece = fc.oneof(fc.string(), fc.constantFrom("http://", "https://a", ")", " ", "."));
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const parts = splitLinks(pieces.join(""));
      expect(parts.map((part) => part.text).join("")).toBe(pieces.join(""));
    }),
  );
});
