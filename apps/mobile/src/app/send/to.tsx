import type { Device } from "@dfs/core/api/devices";
import { safeText } from "@dfs/core/util/safe-text";
import { t } from "@lingui/core/macro";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import QrCode from "lucide-react-native/icons/qr-code";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { ConnectLink } from "@/components/devices/connect-link";
import { DeviceRow, SendMark } from "@/components/devices/device-row";
import { NearbyTrouble } from "@/components/devices/nearby-trouble";
import { describeRoom, roomTitle } from "@/components/room/room-words";
import { SelectionSummary } from "@/components/send/selection-summary";
import { Button } from "@/components/ui/button";
import { Group, Section } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { useSend } from "@/hooks/use-send";
import { useNearby } from "@/stores/nearby-store";
import { useOpenRooms } from "@/stores/rooms-store";
import { useSelectionTotal } from "@/stores/selection-store";
import type { Target } from "@/stores/sending-store";

interface Choice {
  key: string;
  name: string;
  target: Target;
}

export default function SendTo() {
  const devices = useNearby((nearby) => nearby.devices);
  const rooms = useOpenRooms();
  const { canSend } = useSelectionTotal();
  const send = useSend();
  const [choice, setChoice] = useState<Choice | null>(null);
  const isHosting = (mode: string) =>
    rooms.some((room) => room.role === "host" && room.mode === mode);

  /** The props of a row that picks a target. The list moves by itself, so a tap alone sends nothing. */
  const choosable = (key: string, name: string, target: Target) => {
    const selected = choice?.key === key;
    return {
      selected,
      onPress: () => setChoice({ key, name, target }),
      trailing: (
        <Icon
          as={selected ? CircleCheck : Circle}
          size={22}
          color={selected ? "accentText" : "outline"}
        />
      ),
    };
  };
  const deviceProps = ({ id, name, oneTap }: Device) =>
    oneTap
      ? { trailing: <SendMark />, onPress: () => send({ deviceId: id }) }
      : choosable(id, safeText(name), { deviceId: id });
  const name = choice?.name;

  return (
    <Screen
      title={t`Send to`}
      footer={
        <Button
          icon={SendHorizontal}
          label={name ? t`Send to ${name}` : t`Send`}
          disabled={!choice || !canSend}
          onPress={() => choice && send(choice.target)}
        />
      }
    >
      <SelectionSummary />
      <Section title={t`Nearby`} action={<ConnectLink />}>
        {devices.map(
          (device) =>
            device.online && <DeviceRow key={device.id} device={device} {...deviceProps(device)} />,
        )}
        <NearbyTrouble onQr={() => send({ host: "qr" })} />
      </Section>
      <Section title={t`Anyone with a browser`}>
        <Group>
          {rooms.map((room) => (
            <Row
              key={room.id}
              icon={room.mode === "qr" ? QrCode : Users}
              title={roomTitle(room)}
              subtitle={describeRoom(room)}
              {...choosable(room.id, roomTitle(room), { roomId: room.id })}
            />
          ))}
          {!isHosting("qr") && (
            <Row
              icon={QrCode}
              title={t`QR code`}
              subtitle={t`They scan it and download, with no app`}
              {...choosable("qr", t`a QR code`, { host: "qr" })}
            />
          )}
          {!isHosting("room") && (
            <Row
              icon={Users}
              title={t`New group room`}
              subtitle={t`Everyone who scans can send and receive`}
              {...choosable("room", t`a new room`, { host: "room" })}
            />
          )}
        </Group>
      </Section>
    </Screen>
  );
}
