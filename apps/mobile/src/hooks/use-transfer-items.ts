import type { ItemProgress, Transfer } from "@dfs/core/api/transfers";
import { useEffect, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import { api, onAppEvent } from "@/stores/app-store";
import { useChanges } from "./use-changes";
import { usePages } from "./use-pages";

/** Each item's latest tick, by index. The map is changed in place, so a tick costs only its own size. */
export type ItemTicks = StoreApi<{ byIndex: Map<number, ItemProgress> }>;

/** The rows are loaded again at each change of status. Between those, each row follows `ticks`. */
export function useTransferItems({ id, status, itemCount, failedCount }: Transfer) {
  const [ticks] = useState<ItemTicks>(() => createStore(() => ({ byIndex: new Map() })));

  useEffect(
    () =>
      onAppEvent("progress", ({ progress }) => {
        if (progress.transferId !== id) return;
        const { byIndex } = ticks.getState();
        for (const item of progress.items) byIndex.set(item.index, item);
        ticks.setState({ byIndex });
      }),
    [id, ticks],
  );

  const [fileChanges] = useChanges("files-changed");
  // A file that became private leaves the list. While data flows, files change all the time.
  const version = [id, status, itemCount, failedCount, status !== "active" && fileChanges].join();
  const pages = usePages(async (page) => {
    const items = await api().transfers.items(id, page);
    const { byIndex } = ticks.getState();
    for (const { index } of items) byIndex.delete(index);
    return items;
  }, version);

  return { ...pages, ticks };
}
