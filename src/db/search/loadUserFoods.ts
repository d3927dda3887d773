import { amountSchema, getDefaultAmount, type FoodAmount } from "@/domain/amount";
import type { SqlExecutor, SqlRow } from "@/services/sql";
import { createLastEntryQuery } from "../repositories/userFoodRepo";
import { foodsTable } from "../schemas/foodsTable";

function parseLastAmount({ quantity, unit_label: label, unit_base_amount: baseAmount }: SqlRow) {
  return quantity === null ? null : amountSchema.parse({ quantity, unit: { label, baseAmount } });
}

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
