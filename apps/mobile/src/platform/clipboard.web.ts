import type { Pick } from "@dfs/core/api/drafts";

export function writeClipboard(text: string): Promise<void> {
  return navigator.clipboard.writeText(text);
}

/** Copied files and images reach the window through a paste, like a drop. */
export async function readClipboard(): Promise<Pick | null> {
  const text = await navigator.clipboard.readText();
  return text ? { text } : null;
}
