import { useLocalSearchParams } from "expo-router";
import { NotFound } from "@/components/not-found";
import { DropScreen } from "@/components/room/drop-screen";
import { useFeed, useRooms } from "@/stores/rooms-store";

export default function DropItems() {
  const { id, dropId } = useLocalSearchParams<{ id: string; dropId: string }>();
  const room = useRooms(({ rooms }) => rooms[id]);
  const drop = useFeed(id).find((each) => each.id === dropId);
  return room && room.status !== "ended" && drop ? (
    <DropScreen room={room} drop={drop} />
  ) : (
    <NotFound />
  );
}
