import { createRecipeRepo, type SaveRecipeRequest } from "@/db/repositories/recipeRepo";
import type { Food } from "@/domain/food";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

/** Never cached, because a form reads its initial values only once. */
export function useRecipeToEdit(foodId: string) {
  return useStoreQuery({
    key: ["recipeToEdit", foodId],
    topics: [],
    gcTime: 0,
    async read(store) {
      const recipe = await createRecipeRepo(store).findRecipe(foodId);
      if (!recipe) throw new Error(`No recipe has the foodId ${foodId}.`);
      return recipe;
    },
  });
}

export function useSaveRecipe(options?: WriteOptions<Food, SaveRecipeRequest>) {
  return useStoreMutation({
    topics: ["foods"],
    write: (store, request: SaveRecipeRequest) => createRecipeRepo(store).saveRecipe(request),
    ...options,
  });
}
