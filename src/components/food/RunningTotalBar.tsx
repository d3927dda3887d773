import type { Entry } from "@/domain/entry";
import { sumMacros } from "@/domain/nutrients";
import { MessageBar } from "../feedback/MessageBar";
import { formatNutritionLine } from "./NutritionLine";

interface RunningTotalBarProps {
  /** The entries logged since the screen opened. */
  entries: readonly Entry[];
  onUndo?: () => void;
}

export function RunningTotalBar({ entries, onUndo }: RunningTotalBarProps) {
  const totals = sumMacros(entries.map((entry) => entry.nutrients));
  const isProteinKnown = entries.some((entry) => entry.nutrients.protein !== null);
  const nutrition = formatNutritionLine(isProteinKnown ? totals : { ...totals, protein: null });
  return (
    <MessageBar icon="check" message={`${entries.length} added · ${nutrition}`} onUndo={onUndo} />
  );
}
