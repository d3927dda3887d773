import { createStreakRepo } from "@/db/repositories/streakRepo";
import type { DayKey } from "@/domain/dates";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

export function useCurrentStreak(today: DayKey, { subscribed }: { subscribed: boolean }) {
  return useStoreQuery({
    key: ["currentStreak", today],
    topics: ["entries"],
    keepsPreviousData: true,
    subscribed,
    read: (store) => createStreakRepo(store).getCurrentStreak(today),
  });
}

/** The current and the best streak. It can read the whole history, so Today does not use it. */
export function useStreaks(today: DayKey) {
  return useStoreQuery({
    key: ["streaks", today],
    topics: ["entries", "flags"],
    keepsPreviousData: true,
    read: (store) => createStreakRepo(store).getStreaks(today),
  });
}

export function useClaimMilestone(options: WriteOptions<number | null, DayKey>) {
  return useStoreMutation({
    topics: ["metadata"],
    write: (store, today: DayKey) => createStreakRepo(store).claimMilestone(today),
    ...options,
  });
}
