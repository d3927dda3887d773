import { z } from "zod";
import { timestampSchema } from "./dates";
import { foodCategorySchema } from "./foodCategories";
import { nutrientsSchema } from "./nutrients";

export const baseUnitSchema = z.enum(["g", "ml"]);
export type BaseUnit = z.infer<typeof baseUnitSchema>;

/**
 * What a quantity counts: a measure (`g`, `oz`, `ml`, `fl oz`) or a household portion, whose label
 * starts with its own count (`1 large`, `½ cup`, `3 cookies`).
 * `baseAmount` is the g or ml in one unit, and null for a serving with no weight.
 */
export const unitSchema = z.object({
  label: z.string().min(1),
  baseAmount: z.number().positive().nullable(),
});
export type Unit = z.infer<typeof unitSchema>;

export const foodSchema = z.object({
  /** Opaque and stable across catalog releases. */
  id: z.string().min(1),
  source: z.enum(["usda", "custom", "recipe"]),
  fdcId: z.number().int().nullable(),
  /** The barcode in the 13-digit form of `normalizeBarcode`. */
  gtin: z.string().nullable(),
  name: z.string().min(1),
  brand: z.string().nullable(),
  category: foodCategorySchema,
  /** Null for a food that is logged in servings only. */
  baseUnit: baseUnitSchema.nullable(),
  /** Household portions. The first is the serving; with none, the serving is 100 g or ml. */
  portions: z.array(unitSchema),
  /** Per 100 g or ml, or per serving when `baseUnit` is null. Not rounded. */
  referenceNutrients: nutrientsSchema,
});
export type Food = z.infer<typeof foodSchema>;

/** A row of the user's foods: a custom food, a recipe, or a copy of a catalog food in use. */
export const userFoodSchema = foodSchema.extend({
  /** The catalog food that this edited copy hides in search and barcode lookup. */
  replacesFoodId: z.string().nullable(),
  isFavorite: z.boolean(),
  deletedAt: timestampSchema.nullable(),
});
export type UserFood = z.infer<typeof userFoodSchema>;
