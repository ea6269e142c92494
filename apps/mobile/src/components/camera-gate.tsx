import { t } from "@lingui/core/macro";
import { useCameraPermissions } from "expo-camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { type ReactNode, useEffect } from "react";
import { AppState, Linking } from "react-native";
import { Button } from "./ui/button";
import { EmptyState } from "./ui/empty-state";

/** Asks for the camera, and shows its children once that is allowed. Phones only. */
export function CameraGate({ hint, children }: { hint: string; children: ReactNode }) {
  const [permission, , recheck] = useCameraPermissions({ get: false, request: true });
  useEffect(() => {
    const returns = AppState.addEventListener("change", (state) => state === "active" && recheck());
    return () => returns.remove();
  }, [recheck]);

  if (!permission) return null;
  if (permission.granted) return children;
  return (
    <EmptyState icon={CameraOff} tone="warning" title={t`Camera access is off`} hint={hint}>
      <Button label={t`Open settings`} onPress={() => Linking.openSettings()} />
    </EmptyState>
  );
}
