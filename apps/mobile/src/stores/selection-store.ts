import type { Pick, PickSummary, PrepareOptions } from "@dfs/core/api/drafts";
import { type Failure, toFailure } from "@dfs/core/failure";
import { toUtf8 } from "@dfs/core/util/bytes";
import { create } from "zustand";
import { api } from "./app-store";

const INSPECTED_AT_ONCE = 32;

/** A pick, which may be known to be a folder. */
export type Picked = Pick & { isFolder?: boolean };

export interface Selected {
  key: string;
  pick: Picked;
  /** Both are null while it is being measured. */
  summary: PickSummary | null;
  failure: Failure | null;
}

interface Selection {
  entries: Selected[];
  /** What stands in the text field. It is sent along without being added. */
  text: string;
  /** Only the toggles that were changed for this send. */
  options: PrepareOptions;
}

const EMPTY: Selection = { entries: [], text: "", options: {} };

/** What the next send holds. It outlives the Send screen, so going back loses nothing. */
export const useSelection = create<Selection>(() => EMPTY);

/** Adds what is not selected yet, and resolves once it is measured. */
export async function addPicks(picks: Picked[]): Promise<void> {
  const fresh = new Map(
    picks.map((pick) => ["text" in pick ? `text:${pick.text}` : pick.uri, pick]),
  );
  for (const { key } of useSelection.getState().entries) fresh.delete(key);
  const added = [...fresh].map(([key, pick]) => ({ key, pick, summary: null, failure: null }));
  useSelection.setState(({ entries }) => ({ entries: [...entries, ...added] }));

  for (let start = 0; start < added.length; start += INSPECTED_AT_ONCE) {
    const batch = await Promise.all(added.slice(start, start + INSPECTED_AT_ONCE).map(measure));
    const measured = new Map(batch.map((entry) => [entry.key, entry]));
    useSelection.setState(({ entries }) => ({
      entries: entries.map((entry) => measured.get(entry.key) ?? entry),
    }));
  }
}

async function measure(entry: Selected): Promise<Selected> {
  try {
    return { ...entry, summary: await api().drafts.inspect(entry.pick) };
  } catch (error) {
    return { ...entry, failure: toFailure(error) };
  }
}

export function removeSelected(removed: Selected): Promise<void> {
  useSelection.setState(({ entries }) => ({
    entries: entries.filter(({ key }) => key !== removed.key),
  }));
  return api().drafts.release([removed.pick]);
}

export function clearSelection(): Promise<void> {
  const { entries } = useSelection.getState();
  useSelection.setState(EMPTY);
  return api().drafts.release(entries.map((entry) => entry.pick));
}

/** After a send, which now owns the picks' copies. What was added meanwhile stays. */
export function forgetSent(sent: Selected[]): void {
  const keys = new Set(sent.map((entry) => entry.key));
  useSelection.setState(({ entries }) => ({
    ...EMPTY,
    entries: entries.filter(({ key }) => !keys.has(key)),
  }));
}

export function picksOf({ entries, text }: Selection): Pick[] {
  const picks = entries.map((entry) => entry.pick);
  return text.trim() ? [...picks, { text }] : picks;
}

export function useSelectionTotal() {
  const entries = useSelection((state) => state.entries);
  const text = useSelection((state) => state.text);
  const typed = text.trim() ? { itemCount: 1, totalBytes: toUtf8(text).length } : null;
  const summaries = [...entries.map((entry) => entry.summary), typed];
  const isEmpty = entries.length === 0 && !typed;
  const hasFailure = entries.some((entry) => entry.failure);
  return {
    itemCount: summaries.reduce((sum, summary) => sum + (summary?.itemCount ?? 0), 0),
    totalBytes: summaries.reduce((sum, summary) => sum + (summary?.totalBytes ?? 0), 0),
    isMeasuring: entries.some((entry) => !entry.summary && !entry.failure),
    isEmpty,
    hasFailure,
    canSend: !isEmpty && !hasFailure,
  };
}
