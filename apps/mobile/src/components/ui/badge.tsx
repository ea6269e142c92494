import type { Tone } from "@dfs/view/tokens";
import { View } from "react-native";
import { cn, FILL, TINT } from "@/theme/classes";
import { Text } from "./text";

export function Dot({ tone }: { tone: Tone }) {
  return <View className={cn("h-1.5 w-1.5 rounded-full", FILL[tone])} />;
}

export function Badge({
  label,
  tone = "neutral",
  dot,
}: {
  label: string;
  tone?: Tone;
  dot?: boolean;
}) {
  return (
    <View className={cn("flex-row items-center gap-1.5 rounded-full px-2.5 py-1", TINT[tone])}>
      {dot && <Dot tone={tone} />}
      <Text variant="meta" tone={tone} className="font-semibold">
        {label}
      </Text>
    </View>
  );
}
