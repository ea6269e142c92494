import type { Transfer } from "@dfs/core/api/transfers";
import { Emitter } from "@dfs/core/util/emitter";
import { createSpeedMeter, type Pace, type SpeedMeter } from "@dfs/view/speed";
import { hasEnded } from "@dfs/view/status";
import { create } from "zustand";
import { api, onAppConnected, onAppEvent } from "./app-store";

const RECENT = { offset: 0, limit: 100 };

/** The recent transfers and those that a screen asked for. It changes only with their status. */
export const useTransfers = create<{ byId: Record<string, Transfer> }>(() => ({ byId: {} }));

interface Live {
  sentBytes: number;
  doneCount: number;
  pace: Pace | null;
}

/** Kept apart, so that a tick reaches only the parts that show it. */
const useLive = create<Record<string, Live | undefined>>(() => ({}));

export function useProgress(transfer: Transfer): Live {
  const live = useLive((state) => state[transfer.id]);
  return live ?? { sentBytes: transfer.sentBytes, doneCount: transfer.doneCount, pace: null };
}

/** Resolves with false when there is no such transfer. */
export async function loadTransfer(transferId: string): Promise<boolean> {
  const transfer = await api().transfers.get(transferId);
  // An event that came meanwhile is newer.
  if (transfer && !useTransfers.getState().byId[transferId]) keep(transfer);
  return transfer !== null;
}

function keep(transfer: Transfer): void {
  useTransfers.setState(({ byId }) => ({ byId: { ...byId, [transfer.id]: transfer } }));
}

async function loadRecent(): Promise<void> {
  const recent = await api().transfers.history(RECENT);
  useTransfers.setState({ byId: Object.fromEntries(recent.map((each) => [each.id, each])) });
  useLive.setState({}, true);
}

const endings = new Emitter<Transfer>();

export const onTransferEnded = (listener: (transfer: Transfer) => void) =>
  endings.subscribe(listener);

const meters = new Map<string, { meter: SpeedMeter; totalBytes: number }>();
let isPacing = false;

/** Once a second: figures that change with every tick cannot be read. */
function showPaces(): void {
  for (const [id, { meter, totalBytes }] of meters) {
    const live = useLive.getState()[id];
    const pace = meter.pace(totalBytes, Date.now());
    if (live) useLive.setState({ [id]: { ...live, pace } });
  }
  isPacing = meters.size > 0;
  if (isPacing) setTimeout(showPaces, 1000);
}

onAppConnected(loadRecent);
onAppEvent("history-cleared", () => void loadRecent());

onAppEvent("transfer", ({ transfer }) => {
  const before = useTransfers.getState().byId[transfer.id];
  keep(transfer);
  if (transfer.status === "active") return;
  meters.delete(transfer.id);
  useLive.setState(({ [transfer.id]: _stopped, ...others }) => others, true);
  if (hasEnded(transfer.status) && before && !hasEnded(before.status)) endings.emit(transfer);
});

onAppEvent("progress", ({ progress: { transferId, sentBytes, totalBytes, doneCount } }) => {
  const status = useTransfers.getState().byId[transferId]?.status;
  // What was on its way when Pause was tapped still arrives.
  if (status === "paused") useLive.setState({ [transferId]: { sentBytes, doneCount, pace: null } });
  if (status !== "active") return;
  const meter = meters.get(transferId)?.meter ?? createSpeedMeter();
  meter.record(sentBytes, Date.now());
  meters.set(transferId, { meter, totalBytes });
  if (!isPacing) setTimeout(showPaces, 500);
  isPacing = true;
  useLive.setState((state) => ({
    [transferId]: { sentBytes, doneCount, pace: state[transferId]?.pace ?? null },
  }));
});
