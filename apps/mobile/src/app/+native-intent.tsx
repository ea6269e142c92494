/** The iOS share extension wakes the app with an address that is no route. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.includes("dataUrl=") ? "/" : path;
}
