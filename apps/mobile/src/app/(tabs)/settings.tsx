import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Link from "lucide-react-native/icons/link";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Shrink from "lucide-react-native/icons/shrink";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash-2";
import { DeviceCard } from "@/components/settings/device-card";
import { PrivacySettings } from "@/components/settings/privacy-settings";
import { Group, Section } from "@/components/ui/card";
import { confirm } from "@/components/ui/confirm";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { SwitchRow } from "@/components/ui/switch-row";
import { toast } from "@/components/ui/toast";
import { api } from "@/stores/app-store";
import { restorePurchase, useBilling } from "@/stores/billing-store";
import { setPreference, usePreferences } from "@/stores/preferences-store";
import { useAvailableTools } from "@/stores/tools-store";

async function clearHistory(): Promise<void> {
  const message = t`Ended transfers are forgotten. No received file is deleted.`;
  if (!(await confirm({ title: t`Clear history?`, message, action: t`Clear`, danger: true })))
    return;
  await api().transfers.clearHistory();
  toast(t`History cleared`);
}

export default function SettingsScreen() {
  const { defaultCompress, defaultStrip } = usePreferences();
  const canCompress = useAvailableTools((state) => state.tools.includes("compress"));
  const isPro = useBilling((billing) => billing.isPro);
  return (
    <Screen tab title={t`Settings`}>
      <DeviceCard />
      <Group>
        <Row icon={Link} title={t`Paired Devices`} onPress={() => router.push("/devices")} />
        <Row icon={History} title={t`History`} onPress={() => router.push("/history")} />
        <Row danger icon={Trash} title={t`Clear history`} trailing={null} onPress={clearHistory} />
      </Group>
      <Section title={t`Defaults for sending`}>
        <Group>
          {canCompress && (
            <SwitchRow
              icon={Shrink}
              title={t`Compress`}
              subtitle={t`Photos to 2048 px, videos to 1080p`}
              value={defaultCompress}
              onChange={(on) => setPreference("defaultCompress", on)}
            />
          )}
          <SwitchRow
            icon={MapPinOff}
            title={t`Strip metadata`}
            subtitle={t`Remove location and camera data`}
            value={defaultStrip}
            onChange={(on) => setPreference("defaultStrip", on)}
          />
        </Group>
      </Section>
      <PrivacySettings />
      <Section title={t`Pro`}>
        <Group>
          <Row
            icon={Star}
            title={isPro ? t`You have Pro` : t`Upgrade`}
            subtitle={t`No ads, batch tools and ZIP passwords`}
            onPress={() => router.push("/upgrade")}
          />
          <Row
            icon={RotateCcw}
            title={t`Restore purchase`}
            trailing={null}
            onPress={restorePurchase}
          />
        </Group>
      </Section>
    </Screen>
  );
}
