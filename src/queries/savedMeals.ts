import { createSavedMealRepo } from "@/db/repositories/savedMealRepo";
import type { SavedMeal } from "@/domain/savedMeal";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

export function useSavedMeals() {
  return useStoreQuery({
    key: ["savedMeals"],
    topics: ["savedMeals", "foods"],
    read: (store) => createSavedMealRepo(store).listMeals(),
  });
}

type NewMeal = Pick<SavedMeal, "name" | "items">;

export function useCreateSavedMeal(options?: WriteOptions<void, NewMeal>) {
  return useStoreMutation({
    topics: ["savedMeals"],
    write: (store, meal: NewMeal) =>
      createSavedMealRepo(store).saveMeal({
        ...meal,
        id: store.createId(),
        createdAt: store.clock.getNow().toISOString(),
      }),
    ...options,
  });
}

/** Updates a saved meal, or restores a deleted one. */
export function useUpdateSavedMeal(options?: WriteOptions<void, SavedMeal>) {
  return useStoreMutation({
    topics: ["savedMeals"],
    write: (store, meal: SavedMeal) => createSavedMealRepo(store).saveMeal(meal),
    ...options,
  });
}

export function useDeleteSavedMeal(options?: WriteOptions<void, SavedMeal>) {
  return useStoreMutation({
    topics: ["savedMeals"],
    write: (store, meal: SavedMeal) => createSavedMealRepo(store).deleteMeal(meal.id),
    ...options,
  });
}
