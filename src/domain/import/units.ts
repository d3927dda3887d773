import type { NutrientKey } from "../nutrients";
import { convertToKg } from "../weight";

/** Maps the lowercase name of a unit to its size in the unit that Gramleaf stores. */
type UnitFactors = ReadonlyMap<string, number>;

const createFactors = (factors: Record<string, number>) => new Map(Object.entries(factors));

const KCAL_FACTORS = createFactors({ kcal: 1, cal: 1, calories: 1, kj: 1 / 4.184 });
const GRAM_FACTORS = createFactors({ g: 1, grams: 1, mg: 0.001 });
const MILLIGRAM_FACTORS = createFactors({ mg: 1, g: 1000 });
const POUND_KG = convertToKg(1, "lb");

export type MeasuredField = NutrientKey | "weight";

export const UNIT_FACTORS: Record<MeasuredField, UnitFactors> = {
  kcal: KCAL_FACTORS,
  protein: GRAM_FACTORS,
  carb: GRAM_FACTORS,
  fat: GRAM_FACTORS,
  fiber: GRAM_FACTORS,
  sugars: GRAM_FACTORS,
  saturatedFat: GRAM_FACTORS,
  sodium: MILLIGRAM_FACTORS,
  weight: createFactors({
    kg: 1,
    kgs: 1,
    kilograms: 1,
    lb: POUND_KG,
    lbs: POUND_KG,
    pounds: POUND_KG,
    st: 14 * POUND_KG,
    stone: 14 * POUND_KG,
  }),
};
