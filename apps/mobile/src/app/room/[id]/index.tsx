import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Inbox from "lucide-react-native/icons/inbox";
import { NotFound } from "@/components/not-found";
import { canSave } from "@/components/room/drop-actions";
import { DropCard } from "@/components/room/drop-card";
import { RoomFooter } from "@/components/room/room-footer";
import { RoomPanel } from "@/components/room/room-panel";
import { describeRoom, roomStatus, roomTitle } from "@/components/room/room-words";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListColumns } from "@/components/ui/list-columns";
import { Screen } from "@/components/ui/screen";
import { api } from "@/stores/app-store";
import { useFeed, useRooms } from "@/stores/rooms-store";

/** A group room or a QR session, for its host and for a member. */
export default function RoomScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const room = useRooms(({ rooms }) => rooms[id]);
  const drops = useFeed(id);
  if (!room) return <NotFound />;

  const { word, tone } = roomStatus(room);
  const isOver = room.status === "ended";
  const saveAll = drops.some((drop) => !drop.fetched && canSave({ room, drop })) && (
    <Button
      small
      variant="link"
      icon={Download}
      label={t`Save all`}
      onPress={() => api().rooms.saveAll(id)}
    />
  );
  const hint =
    room.mode === "qr"
      ? t`Uploads show up here. Add items for the other side to download.`
      : t`Whatever anyone adds shows up here for everyone.`;
  return (
    <Screen
      wide
      scroll={false}
      title={roomTitle(room)}
      subtitle={isOver ? undefined : describeRoom(room)}
      right={<Badge dot label={word} tone={tone} />}
      footer={<RoomFooter room={room} />}
    >
      <ListColumns
        aside={<RoomPanel room={room} />}
        heading={(!isOver || drops.length > 0) && <Section title={t`Shared`} action={saveAll} />}
        data={drops}
        keyExtractor={(drop) => drop.id}
        renderItem={({ item }) => <DropCard room={room} drop={item} />}
        empty={
          isOver ? null : <EmptyState icon={Inbox} title={t`Nothing shared yet`} hint={hint} />
        }
      />
    </Screen>
  );
}
