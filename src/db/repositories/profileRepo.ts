import { toDayKey } from "@/domain/dates";
import type { Goals } from "@/domain/goals";
import type { Profile } from "@/domain/profile";
import { profileTable, weightLogsTable } from "../schemas/tables";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";
import { writeCurrentGoals } from "./goalsRepo";

export interface OnboardingResult {
  profile: Omit<Profile, "createdAt">;
  goals: Goals;
  weightKg: number | null;
}

export function createProfileRepo({ database, clock }: Store) {
  return {
    /** Null until onboarding is done. */
    async findProfile(): Promise<Profile | null> {
      const [profile] = await selectRecords(database, profileTable);
      return profile ?? null;
    },

    completeOnboarding: ({ profile, goals, weightKg }: OnboardingResult) =>
      database.runTransaction(async (transaction) => {
        const now = clock.getNow();
        const date = toDayKey(now);
        await insertRecords(
          transaction,
          profileTable,
          [{ ...profile, createdAt: now.toISOString() }],
          "update",
        );
        await writeCurrentGoals(transaction, goals, date);
        const weights = weightKg === null ? [] : [{ date, kg: weightKg, importId: null }];
        await insertRecords(transaction, weightLogsTable, weights, "update");
      }),
  };
}
