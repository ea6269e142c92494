import type { Transfer } from "@dfs/core/api/transfers";
import { hasEnded } from "@dfs/view/status";
import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { api } from "@/stores/app-store";
import { Button } from "../ui/button";
import { confirm } from "../ui/confirm";
import { Actions, goBack } from "../ui/screen";

export function TransferActions({ transfer }: { transfer: Transfer }) {
  const { id, status, acceptedAt, direction, doneCount, canPause, canRetry } = transfer;
  const { transfers } = api();

  const cancel = async () => {
    const isSure =
      acceptedAt === null ||
      (await confirm({
        title: t`Cancel this transfer?`,
        message: t`Items that have fully arrived are kept. Unfinished ones are deleted.`,
        action: t`Cancel transfer`,
        cancel: t`Keep it`,
        danger: true,
      }));
    if (isSure) await transfers.cancel(id);
  };
  const cancelButton = (
    <Button variant="outline" className="flex-1" label={t`Cancel`} onPress={cancel} />
  );

  if (canRetry) {
    return (
      <Actions>
        {cancelButton}
        <Button
          className="flex-1"
          icon={RotateCw}
          label={t`Retry`}
          onPress={() => transfers.retry(id)}
        />
      </Actions>
    );
  }
  if (hasEnded(status)) {
    const hasFiles = direction === "in" && doneCount > 0;
    return (
      <Actions>
        <Button
          variant={hasFiles ? "outline" : "primary"}
          className="flex-1"
          label={t`Done`}
          onPress={goBack}
        />
        {hasFiles && (
          <Button
            className="flex-1"
            label={t`Show in Files`}
            onPress={() => router.dismissTo("/files")}
          />
        )}
      </Actions>
    );
  }
  return (
    <Actions>
      {cancelButton}
      {status === "paused" ? (
        <Button
          className="flex-1"
          icon={Play}
          label={t`Resume`}
          onPress={() => transfers.resume(id)}
        />
      ) : (
        acceptedAt !== null &&
        canPause && (
          <Button
            variant="quiet"
            className="flex-1"
            icon={Pause}
            label={t`Pause`}
            onPress={() => transfers.pause(id)}
          />
        )
      )}
    </Actions>
  );
}
