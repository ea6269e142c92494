import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { CodeEntry } from "@/components/devices/code-entry";
import { Invitation } from "@/components/devices/invitation";
import { Card, Section } from "@/components/ui/card";
import { Columns, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useNearby } from "@/stores/nearby-store";

export default function Connect() {
  const { link } = useLocalSearchParams<{ link?: string }>();
  const { connectLink, hosts, port } = useNearby((nearby) => nearby.self);
  return (
    <Screen wide title={t`Connect to a device`}>
      <Columns
        left={
          <Section title={t`The other device`}>
            <Card>
              <Text variant="support">{t`If it does not appear by itself, open Connect on it too, and use the code or address that it shows.`}</Text>
              <CodeEntry
                key={link}
                expects="device"
                label={t`Address`}
                placeholder="192.168.1.20:47800"
                action={t`Connect`}
                initial={link}
              />
            </Card>
          </Section>
        }
        right={
          <Section title={t`This device`}>
            <Invitation
              invite={connectLink ? { link: connectLink, address: `${hosts[0]}:${port}` } : null}
              hint={t`Scan it with this app, or type the address there`}
            />
          </Section>
        }
      />
    </Screen>
  );
}
