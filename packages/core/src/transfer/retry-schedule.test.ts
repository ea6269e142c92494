import { expect, test } from "vitest";
import { FakeClock } from "../testing/fake-clock";
import { RetrySchedule } from "./retry-schedule";

async function gapsUntilGiveUp(holdMs) {
  const clock = new FakeClock();
  const start = clock.now();
  const times = [start];
  let gaveUpAt = 0;
  new RetrySchedule(clock, {
    onDue: () => times.push(clock.now()),
    onGiveUp: () => {
      gaveUpAt = clock.now() - start;
    },
    isOnHold: () => clock.now() - start <= holdMs,
  }).start();
  await clock.until(() => gaveUpAt, 3_600_000);
  return { gaps: times.slice(1).map((time, at) => (time - times[at]) / 1000), gaveUpAt };
}

test("it retries after 2, 4 and 8 s, then every 15 s for 5 min", async () => {
  const { gaps, gaveUpAt } = await gapsUntilGiveUp(0);
  expect(gaps).toEqual([2, 4, 8, ...Array(19).fill(15)]);
  expect(gaveUpAt).toBe(314_000);
});

test("time on hold does not count", async () => {
  expect((await gapsUntilGiveUp(600_000)).gaveUpAt).toBeGreaterThan(900_000);
});
