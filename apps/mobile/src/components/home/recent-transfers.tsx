import type { Transfer } from "@dfs/core/api/transfers";
import { hasEnded } from "@dfs/view/status";
import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { useShallow } from "zustand/shallow";
import { useWide } from "@/hooks/use-wide";
import { useTransfers } from "@/stores/transfers-store";
import { TransferRow } from "../transfer/transfer-row";
import { Button } from "../ui/button";
import { Section } from "../ui/card";
import { EmptyState } from "../ui/empty-state";

const MOST_RUNNING = 10;

/** The running ones first, filled up to `wanted` with the latest that have ended. */
function pickShown(transfers: Transfer[], wanted: number): Transfer[] {
  const newest = transfers.sort((a, b) => b.startedAt - a.startedAt);
  const running = newest.filter(({ status }) => !hasEnded(status)).slice(0, MOST_RUNNING);
  const ended = newest.filter(({ status }) => hasEnded(status));
  return [...running, ...ended].slice(0, Math.max(wanted, running.length));
}

export function RecentTransfers() {
  const isWide = useWide();
  const shown = useTransfers(
    useShallow(({ byId }) => pickShown(Object.values(byId), isWide ? 5 : 3)),
  );
  if (shown.length === 0 && !isWide) return null;
  return (
    <Section
      title={t`Transfers`}
      action={
        <Button small variant="link" label={t`History`} onPress={() => router.push("/history")} />
      }
    >
      {shown.map((transfer) => (
        <TransferRow key={transfer.id} transfer={transfer} />
      ))}
      {shown.length === 0 && (
        <EmptyState
          icon={ArrowLeftRight}
          title={t`No transfers yet`}
          hint={t`What you send and receive shows up here.`}
        />
      )}
    </Section>
  );
}
