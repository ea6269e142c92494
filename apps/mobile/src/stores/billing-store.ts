import { ignore } from "@dfs/core/util/ignore";
import { t } from "@lingui/core/macro";
import { create } from "zustand";
import type { Entitlement, Plan } from "@/billing/billing";
import { createSandboxBilling } from "@/billing/sandbox-billing";
import { toast, toastFailure } from "@/components/ui/toast";
import { onAppConnected } from "./app-store";

interface BillingState extends Entitlement {
  /** The call under way. Only one runs at a time. */
  pending: Plan | "restore" | null;
}

const billing = createSandboxBilling();

export const useBilling = create<BillingState>(() => ({
  isPro: false,
  source: "none",
  checkedAt: 0,
  pending: null,
}));

billing.onChange((entitlement) => useBilling.setState(entitlement));

// A store that cannot be reached must not keep the app from starting.
onAppConnected(() => billing.getEntitlement().then(useBilling.setState, ignore));

async function ask(pending: Plan | "restore", call: () => Promise<string>, failed: string) {
  if (useBilling.getState().pending) return;
  useBilling.setState({ pending });
  try {
    toast(await call());
  } catch {
    toastFailure({ title: failed, next: t`Nothing was changed. Try again later.` });
  } finally {
    useBilling.setState({ pending: null });
  }
}

export function purchase(plan: Plan): Promise<void> {
  const buy = () => billing.purchase(plan).then(() => t`Pro is on`);
  return ask(plan, buy, t`The purchase failed`);
}

export function restorePurchase(): Promise<void> {
  const restore = async () =>
    (await billing.restore()).isPro ? t`Pro is restored` : t`No purchase was found`;
  return ask("restore", restore, t`Restoring failed`);
}
