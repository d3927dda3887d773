import { z } from "zod";

/** A named value that the app keeps about the diary. */
export const metadataItemSchema = z.object({
  name: z.enum(["lastExportAt", "lastCelebratedDay", "targetStartDay"]),
  value: z.string(),
});
export type MetadataItem = z.infer<typeof metadataItemSchema>;
