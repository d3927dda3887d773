import type { CheckIn } from "./checkIn";
import type { DayTotals } from "../dayTotals";
import type { Expenditure } from "./expenditure";
import type { GoalProposal } from "./goalProposal";
import type { TrendPoint, WeightTarget } from "./trendWeight";
import type { WeeklySummary } from "./weeklySummary";

export const WEEKS_PER_PAGE = 26;

/** All that the Progress tab shows. */
export interface ProgressReport {
  trend: TrendPoint[];
  weeklyRate: number | null;
  target: WeightTarget | null;
  /** From at least 28 days ago to today. */
  dayTotals: DayTotals[];
  expenditure: Expenditure;
  /** Null unless a check-in is due and would change the goals. */
  proposal: GoalProposal | null;
  lastCheckIn: CheckIn | null;
  weeks: WeeklySummary[];
  hasEarlierWeeks: boolean;
}
