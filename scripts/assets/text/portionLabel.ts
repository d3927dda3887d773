import pluralize from "pluralize";
import { FLUID_OUNCE, GRAM, MILLILITER, OUNCE } from "@/domain/amount";
import { parseNumber, roundHalfUp } from "@/domain/numbers";
import { rewriteText, type Rewrite } from "./rewriteText";

export interface PortionText {
  count: number;
  noun: string;
}

export const SERVING_LABEL = "1 serving";

const LEADING_COUNT = /^((?:\d+[ -])?\d+\/\d+|\d* ?[¼-¾⅐-⅞]|\d*\.\d+|\d+) ?(.*)$/;
const FRACTIONS = [..."½⅓⅔¼¾⅕⅖⅙⅛⅜"].map((glyph) => ({
  glyph,
  value: parseNumber(glyph, ".") ?? 0,
}));
const FRACTION_TOLERANCE = 0.008;

const UNIT_SPELLINGS: Rewrite[] = [
  [/\b(oza|fl(uid)?[ .]*(oz|onz|ounces?)|fl)\b\.?/g, "fl oz"],
  [/\b(onz|ozs?|ounces?)\b\.?/g, "oz"],
  [/\b(grm|gms?|gr|grams?|g)\b\.?/g, "g"],
  [/\b(mlt|millilit(er|re)s?|ml)\b\.?/g, "ml"],
  [/\b(table ?spoons?(ful)?|tbsps?|tbls?p?|tbs|tbps?|tb)\b\.?/g, "tbsp"],
  [/\b(tea ?spoons?(ful)?|tsps?)\b\.?/g, "tsp"],
  [/\b(pcs?|pces?)\b\.?/g, "piece"],
  [/\b(pkgs?|pckg|pk)\b\.?/g, "package"],
  [/\bpkts?\b\.?/g, "packet"],
  [/^c\b\.?/, "cup"],
];
/** Abbreviations and adjectives, which have no plural. */
const UNINFLECTED_NOUN =
  /^(g|ml|oz|lb|tbsp|tsp|each|full|large|medium|small|mini|regular|whole|thin|thick|jumbo|\w+ed|\w+[ai])$/;

/** Splits `1 1/2 Tablespoons` into 1.5 and `tbsp`. Returns null if `text` has no leading count. */
export function parsePortionText(text: string): PortionText | null {
  const [, countText = "", noun = ""] = LEADING_COUNT.exec(text.trim().toLowerCase()) ?? [];
  const count = parseNumber(countText.replace("-", " "), ".");
  return count ? { count, noun: rewriteText(noun.trim(), UNIT_SPELLINGS) } : null;
}

/** The measure (g, oz, ml or fl oz) that `noun` starts with. */
export function findMeasure(noun: string) {
  return [GRAM, OUNCE, MILLILITER, FLUID_OUNCE].find(
    ({ label }) => noun.startsWith(label) && !/[a-z]/.test(noun.charAt(label.length)),
  );
}

function formatFraction(count: number): string | null {
  const whole = Math.floor(count);
  const fraction = FRACTIONS.find(
    ({ value }) => Math.abs(whole + value - count) < FRACTION_TOLERANCE,
  );
  return fraction ? `${whole || ""}${fraction.glyph}` : null;
}

function inflectNoun({ count, noun }: PortionText): string {
  return noun.replace(/^[a-z]+(?=$|,| \()/, (word) => {
    if (UNINFLECTED_NOUN.test(word)) return word;
    // pluralize would make these `cooky` and `browny`.
    return pluralize(
      word.replace(/(?<=cookie|brownie|veggie|smoothie|quiche)s$/, ""),
      count > 1 ? 2 : 1,
    );
  });
}

/** `½ cup`, `3 cookies`, `5.3 oz`, or `1 serving (1/12 cake)` for a fraction that has no glyph. */
export function formatPortionLabel(portion: PortionText): string {
  const { count, noun } = portion;
  if (findMeasure(noun)) return `${roundHalfUp(count, 2)} ${noun}`;
  const fraction = formatFraction(count);
  if (!fraction && count < 0.2) return `${SERVING_LABEL} (1/${Math.round(1 / count)} ${noun})`;
  return `${fraction ?? roundHalfUp(count, 2)} ${inflectNoun(portion)}`;
}
