import type { Food } from "../food";
import type { FoodCategory } from "../foodCategories";
import type { Meal } from "../meals";

/** A food belongs to a group by its category or by its name. */
interface FoodGroup {
  categories: FoodCategory[];
  name: RegExp;
}

/** Logged as part of a meal, but not eaten alone. */
const ACCOMPANIMENT_CATEGORIES: FoodCategory[] = ["alcohol", "condiment", "oil"];

const BREAKFAST_FOODS: FoodGroup = {
  categories: ["bread", "cereal", "coffee", "egg", "fruit", "milk", "supplement"],
  name: /\b(breakfast|egg(?! roll| salad| noodles)|cottage|smoothie|smoked|bacon|(pork|turkey) sausage)\b/i,
};

const SNACK_FOODS: FoodGroup = {
  categories: ["cheese", "coffee", "egg", "fruit", "milk", "nut", "snack", "supplement"],
  name: /\b(edamame|hummus|jerky|deli|smoothie|granola|ice pop|frozen yogurt|baby carrots|cherry tomatoes|bell pepper|miso soup|shrimp cocktail|shrimp, cooked|tuna, canned in water|tuna salad|(turkey|ham|roast beef) sandwich)\b/i,
};

const NOT_MAIN_MEAL_FOODS: FoodGroup = {
  categories: ["cereal", "coffee", "drink", "iceCream", "snack"],
  name: /\b(breakfast|egg (burrito|sandwich)|muffin|bar)\b/i,
};

function isInGroup({ category, name }: Food, group: FoodGroup): boolean {
  return group.categories.includes(category) || group.name.test(name);
}

/** Whether people commonly eat `food` by itself at `meal`. The user's own foods suit any meal. */
export function isFoodForMeal(food: Food, meal: Meal): boolean {
  if (ACCOMPANIMENT_CATEGORIES.includes(food.category)) return false;
  if (food.source !== "usda") return true;
  if (meal === "breakfast") return isInGroup(food, BREAKFAST_FOODS);
  if (meal === "snack") return isInGroup(food, SNACK_FOODS);
  return !isInGroup(food, NOT_MAIN_MEAL_FOODS);
}

/** Any template can be a lunch or a dinner, where its tag only improves its score. */
export function isTemplateForMeal(mealTags: readonly Meal[], meal: Meal): boolean {
  return meal === "lunch" || meal === "dinner" || mealTags.includes(meal);
}
