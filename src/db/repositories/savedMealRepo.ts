import { entryDraftSchema } from "@/domain/entry";
import type { SavedMeal } from "@/domain/savedMeal";
import { savedMealsTable } from "../schemas/tables";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";

export function createSavedMealRepo({ database }: Store) {
  return {
    listMeals: () => selectRecords(database, savedMealsTable, "ORDER BY name COLLATE NOCASE"),

    async saveMeal(meal: SavedMeal): Promise<void> {
      // An item can be a whole entry. Parsing keeps only its draft fields.
      const items = entryDraftSchema.array().parse(meal.items);
      await insertRecords(database, savedMealsTable, [{ ...meal, items }], "update");
    },

    deleteMeal: (id: string) => database.execute("DELETE FROM saved_meals WHERE id = ?", [id]),
  };
}
