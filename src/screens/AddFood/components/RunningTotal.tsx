import { useEffect, useState } from "react";
import { MessageBar } from "@/components/feedback/MessageBar";
import { formatNutritionLine } from "@/components/food/NutritionLine";
import type { Entry } from "@/domain/entry";
import { sumMacros } from "@/domain/nutrients";

/** The bar can appear over the pressed "+", where the second tap of a double tap would hit Undo. */
const UNDO_DELAY_MS = 400;

interface RunningTotalProps {
  entries: Entry[];
  onUndo: () => void;
}

export function RunningTotal({ entries, onUndo }: RunningTotalProps) {
  const [canUndo, setCanUndo] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanUndo(true), UNDO_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const totals = sumMacros(entries.map((entry) => entry.nutrients));
  const isProteinKnown = entries.some((entry) => entry.nutrients.protein !== null);
  const nutrition = formatNutritionLine(isProteinKnown ? totals : { ...totals, protein: null });
  return (
    <MessageBar
      icon="check"
      message={`${entries.length} added · ${nutrition}`}
      onUndo={canUndo ? onUndo : undefined}
    />
  );
}
