import { getBaseAmount, isMeasure, QUANTITY_RANGE, type Amount } from "../amount";
import type { Unit } from "../food";
import { clampToRange, roundHalfUp } from "../numbers";

/** The next multiple of the unit's step: 10 g or ml, or half an ounce or portion. */
export function stepQuantity({ quantity, unit }: Amount, direction: 1 | -1): number {
  const step = isMeasure(unit) && unit.baseAmount === 1 ? 10 : 0.5;
  const stepCount =
    direction === 1 ? Math.floor(quantity / step) + 1 : Math.ceil(quantity / step) - 1;
  return stepCount < 1 ? quantity : clampToRange(stepCount * step, QUANTITY_RANGE);
}

/** The quantity after a change to `unit`: the same weight in a measure, and one of a portion. */
export function convertQuantity(amount: Amount, unit: Unit): number {
  const baseAmount = getBaseAmount(amount);
  if (!isMeasure(unit) || baseAmount === null || unit.baseAmount === null) return 1;
  return clampToRange(roundHalfUp(baseAmount / unit.baseAmount, 1), QUANTITY_RANGE);
}
