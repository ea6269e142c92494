import type { Device, DevicePlatform } from "@dfs/core/api/devices";
import { safeText } from "@dfs/core/util/safe-text";
import { t } from "@lingui/core/macro";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PLATFORM_ICON } from "../icons";
import { Dot } from "../ui/badge";
import { Icon, IconTile } from "../ui/icon";
import { Row } from "../ui/row";
import { Text } from "../ui/text";

export function platformName(platform: DevicePlatform): string {
  return { phone: t`Phone`, computer: t`Computer`, browser: t`Browser` }[platform];
}

function trustOf({ paired, oneTap, trusted }: Device): string {
  if (paired) return oneTap ? t`Paired, one-tap` : t`Paired`;
  return trusted ? t`Verified` : t`New device`;
}

export function Presence({ online, words }: { online: boolean; words: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Dot tone={online ? "success" : "neutral"} />
      <Text variant="meta" className="shrink">
        {words}
      </Text>
    </View>
  );
}

interface Props {
  device: Device;
  onPress?: () => unknown;
  trailing?: ReactNode;
  actions?: ReactNode;
  card?: boolean;
  selected?: boolean;
}

export function DeviceRow({ device, card = true, ...row }: Props) {
  const { online, platform } = device;
  const words = [online ? t`Online` : t`Offline`, trustOf(device)].join(" · ");
  return (
    <Row
      {...row}
      card={card}
      title={safeText(device.name)}
      subtitle={<Presence online={online} words={words} />}
      leading={
        <View className="py-1">
          <IconTile
            icon={PLATFORM_ICON[platform]}
            tone={online ? "accent" : "neutral"}
            size={44}
            round
          />
        </View>
      }
    />
  );
}

/** Marks a row whose tap leads to sending. */
export function SendMark() {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-xl bg-accent">
      <Icon as={SendHorizontal} color="onAccent" />
    </View>
  );
}
