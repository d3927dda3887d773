import { parseNumber, type DecimalSeparator } from "../numbers";

const PLAIN_NUMBER = /^\d+(\.\d+)?$/;
const NUMBER_WITH_UNIT = /^([-−+]?)(.*?)(?:e([-+]?\d+))?\s?([a-z]*)$/;
const SPACE_BETWEEN_THOUSANDS = /(\d)[\s'’](?=\d{3}(?!\d))/g;
const FULL_WIDTH_CHARACTER = /[！-～]/g;
const UNKNOWN_MARKER = /^(|n\/?a|nan|null|none|[-–—]+)$/i;
const MAX_NUMBER_LENGTH = 40;

export interface Measurement {
  value: number;
  /** The lowercase unit after the number, or empty. */
  unit: string;
}

/** True for an empty cell and for the markers that exports write in place of a value. */
export function isUnknownValue(text: string): boolean {
  return UNKNOWN_MARKER.test(text);
}

/** Parses `12.5`, `-3`, `1 234,5`, `1.5E+02` or `12 g`. Returns null for other text. */
export function parseMeasurement(text: string, separator: DecimalSeparator): Measurement | null {
  if (separator === "." && PLAIN_NUMBER.test(text)) return { value: Number(text), unit: "" };
  if (text.length > MAX_NUMBER_LENGTH) return null;

  const normalizedText = text
    .replace(FULL_WIDTH_CHARACTER, (character) => character.normalize("NFKC"))
    .replace(SPACE_BETWEEN_THOUSANDS, "$1")
    .toLowerCase();
  const [, sign, digits = "", exponent, unit = ""] = NUMBER_WITH_UNIT.exec(normalizedText) ?? [];
  // A mantissa has no thousands separator.
  const magnitude = exponent
    ? Number(`${digits.replace(",", ".")}e${exponent}`)
    : parseNumber(digits, separator);
  if (magnitude === null || Number.isNaN(magnitude)) return null;
  const isNegative = (sign === "-" || sign === "−") && magnitude > 0;
  return { value: isNegative ? -magnitude : magnitude, unit };
}

/** The separator that `text` proves, or null if the separator does not affect its meaning. */
export function detectDecimalSeparator(text: string): DecimalSeparator | "ambiguous" | null {
  const separatorIndex = Math.max(text.lastIndexOf("."), text.lastIndexOf(","));
  if (separatorIndex < 0) return null;
  if (/^\d+\.\d\d?$/.test(text)) return ".";

  const pointValue = parseMeasurement(text, ".")?.value;
  const commaValue = parseMeasurement(text, ",")?.value;
  if (pointValue === undefined) return commaValue === undefined ? null : ",";
  if (commaValue === undefined) return ".";
  if (pointValue !== commaValue) return "ambiguous";
  return text[separatorIndex] === "." ? "." : ",";
}
