import { z } from "zod";
import { FLUID_OUNCE, MILLILITER } from "./amount";
import { dayKeySchema, timestampSchema } from "./dates";
import { formatNumber } from "./format";
import { roundHalfUp } from "./numbers";

export const volumeUnitSchema = z.enum(["ml", "flOz"]);
export type VolumeUnit = z.infer<typeof volumeUnitSchema>;

export const waterLogSchema = z.object({
  id: z.string().min(1),
  date: dayKeySchema,
  ml: z.number().int().positive(),
  at: timestampSchema,
});
export type WaterLog = z.infer<typeof waterLogSchema>;

/** `baseAmount` is the ml in one unit. */
export const VOLUME_UNITS = { ml: MILLILITER, flOz: FLUID_OUNCE } satisfies Record<
  VolumeUnit,
  unknown
>;

/** The amounts of the one-tap buttons, in the display unit. */
export const QUICK_WATER_AMOUNTS: Record<VolumeUnit, number[]> = { ml: [250, 500], flOz: [8, 16] };

/** Rounds to whole ml, as stored. */
export function convertToMl(value: number, unit: VolumeUnit): number {
  return roundHalfUp(value * VOLUME_UNITS[unit].baseAmount);
}

/** Rounds to `decimalCount` decimals. Totals and goals are shown in whole units. */
export function convertFromMl(ml: number, unit: VolumeUnit, decimalCount = 0): number {
  return roundHalfUp(ml / VOLUME_UNITS[unit].baseAmount, decimalCount);
}

/** `2,000 ml`, `68 fl oz`. */
export function formatVolume(ml: number, unit: VolumeUnit, decimalCount = 0): string {
  const value = convertFromMl(ml, unit, decimalCount);
  return `${formatNumber(value, decimalCount)} ${VOLUME_UNITS[unit].label}`;
}

export function sumWaterMl(logs: readonly Pick<WaterLog, "ml">[]): number {
  return logs.reduce((sum, log) => sum + log.ml, 0);
}

/** Compares the displayed values, because 4 × 16 fl oz is stored as 1 ml less than 64 fl oz. */
export function isWaterGoalMet(totalMl: number, goalMl: number, unit: VolumeUnit): boolean {
  return convertFromMl(totalMl, unit) >= convertFromMl(goalMl, unit);
}
