import type { FilePick } from "@dfs/core/api/drafts";
import { t } from "@lingui/core/macro";
import { FlashList } from "@shopify/flash-list";
import { Image } from "expo-image";
import Check from "lucide-react-native/icons/check";
import Images from "lucide-react-native/icons/images";
import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { usePages } from "@/hooks/use-pages";
import { countItems, describeError } from "@/i18n/wording";
import { haptics } from "@/platform/haptics";
import {
  type LibraryPhoto,
  listPhotos,
  originalOf,
  type PhotoAccess,
  widenPhotoAccess,
} from "@/platform/photo-library";
import { cn } from "@/theme/classes";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { Icon } from "../ui/icon";
import { Notice } from "../ui/notice";
import { useOverlay } from "../ui/overlay";
import { Screen } from "../ui/screen";
import { Skeleton } from "../ui/skeleton";

interface Props {
  access: PhotoAccess;
  onDone: (picks: FilePick[]) => void;
}

export function PhotoGrid({ access, onDone }: Props) {
  const [grants, setGrants] = useState(0);
  const [chosen, setChosen] = useState<ReadonlyMap<string, LibraryPhoto>>(new Map());
  const { rows, error, loadMore } = usePages(listPhotos, grants);
  const columns = Math.max(3, Math.floor(Math.min(useWindowDimensions().width, 1080) / 120));

  // Not a native modal, which would hide an offer that comes in meanwhile.
  useOverlay(() => onDone([]));

  const toggle = (photo: LibraryPhoto) => {
    haptics.select();
    setChosen((before) => {
      const after = new Map(before);
      if (!after.delete(photo.id)) after.set(photo.id, photo);
      return after;
    });
  };
  const add = async () => onDone(await Promise.all([...chosen.values()].map(originalOf)));
  const widen = async () => {
    await widenPhotoAccess();
    setGrants(grants + 1);
  };
  const count = countItems(chosen.size);

  return (
    <View aria-modal className="absolute inset-0">
      <Screen
        wide
        scroll={false}
        title={t`Photos and videos`}
        onBack={() => onDone([])}
        right={
          access === "limited" && (
            <Button small variant="ghost" label={t`Allow more`} onPress={widen} />
          )
        }
        footer={
          <Button
            label={chosen.size ? t`Add ${count}` : t`Add`}
            disabled={!chosen.size}
            onPress={add}
          />
        }
      >
        {error ? <Notice tone="danger" {...describeError(error)} /> : !rows && <Skeleton />}
        {rows && (
          <FlashList
            data={rows}
            numColumns={columns}
            extraData={chosen}
            keyExtractor={(photo) => photo.id}
            onEndReached={loadMore}
            renderItem={({ item }) => (
              <Tile photo={item} checked={chosen.has(item.id)} onToggle={toggle} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={Images}
                title={t`No photos here`}
                hint={t`Photos that are only in the cloud can be picked under Files.`}
              />
            }
          />
        )}
      </Screen>
    </View>
  );
}

interface TileProps {
  photo: LibraryPhoto;
  checked: boolean;
  onToggle: (photo: LibraryPhoto) => void;
}

function Tile({ photo, checked, onToggle }: TileProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      aria-label={photo.name}
      onPress={() => onToggle(photo)}
      className="aspect-square p-0.5 active:opacity-70"
    >
      <View className="flex-1 overflow-hidden rounded-md bg-quiet">
        <Image
          source={photo.id}
          recyclingKey={photo.id}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
        <View
          className={cn(
            "absolute top-1.5 right-1.5 h-6 w-6 items-center justify-center rounded-full border-2 border-white",
            checked ? "bg-accent" : "bg-scrim",
          )}
        >
          {checked && <Icon as={Check} size={14} color="onAccent" />}
        </View>
        {photo.isVideo && (
          <View className="absolute bottom-1.5 left-1.5 rounded-full bg-page p-1">
            <Icon as={Play} size={12} />
          </View>
        )}
      </View>
    </Pressable>
  );
}
