import { Pressable, ScrollView, View } from "react-native";
import { haptics } from "@/platform/haptics";
import { cn } from "@/theme/classes";
import { Icon, type LucideIcon } from "./icon";
import { Text } from "./text";

interface Props<Value> {
  options: { value: Value; label: string; icon?: LucideIcon; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

function tabProps<Value>(option: Value, { value, onChange }: Props<Value>) {
  const onPress = () => {
    haptics.select();
    onChange(option);
  };
  return { role: "tab", "aria-selected": option === value, onPress } as const;
}

/** A few equal segments that fill the width. */
export function Tabs<Value extends string>(props: Props<Value>) {
  return (
    <View role="tablist" className="flex-row gap-1 rounded-xl bg-quiet p-1">
      {props.options.map(({ value, label, icon, count }) => {
        const selected = value === props.value;
        return (
          <Pressable
            key={value}
            {...tabProps(value, props)}
            className={cn(
              "min-h-11 flex-1 items-center justify-center gap-1 rounded-md border py-2 active:opacity-70",
              selected ? "border-border bg-page" : "border-quiet",
            )}
          >
            {icon && <Icon as={icon} color={selected ? "accentText" : "secondary"} />}
            <Text
              variant="support"
              tone={selected ? "plain" : "neutral"}
              className="text-center font-semibold"
            >
              {count ? `${label} · ${count}` : label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

/** Filters in a line that scrolls sideways. */
export function Chips<Value extends string>(props: Props<Value>) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="shrink-0 grow-0">
      <View role="tablist" className="flex-row gap-2">
        {props.options.map(({ value, label, count }) => {
          const selected = value === props.value;
          const tone = selected ? "accent" : "neutral";
          return (
            <Pressable
              key={value}
              {...tabProps(value, props)}
              className="rounded-full py-1 active:opacity-70"
            >
              <View
                className={cn(
                  "min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5",
                  selected ? "border-accent bg-accent-tint" : "border-border bg-card",
                )}
              >
                <Text variant="support" tone={tone} className="font-semibold">
                  {label}
                </Text>
                {count ? (
                  <Text variant="meta" tone={tone}>
                    {count}
                  </Text>
                ) : null}
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
