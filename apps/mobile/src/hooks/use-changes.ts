import type { AppEvent } from "@dfs/core/app";
import { useEffect, useReducer } from "react";
import { onAppEvent, useApp } from "@/stores/app-store";

/** A big transfer reports new files five times a second. */
const GATHER_MS = 300;

/** A number that grows soon after events of this type, or when some may have been missed. */
export function useChanges(type: AppEvent["type"]): [count: number, bump: () => void] {
  const [count, bump] = useReducer((before: number) => before + 1, 0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopEvents = onAppEvent(type, () => {
      timer ??= setTimeout(() => {
        timer = undefined;
        bump();
      }, GATHER_MS);
    });
    const stopPhases = useApp.subscribe(({ phase }) => phase === "ready" && bump());
    return () => {
      clearTimeout(timer);
      stopEvents();
      stopPhases();
    };
  }, [type]);
  return [count, bump];
}
