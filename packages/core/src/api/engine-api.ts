import type { DevicesApi } from "./devices";
import type { DraftsApi } from "./drafts";
import type { QuestionsApi } from "./questions";
import type { TransfersApi } from "./transfers";

/** Small values that a shell keeps beside the engine's data. */
export interface PreferencesApi {
  read(key: string): Promise<string | null>;
  write(key: string, value: string | null): Promise<void>;
}

/** Arguments and results are plain data, and every call rejects with a `Failure`. */
export interface EngineApi {
  devices: DevicesApi;
  questions: QuestionsApi;
  drafts: DraftsApi;
  transfers: TransfersApi;
  preferences: PreferencesApi;
}
