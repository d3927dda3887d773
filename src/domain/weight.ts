import { z } from "zod";
import { dayKeySchema } from "./dates";
import { formatFixed } from "./format";
import { createNumberField } from "./forms/numberField";
import { roundHalfUp, type DecimalSeparator, type NumberRange } from "./numbers";

export const WEIGHT_KG_RANGE: NumberRange = { min: 20, max: 400 };
const KG_PER_POUND = 0.45359237;

export const weightUnitSchema = z.enum(["kg", "lb"]);
export type WeightUnit = z.infer<typeof weightUnitSchema>;

export const weightLogSchema = z.object({
  date: dayKeySchema,
  /** At full precision, so that a weight typed in pounds reads back unchanged. */
  kg: z.number().positive(),
  /** The import that created the log. */
  importId: z.string().nullable(),
});
export type WeightLog = z.infer<typeof weightLogSchema>;

export function convertToKg(value: number, unit: WeightUnit): number {
  return unit === "lb" ? value * KG_PER_POUND : value;
}

export function convertFromKg(kg: number, unit: WeightUnit): number {
  return unit === "lb" ? kg / KG_PER_POUND : kg;
}

/** `WEIGHT_KG_RANGE` in `unit`, narrowed to one decimal. */
export function getWeightRange(unit: WeightUnit): NumberRange {
  return {
    min: Math.ceil(convertFromKg(WEIGHT_KG_RANGE.min, unit) * 10) / 10,
    max: Math.floor(convertFromKg(WEIGHT_KG_RANGE.max, unit) * 10) / 10,
  };
}

/** `79.4 kg`. */
export function formatWeight(kg: number, unit: WeightUnit): string {
  return `${formatFixed(convertFromKg(kg, unit), 1)} ${unit}`;
}

/** `−0.7`, `+1.2` or `0.0` in `unit`, without the unit's name. */
export function formatWeightChange(kg: number, unit: WeightUnit, decimalCount = 1): string {
  const text = formatFixed(convertFromKg(kg, unit), decimalCount);
  return kg > 0 && Number(text) !== 0 ? `+${text}` : text;
}

/** The Zod schema of a weight field whose text and output are in `unit`. */
export function createWeightNumberField(unit: WeightUnit, decimalSeparator: DecimalSeparator) {
  return createNumberField({ range: getWeightRange(unit), unit }, decimalSeparator);
}

/** As `createWeightNumberField`, with at most one decimal and the output in kg. */
export function createWeightKgField(unit: WeightUnit, decimalSeparator: DecimalSeparator) {
  return createWeightNumberField(unit, decimalSeparator)
    .refine((value) => roundHalfUp(value, 1) === value, "Use at most one decimal, such as 79.4")
    .transform((value) => convertToKg(value, unit));
}

/** The initial text of a weight field. */
export function formatWeightInput(kg: number | null, unit: WeightUnit): string {
  return kg === null ? "" : formatFixed(convertFromKg(kg, unit), 1);
}
