import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { Children, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWide } from "@/hooks/use-wide";
import { cn } from "@/theme/classes";
import { IconButton } from "./button";
import { Text } from "./text";

interface Props {
  title: string;
  subtitle?: string;
  /** One of the three tabs: a larger title and no back button. */
  tab?: boolean;
  /** Beside the title. */
  right?: ReactNode;
  /** Docked at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content brings its own list. */
  scroll?: boolean;
  /** Room for two columns. */
  wide?: boolean;
  onBack?: () => unknown;
  children: ReactNode;
}

/** A screen that was opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function Screen(props: Props) {
  const { title, subtitle, tab, right, footer, scroll = true, children } = props;
  const insets = useSafeAreaInsets();
  const isWide = useWide();
  const column = cn("w-full self-center px-5", props.wide ? "max-w-270" : "max-w-170");
  const hasTabBar = tab && !isWide;
  const frame = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: tab && isWide ? 0 : insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-frame.paddingBottom}
      style={{ flex: 1 }}
    >
      <View role="main" className="flex-1 bg-page" style={frame}>
        <View
          className={cn(
            column,
            "flex-row items-center gap-3 py-2",
            tab || isWide ? "min-h-18" : "min-h-14",
          )}
        >
          {!tab && (
            <IconButton icon={ChevronLeft} label={t`Back`} onPress={props.onBack ?? goBack} />
          )}
          <View className="flex-1">
            <Text
              role="heading"
              aria-level={1}
              variant={tab ? "title" : "heading"}
              numberOfLines={1}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="support" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {right && <View className="flex-row items-center gap-2">{right}</View>}
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className={cn(column, "gap-5 pt-2 pb-5")}>{children}</View>
          </ScrollView>
        ) : (
          <View className={cn(column, "flex-1 gap-3 pt-2")}>{children}</View>
        )}
        {footer && (
          <View className="border-t border-border">
            <View className={cn(column, "gap-3 py-3")}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
  className?: string;
}

/** Side by side on wide screens, and one under the other on phones. */
export function Columns({ left, right, className }: ColumnsProps) {
  const isWide = useWide();
  const column = cn("gap-5", isWide && "flex-1");
  return (
    <View className={cn(isWide ? "flex-row gap-6" : "gap-5", className)}>
      <View className={column}>{left}</View>
      <View className={column}>{right}</View>
    </View>
  );
}

/** The buttons of a footer: equal parts on phones, at the end on wide screens. */
export function Actions({ children }: { children: ReactNode }) {
  const width = 200 * Children.toArray(children).length;
  return (
    <View
      className="flex-row gap-2.5"
      style={useWide() ? { width, alignSelf: "flex-end" } : undefined}
    >
      {children}
    </View>
  );
}
