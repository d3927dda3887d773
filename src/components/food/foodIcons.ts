import type { FoodCategory } from "@/domain/foodCategories";
import type { Meal } from "@/domain/meals";
import type { IconName } from "../media/Icon";

export const CATEGORY_ICONS: Record<FoodCategory, IconName> = {
  alcohol: "glass-wine",
  babyFood: "baby-bottle",
  bread: "bread-slice",
  burger: "hamburger",
  candy: "candy",
  cereal: "bowl-mix",
  cheese: "cheese",
  coffee: "coffee",
  condiment: "soy-sauce",
  cookie: "cookie",
  dessert: "cake-variant",
  dish: "silverware-fork-knife",
  drink: "bottle-soda-classic",
  egg: "egg",
  fish: "fish",
  fruit: "food-apple",
  grain: "barley",
  iceCream: "ice-cream",
  legume: "seed",
  meat: "food-steak",
  milk: "cup",
  nut: "peanut",
  oil: "bottle-tonic",
  other: "food-variant",
  pasta: "pasta",
  pizza: "pizza",
  poultry: "food-drumstick",
  rice: "rice",
  sausage: "sausage",
  snack: "popcorn",
  soup: "pot-steam",
  supplement: "arm-flex",
  vegetable: "carrot",
};

export const MEAL_ICONS: Record<Meal, IconName> = {
  breakfast: "weather-sunset-up",
  lunch: "white-balance-sunny",
  dinner: "weather-night",
  snack: "cookie-outline",
};
