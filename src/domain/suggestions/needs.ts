import type { Meal } from "../meals";
import { roundHalfUp } from "../numbers";
import type { MacroTotals } from "../nutrients";

/** With at most this much left, the day's calories count as used up. */
const USED_UP_KCAL = 100;

/**
 * `open`: calories remain. `proteinShort`: calories are used up, but protein is not met.
 * `goalsReached`: calories are used up and protein is met.
 */
export type NeedsStatus = "open" | "proteinShort" | "goalsReached";

/** What the rest of a day should provide. */
export interface Needs {
  status: NeedsStatus;
  meal: Meal;
  goals: MacroTotals;
  /** Each amount is clamped at 0. */
  remaining: MacroTotals;
  /** The kcal goal minus the intake: negative over the goal, and infinite if the goal is 0. */
  kcalBalance: number;
}

function getStatus(kcalBalance: number, remainingProtein: number): NeedsStatus {
  if (kcalBalance > USED_UP_KCAL) return "open";
  return remainingProtein > 0 ? "proteinShort" : "goalsReached";
}

export function calculateNeeds(goals: MacroTotals, intake: MacroTotals, meal: Meal): Needs {
  const getRemaining = (key: keyof MacroTotals) =>
    Math.max(0, roundHalfUp(goals[key] - intake[key], 1));
  const remaining = {
    kcal: getRemaining("kcal"),
    protein: getRemaining("protein"),
    carb: getRemaining("carb"),
    fat: getRemaining("fat"),
  };
  const kcalBalance = goals.kcal > 0 ? goals.kcal - intake.kcal : Infinity;
  return { status: getStatus(kcalBalance, remaining.protein), meal, goals, remaining, kcalBalance };
}
