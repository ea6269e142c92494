import type { Pick } from "@dfs/core/api/drafts";
import * as Clipboard from "expo-clipboard";
import { File, Paths } from "expo-file-system";

export async function writeClipboard(text: string): Promise<void> {
  await Clipboard.setStringAsync(text);
}

/** The copied text, or else the copied image. Null when there is neither. */
export async function readClipboard(): Promise<Pick | null> {
  if (await Clipboard.hasStringAsync()) {
    const text = await Clipboard.getStringAsync();
    return text ? { text } : null;
  }
  const image = await Clipboard.getImageAsync({ format: "png" });
  if (!image) return null;
  const copy = new File(Paths.cache, `clipboard-${Date.now()}.png`);
  copy.create();
  await copy.write(image.data.slice(image.data.indexOf(",") + 1), { encoding: "base64" });
  return { uri: copy.uri, name: "Clipboard.png", temporary: true };
}
