/** Computers have no share sheet. Files are dropped on the window instead. */
export function useShareSheet(): void {}
