import type { Food, UserFood } from "@/domain/food";
import { calculateRecipeNutrition, type RecipeContent, type RecipeWithFood } from "@/domain/recipe";
import { updateDrafts } from "@/domain/updateDraft";
import type { SqlExecutor } from "@/services/sql";
import { foodsTable } from "../schemas/foodsTable";
import { recipesTable } from "../schemas/tables";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";
import { findUserFood } from "./userFoodRepo";

export interface SaveRecipeRequest {
  /** The recipe to update. Without it, a new one is created. */
  foodId?: string;
  name: string;
  content: RecipeContent;
}

async function findRecipe(executor: SqlExecutor, foodId: string) {
  const [recipe] = await selectRecords(executor, recipesTable, "WHERE food_id = ?", [foodId]);
  const food = await findUserFood(executor, foodId);
  return recipe && food ? { ...recipe, food } : null;
}

async function writeRecipe(transaction: SqlExecutor, food: UserFood, content: RecipeContent) {
  await insertRecords(transaction, foodsTable, [food], "update");
  await insertRecords(transaction, recipesTable, [{ ...content, foodId: food.id }], "update");
}

/**
 * Gives the values of `food` to the recipes that contain it, and then to the recipes that contain
 * those. A recipe's nutrients are stored, so unlike a saved meal it cannot be updated when read.
 * `updatedIds` ends the recursion for a recipe that contains itself.
 */
export async function updateDependentRecipes(
  transaction: SqlExecutor,
  food: UserFood,
  updatedIds: readonly string[] = [food.id],
): Promise<void> {
  const rows = await transaction.queryRows(
    `SELECT DISTINCT food_id FROM recipes, json_each(ingredients)
     WHERE value ->> 'foodId' IN (?, ?)`,
    [food.id, food.replacesFoodId],
  );
  const foodIds = rows.map((row) => String(row.food_id)).filter((id) => !updatedIds.includes(id));
  for (const foodId of foodIds) {
    const stored = await findRecipe(transaction, foodId);
    if (!stored) continue;
    const recipe = { ...stored, ingredients: updateDrafts(stored.ingredients, [food]) };
    const recipeFood = { ...stored.food, ...calculateRecipeNutrition(recipe) };
    await writeRecipe(transaction, recipeFood, recipe);
    await updateDependentRecipes(transaction, recipeFood, [...updatedIds, foodId]);
  }
}

export function createRecipeRepo({ database, createId }: Store) {
  return {
    findRecipe: (foodId: string): Promise<RecipeWithFood | null> => findRecipe(database, foodId),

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
        isFavorite: (await findUserFood(database, foodId))?.isFavorite ?? false,
        deletedAt: null,
      };
      await database.runTransaction(async (transaction) => {
        await writeRecipe(transaction, food, content);
        await updateDependentRecipes(transaction, food);
      });
      return food;
    },
  };
}
