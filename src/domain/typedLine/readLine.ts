import { FILLED_DISHES } from "@data/synonyms";
import type { DecimalSeparator } from "../numbers";
import type { SearchHit, SearchPurpose } from "../search/mergeHits";
import { removeStopWords, splitWords } from "../search/words";
import { normalizeLine } from "./normalizeLine";
import { parseItem } from "./parseItem";
import { parseQuickAdd } from "./parseQuickAdd";
import {
  createUnmatchedItem,
  hasPhrase,
  isDirect,
  isProduct,
  readItem,
  type LineContext,
  type LineItem,
} from "./readItem";
import { joinSegments, splitLine, type Segment } from "./splitLine";
import { SIZE_PATTERN } from "./units";

/** A longer line is one unmatched item. */
export const MAX_LINE_LENGTH = 500;
/** Later items are listed as unmatched. */
export const MAX_SEARCHED_ITEM_COUNT = 25;
/** The most segments that one food's name spans within a meal. */
const MAX_NAME_SEGMENT_COUNT = 3;

/** With a brand, this many words that make up a whole product name are no coincidence. */
const MIN_PRODUCT_WORD_COUNT = 4;

/** A size alone may continue a name: `pizza, thin crust`. */
const STARTS_WITH_SIZE = new RegExp(`^${SIZE_PATTERN}`, "i");
const CONNECTOR_PATTERN = "(?:and|with|on|n) ";

const FILLED_DISH = new RegExp(` (?:and|&) \\S+ (${FILLED_DISHES.join("|")})\\w*$`, "i");

const splitContentWords = (text: string) => removeStopWords(splitWords(text));

/** Whether an amount or a quick add shows that a new item starts at `next`. */
function isItemBoundary(previous: Segment, next: Segment, decimalSeparator: DecimalSeparator) {
  const [[{ amount: previousAmount }], [{ amount: nextAmount }]] = [
    parseItem(previous.text, decimalSeparator),
    parseItem(next.text, decimalSeparator),
  ];
  return (
    /[;+]|plus|then/i.test(next.separator) ||
    previousAmount?.isAfterName === true ||
    (nextAmount?.isAfterName === false && !STARTS_WITH_SIZE.test(next.text)) ||
    /^\d+$/.test(next.text) ||
    [previous, next].some(({ text }) => parseQuickAdd(text, decimalSeparator))
  );
}

/** `bacon, egg and cheese` is a sandwich, and `bacon, eggs and cheese` is three foods. */
function hasSeparateEggs(segments: Segment[], label: string): boolean {
  return segments.some(({ text }) => /^eggs$/i.test(text)) && /egg and cheese/i.test(label);
}

/** Whether `segments` name the one food `hit` (`mac and cheese`), not several (`eggs and ham`). */
async function isOneFood(segments: Segment[], hit: SearchHit, context: LineContext) {
  const { label, coversLabel, coversSubject, brandMatch, variant } = hit.match;
  const hasOnlyCommas = segments.slice(1).every(({ separator }) => separator.trim() === ",");
  const labelSeparator = hasOnlyCommas ? /,/ : /&|\b(?:and|with|on|n)\b/i;
  const isDishName = isDirect(hit) && coversLabel && labelSeparator.test(label);
  if (!isProduct(hit) && isDishName) return hasOnlyCommas || !hasSeparateEggs(segments, label);
  if (brandMatch && coversLabel && variant.terms.length >= MIN_PRODUCT_WORD_COUNT) return true;

  const dish = FILLED_DISH.exec(joinSegments(segments))?.[1]?.toLowerCase();
  const isDishLabel = dish !== undefined && label.toLowerCase().includes(dish);
  if (isDishLabel && !isProduct(hit)) return true;

  const parts = await Promise.all(segments.map(({ text }) => readItem(text, context, true)));
  const partWords = parts.map((part) => splitContentWords(part.reading.name));
  const isPhrase = partWords
    .slice(1)
    .every((words, index) =>
      hasPhrase(hit, [partWords[index]?.slice(-1)[0], words[0]], CONNECTOR_PATTERN),
    );
  if (isDishLabel && isPhrase) return true;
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
  const line = normalizeLine(text);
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
