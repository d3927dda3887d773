import type { ReactNode } from "react";
import { Text } from "react-native";
import { useTheme } from "@/theme/ThemeContext";
import type { ColorName } from "@/theme/tokens";
import { FONT_FAMILIES } from "@/theme/typography";

/** A bold span inside `AppText`, at the size of the text around it. */
export function Strong({ color = "text", children }: { color?: ColorName; children: ReactNode }) {
  const { colors } = useTheme();
  return <Text style={{ fontFamily: FONT_FAMILIES.bold, color: colors[color] }}>{children}</Text>;
}
