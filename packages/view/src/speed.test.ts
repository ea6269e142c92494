import { expect, test } from "vitest";
import { averageSpeed, createSpeedMeter } from "./speed";

function meterAfter(...samples) {
  const meter = createSpeedMeter();
  for (const [bytes, at] of samples) meter.record(bytes, at);
  return meter;
}

test("only the last three seconds count", () => {
  const meter = meterAfter([0, 0], [9000, 1000], [9100, 2000], [9200, 3000], [9300, 4000]);
  expect(meter.pace(10_300, 4000)).toEqual({ bytesPerSecond: 100, msLeft: 10_000 });
});

test("the speed goes stale six seconds after the last movement", () => {
  const meter = meterAfter([0, 0], [100, 1000], [100, 6000]);
  expect(meter.pace(1000, 7000)).not.toBeNull();
  expect(meter.pace(1000, 7001)).toBeNull();
});

test("bytes from before a resume or a long gap are no speed", () => {
  expect(meterAfter([5e9, 0]).pace(6e9, 0)).toBeNull();
  expect(meterAfter([0, 0], [500, 1000], [200, 2000]).pace(1000, 2000)).toBeNull();
  const afterGap = meterAfter([0, 0], [10, 20_000], [110, 21_000]);
  expect(afterGap.pace(1000, 21_000)?.bytesPerSecond).toBe(100);
});

test("the average runs from acceptance to the end", () => {
  expect(averageSpeed({ totalBytes: 500, acceptedAt: 1000, endedAt: 3000 })).toBe(250);
  expect(averageSpeed({ totalBytes: 500, acceptedAt: null, endedAt: 3000 })).toBeNull();
});
