import type { FoodCategory } from "@/domain/foodCategories";
import type { CatalogFood } from "./catalogFood";

const EXCLUDED_CATEGORIES: FoodCategory[] = ["alcohol", "babyFood", "candy", "condiment", "oil"];
const UNPREPARED_NAME = /\b(raw|dry|uncooked|dough|flour)\b/i;

/** Whether suggestions may propose `food`: it is ordinary and ready to eat. */
export function isSuggestible({ tier, category, name }: CatalogFood): boolean {
  return (
    tier === "staple" && !EXCLUDED_CATEGORIES.includes(category) && !UNPREPARED_NAME.test(name)
  );
}
