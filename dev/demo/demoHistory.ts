import { getDay } from "date-fns";
import { parseDayKey, shiftDay, type DayKey } from "@/domain/dates";
import { MEALS, type Meal } from "@/domain/meals";
import { roundHalfUp } from "@/domain/numbers";
import { createRandom, type Random } from "../../scripts/simulation/random";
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

function createPastDay(today: DayKey, offset: number, random: Random): DemoDay {
  const date = shiftDay(today, -offset);
  const pickDish = (meal: Meal) =>
    DEMO_MENU[meal][Math.floor(random.drawUniform(0, DEMO_MENU[meal].length))];
  const dishes = Object.fromEntries(MEALS.map((meal) => [meal, pickDish(meal)]));
  if (getDay(parseDayKey(date)) === SATURDAY) dishes.dinner = PIZZA_DINNER;
  if (random.isDrawn(0.2)) dishes.snack = [];
  const noiseKg = random.drawUniform(-WEIGHT_NOISE_KG, WEIGHT_NOISE_KG);
  const weightKg = roundHalfUp(CURRENT_WEIGHT_KG + offset * DAILY_LOSS_KG + noiseKg, 1);
  return {
    date,
    dishes,
    waterAmountsMl: [500, 250, 500, 500, 250, 250].slice(
      0,
      4 + Math.floor(random.drawUniform(0, 3)),
    ),
    weightKg: random.isDrawn(0.65) ? weightKg : null,
  };
}

/** Twelve weeks that end with `today`, oldest first. */
export function createDemoHistory(today: DayKey, isOverGoal: boolean): DemoDay[] {
  const random = createRandom(20270108);
  const pastDays = Array.from(
    { length: HISTORY_DAY_COUNT },
    (_, index) => HISTORY_DAY_COUNT - index,
  )
    .filter((offset) => !UNLOGGED_DAY_OFFSETS.includes(offset))
    .map((offset) => createPastDay(today, offset, random));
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
