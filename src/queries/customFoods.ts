import { createCustomFoodRepo, type SaveFoodRequest } from "@/db/repositories/customFoodRepo";
import { createUserFoodRepo } from "@/db/repositories/userFoodRepo";
import type { Food } from "@/domain/food";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

/** Never cached, because a form reads its initial values only once. */
export function useFoodToEdit(food: Food) {
  return useStoreQuery({
    key: ["foodToEdit", food.id],
    topics: [],
    gcTime: 0,
    read: (store) => createCustomFoodRepo(store).findFoodToEdit(food),
  });
}

export function useCustomFoodByBarcode(gtin: string | null) {
  return useStoreQuery({
    key: ["customFoodByBarcode", gtin],
    topics: [],
    gcTime: 0,
    read: async (store) => (gtin ? createCustomFoodRepo(store).findFoodByBarcode(gtin) : null),
  });
}

export function useSaveCustomFood(options?: WriteOptions<Food, SaveFoodRequest>) {
  return useStoreMutation({
    topics: ["foods"],
    write: (store, request: SaveFoodRequest) => createCustomFoodRepo(store).saveFood(request),
    ...options,
  });
}

interface DeletionChange {
  food: Food;
  isDeleted: boolean;
}

/** Soft-deletes or restores a custom food or a recipe. */
export function useSetFoodDeleted(options?: WriteOptions<void, DeletionChange>) {
  return useStoreMutation({
    topics: ["foods"],
    write: (store, { food, isDeleted }: DeletionChange) =>
      createUserFoodRepo(store).setDeleted(food.id, isDeleted),
    ...options,
  });
}
