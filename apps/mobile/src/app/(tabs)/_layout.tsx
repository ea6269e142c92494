import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "@/components/tab-bar";
import { useWide } from "@/hooks/use-wide";

export default function TabsLayout() {
  const tabBarPosition = useWide() ? "left" : "bottom";
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="files" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
