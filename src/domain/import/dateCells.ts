import { addDays, isValid, parse } from "date-fns";
import { dayKeySchema, parseDayKey, toDayKey, type DayKey } from "../dates";

export const DATE_ORDERS = ["day-first", "month-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const TRAILING_TIME = /(?:T|,?\s+(?:at\s+)?)(\d{1,2}:\d\d.*)$/i;
const LEADING_WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const NUMERIC_DATE = /^(\d\d?)[-./ ]+(\d\d?)[-./ ]+(?:\d\d|\d{4})$/;
/** A spreadsheet's count of days since its epoch, with the time as a fraction. */
const SERIAL_DATE = /^(\d{5})(?:[.,]\d+)?$/;
const SERIAL_EPOCH = new Date(1899, 11, 30);
const CLOCK_TIME = /^(\d\d?)(?:[:.h](\d\d))?(?::[\d.]+)?\s*(?:([ap])\.?\s?m\b)?/i;
const DAY_FRACTION = /^0[.,]\d+$/;

/** Splits `2026-10-16 08:05` into its date and its time, which is empty if there is none. */
export function splitDateCell(text: string): { dateText: string; timeText: string } {
  const match = TRAILING_TIME.exec(text);
  return { dateText: text.slice(0, match?.index), timeText: match?.[1] ?? "" };
}

/** The order that `dateText` proves, or null if the order does not affect its meaning. */
export function detectDateOrder(dateText: string): DateOrder | "ambiguous" | null {
  const match = NUMERIC_DATE.exec(dateText);
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[2])];
  if (first === second || Math.min(first, second) > 12 || Math.max(first, second) > 31) return null;
  if (first > 12) return "day-first";
  return second > 12 ? "month-first" : "ambiguous";
}

/** The date-fns pattern of a date whose parts are separated by single spaces. */
function getDatePattern(words: string, order: DateOrder): string {
  if (/^\d{8}$/.test(words)) return "yyyyMMdd";
  const month = /[a-z]/.test(words) ? "MMMM" : "M";
  if (/^\d{4} /.test(words)) return `yyyy ${month} d`;
  const year = / \d{4}$/.test(words) ? "yyyy" : "yy";
  const isMonthFirst = month === "M" ? order === "month-first" : /^[a-z]/.test(words);
  return isMonthFirst ? `${month} d ${year}` : `d ${month} ${year}`;
}

/** Returns null for text that is not a date. `today` gives a two-digit year its century. */
export function parseDateText(dateText: string, order: DateOrder, today: DayKey): DayKey | null {
  if (dayKeySchema.safeParse(dateText).success) return dateText;
  const serial = SERIAL_DATE.exec(dateText);
  if (serial) return toDayKey(addDays(SERIAL_EPOCH, Number(serial[1])));

  const words = dateText
    .toLowerCase()
    .replace(LEADING_WEEKDAY, "")
    .replace(/(\d)(st|nd|rd|th)\b/, "$1")
    .replace(/\bsept\b/, "sep")
    .replace(/[-\s./,]+/g, " ")
    .trim();
  const date = parse(words, getDatePattern(words, order), parseDayKey(today));
  return isValid(date) ? toDayKey(date) : null;
}

/** The minutes since midnight of `05:17`, `9:00 AM` or a spreadsheet's `0.375`, else null. */
export function parseTimeText(text: string): number | null {
  if (DAY_FRACTION.test(text)) return Math.round(Number(text.replace(",", ".")) * 24 * 60);
  const [, hourText, minuteText, period] = CLOCK_TIME.exec(text) ?? [];
  const [hour, minute] = [Number(hourText), Number(minuteText ?? 0)];
  if (!(minuteText || period) || hour > 23 || minute > 59) return null;
  const hourOfDay = period ? (hour % 12) + (period.toLowerCase() === "p" ? 12 : 0) : hour;
  return hourOfDay * 60 + minute;
}
