import { roundHalfUp } from "./numbers";

export const UNKNOWN_VALUE = "—";

function groupThousands(digits: string): string {
  return digits.replace(/^\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ","));
}

/** `digits` is the rounded magnitude of `value`. One that rounds to 0 has no sign. */
function formatSignedDigits(value: number, digits: string): string {
  return `${value < 0 && Number(digits) > 0 ? "−" : ""}${groupThousands(digits)}`;
}

/** `1,234.5`, with no trailing zeros. Null is shown as a dash. */
export function formatNumber(value: number | null, maxDecimalCount = 0): string {
  if (value === null) return UNKNOWN_VALUE;
  const magnitude = roundHalfUp(Math.abs(value), maxDecimalCount);
  return formatSignedDigits(value, String(magnitude));
}

/** `79.0`, with exactly `decimalCount` decimals. */
export function formatFixed(value: number, decimalCount: number): string {
  const magnitude = roundHalfUp(Math.abs(value), decimalCount);
  return formatSignedDigits(value, magnitude.toFixed(decimalCount));
}

/** The initial text of a numeric field. It parses to the same value in every locale. */
export function formatInputNumber(value: number | null, maxDecimalCount: 0 | 1 | 2 = 2): string {
  return value === null ? "" : String(roundHalfUp(value, maxDecimalCount));
}

/** `1 day`, `12 days`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
