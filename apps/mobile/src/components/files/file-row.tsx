import type { LibraryFile } from "@dfs/core/library/api";
import { folderName } from "@dfs/core/transfer/paths";
import { safeText } from "@dfs/core/util/safe-text";
import { formatSize } from "@dfs/view/format";
import { useState } from "react";
import { View } from "react-native";
import { formatMoment } from "@/i18n/dates";
import { cn } from "@/theme/classes";
import { KIND_ICON } from "../icons";
import { IconTile } from "../ui/icon";
import { Row } from "../ui/row";
import { Text } from "../ui/text";
import { FileImage } from "./file-image";

interface Props {
  file: LibraryFile;
  isSelected: boolean;
  onPress: () => void;
}

export function FileRow({ file, isSelected, onPress }: Props) {
  const folder = folderName(file.relativePath);
  const facts = [formatSize(file.sizeBytes), formatMoment(file.receivedAt), file.senderName];
  return (
    <Row
      card
      className={cn("mb-2", isSelected && "border-accent")}
      leading={<Thumbnail file={file} />}
      title={safeText(file.name)}
      subtitle={
        <>
          {folder ? (
            <Text variant="meta" numberOfLines={1} ellipsizeMode="middle">
              {safeText(folder)}
            </Text>
          ) : null}
          <Text variant="meta" numberOfLines={1}>
            {safeText(facts.filter(Boolean).join(" · "))}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}

function Thumbnail({ file }: { file: LibraryFile }) {
  const [unreadable, setUnreadable] = useState<string | null>(null);
  if (file.kind !== "photo" || unreadable === file.id) {
    return <IconTile icon={KIND_ICON[file.kind]} tone="accent" size={48} />;
  }
  return (
    <View aria-hidden className="h-12 w-12 overflow-hidden rounded-lg bg-quiet">
      <FileImage
        file={file}
        accessibilityLabel=""
        contentFit="cover"
        onError={() => setUnreadable(file.id)}
      />
    </View>
  );
}
