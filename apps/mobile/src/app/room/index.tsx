import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { CodeEntry } from "@/components/devices/code-entry";
import { OpenRooms } from "@/components/room/open-rooms";
import { Button } from "@/components/ui/button";
import { Card, Section } from "@/components/ui/card";
import { Columns, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { hostRoom, useOpenRooms } from "@/stores/rooms-store";

async function start(): Promise<void> {
  const { id } = await hostRoom("room");
  router.replace(`/room/${id}`);
}

export default function GroupRoom() {
  const isHosting = useOpenRooms().some(({ role, mode }) => role === "host" && mode === "room");
  return (
    <Screen wide title={t`Group Room`}>
      <OpenRooms />
      <Columns
        left={
          <Section title={t`Host`}>
            <Card>
              <Text variant="support">{t`One code lets everyone on this Wi-Fi send and receive. They need only a browser, and no internet. Everything that they share is also saved on this device.`}</Text>
              <Button
                icon={Users}
                label={isHosting ? t`Go to your room` : t`Start a room`}
                onPress={start}
              />
            </Card>
          </Section>
        }
        right={
          <Section title={t`Join`}>
            <Card>
              <CodeEntry
                expects="room"
                label={t`Room link or address`}
                placeholder={t`Paste the link from the host`}
                action={t`Join`}
              />
            </Card>
          </Section>
        }
      />
    </Screen>
  );
}
