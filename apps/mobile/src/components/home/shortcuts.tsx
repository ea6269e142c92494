import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import Users from "lucide-react-native/icons/users";
import Wrench from "lucide-react-native/icons/wrench";
import { Pressable, View } from "react-native";
import { hostRoom } from "@/stores/rooms-store";
import { usePress } from "../ui/button";
import { Icon, type LucideIcon } from "../ui/icon";
import { Text } from "../ui/text";

export async function receiveViaQr(): Promise<void> {
  const { id } = await hostRoom("qr");
  router.push(`/room/${id}`);
}

export function Shortcuts() {
  return (
    <View className="flex-row gap-2">
      <Shortcut icon={QrCode} label={t`Receive via QR`} onPress={receiveViaQr} />
      <Shortcut icon={Users} label={t`Group Room`} onPress={() => router.push("/room")} />
      <Shortcut icon={Wrench} label={t`Tools`} onPress={() => router.push("/tools")} />
    </View>
  );
}

function Shortcut(props: { icon: LucideIcon; label: string; onPress: () => unknown }) {
  const { press } = usePress(props.onPress);
  return (
    <Pressable
      role="button"
      onPress={press}
      className="min-h-19 flex-1 items-center gap-2 rounded-xl bg-quiet px-1 py-3.5 active:opacity-70"
    >
      <Icon as={props.icon} size={22} color="accentText" />
      <Text variant="support" tone="plain" className="text-center font-semibold">
        {props.label}
      </Text>
    </Pressable>
  );
}
