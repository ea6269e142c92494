import { t } from "@lingui/core/macro";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import type { usePages } from "@/hooks/use-pages";
import { describeError } from "@/i18n/wording";
import { Button } from "./button";
import { Notice } from "./notice";
import { Skeleton } from "./skeleton";

interface Props<Item extends { id: string }> {
  list: ReturnType<typeof usePages<Item>>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  onRetry: () => void;
}

/** A long list, newest first, with its loading, failed and empty states. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  onRetry,
}: Props<Item>) {
  if (list.error) {
    return (
      <Notice tone="danger" {...describeError(list.error)}>
        <Button small variant="outline" label={t`Try again`} onPress={onRetry} />
      </Notice>
    );
  }
  if (!list.rows) return <Skeleton />;
  if (list.rows.length === 0)
    return <ScrollView keyboardShouldPersistTaps="handled">{empty}</ScrollView>;
  return (
    <View className="flex-1">
      <FlashList
        data={list.rows}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        // Otherwise new items would arrive out of sight, above the top.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}
