import pluralize from "pluralize";
import { z } from "zod";
import { unitSchema, type BaseUnit, type Food, type Unit } from "./food";
import { formatNumber } from "./format";
import { parseNumber, type NumberRange } from "./numbers";
import { roundNutrients, scaleNutrients, type Nutrients } from "./nutrients";

export const QUANTITY_RANGE: NumberRange = { min: 0.1, max: 5000 };

export const amountSchema = z.object({ quantity: z.number().positive(), unit: unitSchema });
export type Amount = z.infer<typeof amountSchema>;

/** A food with the amount that logging it would use. */
export interface FoodAmount {
  food: Food;
  amount: Amount;
}

export const GRAM = { label: "g", baseAmount: 1 } satisfies Unit;
export const OUNCE = { label: "oz", baseAmount: 28.349523125 } satisfies Unit;
export const MILLILITER = { label: "ml", baseAmount: 1 } satisfies Unit;
export const FLUID_OUNCE = { label: "fl oz", baseAmount: 29.5735295625 } satisfies Unit;
export const WEIGHTLESS_SERVING: Unit = { label: "1 serving", baseAmount: null };

const MEASURES: Record<BaseUnit, [metric: Unit, customary: Unit]> = {
  g: [GRAM, OUNCE],
  ml: [MILLILITER, FLUID_OUNCE],
};

type MeasurableFood = Pick<Food, "baseUnit" | "portions">;

export function isMeasure(unit: Unit): boolean {
  return [...MEASURES.g, ...MEASURES.ml].some((measure) => measure.label === unit.label);
}

export function isSameUnit(first: Unit, second: Unit): boolean {
  return first.label === second.label && first.baseAmount === second.baseAmount;
}

/** The units that a food can be logged in: g or ml, its portions, then oz or fl oz. */
export function listUnits({ baseUnit, portions }: MeasurableFood): Unit[] {
  if (baseUnit === null) return portions.length > 0 ? portions : [WEIGHTLESS_SERVING];
  const [metric, customary] = MEASURES[baseUnit];
  return [metric, ...portions, customary];
}

export function getServingAmount({ baseUnit, portions }: MeasurableFood): Amount {
  const [serving] = portions;
  if (serving) return { quantity: 1, unit: serving };
  if (baseUnit === null) return { quantity: 1, unit: WEIGHTLESS_SERVING };
  return { quantity: 100, unit: MEASURES[baseUnit][0] };
}

/** The amount last logged if the food still has its unit, else one serving. */
export function getDefaultAmount(food: MeasurableFood, lastAmount: Amount | null): Amount {
  const unit = listUnits(food).find(({ label }) => label === lastAmount?.unit.label);
  return lastAmount && unit ? { quantity: lastAmount.quantity, unit } : getServingAmount(food);
}

/** The g or ml in `amount`, or null for servings with no weight. */
export function getBaseAmount({ quantity, unit }: Amount): number | null {
  return unit.baseAmount === null ? null : quantity * unit.baseAmount;
}

/** The unrounded nutrients in `amount`. */
export function calculateExactNutrients(referenceNutrients: Nutrients, amount: Amount): Nutrients {
  const baseAmount = getBaseAmount(amount);
  const factor = baseAmount === null ? amount.quantity : baseAmount / 100;
  return scaleNutrients(referenceNutrients, factor);
}

/** The rounded nutrients in `amount`. Every preview and every saved entry uses this function. */
export function calculateNutrients(referenceNutrients: Nutrients, amount: Amount): Nutrients {
  return roundNutrients(calculateExactNutrients(referenceNutrients, amount));
}

// The library turns "cookies" into "cooky".
pluralize.addSingularRule(/(cookie|brownie|smoothie|veggie|hoagie|quiche)s$/i, "$1");

const PORTION_LABEL = /^((?:\d+ )?\d+\/\d+|(?:\d+ ?)?[¼-¾⅐-⅞]|\d+(?:\.\d+)?)\s+([^×].*)$/;
const FRACTION_GLYPHS: Record<string, string> = {
  "0.25": "¼",
  "0.33": "⅓",
  "0.50": "½",
  "0.67": "⅔",
  "0.75": "¾",
};
/** Also matches the end of a volume, which is the counted word in `cup cherry tomatoes`. */
const QUALIFIER_START =
  /(?<=^(?:cups?|tbsp|tsp|oz)) |,| \(| (?:of|with|without|in|from) | \w{3,}ed$/;
const UNINFLECTED_WORD =
  /^(extra|jumbo|large|medium|small|mini|regular|whole|thin|thick|fl|oz|lb|g|ml|tbsp|tsp)$/i;

/** Splits `½ cup` into 0.5 and `cup`. Returns null for a label that has no leading count. */
export function parsePortionLabel(label: string): { count: number; noun: string } | null {
  const [, countText = "", noun] = PORTION_LABEL.exec(label) ?? [];
  const count = parseNumber(countText, ".");
  return count && noun ? { count, noun } : null;
}

function formatPortionCount(count: number): string {
  const whole = Math.floor(count);
  const glyph = FRACTION_GLYPHS[(count - whole).toFixed(2)];
  return glyph ? `${whole || ""}${glyph}` : formatNumber(count, 2);
}

/** Inflects the counted word: `large slice, toasted` → `large slices, toasted`. */
function inflectPortionNoun(noun: string, count: number): string {
  const qualifierIndex = noun.search(QUALIFIER_START);
  const head = qualifierIndex === -1 ? noun : noun.slice(0, qualifierIndex);
  const inflectedHead = head.replace(/\S+$/, (word) =>
    UNINFLECTED_WORD.test(word) ? word : pluralize(word, count > 1 ? 2 : 1),
  );
  return inflectedHead + noun.slice(head.length);
}

/** `50 g`, `2 large`, `1½ cups`. */
export function formatAmount({ quantity, unit }: Amount): string {
  if (isMeasure(unit)) return `${formatNumber(quantity, 2)} ${unit.label}`;
  if (quantity === 1) return unit.label;
  const portion = parsePortionLabel(unit.label);
  if (!portion) return `${formatNumber(quantity, 2)} × ${unit.label}`;
  const count = portion.count * quantity;
  return `${formatPortionCount(count)} ${inflectPortionNoun(portion.noun, count)}`;
}

/** `1 medium · 118 g`. A measure or a serving with no weight has no second part. */
export function formatAmountWithWeight(amount: Amount, baseUnit: BaseUnit | null): string {
  const baseAmount = getBaseAmount(amount);
  if (baseAmount === null || isMeasure(amount.unit)) return formatAmount(amount);
  return `${formatAmount(amount)} · ${formatNumber(baseAmount, baseAmount < 10 ? 1 : 0)} ${baseUnit}`;
}
