import { QueryFallback } from "@/components/feedback/QueryFallback";
import { SingleNumberForm } from "@/components/forms/SingleNumberForm";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { formatRelativeDay, type DayKey } from "@/domain/dates";
import { formatVolume, sumWaterMl, VOLUME_UNITS } from "@/domain/water";
import { createWaterAmountField } from "@/domain/forms/waterFields";
import { useToday } from "@/hooks/useToday";
import { useFlags } from "@/queries/flags";
import { useGoals } from "@/queries/goals";
import { useLogWater, useWaterLogs } from "@/queries/water";
import { useServices } from "@/services/ServicesContext";
import { WaterLogChips } from "./WaterLogChips";
import { WaterSummary } from "./WaterSummary";

interface WaterSheetProps {
  date: DayKey;
  onEditGoal: () => void;
  onClose: () => void;
}

export function WaterSheet({ date, onEditGoal, onClose }: WaterSheetProps) {
  const { decimalSeparator } = useServices().locale;
  const { volumeUnit } = useFlags();
  const today = useToday();
  const dayGoals = useGoals(date);
  const currentGoals = useGoals(today);
  const logs = useWaterLogs(date);
  const logWater = useLogWater({ runsOnce: true, onSuccess: onClose });

  return (
    <Sheet title={`Water · ${formatRelativeDay(date, today)}`} onClose={onClose}>
      {logs.data ? (
        <WaterSummary totalMl={sumWaterMl(logs.data)} goalMl={dayGoals.waterMl} />
      ) : (
        <QueryFallback query={logs} blockHeights={[36]} />
      )}
      <SingleNumberForm
        label="Custom amount"
        unit={VOLUME_UNITS[volumeUnit].label}
        numeric={volumeUnit === "ml" ? "integer" : "decimal"}
        field={createWaterAmountField(volumeUnit, decimalSeparator)}
        submitLabel="Add water"
        onSubmit={(ml) => logWater.run({ date, ml })}
      />
      {logs.data && <WaterLogChips logs={logs.data} />}
      <ListCard>
        <ListRow
          title="Daily goal"
          value={formatVolume(currentGoals.waterMl, volumeUnit)}
          icon="flag-outline"
          tone="water"
          onPress={onEditGoal}
        />
      </ListCard>
    </Sheet>
  );
}
