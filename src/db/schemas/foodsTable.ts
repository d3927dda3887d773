import { z } from "zod";
import { userFoodSchema, type UserFood } from "@/domain/food";
import { normalizeText } from "@/domain/search/normalizeText";
import type { Table } from "../table";
import { deserializeNutrients, serializeNutrients } from "./nutrientsJson";

// Compiled, because each keystroke of a search validates up to 50 rows.
const compiledFoodSchema = z.compile(userFoodSchema);

export const foodsTable: Table<UserFood> = {
  name: "foods",
  createRow: (food) => ({
    id: food.id,
    source: food.source,
    fdc_id: food.fdcId,
    gtin: food.gtin,
    name: food.name,
    brand: food.brand,
    category: food.category,
    base_unit: food.baseUnit,
    portions: JSON.stringify(food.portions),
    reference_nutrients: serializeNutrients(food.referenceNutrients),
    search_text: normalizeText(`${food.name} ${food.brand ?? ""}`),
    replaces_food_id: food.replacesFoodId,
    is_favorite: Number(food.isFavorite),
    deleted_at: food.deletedAt,
  }),
  parseRow: (row) =>
    compiledFoodSchema.parse({
      id: row.id,
      source: row.source,
      fdcId: row.fdc_id,
      gtin: row.gtin,
      name: row.name,
      brand: row.brand,
      category: row.category,
      baseUnit: row.base_unit,
      portions: JSON.parse(String(row.portions)),
      referenceNutrients: deserializeNutrients(row.reference_nutrients),
      replacesFoodId: row.replaces_food_id,
      isFavorite: row.is_favorite === 1,
      deletedAt: row.deleted_at,
    }),
};
