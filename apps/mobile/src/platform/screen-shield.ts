import { ignore } from "@dfs/core/util/ignore";
import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  usePreventScreenCapture,
} from "expo-screen-capture";
import { useEffect } from "react";
import { Platform } from "react-native";

const FULL_BLUR = 1;

/** Keeps the app's screens out of the app switcher and screenshots while the caller is mounted. */
export function useScreenShield(): void {
  // On Android this also blanks the app switcher's picture.
  usePreventScreenCapture();
  useEffect(() => {
    if (Platform.OS !== "ios") return;
    enableAppSwitcherProtectionAsync(FULL_BLUR).catch(ignore);
    return () => void disableAppSwitcherProtectionAsync().catch(ignore);
  }, []);
}
