import type { CheckIn } from "@/domain/progress/checkIn";
import { getWeekRange, shiftDay, toDayKey, type DayKey } from "@/domain/dates";
import { findGoalsOnDay } from "@/domain/goals";
import { estimateExpenditure, EXPENDITURE_WINDOW_DAY_COUNT } from "@/domain/progress/expenditure";
import { getNextCheckInDay, proposeGoals, type GoalProposal } from "@/domain/progress/goalProposal";
import type { ProgressReport } from "@/domain/progress/progressReport";
import { calculateTrend, calculateWeeklyRate, findTarget } from "@/domain/progress/trendWeight";
import { summarizeWeeks } from "@/domain/progress/weeklySummary";
import { checkInsTable, metadataTable } from "../schemas/tables";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";
import { createEntryRepo } from "./entryRepo";
import { createGoalsRepo, writeCurrentGoals } from "./goalsRepo";
import { createMetadataRepo } from "./metadataRepo";
import { createProfileRepo } from "./profileRepo";
import { createWeightRepo } from "./weightRepo";

export interface CheckInAnswer {
  proposal: GoalProposal;
  decision: CheckIn["decision"];
}

export function createProgressRepo(store: Store) {
  const { database, clock } = store;

  async function findFirstRecordDay(today: DayKey): Promise<DayKey | null> {
    const [row] = await database.queryRows(
      `SELECT min(day) AS day FROM (
         SELECT min(date) AS day FROM entries UNION ALL SELECT min(date) FROM weight_logs
       ) WHERE day <= ?`,
      [today],
    );
    return row?.day?.toString() ?? null;
  }

  async function readWeeks(today: DayKey, weekCount: number) {
    const earliestDay = shiftDay(getWeekRange(today).firstDay, -7 * (weekCount - 1));
    const firstRecordDay = await findFirstRecordDay(today);
    const hasEarlierWeeks = firstRecordDay !== null && firstRecordDay < earliestDay;
    const firstDay = hasEarlierWeeks ? earliestDay : firstRecordDay;
    const windowStart = shiftDay(today, -EXPENDITURE_WINDOW_DAY_COUNT);
    const dayTotals = await createEntryRepo(store).listDayTotals({
      firstDay: earliestDay < windowStart ? earliestDay : windowStart,
      lastDay: today,
    });
    return { range: firstDay ? { firstDay, lastDay: today } : null, dayTotals, hasEarlierWeeks };
  }

  return {
    /** Reads the entries of the last `weekCount` weeks only. Null if there is no profile. */
    async getReport(today: DayKey, weekCount: number): Promise<ProgressReport | null> {
      const profile = await createProfileRepo(store).findProfile();
      if (!profile) return null;
      const weights = (await createWeightRepo(store).listWeights()).filter(
        ({ date }) => date <= today,
      );
      const goalHistory = await createGoalsRepo(store).listGoalHistory();
      const { range, dayTotals, hasEarlierWeeks } = await readWeeks(today, weekCount);
      const [lastCheckIn = null] = await selectRecords(
        database,
        checkInsTable,
        "WHERE date <= ? ORDER BY date DESC LIMIT 1",
        [today],
      );
      const targetStartDay = await createMetadataRepo(store).findValue("targetStartDay");
      const trend = calculateTrend(weights);

      const goals = findGoalsOnDay(goalHistory, today);
      const expenditure = estimateExpenditure({
        dayTotals,
        weights,
        profile,
        kcalGoal: goals.kcal,
        today,
      });
      const isCheckInDue = !lastCheckIn || getNextCheckInDay(lastCheckIn) <= today;
      return {
        trend,
        weeklyRate: calculateWeeklyRate(weights, today),
        target: findTarget(profile.targetWeightKg, targetStartDay, trend),
        dayTotals,
        expenditure,
        proposal:
          isCheckInDue && expenditure.estimate
            ? proposeGoals(expenditure.estimate, goals, profile.goalType)
            : null,
        lastCheckIn,
        weeks: range ? summarizeWeeks({ range, dayTotals, weights, goalHistory }) : [],
        hasEarlierWeeks,
      };
    },

    /** Null removes the target. */
    saveTarget: (targetKg: number | null) =>
      database.runTransaction(async (transaction) => {
        const startDay = { name: "targetStartDay", value: toDayKey(clock.getNow()) } as const;
        await transaction.execute("UPDATE profile SET target_weight_kg = ?", [targetKg]);
        await insertRecords(transaction, metadataTable, [startDay], "update");
      }),

    answerCheckIn: ({ proposal, decision }: CheckInAnswer) =>
      database.runTransaction(async (transaction) => {
        const date = toDayKey(clock.getNow());
        const { expenditureKcal, currentGoals, proposedGoals } = proposal;
        const checkIn = {
          date,
          decision,
          expenditureKcal,
          previousKcal: currentGoals.kcal,
          proposedKcal: proposedGoals.kcal,
        };
        await insertRecords(transaction, checkInsTable, [checkIn], "update");
        if (decision === "accepted") await writeCurrentGoals(transaction, proposedGoals, date);
      }),
  };
}
