import type { AppClient } from "@dfs/core/app";
import type { Cancel, Clock } from "@dfs/core/ports/clock";
import { AppState } from "react-native";
import { Activity } from "./activity";
import { createKeeper } from "./keep-running";

/** Android drops updates that come faster than a few a second. */
const UPDATE_MS = 1000;
/** A hidden app cannot start again what it has stopped, so it waits for what may follow. */
const LINGER_MS = { idle: 3000, paused: 10 * 60_000 };

const report = (error: unknown) => console.warn("App life:", error);

/** Ties the engine to the phone's comings and goings. Call it before the engine starts. */
export function followAppLife(app: AppClient, clock: Clock): Cancel {
  const activity = new Activity();
  const keeper = createKeeper();
  let state = activity.state;
  let isKept = false;
  let cancelStop: Cancel | undefined;
  let cancelUpdate: Cancel | undefined;

  let steps = Promise.resolve();
  const inOrder = (step: () => Promise<void>) => {
    steps = steps.then(step).catch(report);
  };

  const start = async () => {
    const notice = activity.notice();
    if (!notice || state !== "busy" || AppState.currentState !== "active") return;
    isKept = true;
    await keeper.start(notice);
  };
  const update = async () => {
    cancelUpdate = undefined;
    const notice = activity.notice();
    if (isKept && notice) await keeper.update(notice);
  };
  const stop = async () => {
    if (!isKept || state === "busy") return;
    isKept = false;
    await keeper.stop();
  };

  const unsubscribe = app.subscribe((event) => {
    if (!activity.follow(event)) return;
    cancelUpdate ??= clock.after(UPDATE_MS, () => inOrder(update));
    if (activity.state === state) return;
    state = activity.state;
    cancelStop?.();
    if (state === "busy") inOrder(start);
    else cancelStop = clock.after(LINGER_MS[state], () => inOrder(stop));
  });

  // Networking is never stopped on leaving: a picker or a permission prompt hides the app too.
  const appState = AppState.addEventListener("change", (next) => {
    if (next !== "active") return;
    inOrder(start);
    // The system may have closed the listener, or the user may have allowed the local network.
    app.api.devices.refresh().catch(report);
  });

  return () => {
    unsubscribe();
    appState.remove();
    cancelStop?.();
    cancelUpdate?.();
    state = "idle";
    inOrder(stop);
  };
}
