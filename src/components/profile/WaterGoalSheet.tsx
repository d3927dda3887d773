import { formatNumber } from "@/domain/format";
import { convertFromMl, VOLUME_UNITS } from "@/domain/water";
import { createWaterGoalField, getWaterGoalRange } from "@/domain/forms/waterFields";
import { useToday } from "@/hooks/useToday";
import { useFlags } from "@/queries/flags";
import { useGoals, useSaveGoals } from "@/queries/goals";
import { useServices } from "@/services/ServicesContext";
import { SingleNumberForm } from "../forms/SingleNumberForm";
import { Sheet } from "../layout/Sheet";
import { AppText } from "../typography/AppText";

export function WaterGoalSheet({ onClose }: { onClose: () => void }) {
  const { decimalSeparator } = useServices().locale;
  const { volumeUnit } = useFlags();
  const goals = useGoals(useToday());
  const saveGoals = useSaveGoals({ runsOnce: true, onSuccess: onClose });
  const { min, max } = getWaterGoalRange(volumeUnit);
  const unitLabel = VOLUME_UNITS[volumeUnit].label;
  return (
    <Sheet title="Water goal" onClose={onClose}>
      <AppText color="secondaryText">
        Choose {formatNumber(min)} to {formatNumber(max)} {unitLabel}. It applies from today, and
        earlier days keep their goal.
      </AppText>
      <SingleNumberForm
        label="Each day"
        unit={unitLabel}
        numeric="integer"
        field={createWaterGoalField({
          volumeUnit,
          currentWaterMl: goals.waterMl,
          decimalSeparator,
        })}
        initialText={String(convertFromMl(goals.waterMl, volumeUnit))}
        submitLabel="Save goal"
        onSubmit={(waterMl) => saveGoals.run({ ...goals, waterMl })}
      />
    </Sheet>
  );
}
