import type { DecimalSeparator } from "../numbers";
import { NAME_SUFFIX_PATTERN, parseItem } from "./parseItem";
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
/** Numbers, units and names that contain what would otherwise be a separator. */
const PROTECTED = `half (?:and|&) half|\\b(?:fl|oz|lbs?|tbsp|tsp|dr|mr|mrs|st|approx)\\.|\\b${UNIT_PATTERN} and a half(?! an? )|(?:\\b|^)${QUANTITY_PATTERN}|\\([^()]*\\)`;
const TOKEN = new RegExp(`(${SEPARATOR})|${PROTECTED}`, "giu");
const INNER_QUANTITY = new RegExp(` (?=${QUANTITY_PATTERN}(?!${NAME_SUFFIX_PATTERN}))`, "giu");
/** The end of an amount that has no name yet. */
const FRAGMENT_END = new RegExp(
  `(?:${QUANTITY_PATTERN}|\\b(?:and|of|an?)|^\\S+ ${UNIT_PATTERN})$`,
  "iu",
);

export function joinSegments(segments: Segment[]): string {
  return segments.map(({ text, separator }, index) => (index > 0 ? separator : "") + text).join("");
}

function splitAtSeparators(line: string): Segment[] {
  const segments: Segment[] = [];
  let [offset, separator] = [0, ""];
  for (const match of line.matchAll(TOKEN)) {
    if (!match[1]) continue;
    segments.push({ text: line.slice(offset, match.index), separator });
    [offset, separator] = [match.index + match[0].length, match[0]];
  }
  segments.push({ text: line.slice(offset), separator });
  return segments.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
}

/** Dictation leaves out the commas: `2 eggs 1 toast`. */
function splitAtAmounts(segment: Segment, decimalSeparator: DecimalSeparator): Segment[] {
  const isItem = (text: string) => {
    const [{ name, amount }] = parseItem(text, decimalSeparator);
    return amount !== null && !amount.isAfterName && /\p{L}{3}/u.test(name);
  };
  if (parseQuickAdd(segment.text, decimalSeparator) || !isItem(segment.text)) return [segment];
  for (const { index } of segment.text.matchAll(INNER_QUANTITY)) {
    const [head, tail] = [segment.text.slice(0, index), segment.text.slice(index + 1)];
    if (!isItem(head) || !isItem(tail) || FRAGMENT_END.test(head)) continue;
    const rest = splitAtAmounts({ text: tail, separator: " " }, decimalSeparator);
    return [{ ...segment, text: head }, ...rest];
  }
  return [segment];
}

/** Whether `segment` only adds an amount or nutrients to the text before it. */
function isContinuation(previous: string, { text }: Segment, decimalSeparator: DecimalSeparator) {
  const [previousReading] = parseItem(previous, decimalSeparator);
  const nutrients = extractNutrients(text, decimalSeparator);
  if (nutrients?.name === "") {
    const previousValues = extractNutrients(previous, decimalSeparator)?.values ?? {};
    const previousKeys = Object.keys(previousValues);
    if (previousKeys.length > 0) return previousKeys.every((key) => !(key in nutrients.values));
    if ("kcal" in nutrients.values) return false;
  }
  const [joinedReading] = parseItem(`food ${text}`, decimalSeparator);
  const isAmountOnly = joinedReading.name === "food" && /^[x×(]?[\d¼-¾]/i.test(text);
  return isAmountOnly && !previousReading.amount?.isAfterName;
}

/** Splits a line with single spaces at every point where a new item may start. */
export function splitLine(line: string, decimalSeparator: DecimalSeparator): Segment[] {
  const segments: Segment[] = [];
  for (const segment of splitAtSeparators(line)) {
    const previous = segments[segments.length - 1];
    if (previous && isContinuation(previous.text, segment, decimalSeparator)) {
      previous.text += segment.separator + segment.text;
    } else {
      segments.push(...splitAtAmounts(segment, decimalSeparator));
    }
  }
  return segments;
}
