import type { LibraryFile } from "@dfs/core/library/api";
import { safeText } from "@dfs/core/util/safe-text";
import { t } from "@lingui/core/macro";
import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { previewUri } from "@/platform/file-access";
import { PdfView } from "@/platform/pdf-view";
import { KIND_ICON } from "../icons";
import { EmptyState } from "../ui/empty-state";
import { FileImage } from "./file-image";
import { TextPreview } from "./text-preview";

export function FilePreview({ file }: { file: LibraryFile }) {
  const [hasFailed, setHasFailed] = useState(false);
  const onError = () => setHasFailed(true);
  const name = safeText(file.name);

  if (file.kind === "text") return <TextPreview fileId={file.id} />;
  const isPdf = file.mimeType === "application/pdf";
  if (hasFailed || !(isPdf || file.kind === "photo" || file.kind === "video")) {
    return (
      <EmptyState
        className="flex-1"
        icon={KIND_ICON[file.kind]}
        title={t`No preview`}
        hint={
          hasFailed
            ? t`The file was moved, is damaged, or is in a format that cannot be shown here.`
            : t`Open it in another app to see it.`
        }
      />
    );
  }
  return (
    <View className="flex-1 overflow-hidden rounded-lg border border-border bg-quiet">
      {isPdf && <PdfView uri={previewUri(file)} title={name} onError={onError} />}
      {file.kind === "photo" && (
        <FileImage
          file={file}
          accessible
          accessibilityLabel={name}
          contentFit="contain"
          onError={onError}
        />
      )}
      {file.kind === "video" && <Video uri={previewUri(file)} onError={onError} />}
    </View>
  );
}

function Video({ uri, onError }: { uri: string; onError: () => void }) {
  const player = useVideoPlayer(uri);
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onError();
  });
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { position: "absolute", width: "100%", height: "100%" },
});
