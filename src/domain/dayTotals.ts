import { z } from "zod";

/** The sums of a day that has at least one entry. */
export const dayTotalsSchema = z.object({
  date: z.string(),
  kcal: z.number(),
  protein: z.number(),
  carb: z.number(),
  fat: z.number(),
});
export type DayTotals = z.infer<typeof dayTotalsSchema>;
