import { StyleSheet, View } from "react-native";
import { MACROS, type MacroTotals } from "@/domain/nutrients";
import { SPACING } from "@/theme/tokens";
import { useIsScreenNarrow } from "../layout/useIsScreenNarrow";
import { useIsTextLarge } from "../typography/useIsTextLarge";
import { CalorieRing, describeKcalProgress } from "./CalorieRing";
import { describeMacroProgress, MacroBar } from "./MacroBar";

interface IntakeOverviewProps {
  intake: MacroTotals;
  goals: MacroTotals;
}

/** The spoken value of `IntakeOverview`, for the element that contains it. */
export function describeIntake({ intake, goals }: IntakeOverviewProps): string {
  const macros = MACROS.map((macro) =>
    describeMacroProgress({ macro, eaten: intake[macro], goal: goals[macro] }),
  );
  return [describeKcalProgress(intake.kcal, goals.kcal), ...macros].join(". ");
}

/** The calorie ring beside the three macro bars, or above them with large text. */
export function IntakeOverview({ intake, goals }: IntakeOverviewProps) {
  const isStacked = useIsTextLarge();
  const gap = useIsScreenNarrow() ? SPACING.md : SPACING.lg;
  return (
    <View style={[styles.overview, !isStacked && styles.row, { gap }]}>
      <CalorieRing eaten={intake.kcal} goal={goals.kcal} />
      <View style={[styles.bars, isStacked ? styles.stackedBars : styles.sideBars]}>
        {MACROS.map((macro) => (
          <MacroBar key={macro} macro={macro} eaten={intake[macro]} goal={goals[macro]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { alignItems: "center" },
  row: { flexDirection: "row" },
  bars: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  sideBars: { flex: 1 },
  stackedBars: { alignSelf: "stretch" },
});
