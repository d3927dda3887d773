import { toDayNumber } from "../dates";
import type { WeightLog } from "../weight";
import { calculateMean, calculateMedian, sumSquaredDeviations } from "./statistics";

/** The usual day-to-day variation of a body weight, as a standard deviation. */
const MIN_WEIGHT_NOISE_KG = 0.5;
/** A weight this far from the robust line is taken as mistyped. */
const MAX_RESIDUAL_KG = 2.5;
/** About 2 kg a week. A steeper line comes from a wrong weight, not from diet. */
const MAX_KG_PER_DAY = 0.3;

export interface WeightSlope {
  kgPerDay: number;
  standardError: number;
  /** The days from the first to the last weight used. */
  spanDayCount: number;
  meanKg: number;
}

interface Point {
  day: number;
  kg: number;
}

/** Drops the points that are far from the Theil–Sen line, which one wrong value cannot tilt. */
function dropOutliers(points: Point[]): Point[] {
  const pairSlopes = points.flatMap((first, index) =>
    points.slice(index + 1).map((second) => (second.kg - first.kg) / (second.day - first.day)),
  );
  const slope = calculateMedian(pairSlopes);
  const boundedSlope = Math.abs(slope) <= MAX_KG_PER_DAY ? slope : 0;
  const intercept = calculateMedian(points.map(({ day, kg }) => kg - boundedSlope * day));
  return points.filter(
    ({ day, kg }) => Math.abs(kg - intercept - boundedSlope * day) <= MAX_RESIDUAL_KG,
  );
}

/**
 * The least-squares slope of a few weeks of weights, in ascending order, without mistyped ones.
 * Null if fewer than two plausible weights remain.
 */
export function fitWeightSlope(weights: readonly WeightLog[]): WeightSlope | null {
  const points = dropOutliers(weights.map(({ date, kg }) => ({ day: toDayNumber(date), kg })));
  if (points.length < 2) return null;

  const days = points.map(({ day }) => day);
  const meanDay = calculateMean(days);
  const meanKg = calculateMean(points.map(({ kg }) => kg));
  const daySpread = sumSquaredDeviations(days);
  const kgPerDay =
    points.reduce((sum, { day, kg }) => sum + (day - meanDay) * (kg - meanKg), 0) / daySpread;
  const residualSpread = sumSquaredDeviations(
    points.map(({ day, kg }) => kg - kgPerDay * (day - meanDay)),
  );
  const noiseKg = Math.max(
    MIN_WEIGHT_NOISE_KG,
    Math.sqrt(residualSpread / Math.max(1, points.length - 2)),
  );
  return {
    kgPerDay,
    standardError: noiseKg / Math.sqrt(daySpread),
    spanDayCount: Math.max(...days) - Math.min(...days),
    meanKg,
  };
}
