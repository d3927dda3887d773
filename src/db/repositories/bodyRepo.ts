import { toDayKey } from "@/domain/dates";
import type { Profile } from "@/domain/profile";
import { profileTable, weightLogsTable } from "../schemas/tables";
import type { Store } from "../store";
import { insertRecords } from "../table";

export interface BodyChange {
  profile: Profile;
  /** Becomes today's weight log. Null if the weight is unchanged. */
  newWeightKg: number | null;
}

export function createBodyRepo({ database, clock }: Store) {
  return {
    saveBody: ({ profile, newWeightKg: kg }: BodyChange) =>
      database.runTransaction(async (transaction) => {
        await insertRecords(transaction, profileTable, [profile], "update");
        if (kg === null) return;
        const weight = { date: toDayKey(clock.getNow()), kg, importId: null };
        await insertRecords(transaction, weightLogsTable, [weight], "update");
      }),
  };
}
