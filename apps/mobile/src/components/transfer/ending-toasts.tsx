import type { Transfer } from "@dfs/core/api/transfers";
import { safeText } from "@dfs/core/util/safe-text";
import { t } from "@lingui/core/macro";
import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { countItems, describeFailure } from "@/i18n/wording";
import { haptics } from "@/platform/haptics";
import { onTransferEnded } from "@/stores/transfers-store";
import { toast, toastFailure } from "../ui/toast";

/** Tells of a direct transfer that ends while another screen is open. */
export function EndingToasts() {
  const pathname = usePathname();
  const tell = useEffectEvent(
    ({ id, mode, status, direction, peerName, itemCount, errorCode }: Transfer) => {
      if (mode !== "nearby" || status === "cancelled") return;
      const isWatched = pathname === `/transfer/${id}`;
      const [peer, items] = [safeText(peerName), countItems(itemCount)];
      if (status === "completed") {
        haptics.success();
        if (!isWatched)
          toast(
            direction === "in" ? t`Received ${items} from ${peer}` : t`Sent ${items} to ${peer}`,
          );
        return;
      }
      const wasOwnAnswer = direction === "in" && status === "declined" && errorCode !== "no-space";
      if (isWatched) haptics.failure();
      else if (errorCode && !wasOwnAnswer) toastFailure(describeFailure(errorCode));
    },
  );
  useEffect(() => onTransferEnded((transfer) => tell(transfer)), []);
  return null;
}
