import type { DecimalSeparator } from "../numbers";
import type { SearchHit, SearchPurpose } from "../search/mergeHits";
import { normalizeText } from "../search/normalizeText";
import { listInflections, splitWords } from "../search/words";
import type { QuickAdd } from "./lineInterpretation";
import { EXCLUSION_PATTERN, parseItem, type ItemReading } from "./parseItem";
import { parseQuickAdd } from "./parseQuickAdd";

export interface LineContext {
  findHits(query: string, purpose: SearchPurpose): Promise<SearchHit[]>;
  decimalSeparator: DecimalSeparator;
}

export interface LineItem {
  text: string;
  reading: ItemReading;
  hits: SearchHit[];
  quickAdd: QuickAdd | null;
}

/** `a can of chickpeas` is canned chickpeas. */
// prettier-ignore
const FORMS_BY_UNIT = new Map(Object.entries({
  can: "canned", tin: "canned", pack: "instant", packet: "instant", package: "instant", sachet: "instant",
}));
/** What the user left out: `coffee, no sugar`. */
const EXCLUSION = new RegExp(`^(.+?)(?:,? (?:with|and))?,? (${EXCLUSION_PATTERN})$`, "i");

export const createUnmatchedItem = (text: string): LineItem => ({
  text,
  reading: { name: text, amount: null },
  hits: [],
  quickAdd: null,
});

export const isProduct = ({ tier }: SearchHit) => tier === "branded" || tier === "popular";
export const isDirect = ({ match }: SearchHit) => !match.variant.isLoose;
const isCurated = ({ tier }: SearchHit) => tier === "staple" || tier === "user";

/** Whether the brand or label of `hit` has `first`, then `infix` (a pattern), then `second`. */
export function hasPhrase(
  { brand, match }: SearchHit,
  [first = "", second = ""]: (string | undefined)[],
  infix = "",
) {
  const text = normalizeText(`${brand ?? ""} ${match.label}`.replace(/[&+]/g, " and "));
  return new RegExp(`(?:^| )(?:${listInflections(first).join("|")}) ${infix}${second}`).test(text);
}

/** Whether what looked like an amount is part of the name of `literalHit`: `100 grand`. */
function isNumberInName(literalHit: SearchHit, text: string, { reading, hits }: LineItem) {
  if (!literalHit.match.isWholeWords || !isDirect(literalHit)) return false;
  if (reading.amount?.isAfterName) {
    return isCurated(literalHit) || (literalHit.match.coversLabel && literalHit.isExact);
  }
  if (literalHit.match.brandMatch === "exact" && literalHit.id === hits[0]?.id) return true;
  return !hits[0]?.isExact && (literalHit.isExact || hasPhrase(literalHit, splitWords(text)));
}

/** Whether `hit`, found for `name`, beats the hit of another split into amount and name. */
function isBetterName(hit: SearchHit, name: string, otherHit: SearchHit | undefined): boolean {
  if (otherHit?.isExact) return hit.isExact && isCurated(hit);
  return hit.isExact || hasPhrase(hit, splitWords(name));
}

/** Whether `hit` is the food that `exclusion` (`no sugar`) describes, and not one with the ingredient. */
function isExcludedFrom(hit: SearchHit | undefined, exclusion: string): boolean {
  if (!hit?.isExact || !isDirect(hit)) return false;
  const [, word] = splitWords(exclusion);
  const hasNegation = ["no", "without"].some((negation) => hasPhrase(hit, [negation, word]));
  return hasNegation || hit.match.coversLabel;
}

/** A custom food, or a product that the user logs. No staple should replace it. */
function isUsersChoice(hit: SearchHit | undefined): boolean {
  return hit?.tier === "user" && hit.isExact && (hit.isOwnFood || hit.brand !== null);
}

/** The hits for the name, in the form that the unit implies, or without what the user left out. */
async function findReadingHits(
  { name, amount }: ItemReading,
  findHits: (query: string) => Promise<SearchHit[]>,
) {
  const hits = await findHits(name);
  const form = FORMS_BY_UNIT.get(amount?.unit?.name ?? "");
  const formHits = form && !isUsersChoice(hits[0]) ? await findHits(`${form} ${name}`) : [];
  const [formHit] = formHits;
  if (formHit?.isExact && isDirect(formHit) && isCurated(formHit)) return formHits;

  const [, plainName, exclusion = ""] = EXCLUSION.exec(name) ?? [];
  if (!plainName || isExcludedFrom(hits[0], exclusion)) return hits;
  const plainHits = await findHits(plainName);
  // `coke no sugar` is another product of that brand.
  const brand = plainHits[0]?.brand;
  const brandHits = hits.filter(
    (hit) => brand && hit.brand === brand && isDirect(hit) && hit.match.isWholeWords,
  );
  return [brandHits, plainHits].find(({ length }) => length > 0) ?? hits;
}

/** Chooses among the readings of one item by what each one finds. */
export async function readItem(
  text: string,
  context: LineContext,
  isInMeal: boolean,
): Promise<LineItem> {
  const quickAdd = parseQuickAdd(text, context.decimalSeparator);
  if (quickAdd) return { ...createUnmatchedItem(text), quickAdd };

  if (isInMeal && !/\p{L}/u.test(text)) return createUnmatchedItem(text);

  async function searchReading(reading: ItemReading): Promise<LineItem> {
    const purpose = isInMeal || reading.amount ? "select" : "browse";
    const hits = await findReadingHits(reading, (query) => context.findHits(query, purpose));
    return { text, reading, hits, quickAdd: null };
  }

  const [firstReading, ...otherReadings] = parseItem(text, context.decimalSeparator);
  let item = await searchReading(firstReading);
  for (const reading of otherReadings) {
    const [hit] = item.hits;
    const isSettled = hit?.isExact && !isProduct(hit) && (isCurated(hit) || hit.match.coversLabel);
    if (isSettled && !item.reading.amount?.isAfterName) break;
    const alternative = await searchReading(reading);
    const [alternativeHit] = alternative.hits;
    if (!alternativeHit) continue;
    const isBetter = reading.amount
      ? isBetterName(alternativeHit, reading.name, hit)
      : isNumberInName(alternativeHit, reading.name, item);
    if (isBetter || !hit) item = alternative;
  }
  return item;
}
