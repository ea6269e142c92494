import { t } from "@lingui/core/macro";
import Lock from "lucide-react-native/icons/lock";
import { useEffect } from "react";
import { FileBrowser } from "@/components/files/file-browser";
import { UnlockForm } from "@/components/private/unlock-form";
import { IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { toastError } from "@/components/ui/toast";
import { useScreenShield } from "@/platform/screen-shield";
import { lockVault, unlockWithBiometrics, useVault } from "@/stores/vault-store";

/** Stays mounted under a private file's preview, so its shield covers that too. */
export default function PrivateScreen() {
  const isOpen = useVault((vault) => vault.isOpen);
  useScreenShield();
  useEffect(() => {
    unlockWithBiometrics().catch(toastError);
    return lockVault;
  }, []);

  const lock = isOpen && <IconButton icon={Lock} label={t`Lock`} onPress={lockVault} />;
  const hint = t`Open a file in Files, and choose Move to Private.`;
  return (
    <Screen wide scroll={!isOpen} title={t`Private Folder`} right={lock}>
      {isOpen ? (
        <FileBrowser
          isPrivate
          empty={<EmptyState icon={Lock} title={t`Nothing here yet`} hint={hint} />}
        />
      ) : (
        <UnlockForm />
      )}
    </Screen>
  );
}
