import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeContext";
import type { ColorName } from "@/theme/tokens";
import { TONES, type Tone } from "@/theme/tones";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** Replaces the foreground color of `tone`. */
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, tone = "primary", color, size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.53)} color={color ?? foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
