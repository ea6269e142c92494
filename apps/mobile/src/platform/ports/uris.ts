import { Platform } from "react-native";
import { fileSystem } from "./native-files";

/**
 * The app's own folders. The rest of such a uri is a plain path. They are looked up at each start,
 * because iOS moves the app's container on every update.
 */
export const APP_FOLDERS = {
  inbox: "app://inbox",
  /** Hidden from the user and from other apps. */
  private: "app://private",
  cache: "app://cache",
} as const;

/** Not in the cache, which the system may empty before a transfer resumes. */
export const SCRATCH = `${APP_FOLDERS.private}/scratch`;

const documents = fileSystem.documentDirectory;
const iosContainer = documents.replace(/Documents\/$/, "");

const ROOTS = [
  [APP_FOLDERS.inbox, `${documents}Received`],
  [
    APP_FOLDERS.private,
    // The Files app shows all of Documents.
    Platform.OS === "ios" ? `${iosContainer}Library/Application%20Support/dfs` : `${documents}dfs`,
  ],
  [APP_FOLDERS.cache, `${fileSystem.cacheDirectory}dfs`],
] as const;

/** Pickers leave their copies in these two folders, which no other app can hand us. */
const IOS_PICKER_COPY = /^.*\/Containers\/Data\/Application\/[^/]+\/(?=tmp\/|Library\/Caches\/)/;
/** Some libraries put `file://` before a path without encoding it. */
const NOT_ENCODED = /[^\w\-.~!$&'()*+,;=:@/%]|%(?![\da-f]{2})/i;

const encodePath = (path: string) => encodeURIComponent(path).replaceAll("%2F", "/");

/** The percent-encoded `file://` or `content://` uri that native libraries take. */
export function resolveUri(uri: string): string {
  for (const [root, place] of ROOTS) {
    if (uri.startsWith(root)) return place + encodePath(uri.slice(root.length));
  }
  if (uri.startsWith("content://")) return uri;
  const path = uri.replace(/^file:(\/\/)?/, "");
  const isPlain = path === uri || NOT_ENCODED.test(path);
  const fileUri = `file://${isPlain ? encodePath(path) : path}`;
  return Platform.OS === "ios" ? fileUri.replace(IOS_PICKER_COPY, iosContainer) : fileUri;
}

/** A plain path, for libraries that take no uris. Not for `content://`. */
export function resolvePath(uri: string): string {
  return decodeURIComponent(resolveUri(uri).slice("file://".length));
}

export function joinUri(folder: string, path: string): string {
  const base = folder.startsWith("file:") ? resolvePath(folder) : folder;
  return `${base.replace(/\/$/, "")}/${path}`;
}

export const fileAt = (uri: string) => new fileSystem.FileSystemFile(resolveUri(uri));
export const folderAt = (uri: string) => new fileSystem.FileSystemDirectory(resolveUri(uri));

/** Creates a folder and its parents, if missing. */
export const createFolders = (uri: string) =>
  folderAt(uri).create({ intermediates: true, idempotent: true });

export function removeIfThere(uri: string): void {
  [fileAt(uri), folderAt(uri)].find((entry) => entry.exists)?.delete();
}
