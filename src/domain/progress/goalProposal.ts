import type { CheckIn } from "./checkIn";
import { shiftDay, type DayKey } from "../dates";
import { calculateKcalGoal, MIN_SUGGESTED_KCAL, splitKcalGoal, type Goals } from "../goals";
import { clampToRange } from "../numbers";
import type { GoalType } from "../profile";
import type { ExpenditureEstimate } from "./expenditure";

const MAX_WEEKLY_KCAL_CHANGE = 150;
/** A smaller change is within the estimate's noise. */
const MIN_KCAL_CHANGE = 30;
const CHECK_IN_INTERVAL_DAY_COUNT = 7;

export interface GoalProposal {
  expenditureKcal: number;
  currentGoals: Goals;
  proposedGoals: Goals;
}

/** The first day on which a new proposal can follow `lastCheckIn`. */
export function getNextCheckInDay(lastCheckIn: CheckIn): DayKey {
  return shiftDay(lastCheckIn.date, CHECK_IN_INTERVAL_DAY_COUNT);
}

/** Null if the goal is already right, or if one week's change cannot reach 1,200 kcal. */
export function proposeGoals(
  estimate: Pick<ExpenditureEstimate, "kcal" | "meanWeightKg">,
  currentGoals: Goals,
  goalType: GoalType,
): GoalProposal | null {
  const kcal = clampToRange(calculateKcalGoal(estimate.kcal, goalType), {
    min: currentGoals.kcal - MAX_WEEKLY_KCAL_CHANGE,
    max: currentGoals.kcal + MAX_WEEKLY_KCAL_CHANGE,
  });
  if (kcal < MIN_SUGGESTED_KCAL || Math.abs(kcal - currentGoals.kcal) < MIN_KCAL_CHANGE)
    return null;
  const proposedGoals = {
    ...currentGoals,
    ...splitKcalGoal(kcal, estimate.meanWeightKg, goalType),
  };
  return { expenditureKcal: estimate.kcal, currentGoals, proposedGoals };
}
