import { z } from "zod";
import { formatFixed, formatNumber } from "./format";
import { roundHalfUp } from "./numbers";

const knownValue = z.number().nonnegative();
const optionalValue = knownValue.nullable();

/** Sodium is in mg, the other nutrients except kcal in g. `null` is unknown, which is not 0. */
export const nutrientsSchema = z.object({
  kcal: knownValue,
  protein: optionalValue,
  carb: optionalValue,
  fat: optionalValue,
  fiber: optionalValue,
  sugars: optionalValue,
  saturatedFat: optionalValue,
  sodium: optionalValue,
});
export type Nutrients = z.infer<typeof nutrientsSchema>;
export type NutrientKey = keyof Nutrients;
export const NUTRIENT_KEYS = nutrientsSchema.keyof().options;

export const MACROS = ["protein", "carb", "fat"] as const;
export type Macro = (typeof MACROS)[number];
export const MAIN_NUTRIENTS = ["kcal", ...MACROS] as const;
export const DETAIL_NUTRIENTS = ["fiber", "sugars", "saturatedFat", "sodium"] as const;

/** Energy and macros, where a macro may be unknown. */
export type MainNutrients = Pick<Nutrients, "kcal" | Macro>;

/** Energy and macros with no unknown value: a day's intake, a goal or what remains of it. */
export type MacroTotals = Record<"kcal" | Macro, number>;

export const ZERO_TOTALS: MacroTotals = { kcal: 0, protein: 0, carb: 0, fat: 0 };

export const KCAL_PER_GRAM: Record<Macro, number> = { protein: 4, carb: 4, fat: 9 };

export const NUTRIENT_LABELS: Record<NutrientKey, string> = {
  kcal: "Calories",
  protein: "Protein",
  carb: "Carbs",
  fat: "Fat",
  fiber: "Fiber",
  sugars: "Sugars",
  saturatedFat: "Saturated fat",
  sodium: "Sodium",
};

/** Fills the nutrients that `values` omits with unknown. */
export function createNutrients(values: Partial<Nutrients> & { kcal: number }): Nutrients {
  return {
    kcal: values.kcal,
    protein: values.protein ?? null,
    carb: values.carb ?? null,
    fat: values.fat ?? null,
    fiber: values.fiber ?? null,
    sugars: values.sugars ?? null,
    saturatedFat: values.saturatedFat ?? null,
    sodium: values.sodium ?? null,
  };
}

function mapNutrients(
  nutrients: Nutrients,
  transform: (value: number, key: NutrientKey) => number,
): Nutrients {
  const mapOptional = (key: NutrientKey) => {
    const value = nutrients[key];
    return value === null ? null : transform(value, key);
  };
  return {
    kcal: transform(nutrients.kcal, "kcal"),
    protein: mapOptional("protein"),
    carb: mapOptional("carb"),
    fat: mapOptional("fat"),
    fiber: mapOptional("fiber"),
    sugars: mapOptional("sugars"),
    saturatedFat: mapOptional("saturatedFat"),
    sodium: mapOptional("sodium"),
  };
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  return mapNutrients(nutrients, (value) => value * factor);
}

/** Rounds to whole kcal, whole mg and 0.1 g. */
export function roundNutrients(nutrients: Nutrients): Nutrients {
  return mapNutrients(nutrients, (value, key) =>
    roundHalfUp(value, key === "kcal" || key === "sodium" ? 0 : 1),
  );
}

/** False for no `items`, whose sum is 0. */
export function isUnknownInAll(items: readonly Nutrients[], key: NutrientKey): boolean {
  return items.length > 0 && items.every((item) => item[key] === null);
}

/** Sums rounded values. An unknown macro adds nothing. */
export function sumMacros(items: readonly MainNutrients[]): MacroTotals {
  const sumKey = (key: keyof MacroTotals) =>
    roundHalfUp(
      items.reduce((sum, item) => sum + (item[key] ?? 0), 0),
      1,
    );
  return {
    kcal: sumKey("kcal"),
    protein: sumKey("protein"),
    carb: sumKey("carb"),
    fat: sumKey("fat"),
  };
}

/** As `sumMacros`, but a macro that is unknown in every item stays unknown. */
export function sumMainNutrients(items: readonly Nutrients[]): MainNutrients {
  const totals = sumMacros(items);
  const getTotal = (macro: Macro) => (isUnknownInAll(items, macro) ? null : totals[macro]);
  return { ...totals, protein: getTotal("protein"), carb: getTotal("carb"), fat: getTotal("fat") };
}

/** The energy of the macros at 4, 4 and 9 kcal per gram. */
export function calculateMacroKcal(macros: Record<Macro, number>): number {
  return MACROS.reduce((sum, macro) => sum + macros[macro] * KCAL_PER_GRAM[macro], 0);
}

/** `152`, `5.3 g`, `210 mg`, or a dash for an unknown value. */
export function formatNutrient(key: NutrientKey, value: number | null): string {
  if (value === null || key === "kcal") return formatNumber(value);
  return key === "sodium" ? `${formatNumber(value)} mg` : `${formatFixed(value, 1)} g`;
}
