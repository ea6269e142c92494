import type { TransferStatus } from "../api/transfers";
import type { FailureCode } from "../failure";

export const ENDINGS = ["completed", "failed", "declined", "cancelled"] as const;
export type Ending = (typeof ENDINGS)[number];

export interface StatusState {
  status: TransferStatus;
  acceptedAt: number | null;
  endedAt: number | null;
  errorCode: FailureCode | null;
  errorDetail: string | null;
}

/** `overrule` is the receiver's word, which stands even if the sender ended otherwise. */
interface EndEvent {
  type: "end" | "overrule";
  status: Ending;
  code?: FailureCode | null;
  detail?: string;
}

export type StatusEvent =
  | { type: "verify" | "offer" | "interrupt" | "pause" | "retry" }
  /** Accepted, or connected again. */
  | { type: "start" }
  /** The receiver has given up the earlier offer, so it is made anew. */
  | { type: "start-over" }
  | { type: "unpause"; isConnected: boolean }
  | EndEvent;

export function hasEnded(status: TransferStatus): status is Ending {
  return ENDINGS.some((ending) => ending === status);
}

/** Nobody said no to it: it only ran out of luck, room or time. */
export function canRetry({ status, errorCode }: Pick<StatusState, "status" | "errorCode">) {
  const isCircumstance = errorCode === "no-space" || errorCode === "offer-expired";
  return status === "failed" || (status === "declined" && isCircumstance);
}

/** Owns every change of status. An event that does not apply returns the same state. */
export function reduceStatus(state: StatusState, event: StatusEvent, now: number): StatusState {
  const move = (from: TransferStatus[], status: TransferStatus) =>
    from.includes(state.status) ? { ...state, status } : state;

  switch (event.type) {
    case "verify":
      return move(["pending", "offered"], "verifying");
    case "offer":
      return move(["pending", "verifying"], "offered");
    case "start": {
      const started = move(["pending", "verifying", "offered", "resuming"], "active");
      return started === state ? state : { ...started, acceptedAt: state.acceptedAt ?? now };
    }
    case "interrupt":
      return move(["active"], "resuming");
    case "pause":
      return move(["active", "resuming"], "paused");
    case "unpause":
      return move(["paused"], event.isConnected ? "active" : "resuming");
    case "retry": {
      if (!canRetry(state)) return state;
      const status = state.acceptedAt === null ? "pending" : "resuming";
      return { ...state, status, endedAt: null, errorCode: null, errorDetail: null };
    }
    case "start-over":
      return hasEnded(state.status) ? state : { ...state, status: "pending", acceptedAt: null };
    case "end":
    case "overrule": {
      if (!mayEnd(state, event)) return state;
      const reason = { errorCode: event.code ?? null, errorDetail: event.detail ?? null };
      return { ...state, ...reason, status: event.status, endedAt: now };
    }
  }
}

function mayEnd(state: StatusState, { type, status, code = null }: EndEvent): boolean {
  if (!hasEnded(state.status)) return true;
  if (state.status === "completed" || state.status === status) return false;
  const isFinal = !canRetry({ status, errorCode: code });
  // A user's no is never turned into something that can be retried.
  return type === "overrule" ? isFinal || canRetry(state) : isFinal && canRetry(state);
}
