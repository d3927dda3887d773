import { z } from "zod";
import { calculateExactNutrients, WEIGHTLESS_SERVING } from "./amount";
import { entryDraftSchema, type EntryDraft } from "./entry";
import type { Food } from "./food";
import { isUnknownInAll, scaleNutrients, type NutrientKey, type Nutrients } from "./nutrients";

/** The ingredients behind the user food `foodId`. It has a serving count or a cooked weight. */
export const recipeSchema = z.object({
  foodId: z.string().min(1),
  ingredients: z.array(entryDraftSchema).min(1),
  servingCount: z.number().positive().nullable(),
  cookedGrams: z.number().positive().nullable(),
});
type Recipe = z.infer<typeof recipeSchema>;

/**
 * The unrounded nutrients of all ingredients. A macro is unknown only if every ingredient lacks it,
 * so that it counts toward the day as it would singly. Any other nutrient needs every ingredient.
 */
export function sumIngredients(ingredients: readonly EntryDraft[]): Nutrients {
  const parts = ingredients.map(({ referenceNutrients, amount }) =>
    calculateExactNutrients(referenceNutrients, amount),
  );
  const sumKnown = (key: NutrientKey) => parts.reduce((sum, part) => sum + (part[key] ?? 0), 0);
  const sumComplete = (key: NutrientKey) =>
    parts.some((part) => part[key] === null) ? null : sumKnown(key);
  const sumPartial = (key: NutrientKey) => (isUnknownInAll(parts, key) ? null : sumKnown(key));
  return {
    kcal: sumKnown("kcal"),
    protein: sumPartial("protein"),
    carb: sumPartial("carb"),
    fat: sumPartial("fat"),
    fiber: sumComplete("fiber"),
    sugars: sumComplete("sugars"),
    saturatedFat: sumComplete("saturatedFat"),
    sodium: sumComplete("sodium"),
  };
}

export type RecipeContent = Omit<Recipe, "foodId">;

/** How a recipe is logged: in grams if it has a cooked weight, else in servings with no weight. */
export function calculateRecipeNutrition({
  ingredients,
  servingCount,
  cookedGrams,
}: RecipeContent): Pick<Food, "baseUnit" | "portions" | "referenceNutrients"> {
  const totals = sumIngredients(ingredients);
  if (cookedGrams !== null) {
    const referenceNutrients = scaleNutrients(totals, 100 / cookedGrams);
    return { baseUnit: "g", portions: [], referenceNutrients };
  }
  const referenceNutrients = scaleNutrients(totals, 1 / (servingCount ?? 1));
  return { baseUnit: null, portions: [WEIGHTLESS_SERVING], referenceNutrients };
}

/** A recipe with the food that it is logged as. */
export interface RecipeWithFood extends Recipe {
  food: Food;
}
