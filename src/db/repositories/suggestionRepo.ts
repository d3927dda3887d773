import type { Food } from "@/domain/food";
import type { MealSlot } from "@/domain/meals";
import type { MealTemplate } from "@/domain/templates/mealTemplate";
import { ZERO_TOTALS, type MacroTotals } from "@/domain/nutrients";
import { calculateNeeds, type Needs } from "@/domain/suggestions/needs";
import {
  selectFoods,
  selectTemplates,
  type FoodSuggestion,
  type TemplateSuggestion,
} from "@/domain/suggestions/selectSuggestions";
import { getServingLimits, type ServingLimits } from "@/domain/suggestions/servingLimits";
import type { Store } from "../store";
import { createEntryRepo } from "./entryRepo";
import { createTemplateRepo } from "./templateRepo";
import { createUserFoodRepo } from "./userFoodRepo";

interface SuggestionRequest extends MealSlot {
  goals: MacroTotals;
}

export interface Suggestions {
  needs: Needs;
  templates: TemplateSuggestion[];
  foods: FoodSuggestion[];
  isCatalogUnavailable: boolean;
}

export function createSuggestionRepo(store: Store, mealTemplates: readonly MealTemplate[]) {
  /** Omits the foods that the user has an edited copy of. Null if the catalog is unavailable. */
  async function listCatalogFoods({ maxKcal, minProtein }: ServingLimits): Promise<Food[] | null> {
    const catalog = await store.catalog;
    if (!catalog) return null;
    const replacedRows = await store.database.queryRows(
      "SELECT replaces_food_id FROM foods WHERE replaces_food_id IS NOT NULL AND deleted_at IS NULL",
    );
    return catalog
      .selectFoods(
        `WHERE is_suggestible = 1
           AND round(kcal * serving_amount / 100.0) <= ?
           AND round(coalesce(protein, 0) * serving_amount / 100.0, 1) >= ?
           AND id NOT IN (SELECT value FROM json_each(?))`,
        [maxKcal, minProtein, JSON.stringify(replacedRows.map((row) => row.replaces_food_id))],
      )
      .catch(() => null);
  }

  async function listUserFoods(): Promise<Food[]> {
    const { listRecentFoods, listOwnFoods } = createUserFoodRepo(store);
    return [...(await listRecentFoods()), ...(await listOwnFoods())].map(({ food }) => food);
  }

  return {
    async getSuggestions({ date, meal, goals }: SuggestionRequest): Promise<Suggestions> {
      const range = { firstDay: date, lastDay: date };
      const [intake = ZERO_TOTALS] = await createEntryRepo(store).listDayTotals(range);
      const needs = calculateNeeds(goals, intake, meal);
      const [templates, userFoods, catalogFoods] = await Promise.all([
        createTemplateRepo(store).resolveTemplates(mealTemplates),
        listUserFoods(),
        listCatalogFoods(getServingLimits(needs)),
      ]);
      const templateSuggestions = selectTemplates(templates, needs);
      // Some dishes are both a template and a catalog food.
      const templateNames = templateSuggestions.map(({ template }) => template.name);
      const otherFoods = (catalogFoods ?? []).filter(({ name }) => !templateNames.includes(name));
      return {
        needs,
        templates: templateSuggestions,
        foods: selectFoods([...userFoods, ...otherFoods], needs),
        isCatalogUnavailable: catalogFoods === null,
      };
    },
  };
}
