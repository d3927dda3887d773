import { StyleSheet, View } from "react-native";
import { formatNumber } from "@/domain/format";
import { calculateMacroKcal, KCAL_PER_GRAM, MACROS, type Macro } from "@/domain/nutrients";
import { useTheme } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { AppText } from "../typography/AppText";
import { Strong } from "../typography/Strong";

/** Each macro's share of the energy, and their sum. `macros` is null while a field is invalid. */
export function MacroSplit({ macros }: { macros: Record<Macro, number> | null }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.bar, { backgroundColor: colors.fill }]}>
        {macros &&
          MACROS.map((macro) => (
            <View
              key={macro}
              style={{
                flexGrow: macros[macro] * KCAL_PER_GRAM[macro],
                backgroundColor: colors[macro],
              }}
            />
          ))}
      </View>
      <AppText variant="caption" color="secondaryText">
        Your macros add up to{" "}
        <Strong>{formatNumber(macros && calculateMacroKcal(macros))} kcal</Strong>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  bar: {
    height: 8,
    flexDirection: "row",
    gap: SPACING.xxs,
    overflow: "hidden",
    borderRadius: RADII.pill,
  },
});
