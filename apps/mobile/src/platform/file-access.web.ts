import type { LibraryFile } from "@dfs/core/library/api";
import { windowClient } from "./window.web";

export function previewUri(file: LibraryFile): string {
  return windowClient.fileUrl(file.uri);
}

/** A computer has no share sheet, and hands files on through its file manager. */
export function shareFile(file: LibraryFile): Promise<void> {
  return windowClient.desktop.reveal(file.uri);
}
