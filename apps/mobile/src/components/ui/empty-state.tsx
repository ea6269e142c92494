import type { Tone } from "@dfs/view/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@/theme/classes";
import { IconTile, type LucideIcon } from "./icon";
import { Text } from "./text";

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  tone?: Tone;
  /** What to do next: a button or two. */
  children?: ReactNode;
  className?: string;
}

export function EmptyState({ icon, title, hint, tone, children, className }: Props) {
  return (
    <View
      className={cn(
        "items-center justify-center gap-3 rounded-lg border border-dashed border-border px-5 py-7",
        className,
      )}
    >
      <IconTile icon={icon} tone={tone} size={56} round />
      <View className="max-w-96 gap-1">
        <Text variant="section" className="text-center">
          {title}
        </Text>
        {hint ? (
          <Text variant="support" className="text-center">
            {hint}
          </Text>
        ) : null}
      </View>
      {children && <View className="flex-row flex-wrap justify-center gap-2">{children}</View>}
    </View>
  );
}
