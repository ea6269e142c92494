import type { Page } from "@dfs/core/api/transfers";
import type { AppEvent } from "@dfs/core/app";
import { type Failure, toFailure } from "@dfs/core/failure";
import { useEffect, useRef, useState } from "react";
import { onAppEvent, useApp } from "@/stores/app-store";

const PAGE_SIZE = 100;
/** A big transfer reports new files five times a second. */
const REFRESH_MS = 400;

/**
 * A list that grows as it is scrolled, and is read again after any of the `changes`. A new `load`
 * starts it afresh, so both arguments must be stable.
 */
export function usePagedList<Item extends { id: string }>(
  load: (page: Page) => Promise<Item[]>,
  changes: readonly AppEvent["type"][],
) {
  const [items, setItems] = useState<Item[] | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const actions = useRef({ loadMore() {}, reload() {} });
  const isConnected = useApp((state) => state.phase === "ready");

  useEffect(() => {
    if (!isConnected) return;
    let shown: Item[] = [];
    let hasMore = false;
    let latest = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const read = (page: Page) => {
      const turn = ++latest;
      hasMore = false;
      load(page).then(
        (found) => {
          if (turn !== latest) return;
          // Newcomers at the top push known items onto the next page.
          const all = page.offset > 0 ? [...shown, ...found] : found;
          shown = [...new Map(all.map((item) => [item.id, item])).values()];
          hasMore = found.length === page.limit;
          setItems(shown);
          setFailure(null);
        },
        (error) => turn === latest && setFailure(toFailure(error)),
      );
    };
    const reload = () => read({ offset: 0, limit: Math.max(PAGE_SIZE, shown.length) });
    const loadMore = () => hasMore && read({ offset: shown.length, limit: PAGE_SIZE });
    const reloadSoon = () => {
      timer ??= setTimeout(() => {
        timer = undefined;
        reload();
      }, REFRESH_MS);
    };

    actions.current = { loadMore, reload };
    reload();
    const cancels = changes.map((type) => onAppEvent(type, reloadSoon));
    return () => {
      latest++;
      clearTimeout(timer);
      for (const cancel of cancels) cancel();
    };
  }, [load, changes, isConnected]);

  return {
    items,
    failure,
    loadMore: () => actions.current.loadMore(),
    reload: () => actions.current.reload(),
  };
}
