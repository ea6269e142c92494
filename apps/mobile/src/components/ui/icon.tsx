import type { ColorName, Tone } from "@dfs/view/tokens";
import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { cn, TINT } from "@/theme/classes";
import { inkOf, useColors } from "@/theme/use-colors";

export type { LucideIcon };

interface IconProps {
  as: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ as: Glyph, size = 18, color = "text" }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={useColors()[color]} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = "neutral", size = 40, round }: IconTileProps) {
  return (
    <View
      className={cn(
        "items-center justify-center",
        TINT[tone],
        round ? "rounded-full" : "rounded-lg",
      )}
      style={{ width: size, height: size }}
    >
      <Icon as={icon} size={Math.min(28, Math.round(size * 0.47))} color={inkOf(tone)} />
    </View>
  );
}
