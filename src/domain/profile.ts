import { z } from "zod";
import { timestampSchema } from "./dates";
import type { NumberRange } from "./numbers";

const goalTypeSchema = z.enum(["lose", "maintain", "gain"]);
export type GoalType = z.infer<typeof goalTypeSchema>;

export const sexSchema = z.enum(["m", "f"]);
export type Sex = z.infer<typeof sexSchema>;

export const activitySchema = z.enum(["sedentary", "light", "moderate", "active"]);
export type Activity = z.infer<typeof activitySchema>;

export const AGE_RANGE: NumberRange = { min: 13, max: 120 };
export const HEIGHT_CM_RANGE: NumberRange = { min: 100, max: 250 };

/** Skipping onboarding leaves sex, age, height and activity null. */
export const profileSchema = z.object({
  goalType: goalTypeSchema,
  sex: sexSchema.nullable(),
  age: z.number().int().positive().nullable(),
  heightCm: z.number().positive().nullable(),
  activity: activitySchema.nullable(),
  targetWeightKg: z.number().positive().nullable(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The inputs of the expenditure formula. */
export interface BodyMeasurements {
  sex: Sex;
  age: number;
  heightCm: number;
  weightKg: number;
  activity: Activity;
}

/** Returns null if the profile is incomplete or `weightKg` is null. */
export function getBodyMeasurements(
  profile: Profile,
  weightKg: number | null,
): BodyMeasurements | null {
  const { sex, age, heightCm, activity } = profile;
  if (sex === null || age === null || heightCm === null || activity === null || weightKg === null) {
    return null;
  }
  return { sex, age, heightCm, weightKg, activity };
}
