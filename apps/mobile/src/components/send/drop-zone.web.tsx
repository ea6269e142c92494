import { percentOf } from "@dfs/view/format";
import { t } from "@lingui/core/macro";
import { router, usePathname } from "expo-router";
import Download from "lucide-react-native/icons/download";
import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { readDropped } from "@/platform/dropped-files.web";
import { windowClient } from "@/platform/window.web";
import { addPicks } from "@/stores/selection-store";
import { Dialog } from "../ui/dialog";
import { EmptyState } from "../ui/empty-state";
import { Progress } from "../ui/progress";
import { toastError } from "../ui/toast";

const hasFiles = (transfer: DataTransfer | null): transfer is DataTransfer =>
  transfer?.types.includes("Files") ?? false;

/** Files dropped or pasted anywhere on the window join the selection. */
export function DropZone() {
  const pathname = usePathname();
  const [isOver, setOver] = useState(false);
  const [percent, setPercent] = useState<number | null>(null);

  const take = useEffectEvent(async (transfer: DataTransfer) => {
    const dropped = await readDropped(transfer);
    const total = dropped.reduce((sum, { file }) => sum + (file?.size ?? 0), 0);
    setPercent(0);
    const picks = await windowClient.stage(dropped, (done) => setPercent(percentOf(done, total)));
    const folders = new Set(
      dropped.flatMap(({ path, file }) => (!file || path.includes("/") ? path.split("/", 1) : [])),
    );
    addPicks(picks.map((pick) => ({ ...pick, isFolder: folders.has(pick.name) })));
    const room = /^\/room\/([^/]+)/.exec(pathname)?.[1];
    if (!pathname.startsWith("/send"))
      router.push({ pathname: "/send", params: room ? { room } : {} });
  });

  useEffect(() => {
    const stop = new AbortController();
    const accept = (event: Event, transfer: DataTransfer | null) => {
      setOver(false);
      if (!hasFiles(transfer)) return;
      event.preventDefault();
      take(transfer)
        .catch(toastError)
        .finally(() => setPercent(null));
    };
    const hover = (event: DragEvent) => {
      if (!hasFiles(event.dataTransfer)) return;
      event.preventDefault();
      setOver(true);
    };
    const options = { signal: stop.signal };
    addEventListener("dragover", hover, options);
    addEventListener("dragleave", (event) => !event.relatedTarget && setOver(false), options);
    addEventListener("drop", (event) => accept(event, event.dataTransfer), options);
    addEventListener("paste", (event) => accept(event, event.clipboardData), options);
    return () => stop.abort();
  }, []);

  if (percent !== null) {
    return (
      <Dialog
        title={t`Adding files`}
        message={t`Dropped files are copied first. Choosing them under Send needs no copy.`}
      >
        <Progress percent={percent} tone="neutral" label={t`Adding files`} />
      </Dialog>
    );
  }
  if (!isOver) return null;
  return (
    <View className="pointer-events-none absolute inset-0 bg-page p-5 opacity-95">
      <EmptyState
        icon={Download}
        tone="accent"
        title={t`Drop to send`}
        hint={t`Files and whole folders`}
        className="flex-1 rounded-2xl border-2 border-accent"
      />
    </View>
  );
}
