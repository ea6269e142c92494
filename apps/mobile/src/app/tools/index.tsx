import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import ScanLine from "lucide-react-native/icons/scan-line";
import { TOOLS } from "@/components/tools/tool-list";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { windowClient } from "@/platform/window";
import { useAvailableTools } from "@/stores/tools-store";

export default function ToolsScreen() {
  const tools = useAvailableTools((state) => state.tools);
  return (
    <Screen title={t`Tools`}>
      <Group>
        {tools.map((tool) => (
          <Row
            key={tool}
            icon={TOOLS[tool].icon}
            title={i18n._(TOOLS[tool].title)}
            subtitle={i18n._(TOOLS[tool].hint)}
            onPress={() => router.push({ pathname: "/tools/[tool]", params: { tool } })}
          />
        ))}
        {!windowClient && (
          <Row
            icon={ScanLine}
            title={t`Scan to PDF`}
            subtitle={t`Photograph pages into one document`}
            onPress={() => router.push("/tools/scan")}
          />
        )}
      </Group>
      <Text variant="support">{t`Each tool saves new files to Files. Your originals stay as they are.`}</Text>
    </Screen>
  );
}
