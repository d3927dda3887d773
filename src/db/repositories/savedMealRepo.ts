import { entryDraftSchema } from "@/domain/entry";
import type { SavedMeal } from "@/domain/savedMeal";
import { updateDrafts } from "@/domain/updateDraft";
import { foodsTable } from "../schemas/foodsTable";
import { savedMealsTable } from "../schemas/tables";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";

export function createSavedMealRepo({ database }: Store) {
  return {
    /** Each item has the current values of its custom food, its recipe or its edited copy. */
    async listMeals(): Promise<SavedMeal[]> {
      const meals = await selectRecords(database, savedMealsTable, "ORDER BY name COLLATE NOCASE");
      const foodIds = JSON.stringify(
        meals.flatMap(({ items }) => items.map((item) => item.foodId)),
      );
      const foods = await selectRecords(
        database,
        foodsTable,
        `WHERE (id IN (SELECT value FROM json_each(?)) AND source <> 'usda')
           OR (replaces_food_id IN (SELECT value FROM json_each(?)) AND deleted_at IS NULL)`,
        [foodIds, foodIds],
      );
      return meals.map((meal) => ({ ...meal, items: updateDrafts(meal.items, foods) }));
    },

    async saveMeal(meal: SavedMeal): Promise<void> {
      // An item can be a whole entry. Parsing keeps only its draft fields.
      const items = entryDraftSchema.array().parse(meal.items);
      await insertRecords(database, savedMealsTable, [{ ...meal, items }], "update");
    },

    deleteMeal: (id: string) => database.execute("DELETE FROM saved_meals WHERE id = ?", [id]),
  };
}
