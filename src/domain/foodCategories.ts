import { z } from "zod";

/** Each category has an icon and a label. Stored foods hold these keys, so a key is never renamed. */
export const FOOD_CATEGORY_LABELS = {
  alcohol: "Alcoholic drinks",
  babyFood: "Baby food",
  bread: "Bread and bakery",
  burger: "Burgers and sandwiches",
  candy: "Candy and chocolate",
  cereal: "Cereals",
  cheese: "Cheese",
  coffee: "Coffee and tea",
  condiment: "Sauces and seasonings",
  cookie: "Cookies",
  dessert: "Desserts",
  dish: "Dishes",
  drink: "Drinks",
  egg: "Eggs",
  fish: "Fish and seafood",
  fruit: "Fruit",
  grain: "Grains",
  iceCream: "Ice cream",
  legume: "Beans and soy",
  meat: "Meat",
  milk: "Milk and yogurt",
  nut: "Nuts and seeds",
  oil: "Fats and oils",
  other: "Other",
  pasta: "Pasta and noodles",
  pizza: "Pizza",
  poultry: "Poultry",
  rice: "Rice",
  sausage: "Sausages and deli meat",
  snack: "Snacks",
  soup: "Soups",
  supplement: "Protein bars and shakes",
  vegetable: "Vegetables",
} as const;

export type FoodCategory = keyof typeof FOOD_CATEGORY_LABELS;
const FOOD_CATEGORIES = Object.keys(FOOD_CATEGORY_LABELS) as FoodCategory[];
export const foodCategorySchema = z.enum(FOOD_CATEGORIES);
