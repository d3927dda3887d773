import { useWindowDimensions } from "react-native";
import { COMPACT_FONT_SCALE } from "@/theme/typography";

/** True when the system's text is too large for side-by-side columns. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
