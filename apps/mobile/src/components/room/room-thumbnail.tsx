import type { Room, RoomDrop } from "@dfs/core/hosting/api";
import type { FeedItem } from "@dfs/core/hosting/feed";
import { useLoaded } from "@/hooks/use-loaded";
import { api } from "@/stores/app-store";
import { itemIcon } from "../icons";
import { Thumbnail } from "../ui/thumbnail";

export const isPicture = ({ kind }: FeedItem) => kind === "photo" || kind === "video";

interface Props {
  room: Room;
  drop: RoomDrop;
  item: FeedItem;
  size?: number;
}

/** The picture that the sender made, once it has reached the host. */
export function RoomThumbnail({ room, drop, item, size }: Props) {
  const isThere = isPicture(item) && item.index < drop.thumbnailsUpTo;
  const { value } = useLoaded(
    // The path changes when the file is taken out or made private.
    `${drop.id} ${item.index} ${item.path} ${isThere} ${room.status === "open"}`,
    async () => (isThere ? api().rooms.thumbnail(room.id, drop.id, item.index) : null),
  );
  return <Thumbnail uri={value} icon={itemIcon(item)} size={size} />;
}
