import { useWindowDimensions } from "react-native";

/** The narrowest screen that fits four meal names on one line, at the default text size. */
const MIN_WIDTH = 300;

/** True when the text is too large for a row of labeled controls at this screen width. */
export function useIsLineShort(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH;
}
