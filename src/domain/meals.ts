import { z } from "zod";
import { formatRelativeDay, type DayKey } from "./dates";

export const MEALS = ["breakfast", "lunch", "dinner", "snack"] as const;
export const mealSchema = z.enum(MEALS);
export type Meal = z.infer<typeof mealSchema>;

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: "Breakfast",
  lunch: "Lunch",
  dinner: "Dinner",
  snack: "Snack",
};

/** One meal of one day: the destination of new entries. */
export interface MealSlot {
  date: DayKey;
  meal: Meal;
}

/** The meal at a local time of day. Each range includes its start and excludes its end. */
export function getMealAtTime(time: Date): Meal {
  const hours = time.getHours() + time.getMinutes() / 60;
  if (hours < 10.5) return "breakfast";
  if (hours < 15) return "lunch";
  if (hours >= 17 && hours < 21) return "dinner";
  return "snack";
}

/** `Lunch · Today`. */
export function formatSlot({ date, meal }: MealSlot, today: DayKey): string {
  return `${MEAL_LABELS[meal]} · ${formatRelativeDay(date, today)}`;
}
