import { z } from "zod";
import { dayKeySchema, timestampSchema } from "./dates";

export const volumeUnitSchema = z.enum(["ml", "flOz"]);
export type VolumeUnit = z.infer<typeof volumeUnitSchema>;

export const waterLogSchema = z.object({
  id: z.string().min(1),
  date: dayKeySchema,
  ml: z.number().int().positive(),
  at: timestampSchema,
});
export type WaterLog = z.infer<typeof waterLogSchema>;
