import { toDayKey } from "@/domain/dates";
import { getMealAtTime, type MealSlot } from "@/domain/meals";
import { useServices } from "@/services/ServicesContext";

/** Returns a function that gives today's date and the meal of the current time. */
export function useCurrentSlot(): () => MealSlot {
  const { clock } = useServices();
  return () => {
    const now = clock.getNow();
    return { date: toDayKey(now), meal: getMealAtTime(now) };
  };
}
