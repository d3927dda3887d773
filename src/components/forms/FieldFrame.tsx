import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "@/theme/ThemeContext";
import { CONTROL_HEIGHT, RADII, SPACING } from "@/theme/tokens";

interface FieldFrameProps extends ViewProps {
  isFocused: boolean;
  hasError?: boolean;
}

/** The outline around a text input and its accessories. */
export function FieldFrame({ isFocused, hasError, style, ...props }: FieldFrameProps) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
    borderWidth: 1.5,
    borderRadius: RADII.control,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.destructive },
}));
