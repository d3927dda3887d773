import { queryOptions, useSuspenseQuery } from "@tanstack/react-query";
import { createFlagRepo } from "@/db/repositories/flagRepo";
import { createProfileRepo, type OnboardingResult } from "@/db/repositories/profileRepo";
import type { Store } from "@/db/store";
import type { Profile } from "@/domain/profile";
import { useStore } from "./StoreContext";
import { createQueryKey } from "./topics";
import { useStoreMutation } from "./useStoreMutation";

export function createProfileQuery(store: Store) {
  return queryOptions({
    queryKey: createQueryKey(["profile"], ["profile"]),
    queryFn: () => createProfileRepo(store).findProfile(),
    gcTime: Infinity,
  });
}

/** Null before onboarding is done and after all data is deleted. */
export function useProfile(): Profile | null {
  return useSuspenseQuery(createProfileQuery(useStore())).data;
}

export function useCompleteOnboarding() {
  return useStoreMutation({
    topics: ["profile", "goals", "weights", "flags"],
    runsOnce: true,
    async write(store, result: OnboardingResult) {
      await createProfileRepo(store).completeOnboarding(result);
      await createFlagRepo(store).saveFlags({ isOnboardingDone: true });
    },
  });
}
