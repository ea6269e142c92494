import { TextInput, type TextInputProps, View } from "react-native";
import { cn } from "@/theme/classes";
import { useColors } from "@/theme/use-colors";
import { Icon, type LucideIcon } from "./icon";
import { Text } from "./text";

type Props = TextInputProps & {
  label: string;
  /** For a field that its icon and placeholder explain, such as a search box. */
  hideLabel?: boolean;
  icon?: LucideIcon;
  hint?: string;
  error?: string | null;
  className?: string;
};

export function Field({ label, hideLabel, icon, hint, error, className, ...input }: Props) {
  const colors = useColors();
  return (
    <View className={cn("gap-1.5", className)}>
      {!hideLabel && (
        <Text variant="support" tone="plain" className="font-semibold">
          {label}
        </Text>
      )}
      <View className="justify-center">
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          textAlignVertical={input.multiline ? "top" : "center"}
          className={cn(
            "rounded-xl border bg-page px-3.5 py-2.5 text-[15px] text-text",
            input.multiline ? "max-h-48 min-h-28" : "min-h-12",
            error ? "border-danger" : "border-outline",
            icon && "pl-10",
          )}
          {...input}
        />
        {icon && (
          <View className="pointer-events-none absolute left-3.5">
            <Icon as={icon} color="secondary" />
          </View>
        )}
      </View>
      {error ? (
        <Text role="alert" variant="support" tone="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="meta">{hint}</Text>
      ) : null}
    </View>
  );
}
