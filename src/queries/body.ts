import { createBodyRepo, type BodyChange } from "@/db/repositories/bodyRepo";
import { createProfileRepo } from "@/db/repositories/profileRepo";
import { createWeightRepo } from "@/db/repositories/weightRepo";
import type { Profile } from "@/domain/profile";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

export interface StoredBody {
  profile: Profile;
  /** The latest logged weight. */
  weightKg: number | null;
}

/** One query, so that a new profile is never paired with an outdated weight. */
export function useStoredBody() {
  return useStoreQuery({
    key: ["storedBody"],
    topics: ["profile", "weights"],
    async read(store): Promise<StoredBody | null> {
      const profile = await createProfileRepo(store).findProfile();
      const weight = await createWeightRepo(store).findLatestWeight();
      return profile && { profile, weightKg: weight?.kg ?? null };
    },
    // A form takes its initial values from the first result, which must not be an outdated one.
    gcTime: 0,
  });
}

export function useSaveBody(options?: WriteOptions<void, BodyChange>) {
  return useStoreMutation({
    topics: ["profile", "weights"],
    write: (store, change: BodyChange) => createBodyRepo(store).saveBody(change),
    ...options,
  });
}
