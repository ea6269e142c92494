import { COLORS, type ColorName, type Palette, type Tone } from "@dfs/view/tokens";
import { useColorScheme } from "react-native";

/** For what takes a colour as a prop. Everything else uses classes. */
export function useColors(): Palette {
  return useColorScheme() === "dark" ? COLORS.dark : COLORS.light;
}

/** The shade of a tone's words and icons. */
export function inkOf(tone: Tone): ColorName {
  return tone === "neutral" ? "secondary" : `${tone}Text`;
}
