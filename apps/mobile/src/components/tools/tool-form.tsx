import type { ToolName } from "@dfs/core/library/api";
import { percentOf } from "@dfs/view/format";
import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import FileIcon from "lucide-react-native/icons/file";
import ImageIcon from "lucide-react-native/icons/image";
import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { describeLoad } from "@/i18n/wording";
import { api } from "@/stores/app-store";
import { Plans } from "../billing/plans";
import { type Picker, pickFiles, pickPhotos } from "../pickers/pickers";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { EmptyState } from "../ui/empty-state";
import { Field } from "../ui/field";
import { Progress } from "../ui/progress";
import { Actions, Screen } from "../ui/screen";
import { Text } from "../ui/text";
import { toastError } from "../ui/toast";
import { TOOLS } from "./tool-list";
import { listNames, ToolOutcome } from "./tool-outcome";
import { useTool } from "./use-tool";

/** `fileId` is a file from Files to start with. */
export function ToolForm({ tool, fileId }: { tool: ToolName; fileId?: string }) {
  const form = useTool(tool);
  const { inputs, progress, result, upgrade } = form;
  const title = i18n._(TOOLS[tool].title);
  const hasInputs = inputs.picks.length > 0;

  const chooseFromFiles = useEffectEvent(async (id: string) => {
    const { uri, name, modifiedAt } = await api().files.get(id);
    await form.choose([{ uri, name, modifiedAt }]);
  });
  useEffect(() => {
    if (fileId) chooseFromFiles(fileId).catch(toastError);
  }, [fileId]);

  const source = (picker: Picker) =>
    ({
      variant: "outline",
      disabled: progress !== null,
      onPress: async () => form.choose(await picker()),
    }) as const;
  const onPro = () => {
    form.closeUpgrade();
    if (upgrade?.thenRun) form.run().catch(toastError);
  };

  return (
    <Screen
      title={title}
      subtitle={i18n._(TOOLS[tool].hint)}
      footer={
        <Actions>
          <Button
            className="flex-1"
            label={title}
            busy={progress !== null}
            disabled={!hasInputs}
            onPress={form.run}
          />
        </Actions>
      }
    >
      {result && <ToolOutcome result={result} />}
      <EmptyState
        icon={TOOLS[tool].icon}
        tone={hasInputs ? "accent" : "neutral"}
        title={
          hasInputs ? describeLoad(inputs.itemCount, inputs.totalBytes) : t`Choose what to work on`
        }
        hint={
          hasInputs
            ? listNames(inputs.picks.map(({ name }) => name))
            : t`For a received file, open it in Files and choose More actions.`
        }
      >
        {tool !== "unzip" && (
          <Button icon={ImageIcon} label={t`Choose photos`} {...source(pickPhotos)} />
        )}
        <Button icon={FileIcon} label={t`Choose files`} {...source(pickFiles)} />
      </EmptyState>
      {(tool === "zip" || tool === "unzip") && (
        <Field
          label={t`Password`}
          hint={
            tool === "zip"
              ? t`Optional, with Pro. File names stay readable.`
              : t`Only if the archive has one`
          }
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          secureTextEntry={tool === "unzip"}
          value={form.password}
          onChangeText={form.setPassword}
        />
      )}
      {progress && (
        <View className="gap-2">
          <Progress
            percent={percentOf(progress.done, progress.total)}
            label={title}
            tone="neutral"
          />
          <Text variant="meta">{t`${progress.done} of ${progress.total} done`}</Text>
        </View>
      )}
      {upgrade && (
        <Dialog
          title={t`Upgrade to Pro`}
          message={t`Working on several files at once and ZIP passwords are part of Pro, which also removes the ads.`}
          onClose={form.closeUpgrade}
          footer={
            <Button
              variant="muted"
              className="flex-1"
              label={t`Not now`}
              onPress={form.closeUpgrade}
            />
          }
        >
          <Plans onPro={onPro} />
        </Dialog>
      )}
    </Screen>
  );
}
