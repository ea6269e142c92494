import { isValidPasscode, PASSCODE_DIGITS } from "@dfs/core/library/passcode";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { api } from "@/stores/app-store";
import { useVault } from "@/stores/vault-store";
import { Button, usePress } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { PasscodeField } from "./passcode-field";
import { usePasscodeCheck } from "./use-passcode-check";

interface Props {
  onClose: () => void;
  /** Gets the new passcode once it is stored. */
  onSet: (passcode: string) => unknown;
}

/** Sets the first passcode, or changes it. */
export function PasscodeSetup({ onClose, onSet }: Props) {
  const [isChange] = useState(() => useVault.getState().hasPasscode);
  const current = usePasscodeCheck();
  const [passcode, setPasscode] = useState("");
  const [repeated, setRepeated] = useState("");
  const [wasTried, setWasTried] = useState(false);
  const digits = PASSCODE_DIGITS;
  const tooShort = isValidPasscode(passcode) ? null : t`Enter ${digits} digits.`;
  const differs = passcode === repeated ? null : t`The two passcodes differ.`;

  const { press: save, busy } = usePress(async () => {
    setWasTried(true);
    if (tooShort || differs) return;
    if (await current.attempt(() => api().vault.setPasscode(passcode, current.passcode))) {
      await onSet(passcode);
    }
  });

  return (
    <Dialog
      title={isChange ? t`Change passcode` : t`Set a passcode`}
      message={t`It opens the Private Folder. A forgotten passcode cannot be reset.`}
      onClose={onClose}
      footer={
        <>
          <Button variant="outline" className="flex-1" label={t`Cancel`} onPress={onClose} />
          <Button
            className="flex-1"
            label={t`Save`}
            busy={busy}
            disabled={current.mustWait}
            onPress={save}
          />
        </>
      }
    >
      {isChange && <PasscodeField label={t`Current passcode`} {...current.field} />}
      <PasscodeField
        label={t`New passcode`}
        hint={t`${digits} digits`}
        value={passcode}
        onChangeText={setPasscode}
        error={(wasTried && tooShort) || (isChange ? null : current.field.error)}
      />
      <PasscodeField
        label={t`Repeat the passcode`}
        value={repeated}
        onChangeText={setRepeated}
        onSubmitEditing={save}
        error={wasTried ? differs : null}
      />
    </Dialog>
  );
}
