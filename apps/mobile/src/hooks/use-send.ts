import { router } from "expo-router";
import { sendSelection, type Target, useSendOptions } from "@/stores/sending-store";

/** Sends the selection and opens what it became, with Home behind it. */
export function useSend(): (target: Target) => Promise<void> {
  const options = useSendOptions();
  return async (target) => {
    const sent = await sendSelection(target, options);
    if (!sent) return;
    if (router.canDismiss()) router.dismissAll();
    router.push("roomId" in sent ? `/room/${sent.roomId}` : `/transfer/${sent.transferId}`);
  };
}
