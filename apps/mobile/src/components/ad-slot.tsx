import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useBilling } from "@/stores/billing-store";
import { Badge } from "./ui/badge";
import { Row } from "./ui/row";

/** The free tier's banner. No ad source is configured, so it shows the app's own. */
export function AdSlot() {
  if (useBilling((state) => state.isPro)) return null;
  return (
    <Row
      card
      leading={<Badge label={t`Ad`} />}
      title={t`Get Pro`}
      subtitle={t`No ads, batch tools and ZIP passwords`}
      onPress={() => router.push("/upgrade")}
    />
  );
}
