import "../testing/thread-workers";
import { randomBytes } from "node:crypto";
import { queueItem } from "@dfs/core/transfer/item";
import { expect, it } from "vitest";
import { received } from "../testing/received";
import { Journal } from "./journal";
import { Spool } from "./spool";

function setUp() {
  const spool = new Spool(new Journal({ name: "save", secret: randomBytes(32) }));
  const sink = spool.sink((item) => item.path);
  const item = (path, size) =>
    queueItem({ type: "file", path, size, modifiedAt: 5, isClip: false }, 0);
  const write = async (target, offset, bytes) =>
    (await sink.open(target)).write(offset, await received(Buffer.from(bytes)));
  return { spool, sink, item, write, text: async (slot) => (await spool.join([slot])).text() };
}

it("keeps apart items whose chunks come in turns", async () => {
  const { item, write, text } = setUp();
  const [a, b] = [item("a", 6), item("b", 4)];
  await write(a, 0, "abc");
  await write(b, 0, "12");
  await write(a, 3, "def");
  await write(b, 2, "34");
  expect([await text("a"), await text("b"), await text("empty")]).toEqual(["abcdef", "1234", ""]);
});

it("forgets an item's earlier bytes when it starts again", async () => {
  const { item, write, text } = setUp();
  await write(item("a", 6), 0, "wrong");
  await write(item("a", 5), 0, "right");
  expect(await text("a")).toBe("right");
});

it("reads staged bytes back, and goes on after them", async () => {
  const { sink, item, write, text } = setUp();
  await write(item("a", 6), 0, "abcd");
  const [resumed, fresh] = [item("a", 0), { ...item("b", 9), bytesDone: 7 }];
  await sink.recover([resumed, fresh]);
  expect([resumed.bytesDone, resumed.size, fresh.bytesDone]).toEqual([4, 6, 0]);
  expect(Buffer.from(await sink.readStaged(resumed, 1, 9)).toString()).toBe("bcd");
  await write(resumed, 4, "ef");
  expect(Buffer.from(await sink.readStaged(resumed, 5, 9)).toString()).toBe("f");
  expect(await text("a")).toBe("abcdef");
});

it("finishes a large download where there is no IndexedDB", async () => {
  const { spool, item, write } = setUp();
  // Less than full chunks, whose buffers are used again: unlike a browser, Node copies them late.
  const chunks = Array.from({ length: 80 }, () => randomBytes(1e6));
  await spool.restore();
  for (const [at, chunk] of chunks.entries()) await write(item("a", 80e6), at * 1e6, chunk);
  const blob = await spool.join(["a"]);
  await spool.clear();
  expect(Buffer.from(await blob.arrayBuffer()).equals(Buffer.concat(chunks))).toBe(true);
});
