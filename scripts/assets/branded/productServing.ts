import { roundHalfUp } from "@/domain/numbers";
import type { CatalogFood } from "../catalog/catalogFood";
import { cleanLabelText } from "../text/labelText";
import {
  findMeasure,
  formatPortionLabel,
  parsePortionText,
  SERVING_LABEL,
  type PortionText,
} from "../text/portionLabel";
import { rewriteText, type Rewrite } from "../text/rewriteText";
import type { BrandedRecord } from "../usda/readBranded";

const MAX_SERVING_SIZE = 1000;
const MAX_NOUN_WORD_COUNT = 3;
/** How far a label's rounded ounces may be from its grams or ml. */
const MEASURE_TOLERANCE = 0.15;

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

function matchesServingSize({ count, noun }: PortionText, servingSize: number): boolean {
  const baseAmount = count * (findMeasure(noun)?.baseAmount ?? 0);
  return Math.abs(baseAmount / servingSize - 1) <= MEASURE_TOLERANCE;
}

/** The household measure in a label's serving text, else its ounces, else `1 serving`. */
export function cleanServingLabel(servingText: string, servingSize: number): string {
  const portions = cleanLabelText(servingText)
    .split(PHRASE_SEPARATOR)
    .map(parsePhrase)
    .filter((portion) => portion !== null);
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
