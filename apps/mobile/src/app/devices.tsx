import { t } from "@lingui/core/macro";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { DeviceRow } from "@/components/devices/device-row";
import { PairButton, TrustedDevice } from "@/components/devices/trusted-device";
import { Section } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useNearby } from "@/stores/nearby-store";

export default function PairedDevices() {
  const devices = useNearby((nearby) => nearby.devices);
  const groups = [
    { title: t`Your devices`, members: devices.filter((device) => device.paired) },
    { title: t`Verified`, members: devices.filter((device) => device.trusted && !device.paired) },
    { title: t`Nearby`, members: devices.filter((device) => !device.trusted) },
  ].filter(({ members }) => members.length > 0);
  return (
    <Screen title={t`Paired Devices`}>
      {!devices.some((device) => device.trusted) && (
        <EmptyState
          icon={ShieldCheck}
          title={t`No paired devices yet`}
          hint={t`Open this app on another device of yours, and it appears here. Pair it once, and send with one tap from then on.`}
        />
      )}
      {groups.map(({ title, members }) => (
        <Section key={title} title={title} count={members.length}>
          {members.map((device) =>
            device.trusted ? (
              <TrustedDevice key={device.id} device={device} />
            ) : (
              <DeviceRow key={device.id} device={device} actions={<PairButton device={device} />} />
            ),
          )}
        </Section>
      ))}
    </Screen>
  );
}
