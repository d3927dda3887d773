import type { ReactNode } from "react";
import { calculateNutrients, type Amount } from "@/domain/amount";
import { listUnitsOfDraft, type EntryDraft } from "@/domain/entry";
import { useAmountInput } from "@/hooks/useAmountInput";
import { Button } from "../buttons/Button";
import { Sheet } from "../layout/Sheet";
import { AmountEditor } from "./AmountEditor";
import { MacroColumns } from "./MacroColumns";

interface AmountSheetProps {
  draft: EntryDraft;
  submitLabel: string;
  onSubmit: (amount: Amount) => void;
  onClose: () => void;
  /** Further actions, below the primary one. */
  children?: ReactNode;
}

/** Edits the amount of one item of a meal or recipe, with live totals. */
export function AmountSheet({ onClose, children, ...props }: AmountSheetProps) {
  return (
    <Sheet title={props.draft.name} onClose={onClose}>
      <AmountForm {...props} />
      {children}
    </Sheet>
  );
}

function AmountForm({ draft, submitLabel, onSubmit }: Omit<AmountSheetProps, "onClose">) {
  const input = useAmountInput(draft.amount);
  const { amount } = input;
  const units = listUnitsOfDraft(draft, draft.food);
  return (
    <>
      <MacroColumns
        values={calculateNutrients(
          draft.referenceNutrients,
          amount ?? { ...draft.amount, quantity: 0 },
        )}
      />
      <AmountEditor input={input} units={units} baseUnit={draft.baseUnit} />
      <Button
        label={submitLabel}
        disabled={amount === null}
        ignoresDoubleTap
        onPress={() => amount && onSubmit(amount)}
      />
    </>
  );
}
