import type { Nearby } from "./devices";
import type { Question } from "./questions";
import type { Transfer, TransferProgress } from "./transfers";

export type EngineEvent =
  | { type: "nearby"; nearby: Nearby }
  | { type: "questions"; questions: Question[] }
  /** Stored before it is sent, at each change of status. */
  | { type: "transfer"; transfer: Transfer }
  /** Lossy, about five times a second. */
  | { type: "progress"; progress: TransferProgress }
  | { type: "preparing"; done: number; total: number }
  | { type: "history-cleared" }
  | { type: "files-changed" };
