import type { Page } from "@dfs/core/api/transfers";
import { useEffect, useEffectEvent, useState } from "react";

const PAGE_SIZE = 300;

interface Pages<Row> {
  /** Null until the first page is there. */
  rows: Row[] | null;
  error: unknown;
  /** For a list's `onEndReached`. */
  loadMore: () => void;
}

/** Loads a long list as it is scrolled. A new `version` loads again as much as is shown. */
export function usePages<Row>(load: (page: Page) => Promise<Row[]>, version: unknown): Pages<Row> {
  const [wanted, setWanted] = useState(PAGE_SIZE);
  const [loaded, setLoaded] = useState<{ rows: Row[]; version: unknown } | null>(null);
  const [error, setError] = useState<unknown>(null);

  const fetchUpTo = useEffectEvent(async (count: number, current: unknown) => {
    const kept = loaded && loaded.version === current ? loaded.rows : [];
    return [...kept, ...(await load({ offset: kept.length, limit: count - kept.length }))];
  });

  useEffect(() => {
    let isCurrent = true;
    fetchUpTo(wanted, version).then(
      (rows) => {
        if (!isCurrent) return;
        setLoaded({ rows, version });
        setError(null);
      },
      (reason) => isCurrent && setError(reason),
    );
    return () => {
      isCurrent = false;
    };
  }, [wanted, version]);

  const loadMore = () => {
    // Growing steps keep the copying of a very long list in proportion to it.
    if (loaded?.rows.length === wanted) setWanted(wanted + Math.min(wanted, 10 * PAGE_SIZE));
  };
  return { rows: loaded?.rows ?? null, error, loadMore };
}
