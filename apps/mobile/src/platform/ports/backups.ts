import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import { APP_FOLDERS, createFolders, resolveUri } from "./uris";

/** iCloud would upload these folders. On Android, app.config.ts turns backups off. */
export async function keepOutOfBackups(): Promise<void> {
  if (Platform.OS !== "ios") return;
  for (const folder of [APP_FOLDERS.private, APP_FOLDERS.inbox]) {
    createFolders(folder);
    // The library puts the scheme back, and does not encode the path.
    await BlobUtil.ios.excludeFromBackupKey(resolveUri(folder).slice("file://".length));
  }
}
