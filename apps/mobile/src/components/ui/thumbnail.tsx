import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { IconTile, type LucideIcon } from "./icon";

interface Props {
  uri?: string | null;
  /** Shows until the picture is there, and instead of one that cannot be drawn. */
  icon: LucideIcon;
  size?: number;
}

export function Thumbnail({ uri, icon, size = 40 }: Props) {
  return (
    <View aria-hidden className="overflow-hidden rounded-lg">
      <IconTile icon={icon} size={size} />
      {uri ? (
        <Image
          alt=""
          source={uri}
          recyclingKey={uri}
          contentFit="cover"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
