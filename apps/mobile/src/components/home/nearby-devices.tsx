import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useNearby } from "@/stores/nearby-store";
import { ConnectLink } from "../devices/connect-link";
import { DeviceRow, SendMark } from "../devices/device-row";
import { NearbyTrouble } from "../devices/nearby-trouble";
import { Section } from "../ui/card";
import { receiveViaQr } from "./shortcuts";

export function NearbyDevices() {
  const devices = useNearby((nearby) => nearby.devices);
  return (
    <Section
      title={t`Nearby`}
      count={devices.filter((device) => device.online).length}
      action={<ConnectLink />}
    >
      {devices.map((device) =>
        device.online ? (
          <DeviceRow
            key={device.id}
            device={device}
            trailing={<SendMark />}
            onPress={() => router.push({ pathname: "/send", params: { device: device.id } })}
          />
        ) : (
          device.paired && <DeviceRow key={device.id} device={device} />
        ),
      )}
      <NearbyTrouble onQr={receiveViaQr} />
    </Section>
  );
}
