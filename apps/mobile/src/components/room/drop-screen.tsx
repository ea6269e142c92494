import type { RoomItem } from "@dfs/core/hosting/api";
import { safeText } from "@dfs/core/util/safe-text";
import { formatSize } from "@dfs/view/format";
import { t } from "@lingui/core/macro";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import { View } from "react-native";
import { useChanges } from "@/hooks/use-changes";
import { usePages } from "@/hooks/use-pages";
import { describeError, describeLoad } from "@/i18n/wording";
import { api } from "@/stores/app-store";
import { splitPath } from "../transfer/item-row";
import { IconButton } from "../ui/button";
import { Notice } from "../ui/notice";
import { Row } from "../ui/row";
import { Actions, Screen } from "../ui/screen";
import { Skeleton } from "../ui/skeleton";
import { canSave, type DropProps, SaveDrop, Withdraw } from "./drop-actions";
import { DropMessage, DropProgress } from "./drop-card";
import { RoomThumbnail } from "./room-thumbnail";

/** The items of one drop, to save, open or take out one by one. */
export function DropScreen({ room, drop }: DropProps) {
  // A file that became private loses its name here.
  const [fileChanges] = useChanges("files-changed");
  const version = [
    fileChanges,
    drop.id,
    drop.status,
    drop.saveStatus,
    drop.savedCount,
    drop.unavailable.length,
  ].join();
  const { rows, error, loadMore } = usePages(
    (page) => api().rooms.items(room.id, drop.id, page),
    version,
  );
  const sender = safeText(drop.senderName);
  const isSavable = canSave({ room, drop });
  const saveOrStatus = <SaveDrop docked room={room} drop={drop} />;
  return (
    <Screen
      scroll={false}
      title={drop.mine ? t`From you` : t`From ${sender}`}
      subtitle={describeLoad(drop.itemCount, drop.totalBytes)}
      right={!isSavable && saveOrStatus}
      footer={isSavable && <Actions>{saveOrStatus}</Actions>}
    >
      <DropProgress room={room} drop={drop} />
      {error ? <Notice tone="danger" {...describeError(error)} /> : !rows && <Skeleton />}
      <FlashList
        data={rows}
        keyExtractor={(item) => String(item.index)}
        renderItem={({ item }) => <DropItem room={room} drop={drop} item={item} />}
        onEndReached={loadMore}
        contentContainerStyle={{ paddingBottom: 20 }}
      />
    </Screen>
  );
}

function DropItem({ room, drop, item }: DropProps & { item: RoomItem }) {
  const { name, folder } = splitPath(item.path);
  const { fileId, saveStatus, available, index } = item;
  const state = {
    unsaved: null,
    saving: t`Saving`,
    paused: t`Paused`,
    saved: t`Saved`,
    failed: t`Not saved`,
  }[saveStatus];
  const absence = drop.failed.includes(index) ? t`Never arrived` : t`No longer available`;
  const facts = [formatSize(item.size), folder, available ? !drop.mine && state : absence];
  const isWanting =
    available &&
    !drop.mine &&
    room.role === "member" &&
    (saveStatus === "unsaved" || saveStatus === "failed");
  return (
    <View className="mb-2 gap-1">
      <Row
        card
        leading={<RoomThumbnail room={room} drop={drop} item={item} size={56} />}
        title={name}
        subtitle={facts.filter(Boolean).join(" · ")}
        onPress={fileId ? () => router.push(`/file/${fileId}`) : undefined}
        actions={
          <>
            {isWanting && (
              <IconButton
                variant="ghost"
                icon={Download}
                label={t`Save ${name}`}
                onPress={() => api().rooms.save(room.id, drop.id, [index])}
              />
            )}
            {available && <Withdraw room={room} drop={drop} name={name} index={index} />}
          </>
        }
      />
      {item.type === "text" && available && drop.status === "ready" && (
        <DropMessage room={room} drop={drop} item={item} />
      )}
    </View>
  );
}
