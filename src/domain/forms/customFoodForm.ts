import { z } from "zod";
import {
  calculateExactNutrients,
  getBaseAmount,
  getServingAmount,
  QUANTITY_RANGE,
  WEIGHTLESS_SERVING,
} from "../amount";
import { barcodeField } from "../barcodes/barcodeInput";
import { baseUnitSchema, type BaseUnit, type Food, type Unit } from "../food";
import { isMacroSumOverweight, listOverweightNutrients } from "./foodRules";
import { formatInputNumber, formatNumber } from "../format";
import { nameField, optionalNameField } from "./nameField";
import { createNumberField, createOptionalNumberField } from "./numberField";
import type { DecimalSeparator } from "../numbers";
import { NUTRIENT_KEYS, scaleNutrients, type Nutrients } from "../nutrients";

/** The part of a food that the editor changes. */
export type FoodFields = Pick<
  Food,
  "name" | "brand" | "gtin" | "baseUnit" | "portions" | "referenceNutrients"
>;

function createFieldsSchema(decimalSeparator: DecimalSeparator) {
  const createNutrientField = (max: number, unit: string) =>
    createOptionalNumberField({ range: { min: 0, max }, unit }, decimalSeparator);
  const gramsField = createNutrientField(5000, "g");
  return z.object({
    name: nameField,
    brand: optionalNameField,
    barcode: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(barcodeField.nullable()),
    servingName: optionalNameField,
    serving: z.discriminatedUnion("baseUnit", [
      z.object({
        baseUnit: baseUnitSchema,
        size: createNumberField({ range: QUANTITY_RANGE }, decimalSeparator),
      }),
      z.object({ baseUnit: z.literal("none"), size: z.string().transform(() => null) }),
    ]),
    nutrients: z.object({
      kcal: createNumberField({ range: { min: 0, max: 10000 } }, decimalSeparator),
      protein: gramsField,
      carb: gramsField,
      fat: gramsField,
      fiber: gramsField,
      sugars: gramsField,
      saturatedFat: gramsField,
      sodium: createNutrientField(200000, "mg"),
    }),
  });
}

export type CustomFoodFormValues = z.input<ReturnType<typeof createFieldsSchema>>;
type ParsedValues = z.output<ReturnType<typeof createFieldsSchema>>;

function getServing(food: Food) {
  const amount = getServingAmount(food);
  return {
    size: getBaseAmount(amount),
    nutrients: calculateExactNutrients(food.referenceNutrients, amount),
  };
}

/** The initial text of the form: blank, or the values of one serving of `food`. */
export function createCustomFoodFormValues(food?: Food): CustomFoodFormValues {
  const serving = food && getServing(food);
  const formatNutrient = (key: keyof Nutrients) =>
    formatInputNumber(serving?.nutrients[key] ?? null, 1);
  return {
    name: food?.name ?? "",
    brand: food?.brand ?? "",
    barcode: food?.gtin ?? "",
    servingName: food?.portions[0]?.label ?? "",
    serving: {
      baseUnit: food ? (food.baseUnit ?? "none") : "g",
      size: formatInputNumber(serving?.size ?? null),
    },
    nutrients: {
      kcal: formatNutrient("kcal"),
      protein: formatNutrient("protein"),
      carb: formatNutrient("carb"),
      fat: formatNutrient("fat"),
      fiber: formatNutrient("fiber"),
      sugars: formatNutrient("sugars"),
      saturatedFat: formatNutrient("saturatedFat"),
      sodium: formatNutrient("sodium"),
    },
  };
}

/** `exactValue` if `typedValue` is still the rounded value that the form showed for it. */
function restoreExactValue(typedValue: number, exactValue: number | null, decimalCount: 1 | 2) {
  const isUnchanged = Number(formatInputNumber(exactValue, decimalCount)) === typedValue;
  return exactValue !== null && isUnchanged ? exactValue : typedValue;
}

function calculateReferenceNutrients(typed: Nutrients, size: number | null, original?: Food) {
  const factor = size === null ? 1 : 100 / size;
  const referenceNutrients = scaleNutrients(typed, factor);
  if (!original) return referenceNutrients;

  const serving = getServing(original);
  for (const key of NUTRIENT_KEYS) {
    const typedValue = typed[key];
    const originalValue = original.referenceNutrients[key];
    if (typedValue === null || originalValue === null) continue;
    const value = restoreExactValue(typedValue, serving.nutrients[key], 1);
    const isUnchanged = value === serving.nutrients[key] && size === serving.size;
    referenceNutrients[key] = isUnchanged ? originalValue : value * factor;
  }
  return referenceNutrients;
}

/** A portion label starts with its count, so `bar` becomes `1 bar`. */
function createServingLabel(servingName: string): string {
  if (servingName === "") return WEIGHTLESS_SERVING.label;
  return /^[\d.¼-¾⅐-⅞]/.test(servingName) ? servingName : `1 ${servingName}`;
}

function createPortions(serving: Unit, baseUnit: BaseUnit | null, original?: Food): Unit[] {
  // A portion's weight says nothing about its volume, so a change of base unit drops the others.
  const otherPortions = original?.baseUnit === baseUnit ? original.portions.slice(1) : [];
  return [serving, ...otherPortions.filter(({ label }) => label !== serving.label)];
}

function createFoodFields(values: ParsedValues, original?: Food): FoodFields {
  const { serving, servingName } = values;
  const baseUnit = serving.baseUnit === "none" ? null : serving.baseUnit;
  const originalSize = original ? getServing(original).size : null;
  const size = serving.size === null ? null : restoreExactValue(serving.size, originalSize, 2);
  const label = createServingLabel(servingName);
  const portions = createPortions({ label, baseAmount: size }, baseUnit, original);
  const isPer100Only = servingName === "" && size === 100 && portions.length === 1;
  return {
    name: values.name,
    brand: values.brand || null,
    gtin: values.barcode?.[0] ?? null,
    baseUnit,
    portions: isPer100Only ? [] : portions,
    referenceNutrients: calculateReferenceNutrients(values.nutrients, size, original),
  };
}

function listWeightIssues({ baseUnit, referenceNutrients }: FoodFields, size: number | null) {
  if (baseUnit !== "g") return [];
  const nutrientIssues = listOverweightNutrients(referenceNutrients).map((key) => ({
    path: ["nutrients", key],
    message: `More than the ${formatNumber(size, 2)} g serving`,
  }));
  if (nutrientIssues.length > 0 || !isMacroSumOverweight(referenceNutrients)) return nutrientIssues;
  return [{ path: ["serving", "size"], message: "Protein, carbs and fat weigh more than this" }];
}

/** Values that still show what `original` had are kept at its full precision. */
export function createCustomFoodFormSchema(decimalSeparator: DecimalSeparator, original?: Food) {
  return createFieldsSchema(decimalSeparator).transform((values, context) => {
    const fields = createFoodFields(values, original);
    for (const issue of listWeightIssues(fields, values.serving.size)) {
      context.addIssue({ code: "custom", ...issue });
    }
    return fields;
  });
}
