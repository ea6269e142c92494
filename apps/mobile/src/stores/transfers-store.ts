import type { Transfer } from "@dfs/core/api/transfers";
import { createSpeedMeter, type Pace, type SpeedMeter } from "@dfs/view/speed";
import { create } from "zustand";
import { haptics } from "@/platform/haptics";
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
  if (transfer.mode !== "nearby" || before?.status === transfer.status) return;
  if (transfer.status === "completed") haptics.success();
  if (transfer.status === "failed" || transfer.status === "declined") haptics.failure();
});

onAppEvent("progress", ({ progress: { transferId, sentBytes, totalBytes, doneCount } }) => {
  if (useTransfers.getState().byId[transferId]?.status !== "active") return;
  const meter = meters.get(transferId)?.meter ?? createSpeedMeter();
  meter.record(sentBytes, Date.now());
  meters.set(transferId, { meter, totalBytes });
  if (!isPacing) setTimeout(showPaces, 500);
  isPacing = true;
  useLive.setState((state) => ({
    [transferId]: { sentBytes, doneCount, pace: state[transferId]?.pace ?? null },
  }));
});
