import { toDayKey, type DayKey } from "@/domain/dates";
import type { Goals } from "@/domain/goals";
import type { SqlExecutor } from "@/services/sql";
import { goalsTable } from "../schemas/tables";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";

/** Applies `goals` from `today` on. It replaces later rows, left by a clock that moved back. */
export async function writeCurrentGoals(transaction: SqlExecutor, goals: Goals, today: DayKey) {
  await transaction.execute("DELETE FROM goals WHERE effective_date >= ?", [today]);
  await insertRecords(transaction, goalsTable, [{ ...goals, effectiveDate: today }]);
}

export function createGoalsRepo({ database, clock }: Store) {
  return {
    /** In ascending order, as `findGoalsOnDay` expects. */
    listGoalHistory: () => selectRecords(database, goalsTable, "ORDER BY effective_date"),

    saveGoals: (goals: Goals) =>
      database.runTransaction((transaction) =>
        writeCurrentGoals(transaction, goals, toDayKey(clock.getNow())),
      ),
  };
}
