export async function hasBiometrics(): Promise<boolean> {
  return false;
}

export const recogniseOwner = hasBiometrics;
