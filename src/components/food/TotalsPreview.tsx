import { StyleSheet, View } from "react-native";
import type { DayKey } from "@/domain/dates";
import { formatNumber } from "@/domain/format";
import { calculateProgress } from "@/domain/goals";
import { sumMacros, type MacroTotals, type MainNutrients } from "@/domain/nutrients";
import { useToday } from "@/hooks/useToday";
import { useDayEntries } from "@/queries/entries";
import { useGoals } from "@/queries/goals";
import { SPACING } from "@/theme/tokens";
import { ProgressBar } from "../charts/ProgressBar";
import { Card } from "../layout/Card";
import { AppText } from "../typography/AppText";
import { MacroColumns } from "./MacroColumns";

interface TotalsPreviewProps {
  /** What is about to be saved. */
  nutrients: MainNutrients;
  date: DayKey;
  /** The entry that `nutrients` will replace. */
  replacedEntryId?: string;
}

function describeOutcome(intake: MacroTotals, goals: MacroTotals, dayText: string): string {
  const kcalLeft = goals.kcal - intake.kcal;
  const proteinLeft = goals.protein - intake.protein;
  if (kcalLeft < 0) return `Puts you ${formatNumber(-kcalLeft)} kcal over ${dayText}`;
  if (proteinLeft <= 0) return `Leaves ${formatNumber(kcalLeft)} kcal ${dayText}, with protein met`;
  return `Leaves ${formatNumber(kcalLeft)} kcal and ${formatNumber(Math.ceil(proteinLeft))} g protein ${dayText}`;
}

/** The live totals of an amount, and what they leave of the day's goals. */
export function TotalsPreview({ nutrients, date, replacedEntryId }: TotalsPreviewProps) {
  const today = useToday();
  const goals = useGoals(date);
  const dayEntries = useDayEntries(date).data?.entries;
  const otherEntries = dayEntries?.filter(({ id }) => id !== replacedEntryId) ?? [];
  const before = sumMacros(otherEntries.map((entry) => entry.nutrients));
  const after = sumMacros([before, nutrients]);
  const dayText = date === today ? "today" : "that day";

  return (
    <Card>
      <MacroColumns values={nutrients} />
      <View style={styles.outcome}>
        <ProgressBar
          progress={calculateProgress(before.kcal, goals.kcal)}
          previewProgress={calculateProgress(after.kcal, goals.kcal)}
          color={after.kcal > goals.kcal ? "warning" : "primary"}
        />
        <AppText variant="caption" color="secondaryText">
          {dayEntries ? describeOutcome(after, goals, dayText) : " "}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ outcome: { gap: SPACING.sm } });
