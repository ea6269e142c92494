import type { Room } from "@dfs/core/hosting/api";
import { t } from "@lingui/core/macro";
import { describeFailure } from "@/i18n/wording";
import { api } from "@/stores/app-store";
import { Button } from "../ui/button";
import { Group } from "../ui/card";
import { Notice } from "../ui/notice";
import { SwitchRow } from "../ui/switch-row";
import { GuestDownloads } from "./guest-downloads";
import { Members } from "./members";
import { RoomInvite } from "./room-invite";
import { describeEnding } from "./room-words";

/** Everything about a room but its feed. */
export function RoomPanel({ room }: { room: Room }) {
  const { id, status, role, mode, errorCode } = room;
  const { rooms } = api();
  if (status === "ended") return <Notice {...describeEnding(room)} />;
  const retry = (
    <Button small variant="outline" label={t`Try now`} onPress={() => rooms.reconnect(id)} />
  );
  return (
    <>
      {status === "lost" && (
        <Notice tone="danger" {...describeFailure(errorCode ?? "connection-lost")}>
          {retry}
        </Notice>
      )}
      {status === "reconnecting" && (
        <Notice
          tone="warning"
          title={t`The host is out of reach`}
          next={t`Everything goes on by itself once it is back.`}
        >
          {retry}
        </Notice>
      )}
      {role === "host" && <RoomInvite room={room} />}
      <Members room={room} />
      {role === "host" && mode === "qr" && <GuestDownloads room={room} />}
      {role === "member" ? (
        <Group>
          <SwitchRow
            title={t`Save automatically`}
            subtitle={t`Everything shared here goes to your Files`}
            value={room.autoSave}
            onChange={(on) => rooms.setAutoSave(id, on)}
          />
        </Group>
      ) : (
        mode === "room" && (
          <Group>
            <SwitchRow
              title={t`Let new members join`}
              value={!room.locked}
              onChange={(on) => rooms.setLocked(id, !on)}
            />
          </Group>
        )
      )}
    </>
  );
}
