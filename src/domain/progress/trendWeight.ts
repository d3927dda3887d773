import { isDayInRange, shiftDay, toDayNumber, type DayKey } from "../dates";
import { clampToRange } from "../numbers";
import type { WeightLog } from "../weight";
import { fitWeightSlope } from "./weightSlope";

const DAILY_DECAY = 0.9;
const RATE_WINDOW_DAY_COUNT = 28;
const MIN_RATE_SPAN_DAY_COUNT = 7;
const MAX_PROJECTION_DAY_COUNT = 3 * 365;

export interface TrendPoint {
  date: DayKey;
  dayNumber: number;
  kg: number;
  trendKg: number;
}

/** The exponential moving average of weights in ascending order, with alpha = 1 − 0.9^gapDays. */
export function calculateTrend(weights: readonly WeightLog[]): TrendPoint[] {
  let previous: TrendPoint | undefined;
  return weights.map(({ date, kg }) => {
    const dayNumber = toDayNumber(date);
    const alpha = previous ? 1 - DAILY_DECAY ** (dayNumber - previous.dayNumber) : 1;
    const trendKg = alpha * kg + (1 - alpha) * (previous?.trendKg ?? kg);
    previous = { date, dayNumber, kg, trendKg };
    return previous;
  });
}

/** The change in kg a week over the last four weeks. Null until their weights span a week. */
export function calculateWeeklyRate(weights: readonly WeightLog[], today: DayKey): number | null {
  const firstDay = shiftDay(today, -RATE_WINDOW_DAY_COUNT);
  const slope = fitWeightSlope(
    weights.filter(({ date }) => isDayInRange(date, { firstDay, lastDay: today })),
  );
  return slope && slope.spanDayCount >= MIN_RATE_SPAN_DAY_COUNT ? slope.kgPerDay * 7 : null;
}

export interface WeightTarget {
  targetKg: number;
  /** The trend weight when the target was set. */
  startKg: number;
}

/** The start is read from `trend`, so correcting a mistyped weight corrects it too. */
export function findTarget(
  targetKg: number | null,
  startDay: DayKey | null,
  trend: readonly TrendPoint[],
): WeightTarget | null {
  const start = trend.findLast(({ date }) => startDay !== null && date <= startDay) ?? trend[0];
  return targetKg !== null && start ? { targetKg, startKg: start.trendKg } : null;
}

export interface TargetProgress {
  /** From 0 to 1. At 1 the target is reached. */
  fraction: number;
  remainingKg: number;
  /** Null unless the trend moves toward the target and reaches it within three years. */
  projectedDate: DayKey | null;
}

export function calculateTargetProgress(
  { targetKg, startKg }: WeightTarget,
  trend: { kg: number; weeklyRate: number | null },
  today: DayKey,
): TargetProgress {
  const rawFraction = targetKg === startKg ? 1 : (trend.kg - startKg) / (targetKg - startKg);
  const fraction = clampToRange(rawFraction, { min: 0, max: 1 });
  if (fraction === 1) return { fraction, remainingKg: 0, projectedDate: null };

  const dayCount = trend.weeklyRate ? Math.ceil(((targetKg - trend.kg) / trend.weeklyRate) * 7) : 0;
  const isReachable = dayCount > 0 && dayCount <= MAX_PROJECTION_DAY_COUNT;
  return {
    fraction,
    remainingKg: Math.abs(targetKg - trend.kg),
    projectedDate: isReachable ? shiftDay(today, dayCount) : null,
  };
}
