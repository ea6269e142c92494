import type { DraftSummary, PrepareOptions } from "@dfs/core/api/drafts";
import type { RoomMode } from "@dfs/core/hosting/feed";
import { create } from "zustand";
import { api, onAppEvent } from "./app-store";
import { usePreferences } from "./preferences-store";
import { createPrompt } from "./prompt";
import { hostRoom } from "./rooms-store";
import { forgetSent, picksOf, useSelection } from "./selection-store";
import { useAvailableTools } from "./tools-store";
import { loadTransfer } from "./transfers-store";

export type Target = { deviceId: string } | { roomId: string } | { host: RoomMode };

/** Where the send can be watched. */
export type Sent = { transferId: string } | { roomId: string };

interface Sending {
  /** Set while copies are being compressed or cleaned. */
  preparing: { done: number; total: number } | null;
}

export const useSending = create<Sending>(() => ({ preparing: null }));

/** Shown when a draft is not quite what was picked. `keep` sends the uncleaned files too. */
export const draftReview = createPrompt<DraftSummary, "send" | "keep" | null>(null);

let attempt = 0;

/** Only phones have the codecs. */
export const useCanCompress = () => useAvailableTools(({ tools }) => tools.includes("compress"));

/** The toggles of this send, or else the user's defaults. */
export function useSendOptions(): Required<PrepareOptions> {
  const chosen = useSelection((state) => state.options);
  const canCompress = useCanCompress();
  const { defaultCompress, defaultStrip } = usePreferences();
  return {
    compress: canCompress && (chosen.compress ?? defaultCompress),
    strip: chosen.strip ?? defaultStrip,
  };
}

export function cancelPreparing(): void {
  attempt += 1;
  useSending.setState({ preparing: null });
}

/** Null when the user backed out. The selection is kept unless the send has started. */
export async function sendSelection(target: Target, options: PrepareOptions): Promise<Sent | null> {
  const selection = useSelection.getState();
  const own = ++attempt;
  if (options.compress || options.strip) useSending.setState({ preparing: { done: 0, total: 0 } });
  const draft = await api()
    .drafts.create(picksOf(selection), options)
    .finally(() => own === attempt && useSending.setState({ preparing: null }));

  let sent: Sent | null = null;
  try {
    if (own === attempt && (await isApproved(draft))) sent = await deliver(draft.id, target);
  } finally {
    if (sent) forgetSent(selection.entries);
    else await api().drafts.discard(draft.id);
  }
  return sent;
}

async function isApproved(draft: DraftSummary): Promise<boolean> {
  if (draft.uncleaned.length + draft.converted.length + draft.skipped.length === 0) return true;
  const answer = await draftReview.ask(draft);
  if (answer === "keep") await api().drafts.keepUncleaned(draft.id);
  return answer !== null;
}

async function deliver(draftId: string, target: Target): Promise<Sent> {
  if ("deviceId" in target) {
    const { id } = await api().transfers.send(draftId, target.deviceId);
    await loadTransfer(id);
    return { transferId: id };
  }
  const roomId = "roomId" in target ? target.roomId : (await hostRoom(target.host)).id;
  await api().rooms.drop(roomId, draftId);
  return { roomId };
}

onAppEvent("preparing", ({ done, total }) => {
  if (useSending.getState().preparing) useSending.setState({ preparing: { done, total } });
});
