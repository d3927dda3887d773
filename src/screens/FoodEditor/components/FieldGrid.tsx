import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFontScale } from "@/components/typography/useFontScale";
import { SPACING } from "@/theme/tokens";

const MIN_COLUMN_WIDTH = 116;

/** Fields in two columns, or in one when the text is large. */
export function FieldGrid({ children }: { children: ReactNode }) {
  const fontScale = useFontScale();
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={[styles.cell, { minWidth: MIN_COLUMN_WIDTH * fontScale }]}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  cell: { flexGrow: 1, flexBasis: "40%" },
});
