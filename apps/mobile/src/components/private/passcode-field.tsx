import { PASSCODE_DIGITS } from "@dfs/core/library/passcode";
import type { ComponentProps } from "react";
import { Field } from "../ui/field";

type Props = ComponentProps<typeof Field> & { onChangeText: (digits: string) => void };

export function PasscodeField({ onChangeText, ...field }: Props) {
  return (
    <Field
      secureTextEntry
      inputMode="numeric"
      autoComplete="off"
      maxLength={PASSCODE_DIGITS}
      onChangeText={(text) => onChangeText(text.replace(/\D/g, ""))}
      {...field}
    />
  );
}
