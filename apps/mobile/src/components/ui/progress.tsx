import type { Tone } from "@dfs/view/tokens";
import * as Primitive from "@rn-primitives/progress";
import { View } from "react-native";
import { cn, FILL } from "@/theme/classes";

interface Props {
  percent: number;
  /** What is progressing, for screen readers. */
  label: string;
  tone?: Tone;
  height?: 4 | 6 | 8;
}

export function Progress({ percent, label, tone = "accent", height = 6 }: Props) {
  return (
    <Primitive.Root value={percent} aria-label={label}>
      <View className="overflow-hidden rounded-full bg-border" style={{ height }}>
        <View
          className={cn(
            "h-full rounded-full web:transition-[width] web:duration-200 web:ease-linear",
            FILL[tone],
          )}
          style={{ width: `${percent}%` }}
        />
      </View>
    </Primitive.Root>
  );
}
