import { t } from "@lingui/core/macro";
import History from "lucide-react-native/icons/history";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { View } from "react-native";
import { TransferRow } from "@/components/transfer/transfer-row";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { useChanges } from "@/hooks/use-changes";
import { usePages } from "@/hooks/use-pages";
import { formatMoment } from "@/i18n/dates";
import { api } from "@/stores/app-store";

export default function HistoryScreen() {
  const [changes, reload] = useChanges("transfer");
  const [clearings] = useChanges("history-cleared");
  const list = usePages((page) => api().transfers.history(page), changes + clearings);
  return (
    <Screen scroll={false} title={t`History`}>
      <PagedList
        list={list}
        onRetry={reload}
        empty={
          <EmptyState
            icon={History}
            title={t`No transfers yet`}
            hint={t`What you send and receive is listed here.`}
          />
        }
        renderItem={(transfer) => (
          <View className="mb-2">
            <TransferRow transfer={transfer} note={formatMoment(transfer.startedAt)} />
            {transfer.canRetry && (
              <Button
                small
                variant="ghost"
                className="self-end"
                icon={RotateCw}
                label={t`Retry`}
                onPress={() => api().transfers.retry(transfer.id)}
              />
            )}
          </View>
        )}
      />
    </Screen>
  );
}
