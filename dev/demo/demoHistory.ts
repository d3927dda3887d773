import { getDay } from "date-fns";
import { parseDayKey, shiftDay, type DayKey } from "@/domain/dates";
import { MEALS, type Meal } from "@/domain/meals";
import { roundHalfUp } from "@/domain/numbers";
import { CHICKEN_LUNCH, DEMO_MENU, OATS_BREAKFAST, PIZZA_DINNER, type DemoDish } from "./demoMenu";

export const HISTORY_DAY_COUNT = 84;
export const CURRENT_WEIGHT_KG = 80;
const DAILY_LOSS_KG = 0.055;
const WEIGHT_NOISE_KG = 0.5;
const SATURDAY = 6;

/** Counted back from today. They leave a current streak of 12 days and a best streak of 23. */
const UNLOGGED_DAY_OFFSETS = [12, 36, 37, 55, 70];

export interface DemoDay {
  date: DayKey;
  dishes: Partial<Record<Meal, DemoDish>>;
  waterAmountsMl: number[];
  weightKg: number | null;
}

/** A Park–Miller generator of numbers in [0, 1), so that every run gives the same data. */
function createRandom(seed: number) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function createPastDay(today: DayKey, offset: number, getRandom: () => number): DemoDay {
  const date = shiftDay(today, -offset);
  const pickDish = (meal: Meal) =>
    DEMO_MENU[meal][Math.floor(getRandom() * DEMO_MENU[meal].length)];
  const dishes = Object.fromEntries(MEALS.map((meal) => [meal, pickDish(meal)]));
  if (getDay(parseDayKey(date)) === SATURDAY) dishes.dinner = PIZZA_DINNER;
  if (getRandom() < 0.2) dishes.snack = [];
  const noiseKg = (getRandom() * 2 - 1) * WEIGHT_NOISE_KG;
  const weightKg = roundHalfUp(CURRENT_WEIGHT_KG + offset * DAILY_LOSS_KG + noiseKg, 1);
  return {
    date,
    dishes,
    waterAmountsMl: [500, 250, 500, 500, 250, 250].slice(0, 4 + Math.floor(getRandom() * 3)),
    weightKg: getRandom() < 0.65 ? weightKg : null,
  };
}

/** Twelve weeks that end with `today`, oldest first. */
export function createDemoHistory(today: DayKey, isOverGoal: boolean): DemoDay[] {
  const getRandom = createRandom(20270108);
  const pastDays = Array.from(
    { length: HISTORY_DAY_COUNT },
    (_, index) => HISTORY_DAY_COUNT - index,
  )
    .filter((offset) => !UNLOGGED_DAY_OFFSETS.includes(offset))
    .map((offset) => createPastDay(today, offset, getRandom));
  const currentDay = {
    date: today,
    dishes: {
      breakfast: OATS_BREAKFAST,
      lunch: CHICKEN_LUNCH,
      dinner: isOverGoal ? PIZZA_DINNER : [],
    },
    waterAmountsMl: isOverGoal ? [500, 250, 500, 500, 500] : [500, 250, 500],
    weightKg: CURRENT_WEIGHT_KG,
  };
  return [...pastDays, currentDay];
}
