import { isInRange, parseNumber, type DecimalSeparator, type NumberRange } from "../numbers";
import { calculateMacroKcal, createNutrients, MACROS, type Macro } from "../nutrients";
import type { QuickAdd } from "./lineInterpretation";

type Key = "kcal" | Macro;

const KCAL_RANGE: NumberRange = { min: 0, max: 10000 };
const MACRO_RANGE: NumberRange = { min: 0, max: 1000 };

const NUMBER = "(\\d+(?:[.,]\\d+)*)";
/** In `100 calorie pack`, the singular is part of a product's name. */
const NUTRIENT =
  "(k?cals?|(?:kilo)?calories|calorie(?! [a-z])|proteins?|prot|carbohydrates?|carbs?|fats?|[pcf])";
const GRAMS = "(?: ?(?:g|grams?))?";
const NUMBER_FIRST = new RegExp(`\\b${NUMBER}${GRAMS} ?(?:of )?${NUTRIENT}(?![a-z])`, "gi");
const NUTRIENT_FIRST = new RegExp(`\\b${NUTRIENT}[:= ]*${NUMBER}${GRAMS}(?![a-z])`, "gi");
const NAME_PADDING = /^(?:[\s,;:+&/().-]|(?:and|with|for|of|about|quick add|add)\b)+/i;
const NAME_END_PADDING = /(?:[\s,;:+&/().-]|\b(?:and|with|for|about|at))+$/i;

function getKey(word: string): Key {
  if (/cal/i.test(word)) return "kcal";
  return MACROS.find((macro) => macro[0] === word.charAt(0).toLowerCase()) ?? "kcal";
}

/** The nutrient values in `text`, and the text around them. Null if a value is invalid. */
export function extractNutrients(text: string, decimalSeparator: DecimalSeparator) {
  const entries: [Key, number | null][] = [];
  const collect = (word: string, digits: string) => {
    entries.push([getKey(word), parseNumber(digits, decimalSeparator)]);
    return " ";
  };
  const removeNumberFirst = (input: string) =>
    input.replace(NUMBER_FIRST, (_, digits, word) => collect(word, digits));
  const removeNutrientFirst = (input: string) =>
    input.replace(NUTRIENT_FIRST, (_, word, digits) => collect(word, digits));

  // `450 cal protein 30 fat 10` is ambiguous locally. The order that leaves no number wins.
  const attempts = [
    () => removeNutrientFirst(removeNumberFirst(text)),
    () => removeNumberFirst(removeNutrientFirst(text)),
  ].map((removeAll) => ({ rest: removeAll(), entries: entries.splice(0) }));
  const best = attempts.reduce((first, second) =>
    second.entries.length > first.entries.length ? second : first,
  );

  const values: Partial<Record<Key, number>> = {};
  for (const [key, value] of best.entries) {
    const range = key === "kcal" ? KCAL_RANGE : MACRO_RANGE;
    if (value === null || key in values || !isInRange(value, range)) return null;
    values[key] = value;
  }
  const name = best.rest.replace(NAME_PADDING, "").replace(NAME_END_PADDING, "");
  return { values, name: name.replace(/ +/g, " ") };
}

/** Reads `450 kcal`, `burrito 450 cal 30g protein`, or all three macros with no energy. */
export function parseQuickAdd(text: string, decimalSeparator: DecimalSeparator): QuickAdd | null {
  const { values, name } = extractNutrients(text, decimalSeparator) ?? {};
  const { protein, carb, fat } = values ?? {};
  const hasAllMacros = protein !== undefined && carb !== undefined && fat !== undefined;
  const kcal = values?.kcal ?? (hasAllMacros ? calculateMacroKcal({ protein, carb, fat }) : null);
  if (kcal === null) return null;
  return { name: name || null, nutrients: createNutrients({ ...values, kcal }) };
}
