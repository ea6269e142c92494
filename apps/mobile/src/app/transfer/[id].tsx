import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { NotFound } from "@/components/not-found";
import { TransferScreen } from "@/components/transfer/transfer-screen";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useLoaded } from "@/hooks/use-loaded";
import { loadTransfer, useTransfers } from "@/stores/transfers-store";

export default function TransferProgress() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const transfer = useTransfers(({ byId }) => byId[id]);
  const { value: exists, error } = useLoaded(`${id} ${!transfer}`, () => loadTransfer(id));
  if (transfer) return <TransferScreen key={id} transfer={transfer} />;
  if (error) throw error;
  if (exists === false) return <NotFound />;
  return (
    <Screen wide title={t`Transfer`}>
      <Skeleton />
    </Screen>
  );
}
