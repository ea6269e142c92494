/** Prints an event whenever the JavaScript thread has served no timer for longer than before. */
export async function reportHolds(): Promise<void> {
  // A phone has loaded its code by the time that anything is sent.
  await import("@dfs/core/engine");
  let longestMs = 0;
  let last: number | undefined;
  setInterval(() => {
    const ms = performance.now() - (last ?? Number.POSITIVE_INFINITY);
    if (ms > longestMs) console.log(JSON.stringify({ event: "hold", ms }));
    longestMs = Math.max(longestMs, ms);
    last = performance.now();
  }, 2).unref();
}
