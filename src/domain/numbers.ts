export type DecimalSeparator = "." | ",";

export interface NumberRange {
  min: number;
  max: number;
}

/** Absorbs binary representation error, so that 67.7 × 0.5 = 33.849999… rounds to 33.9. */
const ROUNDING_TOLERANCE = 1e-7;

export function roundHalfUp(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  return Math.floor(value * scale + 0.5 + ROUNDING_TOLERANCE) / scale;
}

export function clampToRange(value: number, { min, max }: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

const VULGAR_FRACTION = /[¼-¾⅐-⅞]/;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*(\d+)$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER: Record<DecimalSeparator, RegExp> = {
  ".": /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  ",": /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

/**
 * Parses a typed non-negative number: `1.5`, `1,5`, `.5`, `1/2`, `1 1/2` or `½`.
 * `decimalSeparator` decides only the ambiguous forms `1,500` and `1.500`.
 * Returns null for any other text.
 */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  const input = text.replace(VULGAR_FRACTION, (glyph) => ` ${glyph.normalize("NFKD")}`).trim();

  const fraction = FRACTION.exec(input);
  if (fraction) {
    const [, whole = "0", numerator, denominator] = fraction;
    const value = Number(whole) + Number(numerator) / Number(denominator);
    return Number.isFinite(value) ? value : null;
  }

  const grouped = GROUPED_NUMBER[decimalSeparator].exec(input);
  if (grouped) {
    const [, integerPart = "", decimals = ""] = grouped;
    return Number(`${integerPart.replace(/\D/g, "")}.${decimals}`);
  }

  return DECIMAL.test(input) ? Number(input.replace(",", ".")) : null;
}
