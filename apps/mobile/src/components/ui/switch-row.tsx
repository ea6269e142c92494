import { Pressable, View } from "react-native";
import { haptics } from "@/platform/haptics";
import { cn } from "@/theme/classes";
import { usePress } from "./button";
import { IconTile, type LucideIcon } from "./icon";
import { Text } from "./text";

interface Props {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ title, subtitle, icon, value, onChange, disabled }: Props) {
  const { press } = usePress(() => {
    haptics.select();
    return onChange(!value);
  });
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={press}
      className={cn(
        "min-h-13 flex-row items-center gap-3 rounded-lg px-3.5 py-2.5 active:opacity-70",
        disabled && "opacity-50",
      )}
    >
      {icon && <IconTile icon={icon} size={32} tone="accent" />}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
      </View>
      <View
        className={cn(
          "h-6.5 w-11 justify-center rounded-full border-2",
          value ? "items-end border-accent bg-accent px-0.5" : "border-outline bg-quiet px-1",
        )}
      >
        <View
          className={cn("rounded-full", value ? "h-4.5 w-4.5 bg-white" : "h-3.5 w-3.5 bg-outline")}
        />
      </View>
    </Pressable>
  );
}
