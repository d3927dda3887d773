import { z } from "zod";
import { dayKeySchema, type DayKey } from "./dates";
import { roundHalfUp, type NumberRange } from "./numbers";
import { KCAL_PER_GRAM, type MacroTotals } from "./nutrients";
import type { Activity, BodyMeasurements, GoalType } from "./profile";

const goalValue = z.number().int().nonnegative();

const goalsSchema = z.object({
  kcal: goalValue,
  protein: goalValue,
  carb: goalValue,
  fat: goalValue,
  waterMl: goalValue,
});
export type Goals = z.infer<typeof goalsSchema>;

/** Goals that apply from `effectiveDate` until the next dated goals. */
export const datedGoalsSchema = goalsSchema.extend({ effectiveDate: dayKeySchema });
export type DatedGoals = z.infer<typeof datedGoalsSchema>;

export const DEFAULT_GOALS: Goals = { kcal: 2000, protein: 120, carb: 220, fat: 65, waterMl: 2000 };

export const GOAL_RANGES: Record<keyof Goals, NumberRange> = {
  kcal: { min: 0, max: 10000 },
  protein: { min: 0, max: 1000 },
  carb: { min: 0, max: 2000 },
  fat: { min: 0, max: 1000 },
  waterMl: { min: 500, max: 6000 },
};

export const MIN_SUGGESTED_KCAL = 1200;
const FAT_ENERGY_SHARE = 0.25;
const ACTIVITY_FACTORS: Record<Activity, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
};
export const KCAL_ADJUSTMENTS: Record<GoalType, number> = { lose: -500, maintain: 0, gain: 300 };
const PROTEIN_PER_KG: Record<GoalType, number> = { lose: 1.6, maintain: 1.6, gain: 2 };

/** Daily energy expenditure in kcal: the Mifflin–St Jeor basal rate times the activity factor. */
export function calculateFormulaExpenditure(body: BodyMeasurements): number {
  const sexOffset = body.sex === "m" ? 5 : -161;
  const basalRate = 10 * body.weightKg + 6.25 * body.heightCm - 5 * body.age + sexOffset;
  return basalRate * ACTIVITY_FACTORS[body.activity];
}

export function calculateKcalGoal(expenditure: number, goalType: GoalType): number {
  return Math.max(MIN_SUGGESTED_KCAL, expenditure + KCAL_ADJUSTMENTS[goalType]);
}

/** Splits `kcal` into macros. Carbs come from the unrounded protein and fat. */
export function splitKcalGoal(kcal: number, weightKg: number, goalType: GoalType): MacroTotals {
  const protein = PROTEIN_PER_KG[goalType] * weightKg;
  const fatKcal = kcal * FAT_ENERGY_SHARE;
  const carbKcal = Math.max(0, kcal - fatKcal - protein * KCAL_PER_GRAM.protein);
  return {
    kcal: roundHalfUp(kcal),
    protein: roundHalfUp(protein),
    carb: roundHalfUp(carbKcal / KCAL_PER_GRAM.carb),
    fat: roundHalfUp(fatKcal / KCAL_PER_GRAM.fat),
  };
}

export function suggestGoals(body: BodyMeasurements, goalType: GoalType): MacroTotals {
  const kcal = calculateKcalGoal(calculateFormulaExpenditure(body), goalType);
  return splitKcalGoal(kcal, body.weightKg, goalType);
}

/** The goals on `day`, from a history in ascending order. Days before the first goals use those. */
export function findGoalsOnDay(history: readonly DatedGoals[], day: DayKey): Goals {
  return history.findLast((goals) => goals.effectiveDate <= day) ?? history[0] ?? DEFAULT_GOALS;
}

/** `value / goal`, capped at 1. A goal of 0 gives 0. */
export function calculateProgress(value: number, goal: number): number {
  return goal > 0 ? Math.min(1, value / goal) : 0;
}

/** A goal of 0 is no goal, so it is never exceeded. */
export function isOverGoal(value: number, goal: number): boolean {
  return goal > 0 && value > goal;
}

/** Energy within ±10% of the goal and protein at 90% of the goal or more. */
export function isOnTarget(intake: MacroTotals, goals: MacroTotals): boolean {
  return (
    Math.abs(intake.kcal - goals.kcal) * 10 <= goals.kcal &&
    intake.protein * 10 >= goals.protein * 9
  );
}
