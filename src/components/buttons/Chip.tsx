import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { TONES, type Tone } from "@/theme/tones";
import { Icon, type IconName } from "../media/Icon";
import { AppText } from "../typography/AppText";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  /** Replaces `label` as the spoken name. */
  spokenLabel?: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small rounded action, 36 pt high inside a 44 pt target. */
export function Chip({ label, spokenLabel, tone = "neutral", icon, style, ...props }: ChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Touchable {...props} label={spokenLabel ?? label} style={[styles.target, style]}>
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <AppText variant="caption" weight="bold" color={foreground} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
