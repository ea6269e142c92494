/** For a rejection that is reported elsewhere, or that no longer matters. */
export function ignore(): void {}
