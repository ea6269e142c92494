import { COLORS, type ColorName, type Palette, type Tone } from "@dfs/view/tokens";
import { Appearance } from "react-native";
import { create } from "zustand";

// Read once: Chromium reports no change that a render has already seen.
const useIsDark = create(() => Appearance.getColorScheme() === "dark");
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === "dark"));

/** For what takes a colour as a prop. Everything else uses classes. */
export function useColors(): Palette {
  return useIsDark() ? COLORS.dark : COLORS.light;
}

/** The shade of a tone's words and icons. */
export function inkOf(tone: Tone): ColorName {
  return tone === "neutral" ? "secondary" : `${tone}Text`;
}
