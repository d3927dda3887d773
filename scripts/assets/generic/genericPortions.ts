import { FLUID_OUNCE } from "@/domain/amount";
import { removeDuplicates } from "../groups";
import {
  findMeasure,
  formatPortionLabel,
  parsePortionText,
  type PortionText,
} from "../text/portionLabel";
import { cleanPunctuation, findRuleValue, rewriteText, type Rewrite } from "../text/rewriteText";
import type { SourcePortion } from "../usda/genericRecord";

export interface WeighedPortion extends PortionText {
  grams: number;
}

const MAX_PORTION_COUNT = 8;
const MAX_NOUN_LENGTH = 30;
const MILLILITERS_PER_CUP = 8 * FLUID_OUNCE.baseAmount;

/** Amounts for recipes and survey coders, and the weights of what an amount turns into. */
const UNUSABLE_PORTION =
  /^1 (cubic inch|surface inch|linear inch|lb|recipe|quart|gallon|unit\b.*yield)|\byields\b|with ice|amount to make|^1-|gerber|heinz|beech-?nut|earth's best/i;
/** A maker's package (`1 Swanson Salisbury Steak Dinner`), which says nothing about other foods. */
const TRADEMARKED_PORTION = /^1 [^(,]*\b([A-Z][a-z]+ [A-Za-z]|[A-Za-z]+'s )/;

const NOUN_REWRITES: Rewrite[] = [
  [/\(([\d.]+ (?:fl )?oz|\d+ inch(?=\)))[^)]*\)/, "[$1]"],
  [/\(.*\)|\(.*/g, ""],
  [/\b(1 )?(nlea|racc)( serving)?( size)?/, "serving"],
  [
    /,? ?\b(nfs|ns as to|any size|any cut|yield|include|from \d|with(out)? refuse|approx|edible|excluding).*/,
    "",
  ],
  [/^(?!\d)([^[]*?),? ([\d.]+ (?:fl )?oz)$/, "$1 [$2]"],
  [/^(?!\d)([^[\d]*?)[, ]+[\d.].*/, "$1"],
  [/^(serving|item|portion)\b[^[]*/, "$1 "],
  [/(\w)\/[a-z]+( size)?/g, "$1"],
  [/ (for|from|of|or|with|in|per|about|makes|(?<=s )serving) *$/, ""],
  // The size would be wrong for any other count of cups.
  [/^(cups?) \[8 fl oz\].*/, "$1"],
  [/\[(.*)\].*/, "($1)"],
  [/^(\w+) (?=(chopped|sliced|diced|mashed|cubes|pieces|slices|halves|whole|shredded)\b)/, "$1, "],
];

function cleanNoun(noun: string): string {
  const cleanedNoun = cleanPunctuation(rewriteText(noun, NOUN_REWRITES));
  return cleanedNoun.length > MAX_NOUN_LENGTH ? cleanedNoun.replace(/,.*| \(.*/, "") : cleanedNoun;
}

export function parsePortions(portions: SourcePortion[]): WeighedPortion[] {
  return portions.flatMap(({ text, grams }) => {
    if (!(grams > 0) || UNUSABLE_PORTION.test(text) || TRADEMARKED_PORTION.test(text)) return [];
    // In `6 inch sub`, the number is a length and not a count.
    const portion = parsePortionText(text.replace(/^(\d+) inch (sub)\b.*/, "1 $2 ($1 inch)"));
    const noun = cleanNoun(portion?.noun ?? "");
    return portion && /^[a-z]/.test(noun) ? [{ count: portion.count, noun, grams }] : [];
  });
}

/** Grams per ml, from the weight of a cup or a fluid ounce. Null if `portions` has neither. */
export function findDensity(portions: WeighedPortion[]): number | null {
  const cup = portions.find(({ noun }) => /^cups?$/.test(noun));
  if (cup) return cup.grams / (cup.count * MILLILITERS_PER_CUP);
  const ounces = portions.find(({ noun }) => noun === FLUID_OUNCE.label);
  return ounces ? ounces.grams / (ounces.count * FLUID_OUNCE.baseAmount) : null;
}

/** The weight of a typical serving, and the factor by which a household portion may differ. */
export interface ServingEstimate {
  grams: number;
  tolerance: number;
}

function findClosestPortion(portions: WeighedPortion[], estimate: ServingEstimate) {
  const getRatio = ({ grams }: WeighedPortion) =>
    Math.max(grams / estimate.grams, estimate.grams / grams);
  return portions
    .filter((portion) => getRatio(portion) <= estimate.tolerance)
    .sort((first, second) => getRatio(first) - getRatio(second))[0];
}

const SCALED_COUNTS: [noun: RegExp, counts: number[]][] = [
  [/^cup/, [0.25, 0.5, 0.75, 1.5, 2]],
  [/^(tbsp|tsp|packet|slice)/, [2, 3]],
];

/** Halves and multiples of the portions that people count or measure out. */
function listScaledPortions(portions: WeighedPortion[]): WeighedPortion[] {
  return portions
    .filter(({ count, noun }) => count === 1 && /^cup\b|^(?!serving)[a-z]+$/.test(noun))
    .flatMap(({ noun, grams }) => {
      const counts = findRuleValue(noun, SCALED_COUNTS) ?? [2, 3, 4, 5, 6, 10];
      return counts.map((count) => ({ count, noun, grams: grams * count }));
    });
}

function chooseServing(portions: WeighedPortion[], estimate: ServingEstimate): WeighedPortion {
  const householdPortions = portions.filter(({ noun }) => !findMeasure(noun));
  const measures = portions.filter(({ noun }) => findMeasure(noun));
  return (
    findClosestPortion(householdPortions, estimate) ??
    findClosestPortion(listScaledPortions(householdPortions), estimate) ?? {
      count: 1,
      noun: "serving",
      grams: findClosestPortion(measures, estimate)?.grams ?? estimate.grams,
    }
  );
}

/** Labels with their grams: first one realistic serving, then USDA's other household portions. */
export function listPortions(
  portions: WeighedPortion[],
  estimate: ServingEstimate,
): [label: string, grams: number][] {
  const labeledPortions = [chooseServing(portions, estimate), ...portions]
    .filter(({ noun }) => !findMeasure(noun))
    .map((portion): [string, number] => [formatPortionLabel(portion), portion.grams]);
  return removeDuplicates(labeledPortions, ([label]) => label).slice(0, MAX_PORTION_COUNT);
}
