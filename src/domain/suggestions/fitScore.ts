import { MACROS, type MacroTotals } from "../nutrients";
import type { Needs } from "./needs";

const KCAL_TOLERANCE = 100;
const EXCESS_PENALTY = 2;

/** Whether `serving` is within the remaining kcal plus the tolerance. */
export function fitsRemainingKcal(serving: MacroTotals, needs: Needs): boolean {
  return serving.kcal <= Math.max(0, needs.kcalBalance) + KCAL_TOLERANCE;
}

/** The distance of `serving` from the remaining macros, as shares of their goals. Lower is better. */
export function calculateFitScore(serving: MacroTotals, needs: Needs): number {
  const { goals, remaining } = needs;
  const distance = MACROS.filter((macro) => goals[macro] > 0).reduce(
    (sum, macro) => sum + Math.abs(remaining[macro] - serving[macro]) / goals[macro],
    0,
  );
  return distance + (fitsRemainingKcal(serving, needs) ? 0 : EXCESS_PENALTY);
}
