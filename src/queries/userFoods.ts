import { createUserFoodRepo } from "@/db/repositories/userFoodRepo";
import type { Food } from "@/domain/food";
import type { MealSlot } from "@/domain/meals";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

/** Logging keeps a copy of a catalog food and sets its default amount, so entries count too. */
const TOPICS = ["foods", "entries"] as const;

/** The stored row of a food, or null for a catalog food that the user has not used. */
export function useUserFood(id: string | null) {
  return useStoreQuery({
    key: ["userFood", id],
    topics: TOPICS,
    read: async (store) => (id === null ? null : createUserFoodRepo(store).findFood(id)),
  });
}

/** What Add Food offers before the user types. */
export function useFamiliarFoods(slot: MealSlot) {
  return useStoreQuery({
    key: ["familiarFoods", slot],
    topics: TOPICS,
    keepsPreviousData: true,
    async read(store) {
      const userFoodRepo = createUserFoodRepo(store);
      return {
        usual: await userFoodRepo.listUsualFoods(slot),
        favorites: await userFoodRepo.listFavoriteFoods(),
        recent: await userFoodRepo.listRecentFoods(),
      };
    },
  });
}

export function useOwnFoods({ subscribed = true } = {}) {
  return useStoreQuery({
    key: ["ownFoods"],
    topics: TOPICS,
    subscribed,
    read: (store) => createUserFoodRepo(store).listOwnFoods(),
  });
}

export function useFavoriteFoods({ subscribed }: { subscribed: boolean }) {
  return useStoreQuery({
    key: ["favoriteFoods"],
    topics: TOPICS,
    subscribed,
    read: (store) => createUserFoodRepo(store).listFavoriteFoods(),
  });
}

interface FavoriteChange {
  food: Food;
  isFavorite: boolean;
}

export function useSetFavorite(options?: WriteOptions<void, FavoriteChange>) {
  return useStoreMutation({
    topics: ["foods"],
    write: (store, { food, isFavorite }: FavoriteChange) =>
      createUserFoodRepo(store).setFavorite(food, isFavorite),
    ...options,
  });
}
