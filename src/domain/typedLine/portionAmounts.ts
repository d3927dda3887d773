import { getServingAmount, GRAM, MILLILITER, type Amount } from "../amount";
import type { Food } from "../food";
import { roundHalfUp } from "../numbers";
import { listInflections } from "../search/words";
import type { Portion } from "./portionLabels";

export function createBaseAmount({ baseUnit }: Food, baseAmount: number): Amount | null {
  const unit = baseUnit === "g" ? GRAM : MILLILITER;
  return baseUnit && { quantity: roundHalfUp(baseAmount, 2), unit };
}

/** `quantity` of what the label counts: 2 of `3 cookies` is ⅔ of the portion. */
export function countPortion(portion: Portion | undefined, quantity: number): Amount | null {
  return portion ? { quantity: quantity / portion.count, unit: portion.unit } : null;
}

export function countServings(food: Food, quantity: number): Amount {
  const serving = getServingAmount(food);
  return { quantity: serving.quantity * quantity, unit: serving.unit };
}

export function findNamedPortion(portions: Portion[], noun: string): Portion | undefined {
  const forms = listInflections(noun);
  const named = portions.filter(({ words }) => words.some((word) => forms.includes(word)));
  // `1 slice` reads better than half of `2 slices`.
  return named.find(({ count, size }) => count === 1 && size === named[0]?.size) ?? named[0];
}
