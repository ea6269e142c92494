import { setImmediate } from "node:timers/promises";
import { Emitter } from "@dfs/core/util/emitter";
import { expect, it, onTestFinished, vi } from "vitest";
import { startPhone } from "../../../rig/testing/phone";

/** App life, fed with the engine's events. The tests in tests/phone run it on the whole engine. */
async function prepare(os = "android") {
  const phone = await startPhone({ os });
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  const events = new Emitter();
  const refresh = vi.fn(async () => {});
  const app = { api: { devices: { refresh } }, subscribe: events.subscribe };
  onTestFinished(phone.followAppLife(app, phone.createPhonePlatform().clock));

  const pass = async (ms = 0) => {
    await vi.advanceTimersByTimeAsync(ms);
    await setImmediate();
    await setImmediate();
  };
  const emit = (event) => {
    events.emit(event);
    return pass();
  };
  const usual = {
    id: "1",
    direction: "in",
    peerName: "Kitchen laptop",
    sentBytes: 0,
    totalBytes: 4e6,
  };
  return {
    ...phone,
    refresh,
    pass,
    emit,
    transfer: (status, more) => emit({ type: "transfer", transfer: { ...usual, status, ...more } }),
    shown: () => phone.calls("displayNotification").map(([notification]) => notification),
  };
}

it("runs a service with progress and a wake lock for as long as a transfer does", async () => {
  const { transfer, emit, pass, shown, calls, foregroundService, setAppState } = await prepare();
  await transfer("active");
  expect(foregroundService).toEqual({ running: true, keepsTimers: true });
  expect(shown()[0].android).toMatchObject({ foregroundServiceTypes: [16], ongoing: true });
  expect(calls("requestPermission")).toEqual([["android.permission.POST_NOTIFICATIONS"]]);

  setAppState("background");
  for (const sentBytes of [1e6, 2e6, 3e6]) {
    await emit({ type: "progress", progress: { transferId: "1", sentBytes, totalBytes: 4e6 } });
  }
  await pass(1000);
  expect(shown()).toHaveLength(2);
  expect(shown()[1]).toMatchObject({
    title: "Receiving",
    body: expect.stringMatching(/^Kitchen laptop · 3.* MB \/ 4.* MB$/),
    android: { progress: { max: 100, current: 75 } },
  });

  await transfer("completed");
  await pass(3000);
  expect(foregroundService).toEqual({ running: false, keepsTimers: false });
  expect([calls("stayAwake").length, calls("letSleep").length]).toEqual([1, 1]);
});

it("shows a device's name as text", async () => {
  const { transfer, shown } = await prepare();
  await transfer("active", { peerName: "<b>R&D" });
  expect(shown()[0].body).toContain("&lt;b>R&amp;D");
});

it("starts no service while hidden, which Android forbids, and catches up on return", async () => {
  const { transfer, pass, refresh, foregroundService, setAppState } = await prepare();
  setAppState("background");
  await transfer("active");
  expect([foregroundService.running, refresh.mock.calls.length]).toEqual([false, 0]);
  setAppState("active");
  await pass();
  expect([foregroundService.running, refresh.mock.calls.length]).toEqual([true, 1]);
});

it("outlasts a short pause in the background, and not a long one", async () => {
  const { transfer, pass, foregroundService, setAppState } = await prepare();
  await transfer("active");
  setAppState("background");
  await transfer("paused");
  await pass(9 * 60_000);
  await transfer("active");
  await pass(9 * 60_000);
  expect(foregroundService.running).toBe(true);
  await transfer("paused");
  await pass(10 * 60_000);
  expect(foregroundService.running).toBe(false);
});

it.each(["host", "member"])("keeps running as a room's %s", async (role) => {
  const { emit, transfer, pass, shown, foregroundService } = await prepare();
  const room = (status) => ({ id: "r", mode: "room", role, status, hostName: "Blue phone" });
  await emit({ type: "room", room: room("open") });
  await transfer("active");
  await transfer("completed");
  await pass(60_000);
  expect([foregroundService.running, shown().at(-1).title]).toEqual([true, "Group room"]);
  await emit({ type: "room", room: room("ended") });
  await pass(3000);
  expect(foregroundService.running).toBe(false);
});

it("keeps an iPhone's screen on, and renews its background time on return", async () => {
  const { transfer, pass, calls, shown, setAppState } = await prepare("ios");
  await transfer("active");
  setAppState("background");
  setAppState("active");
  await pass();
  expect(calls("keepScreenOn")).not.toHaveLength(0);
  expect([calls("stayAwake").length, calls("letScreenSleep").length]).toEqual([2, 0]);
  await transfer("failed");
  await pass(3000);
  expect([calls("letSleep").length, calls("letScreenSleep").length, shown()]).toEqual([2, 1, []]);
});
