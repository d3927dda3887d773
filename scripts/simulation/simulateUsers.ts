import { shiftDay } from "@/domain/dates";
import type { DayTotals } from "@/domain/dayTotals";
import { calculateFormulaExpenditure, calculateKcalGoal } from "@/domain/goals";
import type { BodyMeasurements, Profile } from "@/domain/profile";
import { estimateExpenditure, KCAL_PER_KG } from "@/domain/progress/expenditure";
import { calculateMedian } from "@/domain/progress/statistics";
import type { WeightLog } from "@/domain/weight";
import { createRandom, type Random } from "./random";

const FIRST_DAY = "2027-01-01";
const DAY_COUNT = 28;
const FORMULA_ERROR = 0.2;
const DAILY_INTAKE_VARIATION = 0.15;
const WEIGHT_NOISE_KG = 0.5;
const PROBABILITIES = { unlogged: 0.2, partlyLogged: 0.1, weighIn: 0.5, mistypedWeight: 0.02 };

function createUser(random: Random) {
  const body: BodyMeasurements = {
    sex: random.pick(["m", "f"]),
    age: Math.round(random.drawUniform(18, 70)),
    heightCm: random.drawUniform(155, 195),
    weightKg: random.drawUniform(55, 120),
    activity: random.pick(["sedentary", "light", "moderate", "active"]),
  };
  const goalType = random.pick<Profile["goalType"]>(["lose", "maintain", "gain"]);
  const formulaKcal = calculateFormulaExpenditure(body);
  return {
    profile: { ...body, goalType, targetWeightKg: null, createdAt: `${FIRST_DAY}T00:00:00.000Z` },
    formulaKcal,
    trueKcal: formulaKcal * random.drawUniform(1 - FORMULA_ERROR, 1 + FORMULA_ERROR),
    kcalGoal: calculateKcalGoal(formulaKcal, goalType),
  };
}

/** The user eats around the formula's goal, and the true weight follows the energy balance. */
function simulateDiary(user: ReturnType<typeof createUser>, random: Random) {
  const dayTotals: DayTotals[] = [];
  const weights: WeightLog[] = [];
  let trueKg = user.profile.weightKg;
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const date = shiftDay(FIRST_DAY, dayIndex);
    if (random.isDrawn(PROBABILITIES.weighIn)) {
      const typingError = random.isDrawn(PROBABILITIES.mistypedWeight) ? random.pick([-10, 10]) : 0;
      weights.push({
        date,
        kg: trueKg + random.drawNormal() * WEIGHT_NOISE_KG + typingError,
        importId: null,
      });
    }
    const eatenKcal = user.kcalGoal * (1 + random.drawNormal() * DAILY_INTAKE_VARIATION);
    trueKg += (eatenKcal - user.trueKcal) / KCAL_PER_KG;
    if (random.isDrawn(PROBABILITIES.unlogged)) continue;
    const loggedShare = random.isDrawn(PROBABILITIES.partlyLogged)
      ? random.drawUniform(0.2, 0.7)
      : 1;
    dayTotals.push({ date, kcal: eatenKcal * loggedShare, protein: 0, carb: 0, fat: 0 });
  }
  return { dayTotals, weights };
}

/** Median absolute errors in kcal a day. A user with no estimate yet has the formula's error. */
export function simulateUsers(userCount: number, seed: number) {
  const random = createRandom(seed);
  const results = Array.from({ length: userCount }, () => {
    const user = createUser(random);
    const { estimate } = estimateExpenditure({
      ...user,
      ...simulateDiary(user, random),
      today: shiftDay(FIRST_DAY, DAY_COUNT),
    });
    return {
      hasEstimate: estimate !== null,
      formulaError: Math.abs(user.formulaKcal - user.trueKcal),
      estimateError: Math.abs((estimate?.kcal ?? user.formulaKcal) - user.trueKcal),
    };
  });
  return {
    estimatedUserCount: results.filter(({ hasEstimate }) => hasEstimate).length,
    medianFormulaError: calculateMedian(results.map(({ formulaError }) => formulaError)),
    medianEstimateError: calculateMedian(results.map(({ estimateError }) => estimateError)),
  };
}
