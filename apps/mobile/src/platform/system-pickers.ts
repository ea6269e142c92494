import type { FilePick } from "@dfs/core/api/drafts";
import { getDocumentAsync } from "expo-document-picker";
import { Directory } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { keepPickedCopy } from "./ports/working-copies";

/** Every option that could re-encode is set not to. Android still removes the location. */
export async function pickWithSystemPhotoPicker(): Promise<FilePick[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ["images", "videos", "livePhotos"],
    allowsMultipleSelection: true,
    allowsEditing: false,
    quality: 1,
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map((asset) => ({
    ...copyOf(asset),
    clip: asset.pairedVideoAsset ? copyOf(asset.pairedVideoAsset) : undefined,
    temporary: true,
  }));
}

function copyOf({ uri, fileName }: ImagePicker.ImagePickerAsset) {
  return { uri, name: fileName ?? lastName(uri) };
}

export async function pickDocuments(): Promise<FilePick[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name, lastModified }) => ({
    uri: keepPickedCopy(uri),
    name,
    modifiedAt: lastModified,
    // iOS hands over a copy whatever it is asked; Android hands over the document itself.
    temporary: Platform.OS === "ios",
  }));
}

/** `unnamed` is for a cloud provider's folder, whose uri holds only an id. */
export async function pickDirectory(unnamed: string): Promise<FilePick | null> {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    const spellsPath = /^(file:|content:\/\/com\.android\.externalstorage\.)|\/raw%3A/.test(uri);
    // A storage tree's id is `VOLUME:PATH`.
    const name = uri.startsWith("file:")
      ? lastName(uri)
      : lastName(uri).replace(/^(primary|home|[\dA-F]{4}-[\dA-F]{4}):/, "");
    return { uri, name: (spellsPath && name) || unnamed };
  } catch (error) {
    if (error instanceof Error && "code" in error && /CANCELLED/.test(String(error.code)))
      return null;
    throw error;
  }
}

function lastName(uri: string): string {
  return decodeURIComponent(uri).split("/").findLast(Boolean) ?? "";
}
