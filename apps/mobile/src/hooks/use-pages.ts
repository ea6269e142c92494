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

interface Loaded<Row> {
  rows: Row[];
  version: unknown;
  /** How far it was asked for. A page can be short without being the last. */
  upTo: number;
  isComplete: boolean;
}

/** Loads a long list as it is scrolled. A new `version` loads again as much as is shown. */
export function usePages<Row>(load: (page: Page) => Promise<Row[]>, version: unknown): Pages<Row> {
  const [wanted, setWanted] = useState(PAGE_SIZE);
  const [loaded, setLoaded] = useState<Loaded<Row> | null>(null);
  const [error, setError] = useState<unknown>(null);

  const fetchUpTo = useEffectEvent(async (upTo: number, current: unknown): Promise<Loaded<Row>> => {
    const kept = loaded && loaded.version === current ? loaded : { rows: [], upTo: 0 };
    const page = await load({ offset: kept.upTo, limit: upTo - kept.upTo });
    const isComplete = page.length === 0 || upTo - kept.upTo - page.length >= PAGE_SIZE;
    return { rows: [...kept.rows, ...page], version: current, upTo, isComplete };
  });

  useEffect(() => {
    let isCurrent = true;
    fetchUpTo(wanted, version).then(
      (result) => {
        if (!isCurrent) return;
        setLoaded(result);
        setError(null);
      },
      (reason) => isCurrent && setError(reason),
    );
    return () => {
      isCurrent = false;
    };
  }, [wanted, version]);

  const loadMore = () => {
    if (loaded?.upTo !== wanted || loaded.isComplete) return;
    // Growing steps keep the copying of a very long list in proportion to it.
    setWanted(wanted + Math.min(wanted, 10 * PAGE_SIZE));
  };
  return { rows: loaded?.rows ?? null, error, loadMore };
}
