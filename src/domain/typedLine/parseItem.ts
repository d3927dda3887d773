import type { DecimalSeparator } from "../numbers";
import { parseQuantity, QUANTITY_PATTERN } from "./quantity";
import { SIZE_PATTERN, SIZES, UNIT_PATTERN, UNITS, type TypedUnit } from "./units";

export interface TypedAmount {
  /** As typed, so it may be out of range. */
  quantity: number;
  unit: TypedUnit | null;
  /** `large`, `small`, … */
  size: string | null;
  isAfterName: boolean;
}

/** One way to read an item: a name to search for, and the amount typed with it. */
export interface ItemReading {
  name: string;
  amount: TypedAmount | null;
}

/** A regular expression source for what follows a number that is part of a name. */
const NAME_SUFFIX_PATTERN =
  '(?:\\s*[%"”]|[ -]?(?:percent|per cent|lean|inch|grain|layer|spice|up|hour|island|proof|calorie|pounder|bean (?:salad|chili)|musketeers?)\\b|(?<=(?:^| )[3-7]|three|four|five|six)[ -]?cheese (?:pizza|blend)\\b|\\s*(?:and|&|n) half\\b|[ -]\\d\\d (?:ground|beef|turkey|lean))';

const QUANTITY = `(${QUANTITY_PATTERN})(?!${NAME_SUFFIX_PATTERN})`;
const FILLER =
  /^(?:(?:i (?:just )?(?:had|ate|drank)|had|ate|add|log|about|around|approx\.?|approximately|roughly|some|a few|a bit of|a side of|then|also) |~ ?)+/i;
/** A number counts only if a space or a unit follows, which leaves `7up` and `3-bean` whole. */
const LEADING_QUANTITY = new RegExp(
  `^${QUANTITY}(?: ?[x×*](?![a-z]) ?| (?:of )?(?:an? )?|-?(?=${UNIT_PATTERN}))`,
  "i",
);
const LEADING_ARTICLE = /^an? /i;
const LEADING_UNIT = new RegExp(
  `^(?:(?:heaping|heaped|level|whole|full) (?=${UNIT_PATTERN}))?(?:(${SIZE_PATTERN})(?! macs?\\b)(?:[ -]sized?)? ?)?(?:(${UNIT_PATTERN})\\.? ?( ?and a half)?)? ?(of(?: an? | the | |$))?`,
  "i",
);
const TRAILING_AMOUNT = new RegExp(
  `^(.*?[^\\s,:(-])[\\s,:(-]+(?:[x×*] ?)?${QUANTITY} ?(?:[x×]|(${SIZE_PATTERN})? ?([a-z. ]*?))\\.?\\)?$`,
  "i",
);
/** `no bake cookie` and `no sugar jam` are names of foods. */
const INGREDIENT =
  "(?!bake|(?:sugar|salt|fat|carb|yolk) (?!(?:added|no|or)\\b)[a-z])[a-z]+(?: (?!(?:and|with|on|n|no|or)\\b)[a-z]+)?";
/** A regular expression source for what the user left out: `no cheese or mayo`, `without skin`. */
export const EXCLUSION_PATTERN = `(?:no|without) ${INGREDIENT}(?:,? (?:or|no|and no) ${INGREDIENT})*`;
/** A regular expression source for what describes a food without naming one: `raw`, `no skin`. */
export const DETAIL_PATTERN = `(?:raw|dry|uncooked|cooked|grilled|baked|boiled|roasted|steamed|fried|drained|frozen|${EXCLUSION_PATTERN})`;
/** `rice 100 g cooked` */
const DETAIL_AFTER_AMOUNT = new RegExp(
  `^(.+?)[ ,(]+(${QUANTITY_PATTERN} ?${UNIT_PATTERN}|[x×] ?\\d+)[ ,()]+(${DETAIL_PATTERN})(?: weight)?\\)?$`,
  "i",
);
/** `2 steaks, 6 oz each` */
export const EACH = /(?<=[a-z.)]) (?:each|ea|apiece)\)?$/i;
/** `3 pizza slices`. Cups and bars are absent, because they end the names of other foods. */
const TRAILING_UNIT =
  /^(.+) ((?:slice|piece|strip|rasher|clove|stalk|stick|spear|fillet|scoop|can|bottle|link|square|serving|wedge|floret|packet|cube|shot)s?|patty|patties|leaf|leaves)$/i;

const findUnit = (text = "") => UNITS.get(text.toLowerCase()) ?? null;
const findSize = (text = "") => SIZES.get(text.toLowerCase()) ?? null;

/** Also accepts a unit that is still being typed: `rice 1 cu`. */
function findUnfinishedUnit(text: string): TypedUnit | null {
  const prefix = text.toLowerCase();
  return findUnit(prefix) ?? [...UNITS].find(([alias]) => alias.startsWith(prefix))?.[1] ?? null;
}

/** Reads `2`, `a`, and a count of measures such as `2 x 100` or `a 12`, from the start of `text`. */
function readLeadingQuantity(text: string, decimalSeparator: DecimalSeparator) {
  const [numberText, digits] = LEADING_QUANTITY.exec(text) ?? LEADING_ARTICLE.exec(text) ?? [];
  const count = digits ? parseQuantity(digits, decimalSeparator) : 1;
  if (!numberText || count === null) return { quantity: null, rest: text };

  const rest = text.slice(numberText.length);
  const [measureText = "", measureDigits = ""] = LEADING_QUANTITY.exec(rest) ?? [];
  const unit = findUnit(LEADING_UNIT.exec(rest.slice(measureText.length))?.[2]);
  const measure = unit && measureText ? parseQuantity(measureDigits, decimalSeparator) : null;
  if (measure === null) return { quantity: count, rest };
  return { quantity: count * measure, rest: rest.slice(measureText.length) };
}

/** `12 oz can of soda`: after a measure, the container adds nothing. */
function removeContainer(name: string): string {
  const [prefix = "", , unitText] = LEADING_UNIT.exec(name) ?? [];
  const isContainer = findUnit(unitText)?.kind === "portion" && prefix.length < name.length;
  return isContainer ? name.slice(prefix.length) : name;
}

function readLeadingAmount(text: string, decimalSeparator: DecimalSeparator): ItemReading[] {
  const { quantity, rest } = readLeadingQuantity(text, decimalSeparator);
  const [prefix = "", sizeText, unitText, halfText, ofText] = LEADING_UNIT.exec(rest) ?? [];
  const [size, unit] = [findSize(sizeText), findUnit(unitText)];
  const name = rest.slice(prefix.length);
  const isMeasure = unit !== null && unit.kind !== "portion";
  const createReading = (readingName: string, fields: Partial<TypedAmount>): ItemReading => ({
    name: readingName,
    amount: { quantity: quantity ?? 1, unit: null, size: null, isAfterName: false, ...fields },
  });

  // With no number, `pound cake` is a name and `pound of beef` an amount.
  if (quantity === null && (!name || !(size || (unit && (ofText || !isMeasure))))) return [];
  // `2 c` is on its way to `2 carrots`, and in `2 bars` the unit is the name.
  if (!name && ((!isMeasure && !ofText) || / [a-z]$/i.test(text))) return [createReading(rest, {})];

  const fields = { unit, size, quantity: (quantity ?? 1) + (halfText ? 0.5 : 0) };
  const readings = [createReading(isMeasure ? removeContainer(name) : name, fields)];
  const [, headName, nounText] = (!unit && TRAILING_UNIT.exec(name)) || [];
  if (headName) readings.push(createReading(headName, { ...fields, unit: findUnit(nounText) }));
  // In `3 thin mints` the size is part of the name.
  if (size && !unit && quantity !== null) readings.push(createReading(rest, {}));
  return readings;
}

function readTrailingAmount(text: string, decimalSeparator: DecimalSeparator): ItemReading | null {
  const [, name, digits = "", sizeText, unitText] = TRAILING_AMOUNT.exec(text) ?? [];
  const quantity = name ? parseQuantity(digits, decimalSeparator) : null;
  const unit = unitText ? findUnfinishedUnit(unitText) : null;
  if (!name || quantity === null || (unitText && !unit)) return null;
  // A last number word with no unit belongs to the name: `fiber one`, `half and half`.
  if (!unit && !sizeText && /[a-z]/i.test(digits)) return null;
  return { name, amount: { quantity, unit, size: findSize(sizeText), isAfterName: true } };
}

/**
 * The readings of one food and its amount, most likely first. If the text has an amount that could
 * be part of a name (`100 grand`, `heinz 57`), the last reading is the whole text with no amount.
 * `text` has single spaces.
 */
export function parseItem(
  text: string,
  decimalSeparator: DecimalSeparator,
): [ItemReading, ...ItemReading[]] {
  const coreText = text.replace(FILLER, "");
  // With no count, `each` is about other items too: `chicken and rice 150 g each`.
  const hasEach = EACH.test(coreText) && LEADING_QUANTITY.test(coreText);
  const itemText = (hasEach ? coreText.replace(EACH, "") : coreText).replace(
    DETAIL_AFTER_AMOUNT,
    "$1 $3 $2",
  );
  const literal = { name: itemText, amount: null };
  const leadingReadings = readLeadingAmount(itemText, decimalSeparator);
  const [leading] = leadingReadings;

  // In `1 chicken breast, 200 g` the measure is the more exact amount.
  const trailing = readTrailingAmount(leading?.name ?? itemText, decimalSeparator);
  if (trailing?.amount?.unit && (!leading || trailing.amount.unit.kind !== "portion")) {
    const count = hasEach ? (leading?.amount?.quantity ?? 1) : 1;
    return [
      { ...trailing, amount: { ...trailing.amount, quantity: count * trailing.amount.quantity } },
    ];
  }
  if (!leading) return trailing ? [trailing, literal] : [literal];

  const hasUnit = leading.amount?.unit && leading.amount.unit.kind !== "portion";
  const isArticle = LEADING_ARTICLE.test(itemText) && leading.amount?.unit;
  return [leading, ...leadingReadings.slice(1), ...(hasUnit || isArticle ? [] : [literal])];
}
