import type { FilePick } from "@dfs/core/api/drafts";
import * as MediaLibrary from "expo-media-library";

export interface LibraryPhoto {
  /** On Android a `content://` uri, which an image view can show. */
  id: string;
  name: string;
  isVideo: boolean;
}

export type PhotoAccess = "all" | "limited" | "none";

export async function requestPhotoAccess(): Promise<PhotoAccess> {
  const { granted, accessPrivileges } = await MediaLibrary.requestPermissionsAsync(false, [
    "photo",
    "video",
  ]);
  return accessPrivileges ?? (granted ? "all" : "none");
}

/** Lets someone who allowed only some photos choose others. */
export function widenPhotoAccess(): Promise<void> {
  return MediaLibrary.presentPermissionsPicker(["photo", "video"]);
}

/** Newest first. Screenshots and downloads have no date of taking, so this goes by the file's. */
export async function listPhotos(page: { offset: number; limit: number }): Promise<LibraryPhoto[]> {
  const { AssetField, MediaType, Query } = MediaLibrary;
  const assets = await new Query()
    .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
    .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false })
    .limit(page.limit)
    .offset(page.offset)
    .exeForMetadata();
  return assets.map(({ id, filename, mediaType }) => ({
    id,
    name: filename ?? "",
    isVideo: mediaType === MediaType.VIDEO,
  }));
}

/** The file itself, with its location and without a copy. */
export async function originalOf(photo: LibraryPhoto): Promise<FilePick> {
  const asset = new MediaLibrary.Asset(photo.id);
  return { uri: await asset.getUri(), name: photo.name || (await asset.getFilename()) };
}
