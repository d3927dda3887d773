import type { Nutrients } from "@/domain/nutrients";
import type { SqlValue } from "@/services/sql";

/** Stores nutrients as a JSON array, which is a third of the size of an object. */
export function serializeNutrients(nutrients: Nutrients): string {
  const { kcal, protein, carb, fat, fiber, sugars, saturatedFat, sodium } = nutrients;
  return JSON.stringify([kcal, protein, carb, fat, fiber, sugars, saturatedFat, sodium]);
}

/** The result is not validated. */
export function deserializeNutrients(json: SqlValue | undefined): Record<keyof Nutrients, unknown> {
  const values: unknown[] = JSON.parse(String(json));
  const [kcal, protein, carb, fat, fiber, sugars, saturatedFat, sodium] = values;
  return { kcal, protein, carb, fat, fiber, sugars, saturatedFat, sodium };
}
