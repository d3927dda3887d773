import {
  getWeekRange,
  isDayInRange,
  listDays,
  shiftDay,
  type DayKey,
  type DayRange,
} from "../dates";
import type { DayTotals } from "../dayTotals";
import { findGoalsOnDay, isOnTarget, type DatedGoals } from "../goals";
import type { WeightLog } from "../weight";
import { calculateMean } from "./statistics";

export interface WeeklySummary extends DayRange {
  /** Null if the week has no weight. */
  averageKg: number | null;
  /** Against the previous calendar week. Null if either week has no weight. */
  changeKg: number | null;
  /** Over the logged days. Null if there are none. */
  averageKcal: number | null;
  averageProtein: number | null;
  /** Whether each day from Monday to Sunday was on target. */
  onTargetDays: boolean[];
}

interface WeeklySummaryInput {
  /** The summaries cover the weeks that overlap this range. */
  range: DayRange;
  dayTotals: readonly DayTotals[];
  weights: readonly WeightLog[];
  goalHistory: readonly DatedGoals[];
}

function calculateMeanOrNull(values: number[]): number | null {
  return values.length > 0 ? calculateMean(values) : null;
}

/** The newest week first. */
export function summarizeWeeks({
  range,
  dayTotals,
  weights,
  goalHistory,
}: WeeklySummaryInput): WeeklySummary[] {
  const totalsByDay = new Map(dayTotals.map((totals) => [totals.date, totals]));
  const firstMonday = getWeekRange(range.firstDay).firstDay;
  const firstWeightDay = shiftDay(firstMonday, -7);
  const relevantWeights = weights.filter(({ date }) => date >= firstWeightDay);
  const averageWeights = (week: DayRange) =>
    calculateMeanOrNull(
      relevantWeights.filter(({ date }) => isDayInRange(date, week)).map(({ kg }) => kg),
    );

  function isDayOnTarget(day: DayKey): boolean {
    const totals = totalsByDay.get(day);
    return totals !== undefined && isOnTarget(totals, findGoalsOnDay(goalHistory, day));
  }

  const summaries: WeeklySummary[] = [];
  let previousKg = averageWeights(getWeekRange(firstWeightDay));
  for (let monday = firstMonday; monday <= range.lastDay; monday = shiftDay(monday, 7)) {
    const week = getWeekRange(monday);
    const days = listDays(week);
    const loggedDays = days.flatMap((day) => totalsByDay.get(day) ?? []);
    const averageKg = averageWeights(week);
    summaries.push({
      ...week,
      averageKg,
      changeKg: averageKg === null || previousKg === null ? null : averageKg - previousKg,
      averageKcal: calculateMeanOrNull(loggedDays.map(({ kcal }) => kcal)),
      averageProtein: calculateMeanOrNull(loggedDays.map(({ protein }) => protein)),
      onTargetDays: days.map(isDayOnTarget),
    });
    previousKg = averageKg;
  }
  return summaries.reverse();
}
