import { useState } from "react";
import { isMeasure, isSameUnit, QUANTITY_RANGE, type Amount } from "@/domain/amount";
import { convertQuantity, stepQuantity } from "@/domain/forms/amountEditing";
import type { Unit } from "@/domain/food";
import { formatInputNumber } from "@/domain/format";
import { createNumberField } from "@/domain/forms/numberField";
import { useServices } from "@/services/ServicesContext";

export type AmountInput = ReturnType<typeof useAmountInput>;

/** The state of `AmountEditor`. `amount` is null, and `error` is set, while the text is invalid. */
export function useAmountInput(initialAmount: Amount) {
  const { locale } = useServices();
  const [unit, setUnit] = useState(initialAmount.unit);
  // The initial quantity stays a number until it is edited, so ⅓ is not rounded to its text, 0.33.
  const [input, setInput] = useState<{ quantity: number } | { typedText: string }>(initialAmount);

  const isTyped = "typedText" in input;
  const quantityField = createNumberField({ range: QUANTITY_RANGE }, locale.decimalSeparator);
  const result = isTyped
    ? quantityField.safeParse(input.typedText)
    : { data: input.quantity, error: undefined };
  const amount = result.data === undefined ? null : { quantity: result.data, unit };

  return {
    amount,
    unit,
    text: isTyped ? input.typedText : formatInputNumber(input.quantity),
    error: result.error?.issues[0]?.message,

    setText: (typedText: string) => setInput({ typedText }),

    stepAmount(direction: 1 | -1) {
      setInput({
        quantity: stepQuantity(amount ?? { quantity: QUANTITY_RANGE.min, unit }, direction),
      });
    },

    /** A number typed for a portion is kept for a measure, so the user can type 50, then choose g. */
    changeUnit(newUnit: Unit) {
      if (isSameUnit(unit, newUnit)) return;
      setUnit(newUnit);
      if (!amount) return;
      const keepsNumber = isTyped && !isMeasure(unit) && isMeasure(newUnit);
      setInput({ quantity: keepsNumber ? amount.quantity : convertQuantity(amount, newUnit) });
    },
  };
}
