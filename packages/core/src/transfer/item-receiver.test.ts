import { expect, test } from "vitest";
import { pickItems } from "../hosting/feed-items";
import { Visitor } from "../testing/memory-browser";
import { openRoom } from "../testing/room-scene";
import { bytesOf, MIB, sha256 } from "../testing/scene";

test("a sink that takes each buffer away gets every byte once, past the first window", async () => {
  const { world, clock, host } = await openRoom("qr");
  const film = bytesOf(12 * MIB);
  host.device.disk.put("/film.mp4", film);
  const dropId = await host.drop("/film.mp4");
  const page = new Visitor(world, host.link).openPage({ platform: "phone" });
  const items = pickItems(await clock.run(page.items(dropId)), [0]);

  const taken = [];
  const nothing = async () => {};
  async function write(_offset, bytes) {
    await nothing();
    taken.push(structuredClone(bytes, { transfer: [bytes.buffer] }));
  }
  const sink = {
    recover: nothing,
    open: async () => ({ write, close: nothing }),
    discard: nothing,
    checkpoint: nothing,
    deliver: async ([item]) => Object.assign(item, { status: "done" }),
  };
  await clock.run(page.download({ dropId, indexes: [0], items, sink }).finished);
  expect(items[0].status).toBe("done");
  expect(sha256(Buffer.concat(taken))).toBe(sha256(film));
  await clock.run(page.stop());
});
