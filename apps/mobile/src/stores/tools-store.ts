import type { ToolName } from "@dfs/core/library/api";
import { create } from "zustand";
import { api, onAppConnected } from "./app-store";

/** The tools that this device has the codecs for. */
export const useAvailableTools = create<{ tools: ToolName[] }>(() => ({ tools: [] }));

onAppConnected(async () => useAvailableTools.setState({ tools: await api().tools.available() }));
