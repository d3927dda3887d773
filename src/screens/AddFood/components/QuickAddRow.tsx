import { useState, type ReactNode } from "react";
import { NutritionRow } from "@/components/food/NutritionRow";
import { IconTile } from "@/components/media/IconTile";
import { formatNumber } from "@/domain/format";
import { NUTRIENT_LABELS } from "@/domain/nutrients";
import { createQuickAddDraft } from "@/domain/forms/quickAddForm";
import type { QuickAdd } from "@/domain/typedLine/lineInterpretation";
import type { LoggingTarget } from "../loggingTarget";
import { QuickAddSheet } from "./QuickAddSheet";

interface QuickAddRowProps {
  quickAdd: QuickAdd;
  target: LoggingTarget;
  action: ReactNode;
}

/** `40 g carbs · 12 g fat`, without the values that were not typed. */
function formatCarbAndFat({ nutrients }: QuickAdd): string {
  return (["carb", "fat"] as const)
    .filter((macro) => nutrients[macro] !== null)
    .map(
      (macro) => `${formatNumber(nutrients[macro], 1)} g ${NUTRIENT_LABELS[macro].toLowerCase()}`,
    )
    .join(" · ");
}

export function QuickAddRow({ quickAdd, target, action }: QuickAddRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <NutritionRow
        leading={<IconTile icon="lightning-bolt" />}
        name={createQuickAddDraft(quickAdd).name}
        nutrients={quickAdd.nutrients}
        detail={formatCarbAndFat(quickAdd)}
        action={action}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <QuickAddSheet
          target={target}
          initialValues={quickAdd}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
