import { isInRange, parseNumber, type DecimalSeparator, type NumberRange } from "../numbers";
import {
  calculateMacroKcal,
  createNutrients,
  MACROS,
  MAIN_NUTRIENTS,
  scaleNutrients,
  type Macro,
} from "../nutrients";
import type { QuickAdd } from "./lineInterpretation";
import { EACH, parseItem } from "./parseItem";

type Key = "kcal" | Macro;

export const QUICK_ADD_KCAL_RANGE: NumberRange = { min: 0, max: 10000 };
export const QUICK_ADD_MACRO_RANGE: NumberRange = { min: 0, max: 1000 };

const NUMBER = "(\\d+(?:[.,]\\d+)*)";
const NEGATIVE_NUMBER = /(?:^|\s)[-−]\d/;
/** In `100 calorie pack`, the singular is part of a product's name. */
const NUTRIENT =
  "(k?cals?|(?:kilo)?calories|calorie(?! [a-z])|proteins?|prot|carbohydrates?|carbs?|fats?|[pcf])";
const GRAMS = "(?: ?(?:g|grams?))?";
const NUMBER_FIRST = `${NUMBER}${GRAMS} ?(?:of )?${NUTRIENT}(?![a-z])`;
/** In `whey protein 120 kcal`, the number belongs to the energy. */
const NUTRIENT_FIRST = `${NUTRIENT}[:= ]*${NUMBER}${GRAMS}(?![a-z\\d]|[.,]\\d| ?k?cal)`;
const NUTRIENT_VALUE = new RegExp(`\\b(?:${NUMBER_FIRST}|${NUTRIENT_FIRST})`, "gi");
const NAME_PADDING = /^(?:[\s,;:+&/().-]|(?:and|with|for|of|about|quick add|add)\b)+/i;
const NAME_END_PADDING = /(?:[\s,;:+&/().-]|\b(?:and|with|for|about|at))+$/i;

function getKey(word: string): Key {
  if (/cal/i.test(word)) return "kcal";
  return MACROS.find((macro) => macro[0] === word.charAt(0).toLowerCase()) ?? "kcal";
}

function isValidValue(key: Key, value: number): boolean {
  return isInRange(value, key === "kcal" ? QUICK_ADD_KCAL_RANGE : QUICK_ADD_MACRO_RANGE);
}

/** The nutrient values in `text`, and the text around them. Null if a value is invalid. */
export function extractNutrients(text: string, decimalSeparator: DecimalSeparator) {
  const values: Partial<Record<Key, number>> = {};
  for (const match of text.matchAll(NUTRIENT_VALUE)) {
    const key = getKey(match[2] ?? match[3] ?? "");
    const value = parseNumber(match[1] ?? match[4] ?? "", decimalSeparator);
    if (value === null || key in values || !isValidValue(key, value)) return null;
    values[key] = value;
  }
  const name = text
    .replace(NUTRIENT_VALUE, " ")
    .replace(NAME_PADDING, "")
    .replace(NAME_END_PADDING, "");
  return { values, name: name.replace(/ +/g, " ") };
}

/** Multiplies the values of `2 burgers 500 kcal each`. Null if the total is out of range. */
function applyCount(quickAdd: QuickAdd, decimalSeparator: DecimalSeparator): QuickAdd | null {
  if (!quickAdd.name || !EACH.test(quickAdd.name)) return quickAdd;
  const name = quickAdd.name.replace(EACH, "").replace(NAME_END_PADDING, "");
  const [{ amount }] = parseItem(name, decimalSeparator);
  const isCount = amount && (amount.unit === null || amount.unit.kind === "portion");
  const nutrients = scaleNutrients(quickAdd.nutrients, isCount ? amount.quantity : 1);
  const isValid = MAIN_NUTRIENTS.every((key) => isValidValue(key, nutrients[key] ?? 0));
  return isValid ? { name, nutrients } : null;
}

/** Reads `450 kcal`, `burrito 450 cal 30g protein`, or all three macros with no energy. */
export function parseQuickAdd(text: string, decimalSeparator: DecimalSeparator): QuickAdd | null {
  const { values, name } = extractNutrients(text, decimalSeparator) ?? {};
  const { protein, carb, fat } = values ?? {};
  const hasAllMacros = protein !== undefined && carb !== undefined && fat !== undefined;
  const kcal = values?.kcal ?? (hasAllMacros ? calculateMacroKcal({ protein, carb, fat }) : null);
  if (kcal === null || NEGATIVE_NUMBER.test(text)) return null;
  const nutrients = createNutrients({ ...values, kcal });
  return applyCount({ name: name || null, nutrients }, decimalSeparator);
}
