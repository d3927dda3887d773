import { createFlagRepo } from "@/db/repositories/flagRepo";
import { toDayKey } from "@/domain/dates";
import { toTimeOfDay } from "@/domain/timeOfDay";

/** A `seed` for `renderApp`: permitted reminders at 09:00, 13:00, 17:00 and 21:00. */
export function seedReminders(store, { notifications }) {
  notifications.permission.state = "granted";
  return createFlagRepo(store).saveFlags({
    reminders: { enabled: true, intervalHours: 4, startTime: "09:00", endTime: "21:00" },
  });
}

/** The local times of the pending notifications on `day`, in order. */
export function listPendingTimes({ notifications }, day) {
  return [...notifications.pending.values()]
    .filter(({ fireAt }) => toDayKey(fireAt) === day)
    .map(({ fireAt }) => toTimeOfDay(fireAt))
    .sort();
}
