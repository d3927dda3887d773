import { StyleSheet, View } from "react-native";
import { formatNumber } from "@/domain/format";
import { MACROS, NUTRIENT_LABELS, type MainNutrients } from "@/domain/nutrients";
import { SPACING } from "@/theme/tokens";
import { Row } from "../layout/Row";
import { AppText } from "../typography/AppText";
import { useIsTextLarge } from "../typography/useIsTextLarge";
import { MacroDot } from "./MacroDot";

interface MacroColumnsProps {
  values: MainNutrients;
  macroDecimalCount?: number;
}

/** Energy and the three macros as four large figures. */
export function MacroColumns({ values, macroDecimalCount = 1 }: MacroColumnsProps) {
  const columnStyle = [styles.column, useIsTextLarge() && styles.halfWidth];
  const spokenMacros = MACROS.map((macro) => {
    const value = values[macro];
    return `${NUTRIENT_LABELS[macro]} ${value === null ? "unknown" : `${formatNumber(value, macroDecimalCount)} g`}`;
  });
  return (
    <Row
      wraps
      accessible
      role="group"
      aria-label={[`${formatNumber(values.kcal)} kcal`, ...spokenMacros].join(", ")}
      style={styles.columns}
    >
      <View style={columnStyle}>
        <AppText variant="figure">{formatNumber(values.kcal)}</AppText>
        <AppText variant="caption" color="secondaryText">
          kcal
        </AppText>
      </View>
      {MACROS.map((macro) => (
        <View key={macro} style={columnStyle}>
          <AppText variant="figure">{formatNumber(values[macro], macroDecimalCount)}</AppText>
          <Row gap="xs">
            <MacroDot macro={macro} />
            <AppText variant="caption" color="secondaryText">
              {NUTRIENT_LABELS[macro]}
            </AppText>
          </Row>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { rowGap: SPACING.sm },
  column: { flexGrow: 1, minWidth: 52, alignItems: "center" },
  halfWidth: { flexBasis: "40%" },
});
