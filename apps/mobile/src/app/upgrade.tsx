import { t } from "@lingui/core/macro";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import KeyRound from "lucide-react-native/icons/key-round";
import Layers from "lucide-react-native/icons/layers";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import { Plans } from "@/components/billing/plans";
import { Group, Section } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useBilling } from "@/stores/billing-store";

export default function UpgradeScreen() {
  const { isPro, source } = useBilling();
  const plan = source === "lifetime" ? t`Bought for life.` : t`By subscription.`;
  return (
    <Screen title={t`Upgrade`}>
      {isPro && <Notice tone="success" icon={BadgeCheck} title={t`You have Pro`} next={plan} />}
      <Section title={t`What Pro adds`}>
        <Group>
          <Row icon={MegaphoneOff} title={t`No ads`} />
          <Row
            icon={Layers}
            title={t`Batch tools`}
            subtitle={t`Run a tool on many files at once`}
          />
          <Row
            icon={KeyRound}
            title={t`ZIP passwords`}
            subtitle={t`Encrypt archives with AES-256, on a phone`}
          />
        </Group>
        <Text variant="support">{t`Sending is always free, at any size.`}</Text>
      </Section>
      <Plans />
    </Screen>
  );
}
