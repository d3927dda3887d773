import { isInRange, roundHalfUp, type NumberRange } from "@/domain/numbers";
import type { CatalogFood } from "../catalog/catalogFood";
import { countValues } from "../groups";
import { memoize } from "../memoize";
import { cleanLabelText } from "../text/labelText";
import {
  findMeasure,
  formatPortionLabel,
  parsePortionText,
  SERVING_LABEL,
  type PortionText,
} from "../text/portionLabel";
import { findRuleValue, rewriteText, type Rewrite } from "../text/rewriteText";
import type { BrandedRecord } from "../usda/readBranded";

const MAX_SERVING_SIZE = 1000;
const MAX_NOUN_WORD_COUNT = 3;
/** How far a label's rounded ounces may be from its grams or ml. */
const MEASURE_TOLERANCE = 0.15;

/** The g or ml that one such unit can hold. A label outside the range has a wrong count. */
const UNIT_RANGES: [noun: RegExp, range: NumberRange][] = [
  [/^cups?$/, { min: 4, max: 450 }],
  [/^tbsp/, { min: 0.3, max: 45 }],
  [/^tsp/, { min: 0.1, max: 20 }],
  [/^(package|container|bottle|can|bag|pie|pizza)s?$/, { min: 3, max: Infinity }],
];
/** A word in a smaller share of the serving labels is taken for a misspelling. */
const MIN_WORD_SHARE = 1 / 20_000;

const PHRASE_SEPARATOR = /[|()[\],;=:]|(?<=[a-z. ])\/(?! ?\d+ )|(?<=[a-z.] ?)\//i;
const PHRASE_REWRITES: Rewrite[] = [
  [/\b(about|abt|approx(imately)?|appr?o?x?|amount)\b\.?|~/g, ""],
  [/^\s*(per|one|a|an) (?!\d)/, "1 "],
  [/^\s*per /, ""],
  [/^(\s*\d+) ?(-|to) ?\d+ /, "$1 "],
  [/(?<=\d) ?(th|rd)\b/, ""],
  [/(?<=\d) of( an?| the| one)?\b/, ""],
];
const NOUN_END = / ?(\b(per|makes?|as|with|and|in|or|of|plus|serving size)\b|[^a-z '-]).*/;

function parsePhrase(phrase: string): PortionText | null {
  const portion = parsePortionText(rewriteText(phrase.toLowerCase(), PHRASE_REWRITES));
  if (!portion) return null;
  const noun = findMeasure(portion.noun)?.label ?? portion.noun.replace(NOUN_END, "").trim();
  const isReadable = /^(g$|ml|oz|fl|[a-z]{3})/.test(noun) && !/^(inch|null|none|mg|iu)/.test(noun);
  if (!isReadable || noun.split(" ").length > MAX_NOUN_WORD_COUNT) return null;
  return { count: portion.count, noun: /^(unit|each|portion)s?$/.test(noun) ? "serving" : noun };
}

const parseServingText = memoize((servingText) =>
  cleanLabelText(servingText)
    .split(PHRASE_SEPARATOR)
    .map(parsePhrase)
    .filter((portion) => portion !== null),
);

function matchesServingSize({ count, noun }: PortionText, servingSize: number): boolean {
  const baseAmount = count * (findMeasure(noun)?.baseAmount ?? 0);
  return Math.abs(baseAmount / servingSize - 1) <= MEASURE_TOLERANCE;
}

function isPlausible({ count, noun }: PortionText, servingSize: number): boolean {
  const range = findRuleValue(noun, UNIT_RANGES);
  return !range || isInRange(servingSize / count, range);
}

/** The household measure in a label's serving text, else its ounces, else `1 serving`. */
export function cleanServingLabel(servingText: string, servingSize: number): string {
  const portions = parseServingText(servingText).filter((portion) =>
    isPlausible(portion, servingSize),
  );
  const portion =
    portions.find(({ noun }) => !findMeasure(noun) && !noun.startsWith("serving")) ??
    portions.find(
      (ounces) => ounces.noun.endsWith("oz") && matchesServingSize(ounces, servingSize),
    );
  return portion ? formatPortionLabel(portion) : SERVING_LABEL;
}

export function hasUsableServing({ servingSize }: BrandedRecord): boolean {
  return servingSize >= 0.05 && servingSize <= MAX_SERVING_SIZE;
}

/** Every unit but ml is grams: USDA's `MG`, `IU` and `MC` servings are mislabeled. */
export function getProductServing(
  record: BrandedRecord,
): Pick<CatalogFood, "baseUnit" | "portions"> {
  const baseUnit = /^mlt?$/i.test(record.servingUnit) ? "ml" : "g";
  if (!hasUsableServing(record)) return { baseUnit, portions: [] };
  const label = cleanServingLabel(record.servingText, record.servingSize);
  const baseAmount = roundHalfUp(record.servingSize, 2);
  // A label gives the ounces of a liquid as "OZ" or "ONZ" too.
  const liquidLabel = label.replace(/^([\d.]+) oz$/, "$1 fl oz");
  return { baseUnit, portions: [{ label: baseUnit === "ml" ? liquidLabel : label, baseAmount }] };
}

/** Replaces labels such as `4 cookles`, with a rare word that the food's name does not have. */
export function removeMisspelledServings(foods: CatalogFood[]): CatalogFood[] {
  const listWords = ({ portions }: CatalogFood) => portions[0]?.label.match(/[a-z']+/g) ?? [];
  const wordCounts = countValues(foods.flatMap(listWords));
  const isRare = (word: string) => (wordCounts.get(word) ?? 0) < MIN_WORD_SHARE * foods.length;
  return foods.map((food) => {
    const isMisspelled = listWords(food).some(
      (word) => isRare(word) && !food.name.toLowerCase().includes(word.replace(/s$/, "")),
    );
    if (!isMisspelled) return food;
    return { ...food, portions: food.portions.map((unit) => ({ ...unit, label: SERVING_LABEL })) };
  });
}
