import { z } from "zod";
import { entryDraftSchema } from "./entry";

/** The ingredients behind the user food `foodId`. It has a serving count or a cooked weight. */
export const recipeSchema = z.object({
  foodId: z.string().min(1),
  ingredients: z.array(entryDraftSchema).min(1),
  servingCount: z.number().positive().nullable(),
  cookedGrams: z.number().positive().nullable(),
});
export type Recipe = z.infer<typeof recipeSchema>;
