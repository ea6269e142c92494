import { Redirect, useLocalSearchParams } from "expo-router";
import { ToolForm } from "@/components/tools/tool-form";
import { useAvailableTools } from "@/stores/tools-store";

export default function ToolScreen() {
  const params = useLocalSearchParams<{ tool: string; fileId?: string }>();
  const tool = useAvailableTools((state) => state.tools.find((name) => name === params.tool));
  return tool ? (
    <ToolForm key={tool} tool={tool} fileId={params.fileId} />
  ) : (
    <Redirect href="/tools" />
  );
}
