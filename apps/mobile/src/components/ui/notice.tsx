import type { Tone } from "@dfs/view/tokens";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { View } from "react-native";
import { cn, TINT } from "@/theme/classes";
import { inkOf } from "@/theme/use-colors";
import { Icon, type LucideIcon } from "./icon";
import { Text } from "./text";

interface Props {
  title: string;
  /** What to do about it. A failure's wording can be spread into a notice. */
  next?: string;
  tone?: Tone;
  icon?: LucideIcon;
  children?: ReactNode;
}

export function Notice({ title, next, tone = "neutral", icon, children }: Props) {
  const isTrouble = tone === "danger" || tone === "warning";
  return (
    <View className={cn("flex-row gap-2.5 rounded-lg p-3.5", TINT[tone])}>
      <View className="pt-px">
        <Icon as={icon ?? (isTrouble ? CircleAlert : Info)} color={inkOf(tone)} />
      </View>
      <View className="flex-1 gap-1">
        <Text
          role={isTrouble ? "alert" : undefined}
          variant="label"
          tone={tone === "neutral" ? "plain" : tone}
        >
          {title}
        </Text>
        {next ? (
          <Text variant="support" tone="plain">
            {next}
          </Text>
        ) : null}
        {children && <View className="flex-row flex-wrap gap-2 pt-1.5">{children}</View>}
      </View>
    </View>
  );
}
