import type { DayKey } from "@/domain/dates";
import type { WaterLog } from "@/domain/water";
import { waterLogsTable } from "../schemas/tables";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";

export type WaterRequest = Pick<WaterLog, "date" | "ml">;

export function createWaterRepo({ database, clock, createId }: Store) {
  return {
    /** In the order of logging. */
    listWaterLogs: (date: DayKey) =>
      selectRecords(database, waterLogsTable, "WHERE date = ? ORDER BY at, rowid", [date]),

    logWater: ({ date, ml }: WaterRequest) =>
      insertRecords(database, waterLogsTable, [
        { id: createId(), date, ml, at: clock.getNow().toISOString() },
      ]),

    deleteWaterLog: ({ id }: WaterLog) =>
      database.execute("DELETE FROM water_logs WHERE id = ?", [id]),

    /** Undoes `deleteWaterLog`. */
    restoreWaterLog: (log: WaterLog) => insertRecords(database, waterLogsTable, [log], "ignore"),
  };
}
