import { useEffect } from "react";
import { toDayKey } from "@/domain/dates";
import { useReturnToToday } from "@/hooks/useReturnToToday";
import { useToday } from "@/hooks/useToday";
import { useReminderSync } from "@/queries/reminders";
import { useServices } from "@/services/ServicesContext";

/** Keeps the water reminders scheduled, and opens Today when one is tapped. Renders nothing. */
export function ReminderSync() {
  const { notifications, clock } = useServices();
  const returnToToday = useReturnToToday();
  useReminderSync(useToday());

  useEffect(
    () => notifications.addTapListener(() => returnToToday(toDayKey(clock.getNow()))),
    [notifications, clock, returnToToday],
  );

  return null;
}
