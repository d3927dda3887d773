import { KCAL_PER_GRAM, type MacroTotals } from "../nutrients";
import type { Needs } from "./needs";

const MAX_DAILY_KCAL_SHARE = 0.4;
const LOW_CALORIE_MAX_KCAL = 100;
const LEAN_PROTEIN = { maxKcal: 200, minProtein: 5, minProteinShare: 0.3 };

/** What one serving must satisfy to be a candidate. */
export interface ServingLimits {
  maxKcal: number;
  minProtein: number;
  minProteinShare: number;
}

export function getServingLimits({ status, goals }: Needs): ServingLimits {
  const maxKcal = goals.kcal > 0 ? goals.kcal * MAX_DAILY_KCAL_SHARE : Number.MAX_SAFE_INTEGER;
  if (status === "proteinShort") {
    return { ...LEAN_PROTEIN, maxKcal: Math.min(maxKcal, LEAN_PROTEIN.maxKcal) };
  }
  return {
    maxKcal: status === "goalsReached" ? Math.min(maxKcal, LOW_CALORIE_MAX_KCAL) : maxKcal,
    minProtein: 0,
    minProteinShare: 0,
  };
}

/** The share of the energy that protein provides, from 0 to 1. */
export function calculateProteinShare({ kcal, protein }: MacroTotals): number {
  return kcal > 0 ? Math.min(1, (protein * KCAL_PER_GRAM.protein) / kcal) : 0;
}

export function isWithinLimits(serving: MacroTotals, limits: ServingLimits): boolean {
  return (
    serving.kcal <= limits.maxKcal &&
    serving.protein >= limits.minProtein &&
    calculateProteinShare(serving) >= limits.minProteinShare
  );
}
