import { subHours } from "date-fns";
import { useEffect, useEffectEvent } from "react";
import { toDayKey } from "@/domain/dates";
import type { MealSlot } from "@/domain/meals";
import { useServices } from "@/services/ServicesContext";
import { useCurrentSlot } from "./useCurrentSlot";

/** Until this hour, a user who returns to the app may still be logging the evening before. */
const MORNING_START_HOUR = 4;

/**
 * Calls `onReset` with the current slot when the app resumes on a later morning than the day of
 * `slot`. It does nothing if `slot` was already a past day when the user chose it.
 */
export function useOvernightReset({ date, meal }: MealSlot, onReset: (slot: MealSlot) => void) {
  const { clock, addResumeListener } = useServices();
  const getCurrentSlot = useCurrentSlot();
  const resetSlot = useEffectEvent(() => onReset(getCurrentSlot()));

  // `meal` is a dependency because choosing a meal after midnight also confirms the day.
  useEffect(() => {
    if (date < toDayKey(clock.getNow())) return;
    return addResumeListener(() => {
      if (toDayKey(subHours(clock.getNow(), MORNING_START_HOUR)) > date) resetSlot();
    });
  }, [date, meal, clock, addResumeListener]);
}
