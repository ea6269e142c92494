import { EventEmitter } from "node:events";

export type Os = "android" | "ios";

export interface Interface {
  name: string;
  address: string;
  prefixLength: number;
}

/** The state of the pretend phone. Set `os`, `home` and `bind` before the app's code loads. */
export const handset = {
  os: "android" as Os,
  apiLevel: 36,
  /** Holds the app's container and the keychain. */
  home: "",
  /** The iOS container's folder, which changes with each update of the app. */
  container: "0F0F0F0F-0000-4000-8000-000000000001",
  /** The only address that is used. Without it, all of this machine's links count as Wi-Fi. */
  bind: undefined as string | undefined,
  /** Replaces the list that the system gives. */
  interfaces: null as Interface[] | null,
  /** Android on Wi-Fi without internet: only connections routed through Wi-Fi arrive. */
  prefersCellular: false,
  routedThrough: null as string | null,
  /** What iOS would delete to make room, and does not count as free. */
  purgeableBytes: 0,
  appState: "active",
  localNetworkAllowed: true,
  /** What the user answers when asked for a permission. */
  grantsPermissions: true,
  /** Calls whose effect only a real phone could show. */
  calls: [] as { name: string; args: unknown[] }[],
};

/** Carries events from native code to JavaScript. */
export const deviceEvents = new EventEmitter().setMaxListeners(0);
// Unlike Node's, React Native's emitter ignores an "error" that nobody hears.
deviceEvents.on("error", () => {});

export function subscribe(name: string, listener: (event: never) => void) {
  const hear = (event: unknown) => listener(event as never);
  deviceEvents.on(name, hear);
  return { remove: () => void deviceEvents.off(name, hear) };
}

/** A native method that is only noted in `handset.calls`. */
export function recorded(name: string) {
  return async (...args: unknown[]) => void handset.calls.push({ name, args });
}
