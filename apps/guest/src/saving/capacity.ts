import { Failure } from "@dfs/core/failure";
import { formatSize } from "@dfs/view/format";
import { isIos } from "../platform/browser";

/** Safari keeps a download in memory, and iOS ends a tab that holds much more. */
const IOS_BYTES = 500_000_000;

/** Refuses a save that this browser is known to be unable to hold. */
export async function checkCapacity(bytes: number): Promise<void> {
  if (isIos && bytes > IOS_BYTES) {
    throw new Failure("too-big-for-browser", `It holds ${formatSize(IOS_BYTES)} at a time.`);
  }
}
