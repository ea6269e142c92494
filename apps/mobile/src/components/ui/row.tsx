import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { cn } from "@/theme/classes";
import { Spinner, usePress } from "./button";
import { Icon, IconTile, type LucideIcon } from "./icon";
import { Text } from "./text";

interface Props {
  title: string;
  /** Shows a long title whole. */
  wraps?: boolean;
  subtitle?: ReactNode;
  /** A small tile. `leading` takes anything else. */
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Part of the row. A pressable row has a chevron unless this or `actions` is given. */
  trailing?: ReactNode;
  /** Buttons beside the row. */
  actions?: ReactNode;
  onPress?: () => unknown;
  /** Read out in place of the row's words. */
  label?: string;
  /** A card of its own, for a row that is not in a `Group`. */
  card?: boolean;
  /** Makes the row one of a set of choices. */
  selected?: boolean;
  danger?: boolean;
  className?: string;
}

const LINE = "min-h-13 flex-1 flex-row items-center gap-3 px-3.5 py-2.5";

export function Row(props: Props) {
  const { title, subtitle, icon, leading, trailing, actions, onPress, danger } = props;
  const { press, busy } = usePress(() => onPress?.());
  const hasChevron = onPress && trailing === undefined && !actions;
  const content = (
    <>
      {icon ? <IconTile icon={icon} size={32} tone={danger ? "danger" : "accent"} /> : leading}
      <View className="flex-1 gap-0.5">
        <Text
          variant="label"
          tone={danger ? "danger" : "plain"}
          numberOfLines={props.wraps ? undefined : 1}
          ellipsizeMode="middle"
        >
          {title}
        </Text>
        {typeof subtitle === "string" ? <Text variant="meta">{subtitle}</Text> : subtitle}
      </View>
      {busy ? <Spinner /> : hasChevron ? <Icon as={ChevronRight} color="secondary" /> : trailing}
    </>
  );
  return (
    <View
      className={cn(
        "flex-row items-center",
        props.card && "rounded-lg border border-border bg-card",
        props.selected && "border-accent bg-accent-tint",
        props.className,
      )}
    >
      {onPress ? (
        <Pressable
          role={props.selected === undefined ? "button" : "radio"}
          aria-checked={props.selected}
          aria-label={props.label}
          onPress={press}
          className={cn(LINE, "rounded-lg active:opacity-70")}
        >
          {content}
        </Pressable>
      ) : (
        <View className={LINE}>{content}</View>
      )}
      {actions && <View className="-ml-2 flex-row items-center pr-1.5">{actions}</View>}
    </View>
  );
}
