import { Failure } from "@dfs/core/failure";
import { isChromium, isIos } from "../platform/browser";

const MIB = 1024 * 1024;
/** Safari keeps a download in memory, and iOS ends a tab that holds much more. */
const IOS_BYTES = 500_000_000;
/** Every Chromium holds this much, even in a private tab on a small phone. */
const SAFE_BYTES = 24 * MIB;
/** More than its pipes take in before anything is stored. */
const PROOF_BYTES = 12 * MIB;
const MAX_TRIAL_BYTES = 1024 * 1024 * MIB;
const CONTROL_ROUNDS = 4;
const CONTROL_PAUSE_MS = 200;
const PATIENCE_MS = 20_000;

const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Refuses a save that this browser cannot hold, before anything is fetched. */
export async function checkCapacity(bytes: number): Promise<void> {
  const fits = isIos ? bytes <= IOS_BYTES : !isChromium || (await chromiumHasRoom(bytes));
  if (!fits) throw new Failure("too-big-for-browser");
}

/**
 * Chromium tells a page no true quota. But it never starts storing a response whose stated length
 * will not fit, so one that stalls while small ones keep flowing is too large.
 */
async function chromiumHasRoom(bytes: number): Promise<boolean> {
  if (bytes <= SAFE_BYTES) return true;
  const over = new AbortController();
  const outlast = async () => {
    // Where a small one finds no room either, only the clock can tell.
    const patience = sleep(PATIENCE_MS);
    for (let round = 0; round < CONTROL_ROUNDS; round++) {
      await sleep(CONTROL_PAUSE_MS);
      if (over.signal.aborted) break;
      await Promise.race([startsStoring(SAFE_BYTES, over.signal), patience]);
    }
    return false;
  };
  return Promise.race([startsStoring(bytes, over.signal), outlast()]).finally(() => over.abort());
}

function startsStoring(bytes: number, over: AbortSignal): Promise<true> {
  // References to one small Blob, which take no room however many there are.
  const unit = new Blob([new Uint8Array(4 * MIB)]);
  const count = Math.ceil(Math.min(bytes, MAX_TRIAL_BYTES) / unit.size);
  const url = URL.createObjectURL(new Blob(Array(count).fill(unit)));
  const request = new XMLHttpRequest();
  const stop = () => {
    request.abort();
    URL.revokeObjectURL(url);
  };
  over.addEventListener("abort", stop);
  return new Promise<true>((resolve) => {
    request.open("GET", url);
    request.responseType = "blob";
    request.onprogress = ({ loaded }) => loaded > PROOF_BYTES && resolve(true);
    request.onloadend = () => resolve(true);
    request.send();
  }).finally(stop);
}
