import * as fc from "fast-check";
import * as v from "valibot";
import { expect, test } from "vitest";
import { Visitor } from "../../testing/memory-browser";
import { openRoom } from "../../testing/room-scene";
import { hashesIn, sha256 } from "../../testing/scene";
import { sendItemList } from "../../transfer/item-list";
import { newId } from "../../util/ids";
import { ROOM_LIMITS } from "../limits";
import * as wire from "../messages";

const closingOf = (lane) => new Promise((resolve) => lane.onClose(({ code }) => resolve(code)));

async function withMember() {
  const scene = await openRoom();
  const blue = await scene.world.member("Blue phone", scene.host.link);
  const dropId = await blue.drop({ text: "hello" });
  await scene.host.sees(dropId, { status: "ready" });
  return { ...scene, blue, dropId, visitor: new Visitor(scene.world, scene.host.link) };
}

test("nothing is answered before joining", async () => {
  const { clock, visitor, dropId } = await withMember();
  const channel = await clock.run(visitor.openChannel());
  const lane = channel.openLane();
  const answers = [];
  lane.on(wire.Piece, (_, bytes) => answers.push(bytes));
  channel.main.send(wire.GetText, { lane: lane.id, dropId, index: 0 });
  await clock.run(channel.closed, 11_000);
  expect(answers).toEqual([]);
});

test.each(["../x", "/x", "a/../../x", "a\0b"])("the path %j is refused", async (path) => {
  const { world, clock, host, visitor } = await withMember();
  const channel = await clock.run(visitor.enter());
  const lane = channel.openLane();
  channel.main.send(wire.Upload, { lane: lane.id, dropId: newId(world.crypto), itemCount: 1 });
  await clock.run(lane.next(wire.ListNeeded));
  await sendItemList(lane, [{ type: "file", path, size: 1, modifiedAt: 0, isClip: false }]);
  expect(await clock.run(closingOf(lane))).toBe("unsafe-path");
  expect(host.drops.size).toBe(1);
});

test("a member cannot take over another's drop or its thumbnails", async () => {
  const { clock, visitor, dropId } = await withMember();
  const channel = await clock.run(visitor.enter());
  const [upload, thumbnails] = [channel.openLane(), channel.openLane()];
  channel.main.send(wire.Upload, { lane: upload.id, dropId, itemCount: 1 });
  channel.main.send(wire.SendThumbnails, { lane: thumbnails.id, dropId });
  const codes = await clock.run(Promise.all([upload, thumbnails].map(closingOf)));
  expect(codes).toEqual(["not-found", "declined"]);
});

test("too many items or lanes are refused at once", async () => {
  const { world, clock, visitor } = await withMember();
  const channel = await clock.run(visitor.enter());
  const offer = (itemCount) => {
    const lane = channel.openLane();
    channel.main.send(wire.Upload, { lane: lane.id, dropId: newId(world.crypto), itemCount });
    return closingOf(lane);
  };
  expect(await clock.run(offer(ROOM_LIMITS.items), 100)).toBe("too-many-items");
  for (let at = 0; at <= ROOM_LIMITS.lanesPerMember; at++) offer(1);
  expect(await clock.run(closingOf(channel.main), 100)).toBe("bad-message");
});

test("malformed messages from a member harm nobody else", async () => {
  const { world, clock, host, blue, visitor, dropId } = await withMember();
  const types = Object.values(wire).flatMap((kind) => kind.type ?? []);
  const count = fc.oneof(fc.nat(3), fc.constantFrom(-1, 0.5, 2 ** 53 - 1, "1", null));
  const id = fc.oneof(fc.constant(dropId), fc.uuid({ version: 4 }), fc.string());
  const plausible = fc.record({
    lane: fc.oneof({ weight: 4, arbitrary: fc.nat(50).map((n) => 2 * n + 1) }, count),
    dropId: id,
    saveId: id,
    index: count,
    itemCount: count,
    name: fc.string({ unit: "binary" }),
    runs: fc.option(fc.array(fc.tuple(count, count), { maxLength: 2 })),
  });
  const message = fc.tuple(
    fc.constantFrom(...types, "items", "want", "data"),
    fc.oneof({ weight: 5, arbitrary: plausible }, fc.jsonValue()),
  );
  const talks = fc.sample(fc.array(message, { maxLength: 6 }), { seed: 1, numRuns: 150 });

  for (const talk of await talks) {
    const channel = await clock.run(visitor.enter());
    for (const [type, body] of talk) channel.main.send({ type, schema: v.unknown() }, body);
    await clock.advance(20);
    channel.destroy();
  }
  expect([...host.drops.keys()]).toEqual([dropId]);
  expect(blue.room.status).toBe("open");
  const late = await world.member("Late phone", host.link, { autoSave: true });
  await late.sees(dropId, { saveStatus: "saved" });
  for (const { device } of [host, late]) {
    expect(hashesIn(device)).toEqual({ "Text.txt": sha256("hello") });
  }
});
