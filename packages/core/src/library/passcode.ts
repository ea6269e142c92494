export const PASSCODE_DIGITS = 6;

export function isValidPasscode(passcode: string): boolean {
  return passcode.length === PASSCODE_DIGITS && /^\d+$/.test(passcode);
}
