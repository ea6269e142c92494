import { expect, test, vi } from "vitest";
import { INBOX, World } from "../testing/world";
import { InboxPlacer } from "./inbox-placer";

test.each([0, 1, 2, 3, 6, 5000])("%i equal names lead to the next in few looks", async (count) => {
  const world = new World();
  const device = world.addDevice("Blue phone");
  const nameOf = (number) => (number === 0 ? "Text.txt" : `Text (${number}).txt`);
  for (let number = 0; number < count; number++) device.disk.put(`${INBOX}/${nameOf(number)}`, "");
  const { files } = device.newPlatform();
  const placer = await world.clock.run(InboxPlacer.open(files, INBOX));
  const stat = vi.spyOn(files, "stat");
  expect(await world.clock.run(placer.choose(["Text.txt"], true))).toEqual([nameOf(count)]);
  expect(stat.mock.calls.length).toBeLessThan(30);
});
