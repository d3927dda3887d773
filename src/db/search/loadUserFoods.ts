import { getDefaultAmount, type FoodAmount } from "@/domain/amount";
import type { SqlExecutor } from "@/services/sql";
import { createLastEntryQuery, parseLastAmount } from "../repositories/userFoodRepo";
import { foodsTable } from "../schemas/foodsTable";

/** Reads the foods and their last amounts in one statement. */
export async function loadUserFoods(database: SqlExecutor, ids: string[]): Promise<FoodAmount[]> {
  if (ids.length === 0) return [];
  const rows = await database.queryRows(
    `SELECT foods.*, quantity, unit_label, unit_base_amount
     FROM json_each(?) JOIN foods ON foods.id = value
     LEFT JOIN entries ON entries.rowid = ${createLastEntryQuery("rowid")}`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => {
    const food = foodsTable.parseRow(row);
    return { food, amount: getDefaultAmount(food, parseLastAmount(row)) };
  });
}
