import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useWide } from "@/hooks/use-wide";

type Props<Item> = Pick<
  FlashListProps<Item>,
  "data" | "renderItem" | "keyExtractor" | "onEndReached" | "getItemType"
> & {
  /** Left of the list on wide screens. On phones it is above the list, and scrolls away with it. */
  aside: ReactNode;
  heading: ReactNode;
  empty: ReactElement | null;
};

/** A long list with a panel, for a `Screen` that is `wide` and does not scroll. */
export function ListColumns<Item>({ aside, heading, empty, ...props }: Props<Item>) {
  const isWide = useWide();
  const panel = <View className="gap-5 pb-5">{aside}</View>;
  const list = (
    <FlashList
      {...props}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: 20 }}
      showsVerticalScrollIndicator={isWide}
      ListEmptyComponent={empty}
      ListHeaderComponent={
        <View className="pb-2">
          {!isWide && panel}
          {heading}
        </View>
      }
    />
  );
  if (!isWide) return list;
  return (
    <View className="flex-1 flex-row gap-6">
      <View className="flex-1">
        <ScrollView keyboardShouldPersistTaps="handled">{panel}</ScrollView>
      </View>
      <View className="flex-1">{list}</View>
    </View>
  );
}
