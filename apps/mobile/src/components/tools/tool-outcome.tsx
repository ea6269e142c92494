import type { ToolResult } from "@dfs/core/library/api";
import { safeText } from "@dfs/core/util/safe-text";
import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { describeFailure } from "@/i18n/wording";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

const NAMES_SHOWN = 5;

export function listNames(names: string[]): string {
  const shown = safeText(names.slice(0, NAMES_SHOWN).join(", "));
  const more = names.length - NAMES_SHOWN;
  return more > 0 ? t`${shown} and ${more} more` : shown;
}

export function ToolOutcome({ result: { saved, failed, converted } }: { result: ToolResult }) {
  const causes = [...new Set(failed.map(({ code }) => code))];
  return (
    <View aria-live="polite" className="gap-2">
      {saved.length > 0 && (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={plural(saved.length, {
            one: "# file saved to Files",
            other: "# files saved to Files",
          })}
          next={listNames(saved)}
        >
          <Button
            small
            variant="outline"
            label={t`Show Files`}
            onPress={() => router.dismissTo("/files")}
          />
        </Notice>
      )}
      {converted.length > 0 && (
        <Notice tone="info" title={t`Converted to JPG to be cleaned`} next={listNames(converted)} />
      )}
      {causes.map((cause) => {
        const names = failed.filter(({ code }) => code === cause).map(({ name }) => name);
        const { title, next } = describeFailure(cause, listNames(names));
        return <Notice key={cause} tone="danger" title={title} next={next} />;
      })}
      {saved.length + failed.length === 0 && <Notice title={t`There were no files to work on`} />}
    </View>
  );
}
