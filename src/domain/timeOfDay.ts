import { format, lightFormat, set } from "date-fns";

/** A local wall-clock time, `HH:mm`. Times of day order correctly as strings. */
export type TimeOfDay = string;

export function toTimeOfDay(date: Date): TimeOfDay {
  return lightFormat(date, "HH:mm");
}

export function parseTimeOfDay(time: TimeOfDay): { hours: number; minutes: number } {
  return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3)) };
}

/** `time` on a date that has no daylight-saving change, for pickers and formatting. */
export function convertTimeOfDayToDate(time: TimeOfDay): Date {
  return set(new Date(2001, 0, 15), parseTimeOfDay(time));
}

/** `21:00` or `9:00 PM`. */
export function formatTime(date: Date, uses24HourClock: boolean): string {
  return format(date, uses24HourClock ? "HH:mm" : "h:mm a");
}

/** `Jan 8, 2027 at 21:00`. */
export function formatDateTime(date: Date, uses24HourClock: boolean): string {
  return `${format(date, "MMM d, yyyy")} at ${formatTime(date, uses24HourClock)}`;
}
