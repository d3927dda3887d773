import { z } from "zod";
import { volumeUnitSchema } from "./water";
import { weightUnitSchema } from "./weight";

const timeOfDaySchema = z.iso.time({ precision: -1 });

const reminderSettingsSchema = z.object({
  enabled: z.boolean(),
  intervalHours: z.number().int().min(1).max(4),
  /** `HH:mm` in local time. */
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema,
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

/** The small values that are stored outside the database. */
export const flagsSchema = z.object({
  isOnboardingDone: z.boolean(),
  weightUnit: weightUnitSchema,
  volumeUnit: volumeUnitSchema,
  theme: z.enum(["system", "light", "dark"]),
  bestStreak: z.number().int().nonnegative(),
  reminders: reminderSettingsSchema,
});
export type Flags = z.infer<typeof flagsSchema>;

export function createDefaultFlags(usesUsUnits: boolean): Flags {
  return {
    isOnboardingDone: false,
    weightUnit: usesUsUnits ? "lb" : "kg",
    volumeUnit: "ml",
    theme: "system",
    bestStreak: 0,
    reminders: { enabled: false, intervalHours: 2, startTime: "09:00", endTime: "21:00" },
  };
}
