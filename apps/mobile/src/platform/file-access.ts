import type { LibraryFile } from "@dfs/core/library/api";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { resolveUri } from "./ports/uris";

/** What an image, a player or a PDF view loads. */
export function previewUri(file: LibraryFile): string {
  return resolveUri(file.uri);
}

/** Hands the file to other apps. */
export function shareFile(file: LibraryFile): Promise<void> {
  // Given a type, iOS shares `a.jpg` as `a.jpg.jpeg`, and leaves that in the cache.
  const options = Platform.OS === "ios" ? {} : { mimeType: file.mimeType };
  return shareAsync(resolveUri(file.uri), options);
}
