import { t } from "@lingui/core/macro";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Radar from "lucide-react-native/icons/radar";
import Settings from "lucide-react-native/icons/settings";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useWide } from "@/hooks/use-wide";
import { cn } from "@/theme/classes";
import { Logo } from "./logo";
import { Icon } from "./ui/icon";
import { Text } from "./ui/text";

/** At the bottom on phones, a rail on tablets, and a sidebar where there is room for its words. */
export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const isWide = useWide();
  const isSidebar = useWindowDimensions().width >= 1024;
  const tabs = [
    { name: "index", label: t`Home`, icon: Radar },
    { name: "files", label: t`Files`, icon: FolderOpen },
    { name: "settings", label: t`Settings`, icon: Settings },
  ];
  const padding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingTop: isWide ? insets.top : 0,
  };
  return (
    <View
      role="navigation"
      className={cn("border-border bg-card", isWide ? "border-r" : "border-t")}
      style={padding}
    >
      {isWide && (
        <View
          className={cn(
            "h-18 flex-row items-center gap-2.5",
            isSidebar ? "px-5" : "justify-center",
          )}
        >
          <Logo size={32} />
          {isSidebar && <Text variant="label">{t`Device File Sharing`}</Text>}
        </View>
      )}
      <View
        role="tablist"
        className={isSidebar ? "w-56 gap-1 px-3" : isWide ? "w-20 gap-1 px-2" : "flex-row"}
      >
        {tabs.map(({ name, label, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const selected = route === state.routes[state.index];
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => route && navigateToTab(route.key)}
              className={cn(
                "items-center rounded-xl active:opacity-70",
                isSidebar ? "min-h-11 flex-row gap-3 px-3" : "min-h-14 justify-center gap-1",
                isWide ? selected && "bg-accent-tint" : "flex-1",
              )}
            >
              <Icon as={icon} size={20} color={selected ? "accentText" : "secondary"} />
              <Text
                variant={isSidebar ? "label" : "meta"}
                tone={selected ? "accent" : "neutral"}
                maxFontSizeMultiplier={1.4}
                className="font-semibold"
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
