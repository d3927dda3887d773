import { amountSchema, getDefaultAmount, getServingAmount, type FoodAmount } from "@/domain/amount";
import type { SqlExecutor, SqlRow } from "@/services/sql";
import { CATALOG_FOOD_COLUMNS, parseCatalogFood } from "../catalog/parseCatalogFood";
import { createLastEntryQuery } from "../repositories/userFoodRepo";
import { foodsTable } from "../schemas/foodsTable";
import { queryPackedRows } from "./queryPackedRows";

/** A food that has been logged is a hit of the user's, so these default to one serving. */
export async function loadCatalogFoods(
  catalog: SqlExecutor,
  ranks: number[],
): Promise<FoodAmount[]> {
  if (ranks.length === 0) return [];
  const rows = await queryPackedRows(
    catalog,
    CATALOG_FOOD_COLUMNS,
    "FROM foods WHERE food_rank IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ranks)],
  );
  return rows.map(parseCatalogFood).map((food) => ({ food, amount: getServingAmount(food) }));
}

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
