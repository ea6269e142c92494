import { useEffect, useEffectEvent, useState } from "react";

interface Loaded<Value> {
  /** Undefined while loading, and after a failure. */
  value?: Value;
  error?: unknown;
}

/** Asks once for each `key`. A recycled list row never shows the answer for an earlier key. */
export function useLoaded<Value>(key: string, load: () => Promise<Value>): Loaded<Value> {
  const [result, setResult] = useState<Loaded<Value> & { key: string }>();
  const start = useEffectEvent(load);
  useEffect(() => {
    let isCurrent = true;
    start().then(
      (value) => isCurrent && setResult({ key, value }),
      (error) => isCurrent && setResult({ key, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [key]);
  return result?.key === key ? result : {};
}
