import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useNearby } from "@/stores/nearby-store";
import { DeviceRow, SendMark } from "../devices/device-row";
import { NearbyTrouble } from "../devices/nearby-trouble";
import { Button } from "../ui/button";
import { Section } from "../ui/card";
import { receiveViaQr } from "./shortcuts";

export function NearbyDevices() {
  const devices = useNearby((nearby) => nearby.devices);
  return (
    <Section
      title={t`Nearby`}
      count={devices.filter((device) => device.online).length}
      action={
        <Button
          small
          variant="link"
          icon={Plus}
          label={t`Connect`}
          onPress={() => router.push("/connect")}
        />
      }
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
