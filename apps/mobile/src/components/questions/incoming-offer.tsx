import { safeText } from "@dfs/core/util/safe-text";
import { plural, t } from "@lingui/core/macro";
import { FlashList } from "@shopify/flash-list";
import { router, usePathname } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Lock from "lucide-react-native/icons/lock";
import { useWindowDimensions, View } from "react-native";
import { usePages } from "@/hooks/use-pages";
import { describeError, describeLoad } from "@/i18n/wording";
import { api } from "@/stores/app-store";
import { ITEM_HEIGHT, ItemLine } from "../transfer/item-row";
import { Dialog } from "../ui/dialog";
import { Icon } from "../ui/icon";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";
import { Answers, QuestionBadge, type QuestionOf } from "./question-parts";

interface Props {
  question: QuestionOf<"offer">;
  /** Other questions in the queue. */
  waiting: number;
}

export function IncomingOffer({ question, waiting }: Props) {
  const { transferId, itemCount, totalBytes } = question;
  const name = safeText(question.device.name);
  const pathname = usePathname();
  const { rows, error, loadMore } = usePages(
    (page) => api().transfers.items(transferId, page),
    transferId,
  );
  const room = useWindowDimensions().height;
  // Half a row shows that there is more.
  const height = Math.min(
    Math.min(itemCount, 4.5) * ITEM_HEIGHT + 2,
    Math.max(ITEM_HEIGHT, room - 380),
  );

  const watch = () => {
    const open = pathname.startsWith("/transfer/") ? router.replace : router.push;
    open(`/transfer/${transferId}`);
  };

  return (
    <Dialog
      badge={<QuestionBadge question={question} icon={Download} />}
      title={t`${name} wants to send`}
      message={describeLoad(itemCount, totalBytes)}
      maxWidth={520}
      scroll={false}
      footer={<Answers question={question} no={t`Decline`} yes={t`Accept`} onYes={watch} />}
    >
      <View className="overflow-hidden rounded-lg border border-border bg-card" style={{ height }}>
        <FlashList
          tabIndex={0}
          data={rows}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <ItemLine item={item} />}
          onEndReached={loadMore}
          ListEmptyComponent={error ? <Notice tone="danger" {...describeError(error)} /> : null}
        />
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon as={Lock} size={14} color="secondary" />
        <Text
          variant="meta"
          className="flex-1"
        >{t`End-to-end encrypted, from a verified device`}</Text>
        {waiting > 0 && (
          <Text variant="meta" tone="info">
            {plural(waiting, { one: "# more is waiting", other: "# more are waiting" })}
          </Text>
        )}
      </View>
    </Dialog>
  );
}
