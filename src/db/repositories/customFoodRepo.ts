import type { FoodFields } from "@/domain/forms/customFoodForm";
import type { Food, UserFood } from "@/domain/food";
import { foodsTable } from "../schemas/foodsTable";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";
import { updateDependentRecipes } from "./recipeRepo";
import { createUserFoodRepo } from "./userFoodRepo";

export interface SaveFoodRequest {
  fields: FoodFields;
  /** A custom food to update, or a USDA food to replace with an edited copy. */
  original?: Food;
}

const IS_CUSTOM_FOOD = "source = 'custom' AND deleted_at IS NULL";

export function createCustomFoodRepo(store: Store) {
  const { database, createId } = store;
  const { findFood } = createUserFoodRepo(store);

  async function findCustomFood(condition: string, parameters: string[]) {
    const clause = `WHERE ${IS_CUSTOM_FOOD} AND ${condition}`;
    const [food] = await selectRecords(database, foodsTable, clause, parameters);
    return food ?? null;
  }

  return {
    /** The stored row of a custom food, or the user's copy of a USDA food, else `food` itself. */
    findFoodToEdit: async (food: Food): Promise<Food> =>
      (await findCustomFood("? IN (id, replaces_food_id)", [food.id])) ?? food,

    findFoodByBarcode: (gtin: string) => findCustomFood("gtin = ?", [gtin]),

    /** Takes the barcode from any other custom food, so that a scan has one answer. */
    async saveFood({ fields, original }: SaveFoodRequest): Promise<Food> {
      const stored = original ? await findFood(original.id) : null;
      const isCopy = original?.source === "usda";
      const food: UserFood = {
        ...fields,
        id: original && !isCopy ? original.id : createId(),
        source: "custom",
        fdcId: null,
        category: original?.category ?? "other",
        replacesFoodId: isCopy ? original.id : (stored?.replacesFoodId ?? null),
        isFavorite: stored?.isFavorite ?? false,
        deletedAt: null,
      };
      await database.runTransaction(async (transaction) => {
        await transaction.execute(
          `UPDATE foods SET gtin = NULL WHERE ${IS_CUSTOM_FOOD} AND gtin = ?`,
          [food.gtin],
        );
        await insertRecords(transaction, foodsTable, [food], "update");
        await updateDependentRecipes(transaction, food);
      });
      return food;
    },
  };
}
