import { safeText } from "@dfs/core/util/safe-text";
import { t } from "@lingui/core/macro";
import { router, useLocalSearchParams } from "expo-router";
import Inbox from "lucide-react-native/icons/inbox";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { roomTitle } from "@/components/room/room-words";
import { SelectedRow } from "@/components/send/selected-row";
import { SendBar } from "@/components/send/send-bar";
import { SendOptions } from "@/components/send/send-options";
import { Sources } from "@/components/send/sources";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListColumns } from "@/components/ui/list-columns";
import { Screen } from "@/components/ui/screen";
import { useSend } from "@/hooks/use-send";
import { useWide } from "@/hooks/use-wide";
import { useNearby } from "@/stores/nearby-store";
import { useRooms } from "@/stores/rooms-store";
import { clearSelection, useSelection, useSelectionTotal } from "@/stores/selection-store";

/** The device or room that this screen was opened for, if it is still there. */
function useTarget() {
  const params = useLocalSearchParams<{ device?: string; room?: string }>();
  const device = useNearby(({ devices }) => devices.find(({ id }) => id === params.device));
  const room = useRooms(({ rooms }) => rooms[params.room ?? ""]);
  if (device) return { name: safeText(device.name), to: { deviceId: device.id } };
  if (room && room.status !== "ended") return { name: roomTitle(room), to: { roomId: room.id } };
  return null;
}

export default function Send() {
  const isWide = useWide();
  const target = useTarget();
  const entries = useSelection((state) => state.entries);
  const { canSend } = useSelectionTotal();
  const send = useSend();
  const name = target?.name;
  const clear = <Button small variant="link" label={t`Clear`} onPress={clearSelection} />;
  return (
    <Screen
      wide
      scroll={false}
      title={t`Send`}
      subtitle={name && t`To ${name}`}
      footer={
        <SendBar>
          <Button
            className="min-w-40"
            icon={target ? SendHorizontal : undefined}
            label={target ? t`Send` : t`Next`}
            disabled={!canSend}
            onPress={() => (target ? send(target.to) : router.push("/send/to"))}
          />
        </SendBar>
      }
    >
      <ListColumns
        aside={
          <>
            <Sources />
            <SendOptions />
          </>
        }
        heading={
          (isWide || entries.length > 0) && (
            <Section
              title={t`Selected`}
              count={entries.length}
              action={entries.length > 0 && clear}
            />
          )
        }
        data={entries}
        keyExtractor={(entry) => entry.key}
        renderItem={({ item }) => <SelectedRow entry={item} />}
        empty={
          isWide ? (
            <EmptyState
              icon={Inbox}
              title={t`No files yet`}
              hint={t`Photos, files, folders and text can go in one send.`}
            />
          ) : null
        }
      />
    </Screen>
  );
}
