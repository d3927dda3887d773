import { formatCount } from "../format";
import {
  MIN_COMPLETE_DAY_COUNT,
  MIN_WEIGHT_SPAN_DAY_COUNT,
  type ExpenditureEvidence,
} from "./expenditure";

/** Tells the user what the estimate still needs. At least one requirement must be unmet. */
export function describeMissingEvidence({
  completeDayCount,
  weightSpanDayCount,
}: ExpenditureEvidence): string {
  const missingDayCount = MIN_COMPLETE_DAY_COUNT - completeDayCount;
  const spanText =
    weightSpanDayCount > 0 ? ` (yours span ${formatCount(weightSpanDayCount, "day")})` : "";
  const needs = [
    missingDayCount > 0 && formatCount(missingDayCount, "more fully logged day"),
    weightSpanDayCount < MIN_WEIGHT_SPAN_DAY_COUNT &&
      `two weights ${MIN_WEIGHT_SPAN_DAY_COUNT} days apart${spanText}`,
  ];
  return `Needs ${needs.filter(Boolean).join(" and ")}`;
}
