import { StyleSheet, View } from "react-native";
import type { DayKey } from "@/domain/dates";
import { describeOutcome } from "@/domain/goalTexts";
import { calculateProgress, isOverGoal } from "@/domain/goals";
import { sumMacros, type MainNutrients } from "@/domain/nutrients";
import { useToday } from "@/hooks/useToday";
import { useDayEntries } from "@/queries/entries";
import { useGoals } from "@/queries/goals";
import { SPACING } from "@/theme/tokens";
import { ProgressBar } from "../charts/ProgressBar";
import { Card } from "../layout/Card";
import { AppText } from "../typography/AppText";
import { joinNumbersToUnits } from "../typography/noBreakSpace";
import { MacroColumns } from "./MacroColumns";

interface TotalsPreviewProps {
  /** What is about to be saved. */
  nutrients: MainNutrients;
  date: DayKey;
  /** The entry that `nutrients` will replace. */
  replacedEntryId?: string;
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
          color={isOverGoal(after.kcal, goals.kcal) ? "warning" : "primary"}
        />
        <AppText variant="caption" color="secondaryText">
          {dayEntries ? joinNumbersToUnits(describeOutcome(after, goals, dayText)) : " "}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ outcome: { gap: SPACING.sm } });
