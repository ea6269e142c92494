import type { Transfer } from "@dfs/core/api/transfers";
import { t } from "@lingui/core/macro";
import Copy from "lucide-react-native/icons/copy";
import { useLoaded } from "@/hooks/use-loaded";
import { useTransferItems } from "@/hooks/use-transfer-items";
import { describeError } from "@/i18n/wording";
import { api } from "@/stores/app-store";
import { copyText, MessageText } from "../message-text";
import { Button } from "../ui/button";
import { Card, Section } from "../ui/card";
import { ListColumns } from "../ui/list-columns";
import { Notice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { Skeleton } from "../ui/skeleton";
import { ItemRow } from "./item-row";
import { TransferActions } from "./transfer-actions";
import { TransferStatusCard } from "./transfer-status";

const MESSAGES_SHOWN = 3;

export function TransferScreen({ transfer }: { transfer: Transfer }) {
  const { rows, error, loadMore, ticks } = useTransferItems(transfer);
  const messages =
    transfer.direction === "in" && rows
      ? rows.filter((item) => item.type === "text" && item.status === "done")
      : [];
  return (
    <Screen
      wide
      scroll={false}
      title={t`Transfer`}
      footer={<TransferActions transfer={transfer} />}
    >
      <ListColumns
        aside={
          <>
            <TransferStatusCard transfer={transfer} />
            {messages.slice(0, MESSAGES_SHOWN).map(({ id }) => (
              <Message key={id} fileId={id} />
            ))}
          </>
        }
        heading={transfer.itemCount > 0 && <Section title={t`Items`} count={transfer.itemCount} />}
        data={rows}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ItemRow item={item} transfer={transfer} ticks={ticks} />}
        onEndReached={loadMore}
        empty={
          error ? <Notice tone="danger" {...describeError(error)} /> : rows ? null : <Skeleton />
        }
      />
    </Screen>
  );
}

/** Nothing shows for a message that has been deleted or made private since. */
function Message({ fileId }: { fileId: string }) {
  const message = useLoaded(fileId, () => api().files.readText(fileId)).value;
  if (!message) return null;
  return (
    <Card>
      <MessageText text={message.text} lines={12} />
      <Button
        small
        variant="quiet"
        icon={Copy}
        label={t`Copy`}
        onPress={() => copyText(message.text)}
      />
    </Card>
  );
}
