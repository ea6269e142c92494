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
import { countItems, describeError, describeFailure, describeLoad } from "@/i18n/wording";
import { api } from "@/stores/app-store";
import { copyText, MessageText } from "../message-text";
import { Badge } from "../ui/badge";
import { Button, IconButton } from "../ui/button";
import { Card } from "../ui/card";
import { Icon, IconTile } from "../ui/icon";
import { Progress } from "../ui/progress";
import { Text } from "../ui/text";
import { type DropProps, SaveDrop, Withdraw } from "./drop-actions";
import { isPicture, RoomThumbnail } from "./room-thumbnail";

const TILES = 4;
const TILE_GAP = 6;
const MESSAGE_LINES = 8;
/** What one line of a card holds on the narrowest phone. */
const LINE_LENGTH = 20;

/** Names `count` items by the first few of them. */
function nameOf(first: FeedItem[], count: number): string {
  const [title, next] = new Set(first.map(({ path }) => safeText(path.split("/", 1)[0] ?? "")));
  const more = count - 1;
  if (title === undefined) return countItems(count);
  return next === undefined ? title : t`${title} and ${more} more`;
}

const openDrop = ({ room, drop }: DropProps) => router.push(`/room/${room.id}/${drop.id}`);

export function DropCard({ room, drop }: DropProps) {
  const shown = drop.preview.filter(({ index }) => !drop.unavailable.includes(index));
  const message = drop.status === "ready" ? shown.find(({ type }) => type === "text") : undefined;
  const others = shown.filter((item) => item !== message);
  const availableCount = drop.itemCount - drop.unavailable.length;
  const otherCount = availableCount - (message ? 1 : 0);
  const load = describeLoad(drop.itemCount, drop.totalBytes);
  return (
    <Card className="mb-2">
      <View className="min-h-11 flex-row items-center gap-1">
        <View className="flex-1 gap-0.5">
          {/* Never cut short: equal names differ only at their end. */}
          <Text variant="label">{drop.mine ? t`You` : safeText(drop.senderName)}</Text>
          <Text variant="meta">{`${formatMoment(drop.createdAt)} · ${load}`}</Text>
        </View>
        <SaveDrop key={drop.id} room={room} drop={drop} />
        <Withdraw room={room} drop={drop} name={nameOf(shown, availableCount || drop.itemCount)} />
      </View>
      {message && <DropMessage room={room} drop={drop} item={message} lines={MESSAGE_LINES} />}
      {otherCount > 0 && <Contents room={room} drop={drop} items={others} count={otherCount} />}
      {availableCount === 0 && (
        <Contents room={room} drop={drop} items={drop.preview} count={drop.itemCount} />
      )}
      <DropProgress room={room} drop={drop} />
    </Card>
  );
}

function Contents({ room, drop, items, count }: DropProps & { items: FeedItem[]; count: number }) {
  const [width, setWidth] = useState(0);
  const name = nameOf(items, count);
  const [first] = items;
  const tiles = items.slice(0, TILES);
  const more = count - tiles.length;
  const size = Math.floor((width - (TILES - 1) * TILE_GAP) / TILES);
  return (
    <Pressable
      role="button"
      aria-label={t`Show ${name}`}
      disabled={room.status === "ended"}
      onPress={() => openDrop({ room, drop })}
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

function mayOverflow(text: string, lines: number): boolean {
  const heights = text
    .split("\n", lines + 1)
    .map((line) => Math.ceil(line.length / LINE_LENGTH) || 1);
  return heights.reduce((sum, height) => sum + height) > lines;
}

/** With `lines`, a longer text leads to the drop's own screen. */
export function DropMessage({
  room,
  drop,
  item,
  lines,
}: DropProps & { item: FeedItem; lines?: number }) {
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
          <MessageText text={text} lines={lines} />
        )}
        {text && lines && room.status !== "ended" && mayOverflow(text, lines) ? (
          <Button
            small
            variant="ghost"
            className="-mb-3 self-start pl-0"
            label={t`Read all`}
            onPress={() => openDrop({ room, drop })}
          />
        ) : null}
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
  const arrived =
    room.role === "host" ? t`Received ${done} of ${total}` : t`The host has ${done} of ${total}`;
  const words = isSaving ? saved : arrived;
  const { transferId } = drop;
  return (
    <View className="gap-1.5">
      <Progress
        percent={percentOf(bytes, drop.totalBytes)}
        label={words}
        tone={isPaused ? "warning" : "accent"}
      />
      <View className="flex-row items-center">
        <Text variant="meta" className="flex-1">
          {words}
        </Text>
        {transferId && (
          <Button
            small
            variant="link"
            label={t`Details`}
            onPress={() => router.push(`/transfer/${transferId}`)}
          />
        )}
      </View>
    </View>
  );
}
