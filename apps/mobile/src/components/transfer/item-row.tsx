import type { Transfer, TransferItem } from "@dfs/core/api/transfers";
import { safeText } from "@dfs/core/util/safe-text";
import { formatSize, percentOf } from "@dfs/view/format";
import { hasEnded, ITEM_STATUS, TRANSFER_STATUS } from "@dfs/view/status";
import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import type { ItemTicks } from "@/hooks/use-transfer-items";
import { describeFailure, translate } from "@/i18n/wording";
import { itemIcon } from "../icons";
import { IconTile } from "../ui/icon";
import { Progress } from "../ui/progress";
import { Row } from "../ui/row";
import { Text } from "../ui/text";

export const ITEM_HEIGHT = 58;

/** A path's last name, and the folder that it is in. */
export function splitPath(path: string): { name: string; folder: string } {
  const cut = path.lastIndexOf("/");
  return { name: safeText(path.slice(cut + 1)), folder: safeText(path.slice(0, Math.max(cut, 0))) };
}

interface LineProps {
  item: TransferItem;
  below?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  className?: string;
}

export function ItemLine({ item, below, ...row }: LineProps) {
  const { name, folder } = splitPath(item.savedAs ?? item.relativePath);
  const size = item.type === "folder" ? t`Empty folder` : formatSize(item.sizeBytes);
  return (
    <Row
      {...row}
      leading={<IconTile icon={itemIcon(item)} size={36} />}
      title={name}
      subtitle={
        <>
          <Text variant="meta" numberOfLines={1} ellipsizeMode="middle">
            {folder ? `${size} · ${folder}` : size}
          </Text>
          {below}
        </>
      }
    />
  );
}

interface Props {
  item: TransferItem;
  transfer: Transfer;
  ticks: ItemTicks;
}

/** Redraws only when a tick names its own item. */
export function ItemRow({ item, transfer, ticks }: Props) {
  const { status, bytesDone } = useStore(ticks, ({ byIndex }) => byIndex.get(item.index)) ?? item;
  const { word, tone } = ITEM_STATUS[status];
  const percent = percentOf(bytesDone, item.sizeBytes);
  const wasLeft = hasEnded(transfer.status) && (status === "queued" || status === "active");
  const isMoving = status === "active" && !wasLeft;
  const canOpen = transfer.direction === "in" && status === "done" && item.type !== "folder";
  const sentAs = splitPath(item.relativePath).name;
  const wasRenamed = item.savedAs !== null && splitPath(item.savedAs).name !== sentAs;
  return (
    <ItemLine
      item={item}
      className="border-border border-b"
      onPress={canOpen ? () => router.push(`/file/${item.id}`) : undefined}
      trailing={
        <Text
          variant="meta"
          tone={wasLeft || isMoving ? "neutral" : tone}
          className="font-semibold"
        >
          {wasLeft ? t`Not sent` : isMoving ? `${percent}%` : translate(word)}
        </Text>
      }
      below={
        <>
          {wasRenamed && <Text variant="meta">{t`Sent as ${sentAs}`}</Text>}
          {status === "failed" && item.errorCode && (
            <Text variant="meta" tone="danger">
              {describeFailure(item.errorCode).title}
            </Text>
          )}
          {isMoving && (
            <View className="pt-1">
              <Progress
                percent={percent}
                label={sentAs}
                height={4}
                tone={TRANSFER_STATUS[transfer.status].tone}
              />
            </View>
          )}
        </>
      }
    />
  );
}
