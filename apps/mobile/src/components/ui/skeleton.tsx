import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Card } from "./card";

const WIDTHS = ["w-3/5", "w-2/5", "w-1/2"];

/** Stands in for a list while it loads. */
export function Skeleton() {
  return (
    <View accessible role="progressbar" aria-label={t`Loading`} className="gap-2">
      {WIDTHS.map((width) => (
        <Card key={width} className="flex-row items-center">
          <View className="h-10 w-10 rounded-lg bg-border" />
          <View className="flex-1 gap-2">
            <View className={`h-3 rounded-full bg-border ${width}`} />
            <View className="h-2.5 w-1/4 rounded-full bg-border" />
          </View>
        </Card>
      ))}
    </View>
  );
}
