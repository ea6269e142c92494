import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import Users from "lucide-react-native/icons/users";
import { useOpenRooms } from "@/stores/rooms-store";
import { Badge } from "../ui/badge";
import { Section } from "../ui/card";
import { IconTile } from "../ui/icon";
import { Row } from "../ui/row";
import { describeRoom, roomStatus, roomTitle } from "./room-words";

/** Rooms and QR sessions go on behind other screens, so they stay in sight. */
export function OpenRooms() {
  const rooms = useOpenRooms();
  if (rooms.length === 0) return null;
  return (
    <Section title={t`Sharing now`}>
      {rooms.map((room) => {
        const { word, tone } = roomStatus(room);
        return (
          <Row
            key={room.id}
            card
            leading={
              <IconTile icon={room.mode === "qr" ? QrCode : Users} tone="accent" size={44} round />
            }
            title={roomTitle(room)}
            subtitle={describeRoom(room)}
            trailing={<Badge dot label={word} tone={tone} />}
            onPress={() => router.push(`/room/${room.id}`)}
          />
        );
      })}
    </Section>
  );
}
