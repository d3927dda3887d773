import { createContext, use } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { useTheme } from "@/theme/ThemeContext";
import type { ColorName } from "@/theme/tokens";
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from "@/theme/typography";

/** The largest font scale of every `AppText` below the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  weight,
  align,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      {...props}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ["tabular-nums"], flexShrink: 1 } });
