import type { LibraryFile } from "@dfs/core/library/api";
import { safeText } from "@dfs/core/util/safe-text";
import { formatSize } from "@dfs/view/format";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { formatMoment } from "@/i18n/dates";
import { Text } from "../ui/text";
import { FileActions } from "./file-actions";
import { FilePreview } from "./file-preview";

interface Props {
  file: LibraryFile;
  /** Where no title names the file. */
  showName?: boolean;
  /** It was deleted, or moved into or out of the Private Folder. */
  onGone: () => void;
}

export function FileDetail({ file, showName, onGone }: Props) {
  const sender = safeText(file.senderName ?? "");
  const modified = formatMoment(file.modifiedAt);
  const facts = [formatSize(file.sizeBytes), sender && t`From ${sender}`, t`Modified ${modified}`];
  return (
    <View className="flex-1 gap-3">
      <FilePreview file={file} />
      <View className="gap-0.5">
        {(showName || file.relativePath !== file.name) && (
          <Text variant="label" numberOfLines={2} ellipsizeMode="middle">
            {safeText(file.relativePath)}
          </Text>
        )}
        <Text variant="meta">{facts.filter(Boolean).join(" · ")}</Text>
      </View>
      <FileActions file={file} onGone={onGone} />
    </View>
  );
}
