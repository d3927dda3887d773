import { GOAL_RANGES } from "../goals";
import { createNumberField } from "./numberField";
import { clampToRange, type DecimalSeparator, type NumberRange } from "../numbers";
import { convertFromMl, convertToMl, VOLUME_UNITS, type VolumeUnit } from "../water";

const WATER_LOG_RANGES: Record<VolumeUnit, NumberRange> = {
  ml: { min: 1, max: 6000 },
  flOz: { min: 0.1, max: 200 },
};

/** Parses the amount of one drink in `unit`, to ml. */
export function createWaterAmountField(unit: VolumeUnit, decimalSeparator: DecimalSeparator) {
  return createNumberField(
    { range: WATER_LOG_RANGES[unit], isInteger: unit === "ml", unit: VOLUME_UNITS[unit].label },
    decimalSeparator,
  ).transform((value) => convertToMl(value, unit));
}

export function getWaterGoalRange(unit: VolumeUnit): NumberRange {
  const { min, max } = GOAL_RANGES.waterMl;
  return { min: convertFromMl(min, unit), max: convertFromMl(max, unit) };
}

export interface WaterGoalFieldOptions {
  volumeUnit: VolumeUnit;
  /** The result while the text still shows this goal, which fl oz can only approximate. */
  currentWaterMl: number;
  decimalSeparator: DecimalSeparator;
}

/** Parses a water goal in `volumeUnit`, to ml. */
export function createWaterGoalField(options: WaterGoalFieldOptions) {
  const { volumeUnit, currentWaterMl, decimalSeparator } = options;
  return createNumberField(
    { range: getWaterGoalRange(volumeUnit), isInteger: true, unit: VOLUME_UNITS[volumeUnit].label },
    decimalSeparator,
  ).transform((value) =>
    value === convertFromMl(currentWaterMl, volumeUnit)
      ? currentWaterMl
      : clampToRange(convertToMl(value, volumeUnit), GOAL_RANGES.waterMl),
  );
}
