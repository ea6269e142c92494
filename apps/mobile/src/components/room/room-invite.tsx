import type { Room } from "@dfs/core/hosting/api";
import { t } from "@lingui/core/macro";
import { Platform } from "react-native";
import { create } from "zustand";
import { useNow } from "@/hooks/use-now";
import { useWide } from "@/hooks/use-wide";
import { Invitation } from "../devices/invitation";
import { Button } from "../ui/button";
import { Section } from "../ui/card";
import { Text } from "../ui/text";

/** By room. It outlives the screen, which opens anew after every send. */
const useCodeShown = create<Record<string, boolean | undefined>>(() => ({}));

export function RoomInvite({ room }: { room: Room }) {
  const isWide = useWide();
  const choice = useCodeShown((shown) => shown[room.id]);
  // In one column the code fills the screen, and would hide the uploads of whoever scanned it.
  const hasServed =
    room.mode === "qr" && room.members.some(({ id, online }) => online && id !== room.selfId);
  const isShown = choice ?? (isWide || !hasServed);
  return (
    <Section
      title={room.locked ? t`Closed to new members` : t`Scan to join`}
      action={
        !room.locked && (
          <Button
            small
            variant="link"
            label={isShown ? t`Hide code` : t`Show code`}
            onPress={() => useCodeShown.setState({ [room.id]: !isShown })}
          />
        )
      }
    >
      {isShown && !room.locked && (
        <Invitation
          invite={room.invite}
          hint={t`Join the same Wi-Fi, then scan or type this in a browser`}
        >
          {room.expiresAt !== null && <Expiry at={room.expiresAt} />}
        </Invitation>
      )}
      {Platform.OS === "ios" && (
        <Text variant="meta">{t`Keep this app open: an iPhone cannot host in the background.`}</Text>
      )}
    </Section>
  );
}

function Expiry({ at }: { at: number }) {
  const minutes = Math.max(1, Math.round((at - useNow(5000)) / 60_000));
  return (
    <Text
      variant="meta"
      className="text-center"
    >{t`Stops by itself in ${minutes} min if nothing is shared`}</Text>
  );
}
