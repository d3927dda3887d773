import { z } from "zod";
import { timestampSchema } from "./dates";
import { entryDraftSchema } from "./entry";

/** Foods that the user logs together, as one entry for each item. */
export const savedMealSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  items: z.array(entryDraftSchema).min(1),
  createdAt: timestampSchema,
});
export type SavedMeal = z.infer<typeof savedMealSchema>;
