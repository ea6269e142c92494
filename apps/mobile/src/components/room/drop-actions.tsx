import type { Room, RoomDrop } from "@dfs/core/hosting/api";
import { t } from "@lingui/core/macro";
import Download from "lucide-react-native/icons/download";
import Trash from "lucide-react-native/icons/trash";
import { api } from "@/stores/app-store";
import { Badge } from "../ui/badge";
import { Button, IconButton } from "../ui/button";
import { confirm } from "../ui/confirm";

export interface DropProps {
  room: Room;
  drop: RoomDrop;
}

/** Whether this device could fetch more of a drop. The host has everything already. */
export function canSave({ room, drop }: DropProps): boolean {
  const isWanting = !["saved", "incomplete", "saving"].includes(drop.saveStatus);
  const hasItems = drop.unavailable.length < drop.itemCount;
  return room.role === "member" && room.status !== "ended" && !drop.mine && isWanting && hasItems;
}

export function SaveDrop({ room, drop, docked }: DropProps & { docked?: boolean }) {
  if (canSave({ room, drop })) {
    const labels: Partial<Record<RoomDrop["saveStatus"], string>> = {
      failed: t`Retry`,
      paused: t`Resume`,
      partial: t`Save the rest`,
    };
    // Save would also bring back what was deleted during the pause.
    const pausedId = drop.saveStatus === "paused" && drop.transferId;
    return (
      <Button
        small={!docked}
        variant={docked ? "primary" : "quiet"}
        className={docked ? "flex-1" : undefined}
        icon={Download}
        label={labels[drop.saveStatus] ?? t`Save`}
        onPress={() =>
          pausedId ? api().transfers.resume(pausedId) : api().rooms.save(room.id, drop.id)
        }
      />
    );
  }
  const isOver = room.status === "ended";
  const isCutOff = isOver && drop.status === "arriving" && drop.saveStatus !== "saved";
  if (drop.status === "abandoned" || isCutOff)
    return <Badge tone="warning" label={t`Unfinished`} />;
  if (isOver && !drop.mine && !["saved", "incomplete"].includes(drop.saveStatus)) {
    return <Badge tone="warning" label={drop.savedCount > 0 ? t`Partly saved` : t`Not saved`} />;
  }
  if (drop.status === "ready" && drop.failed.length > 0 && drop.saveStatus !== "saving") {
    return <Badge tone="warning" label={t`Incomplete`} />;
  }
  if (drop.mine)
    return <Badge tone="accent" label={drop.status === "ready" ? t`Shared` : t`Sending`} />;
  return drop.saveStatus === "saved" ? (
    <Badge tone="success" label={t`Saved`} />
  ) : (
    drop.saveStatus === "saving" && <Badge tone="accent" label={t`Saving`} />
  );
}

/** For the one who dropped it and for the host. With `index`, only that item goes. */
export function Withdraw({
  room,
  drop,
  name,
  index,
}: DropProps & { name: string; index?: number }) {
  if (room.status === "ended" || !(drop.mine || room.role === "host")) return null;
  const action = drop.mine ? t`Withdraw` : t`Remove`;
  const withdraw = async () => {
    const isSure = await confirm({
      title: drop.mine ? t`Withdraw ${name}?` : t`Remove ${name}?`,
      message: t`Nobody can save it any more. Copies that are already saved stay where they are.`,
      action,
      danger: true,
    });
    if (isSure)
      await api().rooms.withdraw(room.id, drop.id, index === undefined ? undefined : [index]);
  };
  return <IconButton variant="muted" icon={Trash} label={`${action} ${name}`} onPress={withdraw} />;
}
