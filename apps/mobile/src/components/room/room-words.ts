import type { Room } from "@dfs/core/hosting/api";
import { safeText } from "@dfs/core/util/safe-text";
import type { StatusLook } from "@dfs/view/status";
import type { Wording } from "@dfs/view/wording";
import { plural, t } from "@lingui/core/macro";
import { describeFailure } from "@/i18n/wording";

export function roomTitle({ mode, role, hostName }: Room): string {
  if (role === "host") return mode === "qr" ? t`QR Share` : t`Group Room`;
  const host = safeText(hostName);
  return mode === "qr" ? t`Sharing with ${host}` : t`Room of ${host}`;
}

export function roomStatus({ status, locked }: Room): StatusLook {
  const looks: Record<Room["status"], StatusLook> = {
    connecting: { word: t`Connecting…`, tone: "neutral" },
    verifying: { word: t`Verifying`, tone: "info" },
    open: locked ? { word: t`Locked`, tone: "info" } : { word: t`Open`, tone: "success" },
    reconnecting: { word: t`Reconnecting…`, tone: "warning" },
    lost: { word: t`Offline`, tone: "danger" },
    ended: { word: t`Ended`, tone: "neutral" },
  };
  return looks[status];
}

export function describeEnding({ role, errorCode }: Room): Wording {
  if (role === "member") return describeFailure(errorCode ?? "room-closed");
  return {
    title: errorCode === "code-expired" ? t`QR Share has expired` : t`Sharing has ended`,
    next: t`The code no longer works. What arrived is in Files.`,
  };
}

/** Who else is there. */
export function describeRoom({ members, selfId, status }: Room): string {
  if (status !== "open") return t`Not connected`;
  const others = members.filter(({ id, online }) => online && id !== selfId).length;
  return plural(others, {
    0: "Nobody else is here",
    one: "# other is here",
    other: "# others are here",
  });
}
