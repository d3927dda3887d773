import { queryOptions, useSuspenseQuery } from "@tanstack/react-query";
import { createGoalsRepo } from "@/db/repositories/goalsRepo";
import type { Store } from "@/db/store";
import type { DayKey } from "@/domain/dates";
import { findGoalsOnDay, type DatedGoals, type Goals } from "@/domain/goals";
import { useStore } from "./StoreContext";
import { createQueryKey } from "./topics";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";

export function createGoalHistoryQuery(store: Store) {
  return queryOptions({
    queryKey: createQueryKey(["goals"], ["goalHistory"]),
    queryFn: () => createGoalsRepo(store).listGoalHistory(),
    gcTime: Infinity,
  });
}

export function useGoalHistory(): DatedGoals[] {
  return useSuspenseQuery(createGoalHistoryQuery(useStore())).data;
}

export function useGoals(date: DayKey): Goals {
  return findGoalsOnDay(useGoalHistory(), date);
}

/** The new goals apply from today. */
export function useSaveGoals(options?: WriteOptions<void, Goals>) {
  return useStoreMutation({
    topics: ["goals"],
    write: (store, goals: Goals) => createGoalsRepo(store).saveGoals(goals),
    ...options,
  });
}
