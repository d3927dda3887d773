import {
  addDays,
  differenceInCalendarDays,
  format,
  lightFormat,
  parseISO,
  startOfISOWeek,
} from "date-fns";
import { z } from "zod";

/** A local calendar date, `YYYY-MM-DD`. Day keys order correctly as strings. */
export type DayKey = string;
export const dayKeySchema = z.iso.date();

/** An instant in ISO 8601 UTC, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = z.iso.datetime();

export interface DayRange {
  firstDay: DayKey;
  lastDay: DayKey;
}

export function toDayKey(date: Date): DayKey {
  return lightFormat(date, "yyyy-MM-dd");
}

/** The local start of the day. */
export function parseDayKey(day: DayKey): Date {
  return parseISO(day);
}

export function shiftDay(day: DayKey, dayCount: number): DayKey {
  return toDayKey(addDays(parseDayKey(day), dayCount));
}

export function countDaysBetween(earlierDay: DayKey, laterDay: DayKey): number {
  return differenceInCalendarDays(parseDayKey(laterDay), parseDayKey(earlierDay));
}

/** The Monday-to-Sunday week that contains `day`. */
export function getWeekRange(day: DayKey): DayRange {
  const firstDay = toDayKey(startOfISOWeek(parseDayKey(day)));
  return { firstDay, lastDay: shiftDay(firstDay, 6) };
}

export function listDays({ firstDay, lastDay }: DayRange): DayKey[] {
  const length = countDaysBetween(firstDay, lastDay) + 1;
  return Array.from({ length }, (_, offset) => shiftDay(firstDay, offset));
}

/** Formats `day` with a date-fns pattern. */
export function formatDay(day: DayKey, pattern: string): string {
  return format(parseDayKey(day), pattern);
}

/** `Today`, `Yesterday`, `Mon, Jan 4`, or `Jan 4, 2026` in another year. */
export function formatRelativeDay(day: DayKey, today: DayKey): string {
  if (day === today) return "Today";
  if (day === shiftDay(today, -1)) return "Yesterday";
  const isSameYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, isSameYear ? "EEE, MMM d" : "MMM d, yyyy");
}

const MILLISECONDS_PER_DAY = 86_400_000;

/**
 * The number of calendar days since 1970-01-01, for arithmetic on long series. `Date.parse` reads
 * a date without a time as UTC, where every day has 24 hours, so the time zone has no effect.
 */
export function toDayNumber(day: DayKey): number {
  return Date.parse(day) / MILLISECONDS_PER_DAY;
}

export function isDayInRange(day: DayKey, { firstDay, lastDay }: DayRange): boolean {
  return day >= firstDay && day <= lastDay;
}
