import { parseNumber, type DecimalSeparator } from "../numbers";

// prettier-ignore
const NUMBER_WORDS = new Map(Object.entries({
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10,
  eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16, seventeen: 17,
  eighteen: 18, nineteen: 19, twenty: 20, thirty: 30, forty: 40, fifty: 50, sixty: 60,
  seventy: 70, eighty: 80, ninety: 90,
}));
const DENOMINATORS = new Map(Object.entries({ half: 2, third: 3, quarter: 4, fourth: 4 }));
const MULTIPLIERS = new Map(Object.entries({ couple: 2, pair: 2, dozen: 12, hundred: 100 }));

const NUMBER_WORD = `(?:${[...NUMBER_WORDS.keys()].join("|")})\\b`;
const BELOW_HUNDRED = `${NUMBER_WORD}(?:[ -](?:one|two|three|four|five|six|seven|eight|nine)\\b)?`;
const FRACTION_WORDS = "(?:(?:a|one|two|three)[ -])?(?:half|third|quarter|fourth)s?\\b";
const GLYPH = "[¼-¾⅐-⅞]";
/** Single-digit numerators only, because `85/15` is a kind of ground beef. */
const DIGIT_FRACTION = `(?:\\d[/⁄]\\d{1,2}(?!\\d)|${GLYPH})`;
const DECIMAL = "(?:\\d+(?:[.,]\\d+)*|[.,]\\d+)";

/** `7-11` is a store. */
const RANGE_PATTERN = "(?!7-11\\b)\\d+(?:[-–]| to | or )\\d+";
const RANGE = new RegExp(`^${RANGE_PATTERN}$`, "i");

/** A regular expression source, with no capture group, for a typed or dictated number. */
export const QUANTITY_PATTERN = `(?:${[
  `(?:\\d+|${BELOW_HUNDRED}) (?:and|&) (?:${FRACTION_WORDS}|${DIGIT_FRACTION})`,
  `(?:\\d+[ -])?${DIGIT_FRACTION}`,
  `${RANGE_PATTERN}(?![\\d/⁄.,])`,
  `\\d+${GLYPH}`,
  `(?:(?:a|${NUMBER_WORD}) )?hundred\\b(?: (?:and )?${BELOW_HUNDRED})?`,
  `(?:(?:half a|a half|a|\\d+|${NUMBER_WORD}) )?(?:couple|pair|dozen)\\b`,
  FRACTION_WORDS,
  BELOW_HUNDRED,
  `${DECIMAL}(?![\\d/⁄])`,
].join("|")})`;

/**
 * Parses text that matches `QUANTITY_PATTERN`. A range such as `1-2` gives its midpoint. Returns
 * null if the digits are not a number, or are too far apart for a range: `2-12 oz` may be two cans.
 */
export function parseQuantity(text: string, decimalSeparator: DecimalSeparator): number | null {
  if (RANGE.test(text)) {
    const [low = 0, high = 0] = text.split(/\D+/).map(Number);
    return low < high && high <= 2 * low + 1 ? (low + high) / 2 : null;
  }
  if (!/[a-z&]/i.test(text)) return parseNumber(text.replace("-", " "), decimalSeparator);

  const parts = text.toLowerCase().split(/ (?:and|&) /);
  const values = parts.map((part) =>
    part.split(/[ -]/).reduce((value, word) => {
      const denominator = DENOMINATORS.get(word.replace(/s$/, ""));
      const factor = denominator ? 1 / denominator : MULTIPLIERS.get(word);
      if (factor) return (value || 1) * factor;
      return value + (NUMBER_WORDS.get(word) ?? parseNumber(word, decimalSeparator) ?? 0);
    }, 0),
  );
  return values.reduce((sum, value) => sum + value);
}
