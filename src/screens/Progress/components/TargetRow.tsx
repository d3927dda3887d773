import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/buttons/TextButton";
import { ProgressBar } from "@/components/charts/ProgressBar";
import { SingleNumberForm } from "@/components/forms/SingleNumberForm";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { useIsTextLarge } from "@/components/typography/useIsTextLarge";
import { formatDay } from "@/domain/dates";
import {
  calculateTargetProgress,
  type TargetProgress,
  type WeightTarget,
} from "@/domain/progress/trendWeight";
import {
  createWeightKgField,
  formatWeight,
  formatWeightInput,
  type WeightUnit,
} from "@/domain/weight";
import { useToday } from "@/hooks/useToday";
import { useFlags } from "@/queries/flags";
import { useSaveTarget } from "@/queries/progress";
import { useServices } from "@/services/ServicesContext";
import { SPACING } from "@/theme/tokens";

interface TargetRowProps {
  target: WeightTarget | null;
  trend: { kg: number; weeklyRate: number | null };
}

function describeProgress(
  { fraction, remainingKg, projectedDate }: TargetProgress,
  unit: WeightUnit,
): string {
  if (fraction === 1) return "You’ve reached it";
  const remainder = `${formatWeight(remainingKg, unit)} to go`;
  return projectedDate
    ? `${remainder} · around ${formatDay(projectedDate, "MMM d, yyyy")}`
    : remainder;
}

export function TargetRow({ target, trend }: TargetRowProps) {
  const { locale } = useServices();
  const { weightUnit } = useFlags();
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  const saveTarget = useSaveTarget({ onSuccess: closeSheet });
  const progress = target && calculateTargetProgress(target, trend, today);

  function submitTarget(targetKg: number) {
    const isUnchanged =
      target && formatWeight(targetKg, weightUnit) === formatWeight(target.targetKg, weightUnit);
    if (isUnchanged) closeSheet();
    else saveTarget.run(targetKg);
  }

  return (
    <View>
      <ListRow
        icon="flag-checkered"
        title={
          target ? `Target ${formatWeight(target.targetKg, weightUnit)}` : "Set a target weight"
        }
        subtitle={progress ? describeProgress(progress, weightUnit) : "See when you could reach it"}
        onPress={() => setIsEditing(true)}
      />
      {progress && (
        <View style={[styles.bar, !isTextLarge && styles.iconIndent]}>
          <ProgressBar progress={progress.fraction} color="primary" height={7} />
        </View>
      )}
      {isEditing && (
        <Sheet title="Your target" onClose={closeSheet}>
          <SingleNumberForm
            label="Target weight"
            unit={weightUnit}
            numeric="decimal"
            field={createWeightKgField(weightUnit, locale.decimalSeparator)}
            initialText={formatWeightInput(target?.targetKg ?? null, weightUnit)}
            submitLabel="Save target"
            onSubmit={submitTarget}
          />
          {target && (
            <TextButton
              label="Remove target"
              color="destructive"
              onPress={() => saveTarget.run(null)}
            />
          )}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: SPACING.md },
  iconIndent: { marginLeft: 48 },
});
