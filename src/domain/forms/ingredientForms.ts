import { z } from "zod";
import { entryDraftSchema } from "../entry";
import { isMacroSumOverweight } from "./foodRules";
import { formatInputNumber } from "../format";
import { nameField } from "./nameField";
import { createNumberField } from "./numberField";
import type { DecimalSeparator } from "../numbers";
import { calculateRecipeNutrition, type RecipeWithFood } from "../recipe";

export const savedMealFormSchema = z.object({
  name: nameField,
  items: z.array(entryDraftSchema).min(1, "Add at least one food"),
});

/** Only the field that `kind` selects is validated, and the other becomes null. */
export function createRecipeYieldSchema(decimalSeparator: DecimalSeparator) {
  const unusedField = z.string().transform(() => null);
  return z.discriminatedUnion("kind", [
    z.object({
      kind: z.literal("servings"),
      servingCount: createNumberField({ range: { min: 0.5, max: 200 } }, decimalSeparator),
      cookedGrams: unusedField,
    }),
    z.object({
      kind: z.literal("weight"),
      servingCount: unusedField,
      cookedGrams: createNumberField(
        { range: { min: 1, max: 50000 }, unit: "g" },
        decimalSeparator,
      ),
    }),
  ]);
}

export function createRecipeFormSchema(decimalSeparator: DecimalSeparator) {
  return z
    .object({
      name: nameField,
      ingredients: z.array(entryDraftSchema).min(1, "Add at least one ingredient"),
      recipeYield: createRecipeYieldSchema(decimalSeparator),
    })
    .transform(({ name, ingredients, recipeYield: { servingCount, cookedGrams } }, context) => {
      const content = { ingredients, servingCount, cookedGrams };
      const { baseUnit, referenceNutrients } = calculateRecipeNutrition(content);
      if (baseUnit === "g" && isMacroSumOverweight(referenceNutrients)) {
        context.addIssue({
          code: "custom",
          path: ["recipeYield", "cookedGrams"],
          message: "The protein, carbs and fat alone weigh more than this",
        });
      }
      return { name, content };
    });
}

export type RecipeFormValues = z.input<ReturnType<typeof createRecipeFormSchema>>;
export type RecipeFormResult = z.output<ReturnType<typeof createRecipeFormSchema>>;

export function createRecipeFormValues(recipe?: RecipeWithFood): RecipeFormValues {
  return {
    name: recipe?.food.name ?? "",
    ingredients: recipe?.ingredients ?? [],
    recipeYield: {
      kind: recipe?.cookedGrams ? "weight" : "servings",
      servingCount: formatInputNumber(recipe?.servingCount ?? null),
      cookedGrams: formatInputNumber(recipe?.cookedGrams ?? null),
    },
  };
}
