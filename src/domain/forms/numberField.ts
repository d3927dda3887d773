import { z } from "zod";
import { formatNumber } from "../format";
import { isInRange, parseNumber, type DecimalSeparator, type NumberRange } from "../numbers";

interface NumberFieldRule {
  range: NumberRange;
  isInteger?: boolean;
  /** Shown after the range in the error message. */
  unit?: string;
}

/** The Zod schema of a numeric text field. Its error message names the allowed range. */
export function createNumberField(rule: NumberFieldRule, decimalSeparator: DecimalSeparator) {
  const { range, isInteger = false, unit } = rule;
  const limits = `${formatNumber(range.min, 1)} to ${formatNumber(range.max, 1)}`;
  const message = `Enter a ${isInteger ? "whole " : ""}number from ${limits}${unit ? ` ${unit}` : ""}`;
  return z.string().transform((text, context) => {
    const value = parseNumber(text, decimalSeparator);
    if (value !== null && isInRange(value, range) && (!isInteger || Number.isInteger(value))) {
      return value;
    }
    context.addIssue({ code: "custom", message });
    return z.NEVER;
  });
}

/** As `createNumberField`, but blank text is null. */
export function createOptionalNumberField(
  rule: NumberFieldRule,
  decimalSeparator: DecimalSeparator,
) {
  return z
    .string()
    .transform((text) => (text.trim() === "" ? null : text))
    .pipe(createNumberField(rule, decimalSeparator).nullable());
}
