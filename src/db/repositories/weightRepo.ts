import type { DayKey } from "@/domain/dates";
import type { WeightLog } from "@/domain/weight";
import { weightLogsTable } from "../schemas/tables";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";

export function createWeightRepo({ database }: Store) {
  return {
    /** In ascending order. */
    listWeights: () => selectRecords(database, weightLogsTable, "ORDER BY date"),

    async findLatestWeight(): Promise<WeightLog | null> {
      const [weight] = await selectRecords(database, weightLogsTable, "ORDER BY date DESC LIMIT 1");
      return weight ?? null;
    },

    /** Replaces the weight of the same date. With `previousDate`, the weight moves from that day. */
    saveWeight: (weight: WeightLog, previousDate: DayKey = weight.date) =>
      database.runTransaction(async (transaction) => {
        await transaction.execute("DELETE FROM weight_logs WHERE date = ?", [previousDate]);
        await insertRecords(transaction, weightLogsTable, [weight], "update");
      }),

    deleteWeight: (date: DayKey) =>
      database.execute("DELETE FROM weight_logs WHERE date = ?", [date]),
  };
}
