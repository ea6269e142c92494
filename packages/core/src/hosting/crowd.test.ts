import { expect, test } from "vitest";
import { Visitor } from "../testing/memory-browser";
import { openRoom } from "../testing/room-scene";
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
