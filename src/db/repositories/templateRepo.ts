import type { MealTemplate } from "@/domain/templates/mealTemplate";
import { resolveTemplate, type ResolvedTemplate } from "@/domain/templates/resolvedTemplate";
import { foodsTable } from "../schemas/foodsTable";
import type { Store } from "../store";
import { selectRecords } from "../table";
import { createFoodRepo } from "./foodRepo";

export function createTemplateRepo(store: Store) {
  /** An edited copy replaces its catalog food, unless the template's g or ml no longer apply to it. */
  async function getFoodsWithEdits(ids: string[]) {
    const foods = await createFoodRepo(store).getFoods(ids);
    const editedCopies = await selectRecords(
      store.database,
      foodsTable,
      "WHERE replaces_food_id IN (SELECT value FROM json_each(?)) AND deleted_at IS NULL",
      [JSON.stringify(ids)],
    );
    for (const copy of editedCopies) {
      const original = foods.get(copy.replacesFoodId ?? "");
      if (original?.baseUnit === copy.baseUnit) foods.set(original.id, copy);
    }
    return foods;
  }

  return {
    /** Without the catalog, only the templates whose foods the user has logged can be resolved. */
    async resolveTemplates(templates: readonly MealTemplate[]): Promise<ResolvedTemplate[]> {
      const ids = new Set(templates.flatMap(({ items }) => items.map((item) => item.foodId)));
      const foods = await getFoodsWithEdits([...ids]);
      return templates.flatMap((template) => resolveTemplate(template, foods) ?? []);
    },
  };
}
