import * as fc from "fast-check";
import { expect, test } from "vitest";
import { Failure } from "../failure";
import { formatRoomLink, isRoomLink, parseRoomLink } from "./link";

const address = { host: "192.168.1.20", port: 47801 };
const ticket = {
  roomId: "7c9e6679-7425-40de-944b-e07fc1f90ae7",
  hostFingerprint: "fb".repeat(16),
  sessionKey: "ff".repeat(16),
};
const link = formatRoomLink(address, ticket);

test("the secrets are all in the fragment", () => {
  expect(link).toMatch(/^http:\/\/192\.168\.1\.20:47801\/#[\w-]{64}$/);
});

test.each([
  ["as it is", link],
  ["with a byte-order mark and a line ending", `\ufeff${link}\r\n`],
  ["in quotes", `“${link}”`],
  ["in brackets", `<${link}>`],
  ["in a sentence", `Join us at ${link}. See you there!`],
  ["wrapped by a mail program", `${link.slice(0, 50)}\n  ${link.slice(50)}`],
  ["without its scheme", link.slice(7)],
  ["with https and a capital", link.replace("http", "Https")],
  ["with its # escaped", link.replace("#", "%23")],
  ["with a tracking query", link.replace("#", "?source=chat#")],
  ["without the slash", link.replace("/#", "#")],
])("a link works %s", (_, text) => {
  expect(parseRoomLink(text)).toEqual({ address, ticket });
  expect(isRoomLink(text)).toBe(true);
});

test.each([
  "192.168.1.20",
  " 192.168.1.20 : 47801 ",
  "192.168.001.020：47801",
  "http://192.168.1.20:47801/",
  "http://192.168.1.20:47801/#",
])("the typed address %j has no ticket", (text) => {
  expect(parseRoomLink(text)).toEqual({ address, ticket: null });
  expect(isRoomLink(text)).toBe(false);
});

test.each(["", "#abc", "192.168.1.20:99999", link.slice(0, -1), "x".repeat(5000)])(
  "a broken link is refused (%#)",
  (text) => expect(() => parseRoomLink(text)).toThrow("bad-link"),
);

test("a damaged link is read or refused, and nothing else happens", () => {
  const damaged = fc
    .tuple(fc.nat(link.length), fc.nat(8), fc.string({ unit: "binary" }))
    .map(([at, cut, text]) => link.slice(0, at) + text + link.slice(at + cut));
  const check = (text) => {
    try {
      const parsed = parseRoomLink(text);
      expect(parsed.address.port).toBeGreaterThan(0);
      if (parsed.ticket) expect(parsed.ticket.sessionKey).toMatch(/^[0-9a-f]{32}$/);
    } catch (error) {
      expect(error).toBeInstanceOf(Failure);
      expect(error.code).toBe("bad-link");
    }
  };
  fc.assert(fc.property(fc.oneof(damaged, fc.string()), check), { seed: 1, numRuns: 3000 });
});
