import { LIMITS } from "@dfs/core/limits";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { errorSentence } from "@/i18n/wording";
import { Button } from "./button";
import { Dialog } from "./dialog";
import { Field } from "./field";

interface Props {
  title: string;
  label?: string;
  name: string;
  hint?: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

/** Renames a device or a member. A refusal shows beside the field. */
export function NameDialog({ title, label, name, hint, onSave, onClose }: Props) {
  const [typed, setTyped] = useState(name);
  const [error, setError] = useState<string | null>(null);
  const save = () => onSave(typed).then(onClose, (reason) => setError(errorSentence(reason)));
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button variant="outline" className="flex-1" label={t`Cancel`} onPress={onClose} />
          <Button className="flex-1" label={t`Save`} onPress={save} />
        </>
      }
    >
      <Field
        label={label ?? t`Name`}
        // A dialog renders a step late on phones, and a controlled field would then drop letters.
        defaultValue={name}
        onChangeText={setTyped}
        onSubmitEditing={save}
        maxLength={LIMITS.deviceNameLength}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        hint={hint}
        error={error}
      />
    </Dialog>
  );
}
