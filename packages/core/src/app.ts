import type { EngineApi } from "./api/engine-api";
import type { EngineEvent } from "./api/events";
import type { Cancel } from "./ports/clock";

export type AppApi = EngineApi;
export type AppEvent = EngineEvent;

/** All that a screen can reach, whether the engine runs beside it or in another process. */
export interface AppClient {
  api: AppApi;
  subscribe(listener: (event: AppEvent) => void): Cancel;
}
