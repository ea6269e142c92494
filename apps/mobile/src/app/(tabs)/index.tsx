import { safeText } from "@dfs/core/util/safe-text";
import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Upload from "lucide-react-native/icons/upload";
import { AdSlot } from "@/components/ad-slot";
import { NearbyDevices } from "@/components/home/nearby-devices";
import { RecentTransfers } from "@/components/home/recent-transfers";
import { Shortcuts } from "@/components/home/shortcuts";
import { OpenRooms } from "@/components/room/open-rooms";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Row } from "@/components/ui/row";
import { Columns, Screen } from "@/components/ui/screen";
import { useWide } from "@/hooks/use-wide";
import { windowClient } from "@/platform/window";
import { useNearby } from "@/stores/nearby-store";

export default function Home() {
  const isWide = useWide();
  const name = useNearby(({ self }) => safeText(self.name));
  const isVisible = useNearby(
    ({ self, discoveryDenied }) => self.connectLink !== null && !discoveryDenied,
  );
  const send = (
    <Button
      icon={SendHorizontal}
      label={t`Send`}
      className={isWide ? "ml-2 min-w-36" : undefined}
      onPress={() => router.push("/send")}
    />
  );
  return (
    <Screen
      tab
      wide
      title={t`Home`}
      subtitle={t`You appear as ${name}`}
      right={
        <>
          <Badge
            dot
            tone={isVisible ? "success" : "warning"}
            label={isVisible ? t`Visible` : t`Not visible`}
          />
          {isWide && send}
        </>
      }
      footer={!isWide && send}
    >
      <Shortcuts />
      <Columns
        left={
          <>
            <OpenRooms />
            <NearbyDevices />
            {windowClient && isWide && (
              <EmptyState
                icon={Upload}
                title={t`Drop files to send them`}
                hint={t`Files and folders, anywhere on this window.`}
                className="flex-1"
              />
            )}
          </>
        }
        right={
          <>
            <RecentTransfers />
            <Row
              card
              icon={ShieldCheck}
              title={t`Paired Devices`}
              onPress={() => router.push("/devices")}
            />
            <AdSlot />
          </>
        }
      />
    </Screen>
  );
}
