import type { AppApi, AppClient, AppEvent } from "@dfs/core/app";
import { Failure, toFailure } from "@dfs/core/failure";
import type { Cancel } from "@dfs/core/ports/clock";
import { create } from "zustand";
import { connectApp } from "@/platform/connect-app";
import { windowClient } from "@/platform/window";

interface AppState {
  /** `reconnecting` and `refused` happen only in the window, whose engine is another process. */
  phase: "starting" | "ready" | "failed" | "reconnecting" | "refused";
  failure: Failure | null;
  /** The stores were filled at least once. */
  hasStarted: boolean;
}

export const useApp = create<AppState>(() => ({
  phase: "starting",
  failure: null,
  hasStarted: false,
}));

type EventOf<Type> = Extract<AppEvent, { type: Type }>;

let client: AppClient | null = null;
const listeners = new Set<(event: AppEvent) => void>();
const loaders = new Set<() => Promise<void>>();

/** The engine. No screen is mounted before it has started. */
export function api(): AppApi {
  if (!client) throw new Failure("unexpected", "the app has not started");
  return client.api;
}

export function onAppEvent<Type extends AppEvent["type"]>(
  type: Type,
  handle: (event: EventOf<Type>) => void,
): Cancel {
  const isWanted = (event: AppEvent): event is EventOf<Type> => event.type === type;
  const listener = (event: AppEvent) => {
    if (isWanted(event)) handle(event);
  };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Fills a store once the engine is there, and again whenever events may have been missed. */
export function onAppConnected(load: () => Promise<void>): void {
  loaders.add(load);
  if (client) load().catch(fail);
}

export async function startApp(): Promise<void> {
  useApp.setState({ phase: "starting", failure: null });
  try {
    client ??= await connect();
    await loadStores();
  } catch (error) {
    fail(error);
  }
}

async function connect(): Promise<AppClient> {
  const connected = await connectApp();
  connected.subscribe((event) => {
    for (const listener of listeners) listener(event);
  });
  windowClient?.connection.subscribe((state) => {
    if (state === "reconnecting" || state === "refused") useApp.setState({ phase: state });
    else if (state === "connected" && useApp.getState().phase !== "starting")
      loadStores().catch(fail);
  });
  return connected;
}

async function loadStores(): Promise<void> {
  await Promise.all([...loaders].map((load) => load()));
  useApp.setState({ phase: "ready", hasStarted: true });
}

function fail(error: unknown): void {
  const link = windowClient?.connection.state();
  const phase = link === "refused" || link === "reconnecting" ? link : "failed";
  useApp.setState({ phase, failure: toFailure(error) });
}
