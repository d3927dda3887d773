import type { DayKey } from "./dates";

/** The run of logged days that ends today, or yesterday while today is empty. */
export interface CurrentStreak {
  dayCount: number;
  /** Null when `dayCount` is 0. */
  lastDay: DayKey | null;
}

const YEAR_DAY_COUNT = 365;
/** After these, each further year is a milestone. */
const FIRST_YEAR_MILESTONES = [3, 7, 14, 30, 50, 100, 200];

/** The smallest milestone above `dayCount`. */
export function getNextMilestone(dayCount: number): number {
  return (
    FIRST_YEAR_MILESTONES.find((milestone) => milestone > dayCount) ??
    (Math.floor(dayCount / YEAR_DAY_COUNT) + 1) * YEAR_DAY_COUNT
  );
}

export function isMilestone(dayCount: number): boolean {
  return dayCount > 0 && getNextMilestone(dayCount - 1) === dayCount;
}
