import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";

interface CardProps extends ViewProps {
  /** For a card of rows, which bring their own vertical padding. */
  isList?: boolean;
}

export function Card({ isList, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isList && styles.list, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  list: { gap: 0, paddingVertical: SPACING.xxs },
}));
