import { z } from "zod";
import { formatInputNumber } from "../format";
import { convertToCm, convertToImperialHeight } from "../height";
import { createNumberField, createOptionalNumberField } from "./numberField";
import { isInRange, roundHalfUp, type DecimalSeparator } from "../numbers";
import {
  activitySchema,
  AGE_RANGE,
  HEIGHT_CM_RANGE,
  sexSchema,
  type Activity,
  type BodyMeasurements,
  type Sex,
} from "../profile";
import { convertFromKg, convertToKg, createWeightNumberField, type WeightUnit } from "../weight";

/**
 * The texts of height and weight are rounded, so each carries the exact value that it was made
 * from. While the text still shows that value, the exact value is the result.
 */
export interface BodyFormInput {
  sex: Sex | null;
  age: string;
  height: { exactCm: number | null; cm: string; feet: string; inches: string };
  weight: { exactKg: number | null; text: string };
  activity: Activity | null;
}

export type PartialBody = { [Key in keyof BodyMeasurements]: BodyMeasurements[Key] | null };

export const EMPTY_BODY: PartialBody = {
  sex: null,
  age: null,
  heightCm: null,
  weightKg: null,
  activity: null,
};

const FEET_RULE = { range: { min: 3, max: 8 }, isInteger: true, unit: "ft" };
const INCHES_RULE = { range: { min: 0, max: 11.9 }, unit: "in" };
const exactValueSchema = z.number().nullable();

function createHeightInput(exactCm: number | null): BodyFormInput["height"] {
  if (exactCm === null) return { exactCm, cm: "", feet: "", inches: "" };
  const { feet, inches } = convertToImperialHeight(exactCm);
  return { exactCm, cm: formatInputNumber(exactCm, 1), feet: String(feet), inches: String(inches) };
}

function createWeightInput(exactKg: number | null, unit: WeightUnit): BodyFormInput["weight"] {
  const text = exactKg === null ? "" : formatInputNumber(convertFromKg(exactKg, unit), 1);
  return { exactKg, text };
}

export function createBodyFormInput(body: PartialBody, unit: WeightUnit): BodyFormInput {
  return {
    sex: body.sex,
    age: formatInputNumber(body.age),
    height: createHeightInput(body.heightCm),
    weight: createWeightInput(body.weightKg, unit),
    activity: body.activity,
  };
}

function createMetricHeightField(decimalSeparator: DecimalSeparator) {
  return z
    .object({
      exactCm: exactValueSchema,
      cm: createNumberField({ range: HEIGHT_CM_RANGE, unit: "cm" }, decimalSeparator),
      feet: z.string(),
      inches: z.string(),
    })
    .transform(({ exactCm, cm }) => (exactCm && roundHalfUp(exactCm, 1) === cm ? exactCm : cm));
}

function createImperialHeightField(decimalSeparator: DecimalSeparator) {
  return z
    .object({
      exactCm: exactValueSchema,
      cm: z.string(),
      feet: createNumberField(FEET_RULE, decimalSeparator),
      inches: createOptionalNumberField(INCHES_RULE, decimalSeparator),
    })
    .transform(({ exactCm, feet, inches }) => {
      const cm = convertToCm({ feet, inches: inches ?? 0 });
      return exactCm && convertToCm(convertToImperialHeight(exactCm)) === cm ? exactCm : cm;
    })
    .refine((cm) => isInRange(cm, HEIGHT_CM_RANGE), {
      path: ["feet"],
      error: "Enter a height from 3 ft 4 in to 8 ft 2 in",
    });
}

function createHeightField(unit: WeightUnit, decimalSeparator: DecimalSeparator) {
  return unit === "kg"
    ? createMetricHeightField(decimalSeparator)
    : createImperialHeightField(decimalSeparator);
}

function createWeightField(unit: WeightUnit, decimalSeparator: DecimalSeparator) {
  return z
    .object({
      exactKg: exactValueSchema,
      text: createWeightNumberField(unit, decimalSeparator),
    })
    .transform(({ exactKg, text: value }) =>
      exactKg && roundHalfUp(convertFromKg(exactKg, unit), 1) === value
        ? exactKg
        : convertToKg(value, unit),
    );
}

export function createBodyFormSchema(unit: WeightUnit, decimalSeparator: DecimalSeparator) {
  return z
    .object({
      sex: sexSchema.nullable().pipe(z.enum(sexSchema.options, "Choose one for the estimate")),
      age: createNumberField({ range: AGE_RANGE, isInteger: true }, decimalSeparator),
      height: createHeightField(unit, decimalSeparator),
      weight: createWeightField(unit, decimalSeparator),
      activity: activitySchema
        .nullable()
        .pipe(z.enum(activitySchema.options, "Choose how active you are")),
    })
    .transform(({ height, weight, ...rest }): BodyMeasurements => ({
      ...rest,
      heightCm: height,
      weightKg: weight,
    }));
}

/** Converts a valid height and weight from `units.from` to `units.to`. Invalid text is kept. */
export function convertBodyFormInput(
  input: BodyFormInput,
  units: { from: WeightUnit; to: WeightUnit },
  decimalSeparator: DecimalSeparator,
): BodyFormInput {
  const height = createHeightField(units.from, decimalSeparator).safeParse(input.height);
  const weight = createWeightField(units.from, decimalSeparator).safeParse(input.weight);
  return {
    ...input,
    height: height.success ? createHeightInput(height.data) : input.height,
    weight: weight.success ? createWeightInput(weight.data, units.to) : input.weight,
  };
}
