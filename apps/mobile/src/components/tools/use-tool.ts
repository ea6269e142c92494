import type { FilePick } from "@dfs/core/api/drafts";
import type { ToolName, ToolResult } from "@dfs/core/library/api";
import { ignore } from "@dfs/core/util/ignore";
import { useEffect, useRef, useState } from "react";
import { needsPro } from "@/billing/paid-features";
import { api, onAppEvent } from "@/stores/app-store";
import { useBilling } from "@/stores/billing-store";

interface Inputs {
  picks: FilePick[];
  itemCount: number;
  totalBytes: number;
}

const NO_INPUTS: Inputs = { picks: [], itemCount: 0, totalBytes: 0 };

/** One tool's form: what is chosen, whether it needs Pro, and how its run went. */
export function useTool(tool: ToolName) {
  const [inputs, setInputs] = useState(NO_INPUTS);
  const [password, setPassword] = useState("");
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  const [result, setResult] = useState<ToolResult | null>(null);
  const [upgrade, setUpgrade] = useState<{ thenRun: boolean } | null>(null);
  const running = useRef<Promise<unknown>>(Promise.resolve());

  // A picker's copies are deleted once they are replaced, but not under a run that still reads them.
  useEffect(() => {
    return () => void running.current.then(() => api().drafts.release(inputs.picks)).catch(ignore);
  }, [inputs]);

  const isBarred = (itemCount: number) =>
    needsPro(tool, itemCount, password) && !useBilling.getState().isPro;

  async function choose(picks: FilePick[]): Promise<void> {
    if (picks.length === 0) return;
    const chosen = { ...NO_INPUTS, picks };
    for (const { itemCount, totalBytes } of await Promise.all(
      picks.map((pick) => api().drafts.inspect(pick)),
    )) {
      chosen.itemCount += itemCount;
      chosen.totalBytes += totalBytes;
    }
    // A live photo is one input, though it is two files.
    chosen.itemCount -= picks.filter((pick) => pick.clip).length;
    setInputs(chosen);
    setResult(null);
    // An archive may still need its password typed.
    if (isBarred(chosen.itemCount)) setUpgrade({ thenRun: tool !== "zip" && tool !== "unzip" });
  }

  async function run(): Promise<void> {
    if (isBarred(inputs.itemCount)) return setUpgrade({ thenRun: true });
    setResult(null);
    setProgress({ done: 0, total: inputs.itemCount });
    const stop = onAppEvent("tool-progress", setProgress);
    const call = api().tools.run(tool, inputs.picks, { password });
    running.current = call.catch(ignore);
    const outcome = await call.finally(() => {
      stop();
      setProgress(null);
    });
    setResult(outcome);
    // After a wrong password the same archive is tried again.
    if (outcome.saved.length > 0) setInputs(NO_INPUTS);
  }

  const closeUpgrade = () => setUpgrade(null);
  return { inputs, password, setPassword, progress, result, upgrade, closeUpgrade, choose, run };
}
