import type { Transfer } from "@dfs/core/api/transfers";
import { safeText } from "@dfs/core/util/safe-text";
import { formatDuration, formatSize, formatSpeed, percentOf } from "@dfs/view/format";
import { averageSpeed } from "@dfs/view/speed";
import { hasEnded, TRANSFER_STATUS } from "@dfs/view/status";
import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { countItems, describeFailure } from "@/i18n/wording";
import { useProgress } from "@/stores/transfers-store";
import { Spinner } from "../ui/button";
import { Card, Divider } from "../ui/card";
import { Notice } from "../ui/notice";
import { Progress } from "../ui/progress";
import { Text } from "../ui/text";
import { TransferHeading } from "./transfer-row";

interface Props {
  transfer: Transfer;
}

export function TransferStatusCard({ transfer }: Props) {
  const Body = hasEnded(transfer.status) ? Outcome : transfer.acceptedAt === null ? Waiting : Meter;
  return (
    <Card className="gap-3.5">
      <View aria-live="polite">
        <TransferHeading transfer={transfer} />
      </View>
      <Divider />
      <Body transfer={transfer} />
    </Card>
  );
}

function Waiting({ transfer }: Props) {
  const peer = safeText(transfer.peerName);
  const isAsked = transfer.status === "offered" && transfer.direction === "out";
  const isVerifying = transfer.status === "verifying";
  return (
    <View className="flex-row items-center gap-3 py-1">
      <Spinner />
      <Text tone="neutral" className="flex-1">
        {isAsked
          ? t`Waiting for ${peer} to accept`
          : isVerifying
            ? t`Compare the code on both devices`
            : t`Reaching ${peer}`}
      </Text>
    </View>
  );
}

function Meter({ transfer }: Props) {
  const { status, totalBytes, itemCount } = transfer;
  const { sentBytes, doneCount, pace } = useProgress(transfer);
  const percent = percentOf(sentBytes, totalBytes);
  const [sent, total] = [formatSize(sentBytes), formatSize(totalBytes)];
  const [done, items] = [i18n.number(doneCount), countItems(itemCount)];
  const time = pace && formatDuration(pace.msLeft);
  return (
    <View className="gap-2">
      <View className="flex-row items-end justify-between">
        <Text testID="percent" variant="display">{`${percent}%`}</Text>
        {pace && <Text variant="section">{formatSpeed(pace.bytesPerSecond)}</Text>}
      </View>
      <Progress
        percent={percent}
        label={t`Progress`}
        tone={TRANSFER_STATUS[status].tone}
        height={8}
      />
      <View className="flex-row justify-between gap-3">
        <Text variant="meta" className="flex-1">
          {itemCount > 1 ? t`${sent} of ${total} · ${done} of ${items}` : t`${sent} of ${total}`}
        </Text>
        {time && <Text variant="meta">{t`${time} left`}</Text>}
      </View>
      {status === "resuming" && (
        <Text
          variant="support"
          tone="warning"
        >{t`It goes on from here by itself once both devices are back on the network.`}</Text>
      )}
    </View>
  );
}

function Outcome({ transfer }: Props) {
  const { status, errorCode, errorDetail, acceptedAt, endedAt } = transfer;
  if (status !== "completed") {
    const code =
      errorCode ?? (status === "declined" || status === "cancelled" ? status : "unexpected");
    return <Notice tone={TRANSFER_STATUS[status].tone} {...describeFailure(code, errorDetail)} />;
  }
  const speed = averageSpeed(transfer);
  const ms = (endedAt ?? 0) - (acceptedAt ?? endedAt ?? 0);
  return (
    <>
      <Notice
        tone="success"
        icon={CircleCheck}
        title={transfer.direction === "out" ? t`Delivered` : t`Saved to Files`}
        next={t`Every item was checked, and is identical to what was sent.`}
      />
      {/* The speed of a blink says nothing. */}
      {speed !== null && ms >= 500 && (
        <View className="flex-row">
          <Fact label={t`Time`} value={formatDuration(ms)} />
          <Fact label={t`Average speed`} value={formatSpeed(speed)} />
        </View>
      )}
    </>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="meta">{label}</Text>
      <Text variant="section">{value}</Text>
    </View>
  );
}
