import type { ToolName } from "@dfs/core/library/api";

/** Batches and setting a ZIP password are paid. Opening a protected archive that one was sent is not. */
export function needsPro(tool: ToolName, inputCount: number, password: string): boolean {
  return inputCount > 1 || (tool === "zip" && password !== "");
}
