import {
  calculateMacroKcal,
  DETAIL_NUTRIENTS,
  MACROS,
  type MainNutrients,
  type Nutrients,
} from "../nutrients";

/** Labels round each macro, so together they may exceed the food's weight. */
const MAX_MACRO_SUM_PER_100_G = 105;
/** Absorbs the floating-point error of scaling to 100 g. */
const TOLERANCE = 1e-9;
const KCAL_MISMATCH_LIMITS = { fraction: 0.2, kcal: 10 };

const MASS_NUTRIENTS = [...MACROS, ...DETAIL_NUTRIENTS];

/** The nutrients that weigh more than 100 g, given the values per 100 g. */
export function listOverweightNutrients(nutrientsPer100g: Nutrients) {
  return MASS_NUTRIENTS.filter((key) => {
    const grams = (nutrientsPer100g[key] ?? 0) / (key === "sodium" ? 1000 : 1);
    return grams > 100 + TOLERANCE;
  });
}

export function isMacroSumOverweight(nutrientsPer100g: Nutrients): boolean {
  const sum = MACROS.reduce((total, macro) => total + (nutrientsPer100g[macro] ?? 0), 0);
  return sum > MAX_MACRO_SUM_PER_100_G + TOLERANCE;
}

/**
 * The energy of the macros at 4, 4 and 9 kcal per gram if `kcal` differs from it by more than
 * 20% and more than 10 kcal. Null if they agree or a value is unknown.
 */
export function findMismatchedMacroKcal(values: Record<keyof MainNutrients, number | null>) {
  const { kcal, protein, carb, fat } = values;
  if (kcal === null || protein === null || carb === null || fat === null) return null;
  const macroKcal = calculateMacroKcal({ protein, carb, fat });
  const maxDifference = Math.max(
    macroKcal * KCAL_MISMATCH_LIMITS.fraction,
    KCAL_MISMATCH_LIMITS.kcal,
  );
  return Math.abs(kcal - macroKcal) > maxDifference + TOLERANCE ? macroKcal : null;
}
