import type { DecimalSeparator } from "../numbers";
import { removeMealName } from "./normalizeLine";
import { DETAIL_PATTERN, parseItem } from "./parseItem";
import { extractNutrients, parseQuickAdd } from "./parseQuickAdd";
import { QUANTITY_PATTERN } from "./quantity";
import { UNIT_PATTERN } from "./units";

/** The text between two separators. It is an item, or part of one: `mac` in `mac and cheese`. */
export interface Segment {
  text: string;
  /** What precedes `text`, with its spaces. */
  separator: string;
}

const CONNECTOR = "(?:and|with|plus|then|on|w/)";
const SEPARATOR = `(?: ?(?:[,;+]|\\.(?= )) ?| (?:${CONNECTOR}|&)(?: |$))(?:${CONNECTOR}(?: |$))*`;
const PAIRED_NAME = [
  "half and half",
  "mac(?:aroni)? and cheese",
  "cookies and cre",
  "(?:sweet|hot) and sour",
  "salt and vinegar",
  "cream and onion",
  "ben and j",
  "pb and j\\b",
  "butter and jelly sandwich",
]
  .join("|")
  .replace(/ and /g, " (?:and|&) ");
/** Numbers, units and names that contain what would otherwise be a separator. */
const PROTECTED = `${PAIRED_NAME}|\\b(?:fl|oz|lbs?|tbsp|tsp|dr|mr|mrs|st|approx)\\.|\\b${UNIT_PATTERN} and a half(?! an? )|(?:\\b|^)${QUANTITY_PATTERN}|\\([^()]*\\)`;
const TOKEN = new RegExp(`(${SEPARATOR})|${PROTECTED}`, "gi");
const AMOUNT_START = new RegExp(`^(?:an? |${QUANTITY_PATTERN})`, "i");
/** The end of an amount that has no name yet. */
const FRAGMENT_END = new RegExp(
  `(?:${QUANTITY_PATTERN}|\\b(?:and|of|or|to|an?)|^\\S+ ${UNIT_PATTERN})$`,
  "i",
);

/** `cooked`, `no sugar` and `6 oz each` describe the item before them. */
const ITEM_DETAIL = new RegExp(
  `^(?:${DETAIL_PATTERN}|${QUANTITY_PATTERN} ?${UNIT_PATTERN} each)$`,
  "i",
);

export function joinSegments(segments: Segment[]): string {
  return segments.map(({ text, separator }, index) => (index > 0 ? separator : "") + text).join("");
}

/** The meal's name stays where it names a quick add: `lunch 600 kcal`. */
function trimSegment(segment: Segment, decimalSeparator: DecimalSeparator): Segment {
  const text = removeMealName(segment.text);
  const hasOnlyNutrients = text !== "" && extractNutrients(text, decimalSeparator)?.name === "";
  return hasOnlyNutrients ? segment : { ...segment, text };
}

function splitAtSeparators(line: string, decimalSeparator: DecimalSeparator): Segment[] {
  const segments: Segment[] = [];
  let [offset, separator] = [0, ""];
  for (const match of line.matchAll(TOKEN)) {
    if (!match[1]) continue;
    segments.push({ text: line.slice(offset, match.index), separator });
    [offset, separator] = [match.index + match[0].length, match[0]];
  }
  segments.push({ text: line.slice(offset), separator });
  return segments
    .map((segment) => trimSegment(segment, decimalSeparator))
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
}

/** Whether `head` and `tail` each have an amount, on the same side of their names. */
function isPairOfItems(head: string, tail: string, decimalSeparator: DecimalSeparator): boolean {
  const readAmount = (text: string) => {
    const [{ name, amount }] = parseItem(text, decimalSeparator);
    return /\p{L}{2}/u.test(name) && !ITEM_DETAIL.test(name) ? amount : null;
  };
  if (ITEM_DETAIL.test(tail)) return false;
  const headAmount = readAmount(head);
  if (headAmount?.isAfterName) return headAmount.unit !== null && readAmount(tail) !== null;
  const startsWithAmount = AMOUNT_START.test(tail) && !FRAGMENT_END.test(head);
  return headAmount !== null && startsWithAmount && readAmount(tail)?.isAfterName === false;
}

/** Dictation leaves out the commas: `2 eggs 1 toast`, `chicken 150 g rice 200 g`. */
function splitAtAmounts(segment: Segment, decimalSeparator: DecimalSeparator): Segment[] {
  if (parseQuickAdd(segment.text, decimalSeparator)) return [segment];
  for (const { index } of segment.text.matchAll(/ /g)) {
    const [head, tail] = [segment.text.slice(0, index), segment.text.slice(index + 1)];
    if (!isPairOfItems(head, tail, decimalSeparator)) continue;
    const rest = splitAtAmounts({ text: tail, separator: " " }, decimalSeparator);
    return [{ ...segment, text: head }, ...rest];
  }
  return [segment];
}

/** Whether `segment` only adds a detail, an amount or nutrients to the text before it. */
function isContinuation(
  previous: string,
  { text, separator }: Segment,
  decimalSeparator: DecimalSeparator,
) {
  if (ITEM_DETAIL.test(text)) return true;
  const [previousReading] = parseItem(previous, decimalSeparator);
  const nutrients = extractNutrients(text, decimalSeparator);
  if (nutrients?.name === "") {
    const previousValues = extractNutrients(previous, decimalSeparator)?.values ?? {};
    const previousKeys = Object.keys(previousValues);
    if (previousKeys.length > 0) return previousKeys.every((key) => !(key in nutrients.values));
    // `burrito, 700 kcal` names a quick add.
    if ("kcal" in nutrients.values) return separator.trim() === "," && !previousReading.amount;
  }
  // `chicken breast, 150 g`
  const [{ name, amount }] = parseItem(`food ${text}`, decimalSeparator);
  const isAmountOnly = name === "food" && (Boolean(amount?.unit) || /^[x×]/i.test(text));
  return isAmountOnly && /^[x×(]?[\d¼-¾]/i.test(text) && !previousReading.amount;
}

/** Splits a line with single spaces at every point where a new item may start. */
export function splitLine(line: string, decimalSeparator: DecimalSeparator): Segment[] {
  const segments: Segment[] = [];
  for (const segment of splitAtSeparators(line, decimalSeparator)) {
    const previous = segments[segments.length - 1];
    if (previous && isContinuation(previous.text, segment, decimalSeparator)) {
      previous.text += segment.separator + segment.text;
    } else {
      segments.push(...splitAtAmounts(segment, decimalSeparator));
    }
  }
  return segments;
}
