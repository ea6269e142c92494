/** Follows the longest time that the JavaScript thread served no timer. The result prints it. */
export function watchHolds(): () => void {
  let longestMs = 0;
  let last: number | undefined;
  setInterval(() => {
    const now = performance.now();
    longestMs = Math.max(longestMs, now - (last ?? now));
    last = now;
  }, 2).unref();
  return () => console.log(JSON.stringify({ event: "holds", longestMs }));
}
