import { z } from "zod";
import { foodSchema, type Food } from "@/domain/food";
import type { SqlRow } from "@/services/sql";

/** The columns of the `foods` view that `parseCatalogFood` reads. */
// prettier-ignore
export const CATALOG_FOOD_COLUMNS = [
  "id", "fdc_id", "gtin", "name", "brand", "category", "base_unit", "portions", "kcal", "protein",
  "carb", "fat", "fiber", "sugars", "saturated_fat", "sodium",
];

// Compiled, because each keystroke of a search validates up to 50 rows.
const compiledFoodSchema = z.compile(foodSchema);

export function parseCatalogFood(row: SqlRow): Food {
  const portions: [label: string, baseAmount: number][] = JSON.parse(String(row.portions));
  const { kcal, protein, carb, fat, fiber, sugars, saturated_fat: saturatedFat, sodium } = row;
  return compiledFoodSchema.parse({
    id: row.id,
    source: "usda",
    fdcId: row.fdc_id,
    gtin: row.gtin,
    name: row.name,
    brand: row.brand,
    category: row.category,
    baseUnit: row.base_unit,
    portions: portions.map(([label, baseAmount]) => ({ label, baseAmount })),
    referenceNutrients: { kcal, protein, carb, fat, fiber, sugars, saturatedFat, sodium },
  });
}
