import { createFlagRepo } from "@/db/repositories/flagRepo";
import { createGoalsRepo } from "@/db/repositories/goalsRepo";
import { createProfileRepo } from "@/db/repositories/profileRepo";
import { createWaterRepo } from "@/db/repositories/waterRepo";
import type { Store } from "@/db/store";
import { toDayKey } from "@/domain/dates";
import { findGoalsOnDay } from "@/domain/goals";
import { listExpectedReminders, type Reminder } from "@/domain/reminders";
import { createSerialQueue } from "@/domain/serialQueue";
import { isWaterGoalMet, sumWaterMl } from "@/domain/water";
import type { NotificationService } from "@/services/notifications";

const runSerially = createSerialQueue();

/** Empty without a profile, as after all data is deleted. Ignores the permission. */
export async function readExpectedReminders(store: Store): Promise<Reminder[]> {
  const { reminders: settings, volumeUnit } = await createFlagRepo(store).getFlags();
  if (!settings.enabled || !(await createProfileRepo(store).findProfile())) return [];
  const now = store.clock.getNow();
  const today = toDayKey(now);
  const goals = findGoalsOnDay(await createGoalsRepo(store).listGoalHistory(), today);
  const totalMl = sumWaterMl(await createWaterRepo(store).listWaterLogs(today));
  const isTodayGoalMet = isWaterGoalMet(totalMl, goals.waterMl, volumeUnit);
  return listExpectedReminders({ settings, now, isTodayGoalMet });
}

/**
 * Makes the pending notifications match the stored data, and changes only those that differ.
 * Calls run one at a time, and each reads the data when it starts. `signal` stops the scheduling.
 */
export function reconcileReminders(
  store: Store,
  notifications: NotificationService,
  signal?: AbortSignal,
): Promise<void> {
  return runSerially(async () => {
    const isAllowed = (await notifications.getPermission()) === "granted";
    const expected = isAllowed ? await readExpectedReminders(store) : [];
    const pendingIds = await notifications.listPendingIds();

    // Cancelling first keeps the count below the limit of iOS.
    const staleIds = pendingIds.filter((id) => !expected.some((reminder) => reminder.id === id));
    await Promise.all(staleIds.map((id) => notifications.cancel(id)));

    for (const reminder of expected.filter(({ id }) => !pendingIds.includes(id))) {
      if (signal?.aborted) return;
      await notifications.schedule(reminder);
    }
  });
}
