import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { describeLoad } from "@/i18n/wording";
import { useSelection, useSelectionTotal } from "@/stores/selection-store";
import { useSendOptions } from "@/stores/sending-store";
import { KIND_ICON } from "../icons";
import { Button } from "../ui/button";
import { Row } from "../ui/row";
import { Text } from "../ui/text";
import { Thumbnail } from "../ui/thumbnail";
import { nameOf, SelectedThumbnail } from "./selected-row";

/** What is about to go, for someone who came from the share sheet and has not seen Send. */
export function SelectionSummary() {
  const first = useSelection((state) => state.entries[0]);
  const { itemCount, totalBytes, isEmpty, isMeasuring, hasFailure } = useSelectionTotal();
  const { compress, strip } = useSendOptions();
  const load = isMeasuring ? t`Measuring…` : describeLoad(itemCount, totalBytes);
  const facts = [load, compress && t`Compressed`, strip && t`No metadata`].filter(Boolean);
  return (
    <Row
      card
      leading={first ? <SelectedThumbnail entry={first} /> : <Thumbnail icon={KIND_ICON.text} />}
      title={first ? nameOf(first) : isEmpty ? t`Nothing selected` : t`Text`}
      subtitle={
        hasFailure ? (
          <Text variant="meta" tone="danger">{t`Remove what cannot be sent`}</Text>
        ) : (
          facts.join(" · ")
        )
      }
      actions={
        <Button small variant="ghost" label={t`Edit`} onPress={() => router.dismissTo("/send")} />
      }
    />
  );
}
