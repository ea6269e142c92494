import { kindOf } from "@dfs/core/transfer/item-kind";
import { safeText } from "@dfs/core/util/safe-text";
import { formatSize } from "@dfs/view/format";
import { t } from "@lingui/core/macro";
import X from "lucide-react-native/icons/x";
import { describeFailure, describeLoad } from "@/i18n/wording";
import { windowClient } from "@/platform/window";
import { removeSelected, type Selected } from "@/stores/selection-store";
import { itemIcon, KIND_ICON } from "../icons";
import { IconButton } from "../ui/button";
import { Row } from "../ui/row";
import { Text } from "../ui/text";
import { Thumbnail } from "../ui/thumbnail";

export function nameOf({ pick }: Selected): string {
  return safeText("text" in pick ? pick.text.trim().slice(0, 120).replace(/\s+/g, " ") : pick.name);
}

function describe({ pick, summary, failure }: Selected): string {
  if (failure) return describeFailure(failure.code).title;
  if (!summary) return t`Measuring…`;
  const size = formatSize(summary.totalBytes);
  if ("text" in pick) return t`Text · ${size}`;
  if (pick.clip) return t`Live photo · ${size}`;
  if (!pick.isFolder && summary.itemCount === 1) return size;
  const load = describeLoad(summary.itemCount, summary.totalBytes);
  const skipped = summary.skipped.length;
  return skipped ? t`${load} · ${skipped} left out` : load;
}

export function SelectedThumbnail({ entry: { pick, summary } }: { entry: Selected }) {
  if ("text" in pick) return <Thumbnail icon={KIND_ICON.text} />;
  const isFolder = pick.isFolder || (!pick.clip && (summary?.itemCount ?? 0) > 1);
  const kind = kindOf(pick.name);
  const uri = kind === "photo" && !isFolder ? (windowClient?.fileUrl(pick.uri) ?? pick.uri) : null;
  return <Thumbnail uri={uri} icon={itemIcon({ type: isFolder ? "folder" : "file", kind })} />;
}

export function SelectedRow({ entry }: { entry: Selected }) {
  const name = nameOf(entry);
  const tone = entry.failure ? "danger" : entry.summary?.skipped.length ? "warning" : "neutral";
  return (
    <Row
      card
      className="mb-2"
      leading={<SelectedThumbnail entry={entry} />}
      title={name}
      subtitle={
        <Text variant="meta" tone={tone}>
          {describe(entry)}
        </Text>
      }
      actions={
        <IconButton
          key={entry.key}
          variant="muted"
          icon={X}
          label={t`Remove ${name}`}
          onPress={() => removeSelected(entry)}
        />
      }
    />
  );
}
