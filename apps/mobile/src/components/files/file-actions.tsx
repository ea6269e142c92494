import type { LibraryFile, ToolName } from "@dfs/core/library/api";
import { safeText } from "@dfs/core/util/safe-text";
import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ExternalLink from "lucide-react-native/icons/external-link";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Share from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { View } from "react-native";
import { shareFile } from "@/platform/file-access";
import { windowClient } from "@/platform/window";
import { api } from "@/stores/app-store";
import { useAvailableTools } from "@/stores/tools-store";
import { useVault } from "@/stores/vault-store";
import { PasscodeSetup } from "../private/passcode-setup";
import { TOOLS } from "../tools/tool-list";
import { Button, IconButton } from "../ui/button";
import { Group } from "../ui/card";
import { confirm } from "../ui/confirm";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { toast, toastError } from "../ui/toast";

/** None for a private file, since their results would show in Files. */
function toolsFor({ kind, mimeType, isPrivate }: LibraryFile): ToolName[] {
  if (isPrivate) return [];
  if (mimeType === "application/zip") return ["unzip"];
  return kind === "photo" || kind === "video" ? ["compress", "convert", "strip", "zip"] : ["zip"];
}

export function FileActions({ file, onGone }: { file: LibraryFile; onGone: () => void }) {
  const [showing, setShowing] = useState<"more" | "passcode" | null>(null);
  const hasPasscode = useVault((vault) => vault.hasPasscode);
  const available = useAvailableTools((state) => state.tools);
  const desktop = windowClient?.desktop;
  const name = safeText(file.name);
  const close = () => setShowing(null);
  /** The sheet makes way first, so that it covers no dialog or screen that follows. */
  const choose = (action: () => unknown) => () => {
    close();
    Promise.resolve(action()).catch(toastError);
  };

  const moveIn = async () => {
    await api().vault.moveIn(file.id);
    toast(t`Moved to the Private Folder`);
    onGone();
  };
  const moveOut = async () => {
    await api().vault.moveOut(file.id);
    toast(t`Moved to Files`);
    onGone();
  };
  const remove = async () => {
    const message = t`It is deleted from this device. This cannot be undone.`;
    const title = file.isPrivate ? t`Delete this file?` : t`Delete ${name}?`;
    if (!(await confirm({ title, message, action: t`Delete`, danger: true }))) return;
    await api().files.remove(file.id);
    onGone();
  };

  return (
    <View className="flex-row items-center gap-2.5">
      {desktop && (
        <Button
          variant="outline"
          icon={ExternalLink}
          label={t`Open`}
          onPress={() => desktop.open(file.uri)}
        />
      )}
      <Button
        className="flex-1"
        variant={desktop || file.kind === "text" ? "outline" : "primary"}
        icon={desktop ? FolderOpen : Share}
        label={desktop ? t`Show in folder` : t`Share`}
        onPress={() => shareFile(file)}
      />
      <IconButton icon={Ellipsis} label={t`More actions`} onPress={() => setShowing("more")} />
      {showing === "more" && (
        <Sheet title={name} onClose={close}>
          <Group>
            {toolsFor(file)
              .filter((tool) => available.includes(tool))
              .map((tool) => (
                <Row
                  key={tool}
                  icon={TOOLS[tool].icon}
                  title={i18n._(TOOLS[tool].title)}
                  onPress={choose(() =>
                    router.push({ pathname: "/tools/[tool]", params: { tool, fileId: file.id } }),
                  )}
                />
              ))}
            {file.isPrivate ? (
              <Row
                icon={LockOpen}
                title={t`Move to Files`}
                trailing={null}
                onPress={choose(moveOut)}
              />
            ) : (
              <Row
                icon={Lock}
                title={t`Move to Private`}
                trailing={null}
                onPress={hasPasscode ? choose(moveIn) : () => setShowing("passcode")}
              />
            )}
            <Row danger icon={Trash} title={t`Delete`} trailing={null} onPress={choose(remove)} />
          </Group>
        </Sheet>
      )}
      {showing === "passcode" && <PasscodeSetup onClose={close} onSet={choose(moveIn)} />}
    </View>
  );
}
