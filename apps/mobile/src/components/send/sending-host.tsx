import type { DraftSummary } from "@dfs/core/api/drafts";
import { safeText } from "@dfs/core/util/safe-text";
import { percentOf } from "@dfs/view/format";
import { SKIP_WORDING } from "@dfs/view/wording";
import { plural, t } from "@lingui/core/macro";
import { describeFailure, describeLoad, translate } from "@/i18n/wording";
import { usePrompt } from "@/stores/prompt";
import { cancelPreparing, draftReview, useSending } from "@/stores/sending-store";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { Notice } from "../ui/notice";
import { Progress } from "../ui/progress";

const NAMES_SHOWN = 20;

/** What stands between tapping Send and the transfer: preparing copies, and what that found. */
export function SendingHost() {
  const preparing = useSending((state) => state.preparing);
  const draft = usePrompt(draftReview);
  if (draft) return <Review draft={draft} />;
  if (!preparing) return null;
  const { done, total } = preparing;
  return (
    <Dialog
      title={t`Preparing copies`}
      message={
        total
          ? t`${done} of ${total} done. Your originals stay as they are.`
          : t`Your originals stay as they are.`
      }
      footer={
        <Button variant="outline" className="flex-1" label={t`Cancel`} onPress={cancelPreparing} />
      }
    >
      <Progress percent={percentOf(done, total)} tone="neutral" label={t`Preparing copies`} />
    </Dialog>
  );
}

function listOf(lines: string[]): string {
  const more = lines.length - NAMES_SHOWN;
  const shown = lines.slice(0, NAMES_SHOWN).map(safeText);
  return (more > 0 ? [...shown, t`and ${more} more`] : shown).join("\n");
}

function Review({ draft }: { draft: DraftSummary }) {
  const { uncleaned, converted, skipped, itemCount, totalBytes } = draft;
  const load = describeLoad(itemCount, totalBytes);
  const cancel = () => draftReview.answer(null);
  return (
    <Dialog
      title={t`Before you send`}
      message={itemCount ? t`Ready to go: ${load}` : t`Nothing is ready to go.`}
      maxWidth={520}
      onClose={cancel}
      footer={
        <>
          <Button variant="outline" className="flex-1" label={t`Cancel`} onPress={cancel} />
          <Button
            className="flex-1"
            label={uncleaned.length + skipped.length ? t`Send the rest` : t`Send`}
            disabled={itemCount === 0}
            onPress={() => draftReview.answer("send")}
          />
        </>
      }
    >
      {uncleaned.length > 0 && (
        <Notice
          tone="warning"
          title={plural(uncleaned.length, {
            one: "# file could not be cleaned, and may show where it was made",
            other: "# files could not be cleaned, and may show where they were made",
          })}
          next={listOf(
            uncleaned.map(({ path, reason }) => `${path}: ${describeFailure(reason).title}`),
          )}
        >
          <Button
            small
            variant="outline"
            label={t`Send with their metadata`}
            onPress={() => draftReview.answer("keep")}
          />
        </Notice>
      )}
      {skipped.length > 0 && (
        <Notice
          title={plural(skipped.length, {
            one: "# item is left out",
            other: "# items are left out",
          })}
          next={listOf(
            skipped.map(({ path, reason }) => `${path}: ${translate(SKIP_WORDING[reason].title)}`),
          )}
        />
      )}
      {converted.length > 0 && (
        <Notice
          tone="info"
          title={plural(converted.length, {
            one: "# photo became a JPG to be cleaned",
            other: "# photos became JPGs to be cleaned",
          })}
          next={listOf(converted)}
        />
      )}
    </Dialog>
  );
}
