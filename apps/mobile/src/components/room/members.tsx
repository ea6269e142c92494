import type { Room } from "@dfs/core/hosting/api";
import type { Member } from "@dfs/core/hosting/feed";
import { safeText } from "@dfs/core/util/safe-text";
import { t } from "@lingui/core/macro";
import Pencil from "lucide-react-native/icons/pencil";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";
import { useWide } from "@/hooks/use-wide";
import { api } from "@/stores/app-store";
import { Presence, platformName } from "../devices/device-row";
import { PLATFORM_ICON } from "../icons";
import { Button, IconButton } from "../ui/button";
import { Group, Section } from "../ui/card";
import { confirm } from "../ui/confirm";
import { IconTile } from "../ui/icon";
import { NameDialog } from "../ui/name-dialog";
import { Row } from "../ui/row";
import { Text } from "../ui/text";

export function Members({ room }: { room: Room }) {
  const few = useWide() ? 6 : 3;
  const [showsAll, setShowsAll] = useState(false);
  const isQr = room.mode === "qr";
  const self = room.members.filter(({ id }) => id === room.selfId && !isQr);
  const members = [...self, ...room.members.filter(({ id }) => id !== room.selfId)];
  const toggle = (
    <Button
      small
      variant="link"
      label={showsAll ? t`Show fewer` : t`Show all`}
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  return (
    <Section
      title={isQr ? t`Connected` : t`Members`}
      count={members.length}
      action={members.length > few && toggle}
    >
      {members.length === 0 ? (
        <Text variant="support">{t`Nobody has opened the page yet.`}</Text>
      ) : (
        <Group>
          {(showsAll ? members : members.slice(0, few)).map((member) => (
            <MemberRow key={member.id} room={room} member={member} />
          ))}
        </Group>
      )}
    </Section>
  );
}

function MemberRow({ room, member }: { room: Room; member: Member }) {
  const [isRenaming, setRenaming] = useState(false);
  const { busy, isHost, platform } = member;
  // Only the host knows who is there.
  const isKnown = room.status === "open";
  const online = isKnown && member.online;
  const name = safeText(member.name);
  const isSelf = member.id === room.selfId;
  const presence = online ? (busy ? t`Transferring` : t`Online`) : t`Offline`;
  const words = [isSelf ? t`You` : isKnown && presence, isHost ? t`Host` : platformName(platform)]
    .filter(Boolean)
    .join(" · ");

  const remove = async () => {
    const isSure = await confirm({
      title: t`Remove ${name}?`,
      message: t`The code changes, so they cannot come back with the old one. Everyone else stays.`,
      action: t`Remove`,
      danger: true,
    });
    if (isSure) await api().rooms.removeMember(room.id, member.id);
  };

  return (
    <>
      <Row
        wraps
        leading={
          <IconTile
            icon={PLATFORM_ICON[platform]}
            tone={online ? "accent" : "neutral"}
            size={36}
            round
          />
        }
        title={name}
        subtitle={<Presence online={online} words={words} />}
        actions={
          isSelf ? (
            <IconButton
              variant="muted"
              icon={Pencil}
              label={t`Change your name`}
              onPress={() => setRenaming(true)}
            />
          ) : (
            room.role === "host" && (
              <IconButton
                variant="muted"
                icon={UserMinus}
                label={t`Remove ${name}`}
                onPress={remove}
              />
            )
          )
        }
      />
      {isRenaming && (
        <NameDialog
          title={t`Your name in this room`}
          name={member.name}
          onSave={(typed) => api().rooms.rename(room.id, typed)}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
