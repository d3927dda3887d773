import type { Food, UserFood } from "@/domain/food";
import { calculateRecipeNutrition, type RecipeContent, type RecipeWithFood } from "@/domain/recipe";
import { foodsTable } from "../schemas/foodsTable";
import { recipesTable } from "../schemas/tables";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";
import { createUserFoodRepo } from "./userFoodRepo";

export interface SaveRecipeRequest {
  /** The recipe to update. Without it, a new one is created. */
  foodId?: string;
  name: string;
  content: RecipeContent;
}

export function createRecipeRepo(store: Store) {
  const { database, createId } = store;
  const { findFood } = createUserFoodRepo(store);

  return {
    async findRecipe(foodId: string): Promise<RecipeWithFood | null> {
      const [recipe] = await selectRecords(database, recipesTable, "WHERE food_id = ?", [foodId]);
      const food = await findFood(foodId);
      return recipe && food ? { ...recipe, food } : null;
    },

    /** Writes the recipe and the food that it is logged as. */
    async saveRecipe({ foodId = createId(), name, content }: SaveRecipeRequest): Promise<Food> {
      const food: UserFood = {
        ...calculateRecipeNutrition(content),
        id: foodId,
        source: "recipe",
        fdcId: null,
        gtin: null,
        name,
        brand: null,
        category: "dish",
        replacesFoodId: null,
        isFavorite: (await findFood(foodId))?.isFavorite ?? false,
        deletedAt: null,
      };
      await database.runTransaction(async (transaction) => {
        await insertRecords(transaction, foodsTable, [food], "update");
        await insertRecords(transaction, recipesTable, [{ ...content, foodId }], "update");
      });
      return food;
    },
  };
}
