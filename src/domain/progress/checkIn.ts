import { z } from "zod";
import { dayKeySchema } from "../dates";

/** The user's answer to a weekly proposal of new goals. */
export const checkInSchema = z.object({
  date: dayKeySchema,
  decision: z.enum(["accepted", "dismissed"]),
  expenditureKcal: z.number().int().positive(),
  previousKcal: z.number().int().nonnegative(),
  proposedKcal: z.number().int().positive(),
});
export type CheckIn = z.infer<typeof checkInSchema>;
