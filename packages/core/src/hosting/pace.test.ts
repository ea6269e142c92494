import * as fc from "fast-check";
import { expect, test } from "vitest";
import { Reporter } from "../transfer/reporter";
import { paceFor } from "./pace";

const KIB = 1024;
const MIB = KIB * KIB;

/** A lane in a room of fifty, whose sender sends all that its credit allows. */
function laneAmongFifty() {
  const lane = { busy: 1, credit: 0, spent: 0, reports: 0, now: 0 };
  const members = () => Array.from({ length: 50 }, (_, at) => ({ busy: at < lane.busy }));
  const send = (_kind, { credit }) => {
    expect(credit).toBeGreaterThanOrEqual(lane.credit);
    Object.assign(lane, { credit, reports: lane.reports + 1 });
  };
  const reporter = new Reporter({ send }, { now: () => lane.now }, (arrived) =>
    paceFor(members(), "phone").windowAfter(arrived),
  );
  reporter.flush();
  const move = (bytes, times = 1) => {
    for (let time = 0; time < times; time++) {
      expect(lane.credit).toBeGreaterThan(lane.spent);
      lane.spent += bytes;
      reporter.refund(bytes);
    }
    return lane.credit - lane.spent;
  };
  return Object.assign(lane, { move });
}

test("a lane starts small in a crowd, grows while the others idle, and shrinks when they start", () => {
  const lane = laneAmongFifty();
  expect(lane.credit).toBe(256 * KIB);
  expect(lane.move(128 * KIB, 100)).toBeGreaterThanOrEqual(6 * MIB);
  lane.busy = 50;
  expect(lane.move(128 * KIB, 100)).toBe(256 * KIB);
});

test("a fast link gets four reports a window, and a slow one enough to show progress", () => {
  const lane = laneAmongFifty();
  lane.move(MIB, 16);
  lane.reports = 0;
  lane.move(256 * KIB, 32);
  expect(lane.reports).toBe(4);
  lane.now += 200;
  lane.move(256 * KIB);
  expect(lane.reports).toBe(5);
});

test("the sender always has credit once all that it sent is written", () => {
  const step = fc.tuple(fc.integer({ min: 0, max: 50 }), fc.integer({ min: 0, max: MIB }));
  fc.assert(
    fc.property(fc.array(step, { size: "medium" }), (steps) => {
      const lane = laneAmongFifty();
      for (const [busy, bytes] of steps) {
        lane.busy = busy;
        expect(lane.move(bytes)).toBeGreaterThan(64 * KIB);
      }
    }),
  );
});
