import { Button } from "@/components/buttons/Button";
import { TextButton } from "@/components/buttons/TextButton";
import { StateMessage } from "@/components/feedback/StateMessage";
import type { DayKey } from "@/domain/dates";
import type { ImportBatch } from "@/domain/import/importBatch";
import { useReturnToToday } from "@/hooks/useReturnToToday";
import { useToday } from "@/hooks/useToday";
import { formatImportCounts } from "../formatImportCounts";
import { StepScreen } from "./StepScreen";

interface DoneStepProps {
  batch: ImportBatch;
  lastEntryDay?: DayKey;
  onRestart: () => void;
}

export function DoneStep({ batch, lastEntryDay, onRestart }: DoneStepProps) {
  const today = useToday();
  const returnToToday = useReturnToToday();
  return (
    <StepScreen
      footer={
        <Button label="See your diary" onPress={() => returnToToday(lastEntryDay ?? today)} />
      }
    >
      <StateMessage
        icon="check-bold"
        title="Import complete"
        message={`Added ${formatImportCounts(batch)}. You can undo this later, under Past imports.`}
      >
        <TextButton label="Back to imports" onPress={onRestart} />
      </StateMessage>
    </StepScreen>
  );
}
