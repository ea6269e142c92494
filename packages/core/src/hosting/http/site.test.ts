import * as fc from "fast-check";
import { expect, test } from "vitest";
import { Visitor } from "../../testing/memory-browser";
import { openRoom } from "../../testing/room-scene";
import { bytesOf, hashesIn, MIB, sha256 } from "../../testing/scene";
import { queueItem } from "../../transfer/item";
import { newId } from "../../util/ids";
import { ROOM_LIMITS } from "../limits";

const GET_PAGE = "GET / HTTP/1.1\r\nHost: peer.test\r\n\r\n";

async function withVisitor() {
  const scene = await openRoom();
  const visitor = new Visitor(scene.world, scene.host.link);
  return { ...scene, visitor, call: () => scene.clock.run(visitor.call()) };
}

function uploadOf(world, bytes) {
  const item = { type: "file", path: "a.bin", size: bytes.length, modifiedAt: 1, isClip: false };
  const reader = {
    ...item,
    version: "",
    read: async (at, length) => bytes.subarray(at, at + length),
    isUnchanged: async () => true,
    close: async () => {},
  };
  const source = { open: async () => reader };
  return { id: newId(world.crypto), items: [queueItem(item, 0)], source, thumbnail: () => null };
}

test("the page comes with a strict policy, on a connection that stays open until idle", async () => {
  const { clock, call } = await withVisitor();
  const caller = await call();
  for (const letter of GET_PAGE) caller.say(letter);
  await clock.until(() => caller.text.endsWith("the page"));
  expect(caller.text).toContain("default-src 'none'; script-src 'sha256-script-hash'");
  expect(caller.text).toContain("Content-Encoding: gzip");

  caller.say("HEAD /?from=chat HTTP/1.1\r\n\r\n");
  await clock.advance(ROOM_LIMITS.httpIdleMs - 1000);
  expect(caller.text.match(/200 OK|the page/g)).toEqual(["200 OK", "the page", "200 OK"]);
  expect(caller.isClosed).toBe(false);
  await clock.until(() => caller.isClosed, 2000);
});

test.each([
  [404, "GET /../identity HTTP/1.1\r\n\r\n"],
  [404, "GET /inbox/a.jpg HTTP/1.1\r\n\r\n"],
  [405, "PUT / HTTP/1.1\r\nContent-Length: 5\r\n\r\n"],
  [400, "GET / SPDY\r\n\r\n"],
  [400, "POST / HTTP/1.1\r\nContent-Length: 1\r\nContent-Length: 2\r\n\r\n"],
  [400, "POST / HTTP/1.1\r\nContent-Length: -1\r\n\r\n"],
  [411, "POST / HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\n"],
  [413, `POST / HTTP/1.1\r\nContent-Length: ${"9".repeat(400)}\r\n\r\n`],
  [431, `GET / HTTP/1.1\r\nCookie: ${"x".repeat(ROOM_LIMITS.httpHeadBytes)}`],
  [403, `GET /stream/${"A".repeat(43)} HTTP/1.1\r\n\r\n`],
  [403, `POST /stream/${"A".repeat(43)}/0/${"A".repeat(43)} HTTP/1.1\r\n\r\n`],
])("a bad request gets %i and loses its connection (%#)", async (status, request) => {
  const { clock, call } = await withVisitor();
  const caller = await call();
  caller.say(request);
  await clock.until(() => caller.isClosed, 100);
  expect(caller.text).toMatch(new RegExp(`^HTTP/1.1 ${status} `));
});

test("a browser that tries HTTPS first is turned away at once, so that it falls back", async () => {
  const { clock, call } = await withVisitor();
  const caller = await call();
  caller.say(Uint8Array.of(0x16, 3, 1, 2, 0, 1));
  await clock.until(() => caller.isClosed, 100);
});

test("silent, trickling and greedy connections are dropped", async () => {
  const { clock, call } = await withVisitor();
  const [silent, trickling, greedy] = [await call(), await call(), await call()];
  greedy.say(GET_PAGE.repeat(1000));
  for (let second = 0; second <= ROOM_LIMITS.httpRequestMs / 1000; second++) {
    trickling.say("G");
    await clock.advance(1000);
  }
  expect([silent, trickling, greedy].map(({ isClosed }) => isClosed)).toEqual([true, true, true]);
  expect(greedy.text.split("200 OK").length).toBeLessThan(8);
});

test("a flood of connections is bounded, and keeps no member out or in", async () => {
  const { world, clock, host, visitor } = await withVisitor();
  const blue = await world.member("Blue phone", host.link);
  const flood = Array.from({ length: ROOM_LIMITS.connections + 300 }, () => visitor.call());
  const callers = await clock.run(Promise.all(flood));
  for (const caller of callers.slice(-300)) caller.say(Uint8Array.of(0));
  await world.member("Red phone", host.link);
  const open = callers.filter(({ isClosed }) => !isClosed);
  expect(open.length).toBeLessThanOrEqual(ROOM_LIMITS.connections);
  expect(blue.room.status).toBe("open");
  await clock.until(() => callers.every(({ isClosed }) => isClosed));
});

test("malformed HTTP never crashes or hangs the host", async () => {
  const { world, clock, host, call } = await withVisitor();
  const words = ["GET ", "POST ", "/", "/stream/", "A".repeat(43), " HTTP/1.1", "\r\n", "\n", ":"];
  const piece = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...words, "Content-Length: ", "7", GET_PAGE) },
    { weight: 1, arbitrary: fc.uint8Array() },
  );
  const requests = fc.sample(fc.array(piece, { maxLength: 20 }), { seed: 1, numRuns: 400 });
  const callers = [];
  for (const pieces of await requests) {
    const caller = await call();
    for (const part of pieces) caller.say(part);
    callers.push(caller);
  }
  await clock.advance(ROOM_LIMITS.httpIdleMs + 1000);
  expect(callers.filter(({ isClosed }) => !isClosed)).toEqual([]);
  expect((await world.member("Blue phone", host.link)).room.status).toBe("open");
});

test("POSTs that overtake each other, or are repeated or forged, leave the stream whole", async () => {
  const { world, clock, host, visitor } = await withVisitor();
  const refusals = new Set();
  let streams = 0;
  let posts = 0;
  const fetch = async (path, init) => {
    if (!init) streams++;
    if (!init) return visitor.fetch(path);
    const junk = { method: "POST", body: init.body.map((part) => new Uint8Array(part.length)) };
    const next = path.replace(/\/(\d+)\//, (_, number) => `/${Number(number) + 1}/`);
    refusals.add((await visitor.fetch(next, junk)).status);
    if (posts++ % 3 === 0) await clock.sleep(60);
    const response = await visitor.fetch(path, init);
    refusals.add((await visitor.fetch(path, junk)).status);
    return response;
  };
  const page = visitor.openPage({}, fetch);
  const bytes = bytesOf(9 * MIB + 5);
  await clock.run(page.upload(uploadOf(world, bytes)).finished);

  expect(hashesIn(host.device)).toEqual({ "a.bin": sha256(bytes) });
  expect([...refusals].sort()).toEqual([403, 409]);
  expect(streams).toBe(1);
  await clock.run(page.stop());
  await clock.advance(1000);
});

test("a browser's upload resumes after its connections drop", async () => {
  const { world, clock, host, visitor } = await withVisitor();
  const page = visitor.openPage();
  const bytes = bytesOf(30 * MIB);
  const { finished } = page.upload(uploadOf(world, bytes));
  await clock.until(() => world.network.bytesCarried > 20 * MIB);
  world.network.resetConnections();
  await clock.run(finished);
  expect(hashesIn(host.device)).toEqual({ "a.bin": sha256(bytes) });
  expect(world.network.bytesCarried).toBeLessThan(38 * MIB);
  await clock.run(page.stop());
});
