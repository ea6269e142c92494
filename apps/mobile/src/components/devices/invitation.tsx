import { t } from "@lingui/core/macro";
import Copy from "lucide-react-native/icons/copy";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { View } from "react-native";
import { describeFailure } from "@/i18n/wording";
import { copyText } from "../message-text";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { EmptyState } from "../ui/empty-state";
import { QrCode } from "../ui/qr-code";
import { Text } from "../ui/text";

interface Props {
  /** Null while there is no network. */
  invite: { link: string; address: string } | null;
  hint: string;
  children?: ReactNode;
}

/** A code for others to scan, and the address for those who cannot. */
export function Invitation({ invite, hint, children }: Props) {
  if (!invite) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t`Connect to Wi-Fi to get a code`}
        hint={describeFailure("no-network").next}
      />
    );
  }
  return (
    <Card className="pt-5">
      <QrCode value={invite.link} label={t`QR code`} />
      <Text variant="support" className="text-center">
        {hint}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between rounded-xl border border-border bg-page pl-3.5">
        <Text selectable variant="code" className="py-3">
          {invite.address}
        </Text>
        <Button
          small
          variant="ghost"
          icon={Copy}
          label={t`Copy link`}
          onPress={() => copyText(invite.link)}
        />
      </View>
      {children}
    </Card>
  );
}
