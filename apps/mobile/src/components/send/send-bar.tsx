import { formatSize } from "@dfs/view/format";
import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { countItems } from "@/i18n/wording";
import { useSelectionTotal } from "@/stores/selection-store";
import { Text } from "../ui/text";

/** The selection's total, beside the button that goes on. */
export function SendBar({ children }: { children: ReactNode }) {
  const { itemCount, totalBytes, isEmpty, isMeasuring, hasFailure } = useSelectionTotal();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="label">{isEmpty ? t`Nothing selected` : countItems(itemCount)}</Text>
        {hasFailure ? (
          <Text variant="meta" tone="danger">{t`Remove what cannot be sent`}</Text>
        ) : (
          !isEmpty && (
            <Text variant="meta">{isMeasuring ? t`Measuring…` : formatSize(totalBytes)}</Text>
          )
        )}
      </View>
      {children}
    </View>
  );
}
