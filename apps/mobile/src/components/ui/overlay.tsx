import { type ReactNode, useEffect } from "react";
import { BackHandler, Platform, View } from "react-native";
import { create } from "zustand";

export const useOpenOverlays = create(() => 0);

/** For anything that lies over the screens. `onBack` takes Android's back button. */
export function useOverlay(onBack?: () => void): void {
  useEffect(() => {
    useOpenOverlays.setState((count) => count + 1);
    return () => useOpenOverlays.setState((count) => count - 1);
  }, []);

  useEffect(() => {
    if (!onBack) return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack]);
}

/** Keeps screen readers out of what an overlay covers. On the web a dialog does that by itself. */
export function Underlay({ children }: { children: ReactNode }) {
  const isCovered = useOpenOverlays((count) => count > 0 && Platform.OS !== "web");
  return (
    <View collapsable={false} aria-hidden={isCovered} className="flex-1">
      {children}
    </View>
  );
}
