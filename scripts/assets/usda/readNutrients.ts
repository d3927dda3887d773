import { NUTRIENT_KEYS, type NutrientKey } from "@/domain/nutrients";
import { readCsv } from "./readCsv";

/** Per 100 g or ml, as USDA lists them. Null is unknown. */
export type SourceNutrients = Record<NutrientKey, number | null>;

/** The `nutrient_id` in SR Legacy and branded data, and the older number that the survey uses. */
const NUTRIENT_IDS: Record<NutrientKey, [id: string, number: string]> = {
  kcal: ["1008", "208"],
  protein: ["1003", "203"],
  carb: ["1005", "205"],
  fat: ["1004", "204"],
  fiber: ["1079", "291"],
  sugars: ["2000", "269"],
  saturatedFat: ["1258", "606"],
  sodium: ["1093", "307"],
};
const OFFSETS_BY_NUTRIENT_ID = new Map(
  NUTRIENT_KEYS.flatMap((key, offset) => NUTRIENT_IDS[key].map((id) => [id, offset] as const)),
);

export function createSourceNutrients(
  getValue: (key: NutrientKey, offset: number) => number,
): SourceNutrients {
  const nutrients = {} as SourceNutrients;
  NUTRIENT_KEYS.forEach((key, offset) => {
    const value = getValue(key, offset);
    nutrients[key] = value >= 0 ? value : null;
  });
  return nutrients;
}

/**
 * Reads the nutrients of the foods `fdcIds`, and returns a function that looks them up.
 * One typed array holds them, because the branded archive has 2 million foods.
 */
export async function readNutrients(
  archivePath: string,
  fdcIds: number[],
): Promise<(fdcId: number) => SourceNutrients> {
  const startIndexes = new Map<number, number>();
  fdcIds.forEach((fdcId, index) => startIndexes.set(fdcId, index * NUTRIENT_KEYS.length));
  const values = new Float64Array(fdcIds.length * NUTRIENT_KEYS.length).fill(NaN);

  const columns = { fdcId: "fdc_id", nutrientId: "nutrient_id", amount: "amount" };
  await readCsv(archivePath, { fileName: "food_nutrient.csv", columns }, (row) => {
    const offset = OFFSETS_BY_NUTRIENT_ID.get(row.nutrientId);
    if (offset === undefined) return;
    const startIndex = startIndexes.get(Number(row.fdcId));
    if (startIndex !== undefined) values[startIndex + offset] = parseFloat(row.amount);
  });

  return (fdcId) => {
    const startIndex = startIndexes.get(fdcId) ?? NaN;
    return createSourceNutrients((_key, offset) => values[startIndex + offset] ?? NaN);
  };
}
