import { GRAM, MILLILITER } from "../amount";
import { createFoodDraft, sumDrafts, type EntryDraft } from "../entry";
import type { Food } from "../food";
import type { MealTemplate } from "./mealTemplate";
import { sumMacros, type MacroTotals } from "../nutrients";

/** A template with its foods looked up. */
export interface ResolvedTemplate extends MealTemplate {
  /** One for each item, at 1×. */
  drafts: EntryDraft[];
  totals: MacroTotals;
}

/** Returns null if `foods` lacks an item, because the totals would then be too low. */
export function resolveTemplate(
  template: MealTemplate,
  foods: ReadonlyMap<string, Food>,
): ResolvedTemplate | null {
  const drafts: EntryDraft[] = [];
  for (const { foodId, baseAmount } of template.items) {
    const food = foods.get(foodId);
    if (!food) return null;
    const unit = food.baseUnit === "ml" ? MILLILITER : GRAM;
    drafts.push(createFoodDraft({ food, amount: { quantity: baseAmount, unit } }));
  }
  return { ...template, drafts, totals: sumMacros([sumDrafts(drafts)]) };
}
