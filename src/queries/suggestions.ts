import { createSuggestionRepo, type Suggestions } from "@/db/repositories/suggestionRepo";
import type { MealSlot } from "@/domain/meals";
import { useServices } from "@/services/ServicesContext";
import { useGoals } from "./goals";
import { useStoreQuery } from "./useStoreQuery";

export type { Suggestions };

export function useSuggestions(slot: MealSlot) {
  const { mealTemplates } = useServices();
  const request = { ...slot, goals: useGoals(slot.date) };
  return useStoreQuery({
    key: ["suggestions", request],
    topics: ["entries", "foods"],
    keepsPreviousData: true,
    // A later visit must not open on suggestions for an earlier intake.
    gcTime: 0,
    read: (store) => createSuggestionRepo(store, mealTemplates).getSuggestions(request),
  });
}
