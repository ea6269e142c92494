/** Turns the addresses that open the app, and are no routes, into routes. */
export function redirectSystemPath({ path }: { path: string }): string {
  // From the iOS share extension. `useShareSheet` fetches what it left.
  if (path.includes("dataUrl=")) return "/";
  // From another device's QR code, scanned with the system's camera.
  if (/^dfs:\/\/[^/?#]+:\d+\/?(#|$)/.test(path)) return `/connect?link=${encodeURIComponent(path)}`;
  return path;
}
