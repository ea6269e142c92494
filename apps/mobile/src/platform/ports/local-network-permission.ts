// biome-ignore lint/correctness/useReactNativePlatformComponents: it is only called on Android.
import { PermissionsAndroid, Platform } from "react-native";

const PERMISSION = "android.permission.ACCESS_LOCAL_NETWORK";

/** Android 17 blocks the LAN without it. iOS asks by itself, at the first search. */
const isNeeded = () => Platform.OS === "android" && Platform.Version >= 37;

export async function mayUseLocalNetwork(): Promise<boolean> {
  return !isNeeded() || PermissionsAndroid.check(PERMISSION);
}

/** True if the user has just allowed it. */
export async function askForLocalNetwork(): Promise<boolean> {
  if (await mayUseLocalNetwork()) return false;
  return (await PermissionsAndroid.request(PERMISSION)) === "granted";
}
