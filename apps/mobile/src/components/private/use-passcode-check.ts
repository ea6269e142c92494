import { toFailure } from "@dfs/core/failure";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useNow } from "@/hooks/use-now";
import { describeError } from "@/i18n/wording";
import { haptics } from "@/platform/haptics";
import { useVault } from "@/stores/vault-store";

/** A field for the current passcode, with its refusals and the countdown after too many. */
export function usePasscodeCheck() {
  const [passcode, setPasscode] = useState("");
  const [refusal, setRefusal] = useState<string | null>(null);
  const retryAt = useVault((vault) => vault.retryAt);
  const seconds = Math.ceil(((retryAt ?? 0) - useNow(250)) / 1000);
  const mustWait = seconds > 0;

  /** Whether `call`, which passes the passcode to the engine, succeeded. */
  async function attempt(call: () => Promise<void>): Promise<boolean> {
    try {
      await call();
      return true;
    } catch (error) {
      haptics.failure();
      setPasscode("");
      if (toFailure(error).code !== "too-many-attempts") setRefusal(describeError(error).title);
      return false;
    }
  }

  const field = {
    value: passcode,
    error: mustWait ? t`Too many wrong entries. Try again in ${seconds} s.` : refusal,
    onChangeText(digits: string) {
      setPasscode(digits);
      setRefusal(null);
    },
  };
  return { passcode, field, mustWait, attempt };
}
