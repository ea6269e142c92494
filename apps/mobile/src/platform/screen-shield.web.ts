/** A page cannot keep itself out of screenshots. */
export function useScreenShield(): void {}
