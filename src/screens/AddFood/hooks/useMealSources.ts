import type { MealSources } from "@/domain/foodListItems";
import { useSavedMeals } from "@/queries/savedMeals";
import { useTemplates } from "@/queries/templates";

/** The saved meals and templates that a search can match. A search does not wait for them. */
export function useMealSources(): MealSources {
  const { data: savedMeals } = useSavedMeals();
  const { data: templates } = useTemplates();
  return { savedMeals: savedMeals ?? [], templates: templates ?? [] };
}
