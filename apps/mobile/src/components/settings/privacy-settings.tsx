import { isValidPasscode } from "@dfs/core/library/passcode";
import { t } from "@lingui/core/macro";
import Fingerprint from "lucide-react-native/icons/fingerprint-pattern";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useLoaded } from "@/hooks/use-loaded";
import { hasBiometrics } from "@/platform/biometrics";
import { api } from "@/stores/app-store";
import { useVault } from "@/stores/vault-store";
import { PasscodeField } from "../private/passcode-field";
import { PasscodeSetup } from "../private/passcode-setup";
import { usePasscodeCheck } from "../private/use-passcode-check";
import { Button } from "../ui/button";
import { Group, Section } from "../ui/card";
import { Dialog } from "../ui/dialog";
import { Row } from "../ui/row";
import { SwitchRow } from "../ui/switch-row";
import { toast } from "../ui/toast";

export function PrivacySettings() {
  const { hasPasscode, biometricsEnabled } = useVault();
  const canRecognise = useLoaded("biometrics", hasBiometrics).value;
  const [asking, setAsking] = useState<"passcode" | "biometrics" | null>(null);
  const close = () => setAsking(null);
  const onSet = () => {
    toast(t`Passcode saved`);
    close();
  };
  return (
    <Section title={t`Private Folder`}>
      <Group>
        <Row
          icon={Lock}
          title={hasPasscode ? t`Change passcode` : t`Set a passcode`}
          onPress={() => setAsking("passcode")}
        />
        {(canRecognise || biometricsEnabled) && (
          <SwitchRow
            icon={Fingerprint}
            title={t`Unlock with biometrics`}
            subtitle={hasPasscode ? undefined : t`Set a passcode first`}
            disabled={!hasPasscode}
            value={biometricsEnabled}
            onChange={(on) => (on ? setAsking("biometrics") : api().vault.setBiometrics(false))}
          />
        )}
      </Group>
      {asking === "passcode" && <PasscodeSetup onClose={close} onSet={onSet} />}
      {asking === "biometrics" && <BiometricsConsent onClose={close} />}
    </Section>
  );
}

function BiometricsConsent({ onClose }: { onClose: () => void }) {
  const { passcode, field, mustWait, attempt } = usePasscodeCheck();
  const turnOn = async () => {
    if (await attempt(() => api().vault.setBiometrics(true, passcode))) onClose();
  };
  return (
    <Dialog
      title={t`Unlock with biometrics`}
      message={t`Every face or finger that this phone knows will open the Private Folder.`}
      onClose={onClose}
      footer={
        <>
          <Button variant="outline" className="flex-1" label={t`Cancel`} onPress={onClose} />
          <Button
            className="flex-1"
            label={t`Turn on`}
            disabled={mustWait || !isValidPasscode(passcode)}
            onPress={turnOn}
          />
        </>
      }
    >
      <PasscodeField label={t`Passcode`} autoFocus {...field} />
    </Dialog>
  );
}
