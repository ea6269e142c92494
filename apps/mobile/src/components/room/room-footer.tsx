import type { Room } from "@dfs/core/hosting/api";
import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { api } from "@/stores/app-store";
import { useRooms } from "@/stores/rooms-store";
import { Button } from "../ui/button";
import { confirm } from "../ui/confirm";
import { Actions, goBack } from "../ui/screen";

/** What to ask before going, or null when nobody would miss anything. */
function warningFor({ id, mode, role, members, selfId }: Room) {
  if (role === "member") {
    const drops = useRooms.getState().feeds[id] ?? [];
    const isBusy = drops.some(
      (drop) =>
        ["saving", "paused"].includes(drop.saveStatus) || (drop.mine && drop.status === "arriving"),
    );
    return {
      title: t`Leave this room?`,
      message: isBusy
        ? t`Some items are still on their way, and will stop. What you saved stays in Files.`
        : t`What you saved stays in Files. You need the code to come back.`,
    };
  }
  const title = mode === "qr" ? t`Stop sharing?` : t`Close the room?`;
  const busy = members.filter((member) => member.busy && member.id !== selfId).length;
  if (busy > 0) {
    const message = plural(busy, {
      one: "# member is still saving or sending, and would be cut off.",
      other: "# members are still saving or sending, and would be cut off.",
    });
    return { title, message };
  }
  return mode === "qr"
    ? null
    : {
        title,
        message: t`The code stops working, and nobody can save any more. What was shared stays in your Files.`,
      };
}

export function RoomFooter({ room }: { room: Room }) {
  if (room.status === "ended") {
    return (
      <Actions>
        <Button className="flex-1" label={t`Done`} onPress={goBack} />
      </Actions>
    );
  }
  const action = room.role === "member" ? t`Leave` : room.mode === "qr" ? t`Stop` : t`Close room`;
  const close = async () => {
    const warning = warningFor(room);
    if (warning && !(await confirm({ ...warning, action, danger: true }))) return;
    await api().rooms.close(room.id);
    goBack();
  };
  return (
    <Actions>
      <Button variant="outline" className="flex-1" label={action} onPress={close} />
      <Button
        className="flex-1"
        icon={Plus}
        label={t`Add items`}
        disabled={room.status !== "open"}
        onPress={() => router.push({ pathname: "/send", params: { room: room.id } })}
      />
    </Actions>
  );
}
