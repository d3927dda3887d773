import { StyleSheet } from "react-native";
import { useTheme } from "@/theme/ThemeContext";
import { CONTROL_HEIGHT, RADII, SPACING } from "@/theme/tokens";
import { TONES, type Tone } from "@/theme/tones";
import { Icon, type IconName } from "../media/Icon";
import { AppText } from "../typography/AppText";
import { useIsLineShort } from "../typography/useIsLineShort";
import { Touchable, type TouchableProps } from "./Touchable";

interface ButtonProps extends Omit<TouchableProps, "children"> {
  /** Replaces `label` as the spoken name. */
  spokenLabel?: string;
  variant?: Tone;
  icon?: IconName;
}

/** A full-height action. It fills the width of a column; in a row, pass `style={{ flex: 1 }}`. */
export function Button({
  label,
  spokenLabel,
  variant = "solid",
  icon,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[variant];
  // Large text needs the icon's width. A neutral button shows a value, which its icon explains.
  const showsIcon = !useIsLineShort() || variant === "neutral";
  return (
    <Touchable
      {...props}
      label={spokenLabel ?? label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {icon && showsIcon && <Icon name={icon} size={20} color={foreground} />}
      <AppText weight="bold" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { fontSize: 16, lineHeight: 22 },
});
