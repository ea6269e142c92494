import type { Transfer } from "@dfs/core/api/transfers";
import { safeText } from "@dfs/core/util/safe-text";
import { formatSpeed, percentOf } from "@dfs/view/format";
import { hasEnded, TRANSFER_STATUS } from "@dfs/view/status";
import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import { Pressable, View } from "react-native";
import { describeLoad, translate } from "@/i18n/wording";
import { useProgress } from "@/stores/transfers-store";
import { Badge } from "../ui/badge";
import { IconTile } from "../ui/icon";
import { Progress } from "../ui/progress";
import { Text } from "../ui/text";

interface Props {
  transfer: Transfer;
  /** Follows the count and size, such as when it happened. */
  note?: string;
}

/** Direction, peer, load and status, in one line. */
export function TransferHeading({ transfer, note }: Props) {
  const { word, tone } = TRANSFER_STATUS[transfer.status];
  const peer = safeText(transfer.peerName);
  const isOut = transfer.direction === "out";
  const load = transfer.itemCount > 0 && describeLoad(transfer.itemCount, transfer.totalBytes);
  const details = [load, note].filter(Boolean).join(" · ");
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={isOut ? ArrowUpRight : ArrowDownLeft} tone={isOut ? "accent" : "info"} />
      <View className="flex-1 flex-row flex-wrap items-center gap-1.5">
        <View className="shrink grow basis-34 gap-0.5">
          <Text variant="label" numberOfLines={1}>
            {isOut ? t`To ${peer}` : t`From ${peer}`}
          </Text>
          {details ? <Text variant="meta">{details}</Text> : null}
        </View>
        <Badge label={translate(word)} tone={tone} />
      </View>
    </View>
  );
}

/** Opens the transfer, and shows a bar while it runs. */
export function TransferRow({ transfer, note }: Props) {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/transfer/${transfer.id}`)}
      className="gap-3 rounded-lg border border-border bg-card p-3.5 active:opacity-70"
    >
      <TransferHeading transfer={transfer} note={note} />
      {transfer.acceptedAt !== null && !hasEnded(transfer.status) && <Bar transfer={transfer} />}
    </Pressable>
  );
}

function Bar({ transfer }: Props) {
  const { sentBytes, pace } = useProgress(transfer);
  const percent = percentOf(sentBytes, transfer.totalBytes);
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="flex-1">
        <Progress
          percent={percent}
          label={t`Progress`}
          tone={TRANSFER_STATUS[transfer.status].tone}
        />
      </View>
      <Text variant="meta" className="min-w-25 text-right">
        {pace ? `${percent}% · ${formatSpeed(pace.bytesPerSecond)}` : `${percent}%`}
      </Text>
    </View>
  );
}
