import { calculateNutrients, getServingAmount, type FoodAmount } from "../amount";
import type { Food } from "../food";
import { sumMacros, type MacroTotals } from "../nutrients";
import type { ResolvedTemplate } from "../templates/resolvedTemplate";
import { describeFit } from "./describeFit";
import { isFoodForMeal, isTemplateForMeal } from "./mealSuitability";
import type { Needs } from "./needs";
import { pickVariedFoods } from "./pickVariedFoods";
import { rankCandidates } from "./rankCandidates";

const TEMPLATE_COUNT = 3;
const FOOD_COUNT = 5;
const MEAL_TAG_BONUS = 0.25;

export interface TemplateSuggestion {
  template: ResolvedTemplate;
  reason: string;
}

/** `amount` is one serving. */
export interface FoodSuggestion extends FoodAmount {
  totals: MacroTotals;
  reason: string;
}

export function selectTemplates(
  templates: readonly ResolvedTemplate[],
  needs: Needs,
): TemplateSuggestion[] {
  const candidates = templates.map((template) => ({
    template,
    totals: template.totals,
    suitsMeal: isTemplateForMeal(template.mealTags, needs.meal),
    scoreBonus: template.mealTags.includes(needs.meal) ? MEAL_TAG_BONUS : 0,
  }));
  return rankCandidates(candidates, needs)
    .flat()
    .slice(0, TEMPLATE_COUNT)
    .map(({ template, totals }) => ({ template, reason: describeFit(totals, needs) }));
}

export function selectFoods(foods: readonly Food[], needs: Needs): FoodSuggestion[] {
  // Once the goals are reached, anything more is a snack, whatever the time.
  const meal = needs.status === "goalsReached" ? "snack" : needs.meal;
  const candidates = foods.map((food) => {
    const amount = getServingAmount(food);
    const totals = sumMacros([calculateNutrients(food.referenceNutrients, amount)]);
    return { food, amount, totals, suitsMeal: isFoodForMeal(food, meal), scoreBonus: 0 };
  });
  return pickVariedFoods(rankCandidates(candidates, needs), FOOD_COUNT).map(
    ({ food, amount, totals }) => ({ food, amount, totals, reason: describeFit(totals, needs) }),
  );
}
