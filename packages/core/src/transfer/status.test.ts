import { expect, test } from "vitest";
import { canRetry, reduceStatus } from "./status";

const FRESH = {
  status: "pending",
  acceptedAt: null,
  endedAt: null,
  errorCode: null,
  errorDetail: null,
};
const end = (status, code) => ({ type: "end", status, code });
const after = (...events) =>
  events.reduce(
    (state, event, at) => reduceStatus(state, event.type ? event : { type: event }, at),
    FRESH,
  );

test.each([
  ["verifying", ["verify"]],
  ["offered", ["verify", "offer", "interrupt", "pause"]],
  ["active", ["offer", "start", "interrupt", "start"]],
  ["resuming", ["offer", "start", "interrupt"]],
  ["paused", ["offer", "start", "pause", "interrupt", "start"]],
  ["resuming", ["offer", "start", "pause", { type: "unpause", isConnected: false }]],
  ["resuming", ["offer", "start", end("failed"), "retry"]],
  ["pending", ["offer", end("declined", "no-space"), "retry"]],
  ["declined", ["offer", end("declined", "declined"), "retry", "start"]],
  ["cancelled", ["offer", "start", end("failed"), end("cancelled"), "retry"]],
  ["completed", ["start", end("cancelled"), { type: "overrule", status: "completed" }]],
  [
    "completed",
    ["start", end("completed"), end("cancelled"), { type: "overrule", status: "failed" }],
  ],
])("%s follows %j", (status, events) => expect(after(...events).status).toBe(status));

test("a retry clears the ending and keeps the time of acceptance", () => {
  const failed = after("offer", "start", end("failed", "no-space"));
  expect(failed).toMatchObject({ acceptedAt: 1, endedAt: 2, errorCode: "no-space" });
  expect(canRetry(failed)).toBe(true);
  expect(reduceStatus(failed, { type: "retry" }, 9)).toEqual({
    ...FRESH,
    status: "resuming",
    acceptedAt: 1,
  });
});
