import type { LibraryFile } from "@dfs/core/library/api";
import { shareAsync } from "expo-sharing";
import { resolveUri } from "./ports/uris";

/** What an image, a player or a PDF view loads. */
export function previewUri(file: LibraryFile): string {
  return resolveUri(file.uri);
}

/** Hands the file to other apps. */
export function shareFile(file: LibraryFile): Promise<void> {
  return shareAsync(resolveUri(file.uri), { mimeType: file.mimeType });
}
