import type { Meal } from "../meals";
import type { ResolvedTemplate } from "./resolvedTemplate";

const HIGH_PROTEIN_GRAMS = 30;

export type TemplateFilter = "all" | Meal | "highProtein" | "vegetarian";

function passesFilter(template: ResolvedTemplate, filter: TemplateFilter): boolean {
  if (filter === "all") return true;
  if (filter === "highProtein") return template.totals.protein >= HIGH_PROTEIN_GRAMS;
  if (filter === "vegetarian") return template.isVegetarian;
  return template.mealTags.includes(filter);
}

/** The templates that pass `filter`, with those for `currentMeal` first. */
export function filterTemplates(
  templates: readonly ResolvedTemplate[],
  filter: TemplateFilter,
  currentMeal: Meal,
): ResolvedTemplate[] {
  const passing = templates.filter((template) => passesFilter(template, filter));
  return [
    ...passing.filter(({ mealTags }) => mealTags.includes(currentMeal)),
    ...passing.filter(({ mealTags }) => !mealTags.includes(currentMeal)),
  ];
}
