import { z } from "zod";
import { timestampSchema } from "../dates";

/** One import of a file. Its entries and weights carry its id, so that it can be undone. */
export const importBatchSchema = z.object({
  id: z.string().min(1),
  fileName: z.string().min(1),
  entryCount: z.number().int().nonnegative(),
  weightCount: z.number().int().nonnegative(),
  /** The stored best streak before the import, which an undo returns to. */
  previousBestStreak: z.number().int().nonnegative(),
  createdAt: timestampSchema,
});
export type ImportBatch = z.infer<typeof importBatchSchema>;
