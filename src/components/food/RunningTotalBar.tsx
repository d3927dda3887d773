import type { Entry } from "@/domain/entry";
import { sumMainNutrients } from "@/domain/nutrients";
import { MessageBar } from "../feedback/MessageBar";
import { formatNutritionLine } from "./NutritionLine";

interface RunningTotalBarProps {
  /** The entries logged since the screen opened. */
  entries: readonly Entry[];
  onUndo?: () => void;
}

export function RunningTotalBar({ entries, onUndo }: RunningTotalBarProps) {
  const nutrition = formatNutritionLine(sumMainNutrients(entries.map((entry) => entry.nutrients)));
  return (
    <MessageBar icon="check" message={`${entries.length} added · ${nutrition}`} onUndo={onUndo} />
  );
}
