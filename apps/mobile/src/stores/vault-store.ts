import type { VaultStatus } from "@dfs/core/library/api";
import { ignore } from "@dfs/core/util/ignore";
import { t } from "@lingui/core/macro";
import { AppState } from "react-native";
import { create } from "zustand";
import { hasBiometrics, recogniseOwner } from "@/platform/biometrics";
import { api, onAppConnected, onAppEvent } from "./app-store";

export const useVault = create<VaultStatus>(() => ({
  hasPasscode: false,
  biometricsEnabled: false,
  isOpen: false,
  retryAt: null,
}));

/** The screens close first, without waiting for the engine. */
export function lockVault(): void {
  useVault.setState({ isOpen: false });
  // If the window has lost the engine, it locks again on connecting.
  api().vault.lock().catch(ignore);
}

/** Does nothing where biometrics are off or gone, which leaves the passcode. */
export async function unlockWithBiometrics(): Promise<void> {
  if (!useVault.getState().biometricsEnabled || !(await hasBiometrics())) return;
  if (await recogniseOwner(t`Open the Private Folder`, t`Use passcode`)) {
    await api().vault.unlockWithBiometrics();
  }
}

onAppEvent("vault", ({ vault }) => useVault.setState(vault));

onAppConnected(async () => {
  await api().vault.lock();
  useVault.setState(await api().vault.status());
});

AppState.addEventListener("change", (state) => {
  // Not on "inactive", which iOS also reports during Face ID.
  if (state === "background" && useVault.getState().hasPasscode) lockVault();
});
