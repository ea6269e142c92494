import { expect, test } from "vitest";
import { createLibrary } from "../library/library";
import { Visitor } from "../testing/memory-browser";
import { openRoom } from "../testing/room-scene";
import { hashesIn } from "../testing/scene";
import { Rename, Roster } from "./messages";

test("a restless crowd's member lists stay within their budget, and end up right", async () => {
  const { world, clock, host } = await openRoom();
  const visitor = new Visitor(world, host.link);
  const crowd = await clock.run(Promise.all(Array.from({ length: 150 }, () => visitor.enter())));
  let entries = 0;
  let latest = [];
  for (const { main } of crowd) {
    main.on(Roster, ({ members }) => {
      entries += members.length;
      latest = members;
    });
  }
  for (const [at, { main }] of crowd.slice(0, 50).entries()) {
    main.send(Rename, { name: `Phone ${at}` });
    await clock.advance(100);
  }
  await clock.advance(3000);
  expect(entries).toBeLessThan(100_000);
  expect(latest.filter(({ name }) => name.startsWith("Phone"))).toHaveLength(50);
});

test("a member who deletes a file hears of its drop again, and of no other", async () => {
  const { world, clock, host, roomId } = await openRoom();
  const blue = await world.member("Blue phone", host.link, { autoSave: true });
  const ids = [await host.drop({ text: "one" }), await host.drop({ text: "two" })];
  await clock.advance(2000);
  const other = blue.drops.get(ids[1]);
  const [{ fileId }] = await blue.api.items(roomId, ids[0]);
  await clock.run(createLibrary(blue.device.engine.context).api.files.remove(fileId));
  await blue.sees(ids[0], { saveStatus: "unsaved" });
  expect(blue.drops.get(ids[1])).toBe(other);
});

test("saving a long feed begins in steps, between which the screen and the link get a turn", async () => {
  const { world, clock, host, roomId } = await openRoom();
  for (let at = 0; at < 100; at++) {
    host.device.disk.put(`/trip/${at}.txt`, `${at}`);
    await host.drop(`/trip/${at}.txt`);
  }
  const blue = await world.member("Blue phone", host.link);
  await blue.api.setAutoSave(roomId, true);
  await clock.until(() => blue.device.transfers.length > 0);
  expect(blue.device.transfers.length).toBeLessThanOrEqual(20);
  await clock.advance(5000);
  expect(hashesIn(blue.device)).toEqual(hashesIn(host.device, "/trip"));
});
