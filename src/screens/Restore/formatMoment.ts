import { format } from "date-fns";

/** `Jan 8, 2027 at 12:41`. */
export function formatMoment(time: Date, uses24HourClock: boolean): string {
  return format(time, `MMM d, yyyy 'at' ${uses24HourClock ? "HH:mm" : "h:mm a"}`);
}
