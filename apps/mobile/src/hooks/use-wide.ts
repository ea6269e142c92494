import { useWindowDimensions } from "react-native";

/** Tablets, unfolded phones and the window get two columns. */
export function useWide(): boolean {
  return useWindowDimensions().width >= 720;
}
