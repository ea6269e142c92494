import * as LocalAuthentication from "expo-local-authentication";

export async function hasBiometrics(): Promise<boolean> {
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
}

/** The phone's own PIN does not count: others may know it, which is why the folder has a passcode. */
export async function recogniseOwner(promptMessage: string, cancelLabel: string): Promise<boolean> {
  const { success } = await LocalAuthentication.authenticateAsync({
    promptMessage,
    cancelLabel,
    fallbackLabel: "",
    disableDeviceFallback: true,
    biometricsSecurityLevel: "strong",
  });
  return success;
}
