import type { FeedItem } from "@dfs/core/hosting/feed";
import { safeText } from "@dfs/core/util/safe-text";
import { formatSize, percentOf } from "@dfs/view/format";
import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Copy from "lucide-react-native/icons/copy";
import Folder from "lucide-react-native/icons/folder";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { useLoaded } from "@/hooks/use-loaded";
import { formatMoment } from "@/i18n/dates";
import { describeError, describeFailure, describeLoad } from "@/i18n/wording";
import { api } from "@/stores/app-store";
import { copyText, MessageText } from "../message-text";
import { Badge } from "../ui/badge";
import { IconButton } from "../ui/button";
import { Card } from "../ui/card";
import { Icon, IconTile } from "../ui/icon";
import { Progress } from "../ui/progress";
import { Text } from "../ui/text";
import { type DropProps, SaveDrop, Withdraw } from "./drop-actions";
import { isPicture, RoomThumbnail } from "./room-thumbnail";

const TILES = 4;
const TILE_GAP = 6;

function dropName({ drop }: DropProps): string {
  const title = safeText(drop.title);
  const tops = new Set(drop.preview.map(({ path }) => path.split("/", 1)[0]));
  const more = drop.itemCount - 1;
  return tops.size > 1 ? t`${title} and ${more} more` : title;
}

export function DropCard({ room, drop }: DropProps) {
  const shown = drop.preview.filter(({ index }) => !drop.unavailable.includes(index));
  const message = drop.status === "ready" ? shown.find(({ type }) => type === "text") : undefined;
  const others = shown.filter((item) => item !== message);
  const load = describeLoad(drop.itemCount, drop.totalBytes);
  return (
    <Card className="mb-2">
      <View className="min-h-11 flex-row items-center gap-1">
        <View className="flex-1 gap-0.5">
          <Text variant="label" numberOfLines={1}>
            {drop.mine ? t`You` : safeText(drop.senderName)}
          </Text>
          <Text variant="meta">{`${formatMoment(drop.createdAt)} · ${load}`}</Text>
        </View>
        <SaveDrop key={drop.id} room={room} drop={drop} />
        <Withdraw room={room} drop={drop} name={dropName({ room, drop })} />
      </View>
      {message && <DropMessage room={room} drop={drop} item={message} />}
      {(!message || drop.itemCount > 1) && <Contents room={room} drop={drop} items={others} />}
      <DropProgress room={room} drop={drop} />
    </Card>
  );
}

function Contents({ room, drop, items }: DropProps & { items: FeedItem[] }) {
  const [width, setWidth] = useState(0);
  const name = dropName({ room, drop });
  const [first] = items;
  const tiles = items.slice(0, TILES);
  const more = drop.itemCount - drop.unavailable.length - tiles.length;
  const size = Math.floor((width - (TILES - 1) * TILE_GAP) / TILES);
  return (
    <Pressable
      role="button"
      aria-label={t`Show ${name}`}
      disabled={room.status === "ended"}
      onPress={() => router.push(`/room/${room.id}/${drop.id}`)}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
      className="min-h-11 flex-row items-center rounded-lg active:opacity-70"
      style={{ gap: TILE_GAP }}
    >
      {tiles.length > 1 && tiles.some(isPicture) ? (
        <>
          {tiles.map((item) => (
            <RoomThumbnail
              key={item.index}
              room={room}
              drop={drop}
              item={item}
              size={Math.max(size, 44)}
            />
          ))}
          {more > 0 && (
            <View className="absolute right-1.5 bottom-1.5">
              <Badge label={`+${more}`} />
            </View>
          )}
        </>
      ) : (
        <>
          {first && !first.path.includes("/") ? (
            <RoomThumbnail
              room={room}
              drop={drop}
              item={first}
              size={isPicture(first) ? Math.max(size, 44) : 44}
            />
          ) : (
            <IconTile icon={Folder} size={44} />
          )}
          <Text numberOfLines={2} className="flex-1 pl-1">
            {name}
          </Text>
          <Icon as={ChevronRight} color="secondary" />
        </>
      )}
    </Pressable>
  );
}

export function DropMessage({ room, drop, item }: DropProps & { item: FeedItem }) {
  const { value: text, error } = useLoaded(
    `${drop.id} ${item.index} ${item.path} ${room.status === "reconnecting"}`,
    () => api().rooms.text(room.id, drop.id, item.index),
  );
  return (
    <View className="flex-row items-start rounded-lg border border-border bg-page pl-3">
      <View className="flex-1 py-3">
        {text === undefined ? (
          <Text tone="neutral">{error ? describeError(error).title : t`Loading`}</Text>
        ) : (
          <MessageText text={text} lines={8} />
        )}
      </View>
      <IconButton
        variant="ghost"
        icon={Copy}
        label={t`Copy text`}
        disabled={text === undefined}
        onPress={() => copyText(text ?? "")}
      />
    </View>
  );
}

export function DropProgress({ room, drop }: DropProps) {
  const count = drop.failed.length;
  return (
    <>
      {count > 0 && (
        <Text variant="meta" tone="warning">
          {drop.mine
            ? plural(count, {
                one: "# item was not sent. Retry it from History.",
                other: "# items were not sent. Retry them from History.",
              })
            : plural(count, {
                one: "# item never arrived. Ask the sender to try again.",
                other: "# items never arrived. Ask the sender to try again.",
              })}
        </Text>
      )}
      <DropState room={room} drop={drop} />
    </>
  );
}

function DropState({ room, drop }: DropProps) {
  if (drop.saveStatus === "failed" && drop.errorCode) {
    return (
      <Text variant="meta" tone="danger">
        {describeFailure(drop.errorCode).title}
      </Text>
    );
  }
  if (drop.status === "abandoned") {
    return (
      <Text
        variant="meta"
        tone="warning"
      >{t`The sender stopped. Only the items that arrived whole can be saved.`}</Text>
    );
  }
  const isPaused = drop.saveStatus === "paused";
  const isSaving = isPaused || (drop.saveStatus === "saving" && room.role === "member");
  if (room.status === "ended" || (!isSaving && drop.status !== "arriving")) return null;
  const bytes = isSaving ? drop.savedBytes : drop.arrivedBytes;
  const [done, total] = [formatSize(bytes), formatSize(drop.totalBytes)];
  const saved = isPaused ? t`Paused at ${done} of ${total}` : t`Saved ${done} of ${total}`;
  const words = isSaving ? saved : t`The host has ${done} of ${total}`;
  return (
    <View className="gap-1.5">
      <Progress
        percent={percentOf(bytes, drop.totalBytes)}
        label={words}
        tone={isPaused ? "warning" : "accent"}
      />
      <Text variant="meta">{words}</Text>
    </View>
  );
}
