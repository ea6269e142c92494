import { isValidPasscode } from "@dfs/core/library/passcode";
import { t } from "@lingui/core/macro";
import Fingerprint from "lucide-react-native/icons/fingerprint-pattern";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { View } from "react-native";
import { useLoaded } from "@/hooks/use-loaded";
import { hasBiometrics } from "@/platform/biometrics";
import { api } from "@/stores/app-store";
import { unlockWithBiometrics, useVault } from "@/stores/vault-store";
import { Button, usePress } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { PasscodeField } from "./passcode-field";
import { PasscodeSetup } from "./passcode-setup";
import { usePasscodeCheck } from "./use-passcode-check";

export function UnlockForm() {
  const { hasPasscode, biometricsEnabled } = useVault();
  const [isSettingUp, setIsSettingUp] = useState(false);
  const { passcode, field, mustWait, attempt } = usePasscodeCheck();
  const isComplete = isValidPasscode(passcode);
  const { press: unlock, busy } = usePress(
    () => isComplete && attempt(() => api().vault.unlock(passcode)),
  );
  const canRecognise = useLoaded("biometrics", hasBiometrics).value && biometricsEnabled;

  if (!hasPasscode || isSettingUp) {
    const hint = t`Files that you move here show nowhere else, and open only with your passcode.`;
    return (
      <EmptyState icon={Lock} tone="accent" title={t`Keep files to yourself`} hint={hint}>
        <Button label={t`Set a passcode`} onPress={() => setIsSettingUp(true)} />
        {isSettingUp && (
          <PasscodeSetup
            onClose={() => setIsSettingUp(false)}
            onSet={(chosen) => api().vault.unlock(chosen)}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <View className="w-full max-w-96 gap-4 self-center">
      <EmptyState
        className="border-0 py-3"
        icon={Lock}
        tone="accent"
        title={t`The Private Folder is locked`}
      />
      <PasscodeField
        label={t`Passcode`}
        autoFocus={!biometricsEnabled}
        onSubmitEditing={unlock}
        {...field}
      />
      <Button label={t`Unlock`} busy={busy} disabled={mustWait || !isComplete} onPress={unlock} />
      {canRecognise && (
        <Button
          variant="outline"
          icon={Fingerprint}
          label={t`Use biometrics`}
          onPress={unlockWithBiometrics}
        />
      )}
    </View>
  );
}
