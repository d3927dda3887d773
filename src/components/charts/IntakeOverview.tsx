import { StyleSheet, View } from "react-native";
import { MACROS, type MacroTotals } from "@/domain/nutrients";
import { SPACING } from "@/theme/tokens";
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

/** The calorie ring beside the three macro bars. */
export function IntakeOverview({ intake, goals }: IntakeOverviewProps) {
  return (
    <View style={styles.overview}>
      <CalorieRing eaten={intake.kcal} goal={goals.kcal} />
      <View style={styles.bars}>
        {MACROS.map((macro) => (
          <MacroBar key={macro} macro={macro} eaten={intake[macro]} goal={goals[macro]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  bars: { flex: 1, gap: SPACING.lg, paddingBottom: SPACING.sm },
});
