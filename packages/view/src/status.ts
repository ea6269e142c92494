import type { ItemStatus, TransferStatus } from "@dfs/core/api/transfers";
import type { Tone } from "./tokens";

export interface StatusLook {
  word: string;
  tone: Tone;
}

// The `i18n` comments put each word into the app's Lingui catalogue, with itself as its id.

export const TRANSFER_STATUS: Record<TransferStatus, StatusLook> = {
  pending: { word: /* i18n */ "Connecting…", tone: "neutral" },
  verifying: { word: /* i18n */ "Verifying", tone: "info" },
  offered: { word: /* i18n */ "Waiting for an answer", tone: "info" },
  active: { word: /* i18n */ "Transferring", tone: "accent" },
  paused: { word: /* i18n */ "Paused", tone: "warning" },
  resuming: { word: /* i18n */ "Reconnecting…", tone: "warning" },
  completed: { word: /* i18n */ "Completed", tone: "success" },
  failed: { word: /* i18n */ "Failed", tone: "danger" },
  declined: { word: /* i18n */ "Declined", tone: "danger" },
  cancelled: { word: /* i18n */ "Cancelled", tone: "neutral" },
};

export const ITEM_STATUS: Record<ItemStatus, StatusLook> = {
  queued: { word: /* i18n */ "Waiting", tone: "neutral" },
  active: { word: /* i18n */ "Transferring", tone: "accent" },
  done: { word: /* i18n */ "Done", tone: "success" },
  failed: { word: /* i18n */ "Failed", tone: "danger" },
};

/** Nothing more happens to it unless the user retries. */
export function hasEnded(status: TransferStatus): boolean {
  return ["completed", "failed", "declined", "cancelled"].includes(status);
}
