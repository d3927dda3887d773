import type { DecimalSeparator } from "../numbers";
import type { SearchHit, SearchPurpose } from "../search/mergeHits";
import { normalizeText } from "../search/normalizeText";
import { listInflections, removeStopWords, splitWords } from "../search/words";
import type { QuickAdd } from "./lineInterpretation";
import { parseItem, type ItemReading } from "./parseItem";
import { parseQuickAdd } from "./parseQuickAdd";
import { joinSegments, splitLine, type Segment } from "./splitLine";

/** A longer line is one unmatched item. */
export const MAX_LINE_LENGTH = 500;
/** Later items are listed as unmatched. */
export const MAX_SEARCHED_ITEM_COUNT = 25;
/** The most segments that one food's name spans within a meal. */
const MAX_NAME_SEGMENT_COUNT = 3;

const CONNECTOR_PATTERN = "(?:and|with|on|n) ";

/** Dishes that are named after their fillings. */
const FILLED_DISH =
  / and \S+ (sandwich|sub|wrap|burrito|taco|quesadilla|omelet|pizza|smoothie)\w*$/i;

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

const createUnmatchedItem = (text: string): LineItem => ({
  text,
  reading: { name: text, amount: null },
  hits: [],
  quickAdd: null,
});

const splitContentWords = (text: string) => removeStopWords(splitWords(text));
const isProduct = ({ tier }: SearchHit) => tier === "branded" || tier === "popular";
const isDirect = ({ match }: SearchHit) => !match.variant.isLoose;

const isCurated = ({ tier }: SearchHit) => tier === "staple" || tier === "user";

/** Whether the brand or label of `hit` has `first`, then `infix` (a pattern), then `second`. */
function hasPhrase(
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

/** Chooses among the readings of one item by what each one finds. */
async function readItem(text: string, context: LineContext, isInMeal: boolean): Promise<LineItem> {
  const quickAdd = parseQuickAdd(text, context.decimalSeparator);
  if (quickAdd) return { ...createUnmatchedItem(text), quickAdd };

  if (isInMeal && !/\p{L}/u.test(text)) return createUnmatchedItem(text);

  async function searchReading(reading: ItemReading): Promise<LineItem> {
    const purpose = isInMeal || reading.amount ? "select" : "browse";
    return { text, reading, hits: await context.findHits(reading.name, purpose), quickAdd: null };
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

/** Whether an amount or a quick add shows that a new item starts at `next`. */
function isItemBoundary(previous: Segment, next: Segment, decimalSeparator: DecimalSeparator) {
  const [[{ amount: previousAmount }], [{ amount: nextAmount }]] = [
    parseItem(previous.text, decimalSeparator),
    parseItem(next.text, decimalSeparator),
  ];
  return (
    /[;+]|plus|then/i.test(next.separator) ||
    previousAmount?.isAfterName === true ||
    nextAmount?.isAfterName === false ||
    /^\d+$/.test(next.text) ||
    [previous, next].some(({ text }) => parseQuickAdd(text, decimalSeparator))
  );
}

/** Whether `segments` name the one food `hit` (`mac and cheese`), not several (`eggs and ham`). */
async function isOneFood(segments: Segment[], hit: SearchHit, context: LineContext) {
  const { label, coversLabel, coversSubject, brandMatch } = hit.match;
  const hasOnlyCommas = segments.slice(1).every(({ separator }) => separator.trim() === ",");
  const labelSeparator = hasOnlyCommas ? /,/ : /&|\b(?:and|with|on|n)\b/i;
  if (!isProduct(hit) && isDirect(hit) && coversLabel && labelSeparator.test(label)) return true;

  const dish = FILLED_DISH.exec(joinSegments(segments))?.[1]?.toLowerCase();
  if (dish && !isProduct(hit) && label.toLowerCase().includes(dish)) return true;

  const parts = await Promise.all(segments.map(({ text }) => readItem(text, context, true)));
  const partWords = parts.map((part) => splitContentWords(part.reading.name));
  const isPhrase = partWords
    .slice(1)
    .every((words, index) =>
      hasPhrase(hit, [partWords[index]?.slice(-1)[0], words[0]], CONNECTOR_PATTERN),
    );
  const partHits = parts.map((part) => part.hits[0]);
  if (partHits.every((partHit) => partHit?.id === hit.id)) return true;
  if (partHits.every((partHit) => partHit?.isExact && !isProduct(partHit))) {
    // `ham and cheese sandwich`, although `cheese sandwich` is a food too.
    const isLongName = partWords.flat().length > segments.length;
    return !hasOnlyCommas && !isProduct(hit) && isPhrase && coversSubject && isLongName;
  }
  if (hasOnlyCommas) return !isProduct(hit) || brandMatch !== null || coversLabel;
  return isPhrase || (!isProduct(hit) && coversLabel);
}

/** The first item of `segments`, and the number of segments that it spans. */
async function readFirstItem(segments: Segment[], context: LineContext, isWholeLine: boolean) {
  const boundary = segments.findIndex((segment, index) => {
    const previous = segments[index - 1];
    return previous && isItemBoundary(previous, segment, context.decimalSeparator);
  });
  for (let length = boundary < 0 ? segments.length : boundary; ; length--) {
    const isEntireLine = isWholeLine && length === segments.length;
    if (length > MAX_NAME_SEGMENT_COUNT && !isEntireLine) continue;
    const span = segments.slice(0, length);
    const item = await readItem(joinSegments(span), context, !isEntireLine);
    const [hit] = item.hits;
    if (length === 1 || (hit && (await isOneFood(span, hit, context)))) return { item, length };
  }
}

function cacheSearches(context: LineContext): LineContext {
  const cache = new Map<string, Promise<SearchHit[]>>();
  function findHits(query: string, purpose: SearchPurpose) {
    const key = `${purpose} ${query}`;
    const hits = cache.get(key) ?? context.findHits(query, purpose);
    cache.set(key, hits);
    return hits;
  }
  return { ...context, findHits };
}

/** Splits a typed or dictated line into items, and finds the foods for each. */
export async function readLine(text: string, lineContext: LineContext): Promise<LineItem[]> {
  if (text.length > MAX_LINE_LENGTH) return [createUnmatchedItem(text.trim())];
  const line = text
    .trim()
    .replace(/\s*\n\s*/g, "; ")
    .replace(/\s+/g, " ")
    .replace(/[.!?]+$/, "");
  const context = cacheSearches(lineContext);
  let segments = splitLine(line, context.decimalSeparator);

  const items: LineItem[] = [];
  while (segments.length > 0 && items.length < MAX_SEARCHED_ITEM_COUNT) {
    const { item, length } = await readFirstItem(segments, context, items.length === 0);
    items.push(item);
    segments = segments.slice(length);
  }
  return [...items, ...segments.map((segment) => createUnmatchedItem(segment.text))];
}
