import { safeText } from "@dfs/core/util/safe-text";
import { t } from "@lingui/core/macro";
import Radar from "lucide-react-native/icons/radar";
import ShieldOff from "lucide-react-native/icons/shield-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useEffect, useState } from "react";
import { Linking } from "react-native";
import { describeFailure } from "@/i18n/wording";
import { api } from "@/stores/app-store";
import { useNearby } from "@/stores/nearby-store";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { Notice } from "../ui/notice";

/** Devices appear within 5 s, so after this long nobody is coming. */
const PATIENCE_MS = 8000;

/** Says why nobody, or not everybody, is in the list. `onQr` is the way that needs no discovery. */
export function NearbyTrouble({ onQr }: { onQr: () => unknown }) {
  const { self, devices, unreachable, discoveryDenied } = useNearby();
  if (discoveryDenied) {
    return (
      <EmptyState
        icon={ShieldOff}
        tone="warning"
        title={t`Discovery is off`}
        hint={t`This app may not look for devices on the local network. Allow that in Settings, or share with a QR code.`}
      >
        <Button small variant="outline" label={t`Use a QR code`} onPress={onQr} />
        <Button small label={t`Open settings`} onPress={() => Linking.openSettings()} />
      </EmptyState>
    );
  }
  if (self.hosts.length === 0) {
    const { title, next } = describeFailure("no-network");
    return <EmptyState icon={WifiOff} tone="warning" title={title} hint={next} />;
  }
  if (unreachable.length > 0) {
    const names = safeText(unreachable.join(", "));
    return (
      <Notice
        tone="warning"
        title={t`Seen, but out of reach: ${names}`}
        next={describeFailure("unreachable").next}
      />
    );
  }
  return devices.some((device) => device.online) ? null : <Searching />;
}

function Searching() {
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isLate) {
    return (
      <EmptyState
        icon={Radar}
        tone="accent"
        title={t`Looking for devices…`}
        hint={t`Open this app on the other device, on the same Wi-Fi.`}
      />
    );
  }
  return (
    <EmptyState
      icon={Radar}
      title={t`Nobody nearby yet`}
      hint={t`Both devices need this app open on the same Wi-Fi, with any VPN off. Hotel and guest networks often keep devices apart: a hotspot always works.`}
    >
      <Button
        small
        variant="quiet"
        label={t`Search again`}
        onPress={() => api().devices.refresh()}
      />
    </EmptyState>
  );
}
