import { addDays, set, startOfDay } from "date-fns";
import type { ReminderSettings } from "./flags";
import { parseTimeOfDay } from "./timeOfDay";

/** iOS keeps 64 pending notifications. */
const MAX_PENDING_REMINDER_COUNT = 60;

const TITLE = "Time for some water";
const BODY = "Have a glass, then tap here to log it.";
const LAST_BODY = "Have a glass, and open Gramleaf to keep getting reminders.";

export interface Reminder {
  /** Contains the instant and the text, so a pending id that is still expected is up to date. */
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

interface ReminderState {
  settings: ReminderSettings;
  now: Date;
  isTodayGoalMet: boolean;
}

/** The wall-clock times from start to end inclusive. Empty if the end is before the start. */
export function listDailyReminderTimes({ startTime, endTime, intervalHours }: ReminderSettings) {
  const start = parseTimeOfDay(startTime);
  const end = parseTimeOfDay(endTime);
  const spanHours = end.hours - start.hours + (end.minutes - start.minutes) / 60;
  return Array.from({ length: Math.floor(spanHours / intervalHours) + 1 }, (_, index) => ({
    hours: start.hours + index * intervalHours,
    minutes: start.minutes,
  }));
}

function listReminderInstants({ settings, now, isTodayGoalMet }: ReminderState): Date[] {
  const dailyTimes = listDailyReminderTimes(settings);
  if (!settings.enabled || dailyTimes.length === 0) return [];
  const instants: Date[] = [];
  let dayOffset = isTodayGoalMet ? 1 : 0;
  while (instants.length < MAX_PENDING_REMINDER_COUNT) {
    const day = addDays(startOfDay(now), dayOffset++);
    for (const time of dailyTimes) {
      const instant = set(day, time);
      // A time in the hour that daylight saving skips moves forward, possibly onto the next time.
      if (instant > (instants.at(-1) ?? now)) instants.push(instant);
    }
  }
  return instants.slice(0, MAX_PENDING_REMINDER_COUNT);
}

/** The reminders that should be pending at `now`, in order, in the device's time zone. */
export function listExpectedReminders(state: ReminderState): Reminder[] {
  return listReminderInstants(state).map((fireAt, index, instants) => {
    const body = index === instants.length - 1 ? LAST_BODY : BODY;
    return { id: [fireAt.toISOString(), TITLE, body].join(" "), fireAt, title: TITLE, body };
  });
}
