import { isDayInRange, shiftDay, type DayKey } from "../dates";
import type { DayTotals } from "../dayTotals";
import { calculateFormulaExpenditure, KCAL_ADJUSTMENTS, MIN_SUGGESTED_KCAL } from "../goals";
import { roundHalfUp } from "../numbers";
import { getBodyMeasurements, type Profile } from "../profile";
import type { WeightLog } from "../weight";
import { calculateMean, calculateMedian, sumSquaredDeviations } from "./statistics";
import { fitWeightSlope, type WeightSlope } from "./weightSlope";

export const EXPENDITURE_WINDOW_DAY_COUNT = 28;
export const MIN_COMPLETE_DAY_COUNT = 14;
export const MIN_WEIGHT_SPAN_DAY_COUNT = 14;
export const KCAL_PER_KG = 7700;

/** A day counts as partly logged below this share of the user's median day, or below the floor. */
const PARTIAL_DAY_SHARE = 0.65;
const PARTIAL_DAY_FLOOR_KCAL = 800;

/** Standard deviations of the starting value, as shares of it. */
const FORMULA_UNCERTAINTY = 0.12;
const GOAL_UNCERTAINTY = 0.25;

/** A lower result means that much food went unlogged. */
const MIN_EXPENDITURE_KCAL = 1000;

interface ExpenditureInput {
  dayTotals: readonly DayTotals[];
  /** In ascending order. */
  weights: readonly WeightLog[];
  profile: Profile;
  kcalGoal: number;
  today: DayKey;
}

export interface ExpenditureEvidence {
  completeDayCount: number;
  partialDayCount: number;
  weightSpanDayCount: number;
}

export interface ExpenditureEstimate {
  /** The blend of `measuredKcal` and `startingKcal`, rounded to 10 kcal. */
  kcal: number;
  meanIntakeKcal: number;
  kgPerDay: number;
  measuredKcal: number;
  /** The formula's value or, for an incomplete profile, the value that the kcal goal implies. */
  startingKcal: number;
  isFromFormula: boolean;
  /** The share of `measuredKcal` in the blend, from 0 to 1. */
  evidenceShare: number;
  meanWeightKg: number;
}

export interface Expenditure extends ExpenditureEvidence {
  /** Null until there is enough evidence. */
  estimate: ExpenditureEstimate | null;
}

function blendEstimate(
  intakes: number[],
  slope: WeightSlope,
  { profile, kcalGoal }: ExpenditureInput,
): ExpenditureEstimate {
  const meanIntakeKcal = calculateMean(intakes);
  const measuredKcal = meanIntakeKcal - KCAL_PER_KG * slope.kgPerDay;
  // The mean is uncertain only for the days of the window that it lacks.
  const missingShare = 1 - intakes.length / EXPENDITURE_WINDOW_DAY_COUNT;
  const intakeVariance = (sumSquaredDeviations(intakes) / intakes.length ** 2) * missingShare;
  const measuredVariance = (KCAL_PER_KG * slope.standardError) ** 2 + intakeVariance;

  const body = getBodyMeasurements(profile, slope.meanKg);
  const startingKcal = body
    ? calculateFormulaExpenditure(body)
    : Math.max(MIN_SUGGESTED_KCAL, kcalGoal - KCAL_ADJUSTMENTS[profile.goalType]);
  const startingVariance = (startingKcal * (body ? FORMULA_UNCERTAINTY : GOAL_UNCERTAINTY)) ** 2;

  const evidenceShare = startingVariance / (startingVariance + measuredVariance);
  const blendedKcal = evidenceShare * measuredKcal + (1 - evidenceShare) * startingKcal;
  return {
    kcal: Math.max(MIN_EXPENDITURE_KCAL, roundHalfUp(blendedKcal / 10) * 10),
    meanIntakeKcal,
    kgPerDay: slope.kgPerDay,
    measuredKcal,
    startingKcal,
    isFromFormula: body !== null,
    evidenceShare,
    meanWeightKg: slope.meanKg,
  };
}

/** Mean intake − 7,700 kcal/kg × the weight slope, over the 28 days before `today`. */
export function estimateExpenditure(input: ExpenditureInput): Expenditure {
  const { dayTotals, weights, today } = input;
  const firstDay = shiftDay(today, -EXPENDITURE_WINDOW_DAY_COUNT);
  const loggedIntakes = dayTotals
    .filter(({ date }) => date >= firstDay && date < today)
    .map(({ kcal }) => kcal);
  const plausibleIntakes = loggedIntakes.filter((kcal) => kcal >= PARTIAL_DAY_FLOOR_KCAL);
  const minCompleteKcal = PARTIAL_DAY_SHARE * calculateMedian(plausibleIntakes);
  const intakes = plausibleIntakes.filter((kcal) => kcal >= minCompleteKcal);

  // This morning's weight is the result of yesterday's intake.
  const slope = fitWeightSlope(
    weights.filter(({ date }) => isDayInRange(date, { firstDay, lastDay: today })),
  );
  const hasEvidence =
    slope !== null &&
    slope.spanDayCount >= MIN_WEIGHT_SPAN_DAY_COUNT &&
    intakes.length >= MIN_COMPLETE_DAY_COUNT;
  return {
    completeDayCount: intakes.length,
    partialDayCount: loggedIntakes.length - intakes.length,
    weightSpanDayCount: slope?.spanDayCount ?? 0,
    estimate: hasEvidence ? blendEstimate(intakes, slope, input) : null,
  };
}
