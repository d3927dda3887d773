import { z } from "zod";
import { GOAL_RANGES, type Goals } from "../goals";
import { createNumberField } from "./numberField";
import type { DecimalSeparator } from "../numbers";
import type { MacroTotals } from "../nutrients";
import { convertFromMl, type VolumeUnit } from "../water";
import { createWaterGoalField, type WaterGoalFieldOptions } from "./waterFields";

/** `water` is in the display unit. */
type GoalsFormInput = Record<keyof MacroTotals | "water", string>;

export function createGoalsFormInput(goals: Goals, volumeUnit: VolumeUnit): GoalsFormInput {
  return {
    kcal: String(goals.kcal),
    protein: String(goals.protein),
    carb: String(goals.carb),
    fat: String(goals.fat),
    water: String(convertFromMl(goals.waterMl, volumeUnit)),
  };
}

function createGoalField(name: keyof MacroTotals, decimalSeparator: DecimalSeparator) {
  const unit = name === "kcal" ? "kcal" : "g";
  return createNumberField({ range: GOAL_RANGES[name], isInteger: true, unit }, decimalSeparator);
}

export function createMacroGoalsSchema(decimalSeparator: DecimalSeparator) {
  return z.object({
    protein: createGoalField("protein", decimalSeparator),
    carb: createGoalField("carb", decimalSeparator),
    fat: createGoalField("fat", decimalSeparator),
  });
}

export function createGoalsFormSchema(options: WaterGoalFieldOptions) {
  return createMacroGoalsSchema(options.decimalSeparator)
    .extend({
      kcal: createGoalField("kcal", options.decimalSeparator),
      water: createWaterGoalField(options),
    })
    .transform(({ water, ...totals }): Goals => ({ ...totals, waterMl: water }));
}
