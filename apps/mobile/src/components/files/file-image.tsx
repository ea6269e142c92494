import type { LibraryFile } from "@dfs/core/library/api";
import { Image, type ImageProps } from "expo-image";
import { StyleSheet } from "react-native";
import { previewUri } from "@/platform/file-access";

/** Fills its parent. Never cached, or a copy would outlast a move to the Private Folder. */
export function FileImage({ file, ...image }: ImageProps & { file: LibraryFile }) {
  return (
    <Image
      source={{ uri: previewUri(file) }}
      cachePolicy="none"
      recyclingKey={file.id}
      style={StyleSheet.absoluteFill}
      {...image}
    />
  );
}
