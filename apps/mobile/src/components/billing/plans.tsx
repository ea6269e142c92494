import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { purchase, restorePurchase, useBilling } from "@/stores/billing-store";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

/** The ways to get Pro. `onPro` runs once one of them has worked. */
export function Plans({ onPro }: { onPro?: () => void }) {
  const { pending, source } = useBilling();
  const action = (name: typeof pending, call: () => Promise<void>) => ({
    busy: pending === name,
    disabled: pending !== null && pending !== name,
    onPress: () => call().then(() => useBilling.getState().isPro && onPro?.()),
  });
  return (
    <View className="gap-2.5">
      <Notice
        tone="info"
        title={t`Sandbox`}
        next={t`No store is connected, and nothing is charged.`}
      />
      {source === "none" && (
        <Button label={t`Subscribe`} {...action("subscription", () => purchase("subscription"))} />
      )}
      {source !== "lifetime" && (
        <Button
          variant="outline"
          label={t`Buy once, for life`}
          {...action("lifetime", () => purchase("lifetime"))}
        />
      )}
      <Button variant="ghost" label={t`Restore purchase`} {...action("restore", restorePurchase)} />
    </View>
  );
}
