import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "@/theme/tokens";

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Pushes the first and last child to the edges. */
  spreads?: boolean;
  /** Moves children to a new line when they do not fit, as with large text. */
  wraps?: boolean;
}

export function Row({ gap = "sm", spreads, wraps, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { columnGap: SPACING[gap] },
        spreads && styles.spread,
        wraps && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});
